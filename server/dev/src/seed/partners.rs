use anyhow::Result;
use salbei_server::{
    commissions::{
        self,
        CommissionStatus::{Approved, Cancelled, Paid},
    },
    domain::{Role, code::generate_code},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{MIDWIFE_EMAIL, PRACTICE_EMAIL, client::Seeder, patient::build_contract};

/// Days ago, name and invoice count. A patient without invoices has no contract either.
const REFERRED_PATIENTS: [(i64, &str, usize); 7] = [
    (145, "Amira Haddad", 1),
    (115, "Sophie Krüger", 2),
    (60, "Jana Novak", 3),
    (30, "Elif Demir", 4),
    (6, "Clara Vogt", 1),
    (4, "Mara Schulte", 1),
    (1, "Nele Brandt", 0),
];

pub async fn seed_partners(seeder: &Seeder) -> Result<()> {
    for (email, role, name) in [
        (PRACTICE_EMAIL, Role::Practice, "Jonas Lindner"),
        (MIDWIFE_EMAIL, Role::Midwife, "Marie Albers"),
    ] {
        seeder.set_days_ago(150);
        let partner = seeder.create_login(email, role, name).await?;
        let profile = partner.send_json("GET", "/me", Value::Null).await?;
        for (days_ago, patient_name, invoice_count) in REFERRED_PATIENTS {
            seeder.set_days_ago(days_ago);
            seed_referred_patient(seeder, &profile["referral_code"], patient_name, invoice_count)
                .await?;
        }
        if role == Role::Practice {
            let order = json!({ "quantity": 100, "street": "Musterweg 12", "postcode": "20095", "city": "Hamburg" });
            partner.create_record("/flyer-orders", order).await?;
        }
    }
    process_oldest_commissions(seeder).await
}

async fn seed_referred_patient(
    seeder: &Seeder,
    referral_code: &Value,
    name: &str,
    invoice_count: usize,
) -> Result<()> {
    let email = format!("{}@example.org", generate_code(8).to_lowercase());
    let patient = seeder.create_account(&email, Role::Patient, name).await?;
    patient.send_json("PATCH", "/me", json!({ "referred_by_code": referral_code })).await?;
    if invoice_count == 0 {
        let request = json!({ "message": "Welcher Tarif zahlt Osteopathie für mein Baby?" });
        patient.create_record("/advisor-requests", request).await?;
        return Ok(());
    }
    patient.create_record("/contracts", build_contract(seeder, "outpatient", "AZ-1000")).await?;
    for _ in 0..invoice_count {
        let fields = json!({
            "provider_name": "Osteopathie Lindner",
            "category": "outpatient",
            "amount_eur": "95.00",
            "service_date": seeder.state.clock.today(),
        });
        patient.submit_invoice(&patient.create_invoice(fields).await?).await?;
    }
    Ok(())
}

async fn process_oldest_commissions(seeder: &Seeder) -> Result<()> {
    let histories = [vec![Approved, Paid], vec![Approved, Paid], vec![Cancelled], vec![Approved]];
    let mut transaction = seeder.state.pool.begin().await?;
    let ids: Vec<Uuid> = sqlx::query_scalar("SELECT id FROM commissions ORDER BY created_at")
        .fetch_all(&mut *transaction)
        .await?;
    for (id, statuses) in ids.into_iter().zip(histories) {
        for status in statuses {
            commissions::change_status(&mut transaction, &seeder.state, id, status).await?;
        }
    }
    Ok(transaction.commit().await?)
}
