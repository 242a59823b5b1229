use anyhow::Result;
use chrono::Datelike;
use salbei_server::domain::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    PATIENT_EMAIL,
    client::{Account, Seeder},
};

const SUB_LIMITS: [(&str, &str); 4] = [
    ("Naturheilkunde", "1000"),
    ("Vorsorge", "500"),
    ("Sehhilfen", "500"),
    ("Hilfsmittel", "1000"),
];

/// Days ago, provider, category, amount, status and reimbursement.
type SampleInvoice<'a> = (i64, &'a str, &'a str, &'a str, &'a str, Option<&'a str>);

const INVOICES: [SampleInvoice; 8] = [
    (120, "Osteopathie Lindner", "outpatient", "540.00", "paid", Some("486.00")),
    (62, "Chiropraktik am Hafen", "outpatient", "75.00", "draft", None),
    (39, "Optik Brandt", "outpatient", "240.00", "rejected", None),
    (38, "Naturheilpraxis Sommer", "outpatient", "186.50", "paid", Some("167.85")),
    (26, "Zahnarztpraxis Dr. Aydin", "dental", "98.40", "approved", Some("98.40")),
    (12, "Naturheilpraxis Sommer", "outpatient", "190.00", "submitted", None),
    (5, "Osteopathie Lindner", "outpatient", "120.00", "submitted", None),
    (1, "Osteopathie Tiefenthal", "outpatient", "120.00", "review", None),
];

pub fn build_contract(seeder: &Seeder, category: &str, policy_no: &str) -> Value {
    json!({
        "type": category,
        "insurer_name": "Nordlicht Kranken",
        "insurer_claims_email": "leistung@nordlicht.example",
        "policy_no": policy_no,
        "start_date": seeder.state.clock.today().with_ordinal(1),
    })
}

pub async fn seed_patient(seeder: &Seeder) -> Result<()> {
    seeder.set_days_ago(150);
    let patient = seeder.create_login(PATIENT_EMAIL, Role::Patient, "Lena Hoffmann").await?;
    let bonus_program = json!({
        "insurer_name": "Techniker Krankenkasse",
        "member_no": "A123456780",
        "active": true,
        "start_bonus_eur": "100.00",
    });
    patient.send_json("PUT", "/bonus-program", bonus_program).await?;

    let sub_limits =
        SUB_LIMITS.map(|(name, cap)| json!({ "id": Uuid::new_v4(), "name": name, "cap_eur": cap }));
    let mut outpatient_contract = build_contract(seeder, "outpatient", "AZ-4471902");
    outpatient_contract["reimbursement_percent"] = json!(90);
    outpatient_contract["sub_limits"] = json!(sub_limits);
    patient.create_record("/contracts", outpatient_contract).await?;
    let mut dental_contract = build_contract(seeder, "dental", "ZZ-8830417");
    dental_contract["budget_cap_eur"] = json!("1000.00");
    patient.create_record("/contracts", dental_contract).await?;

    seed_invoices(seeder, &patient, &sub_limits[0]["id"]).await
}

async fn seed_invoices(seeder: &Seeder, patient: &Account, sub_limit_id: &Value) -> Result<()> {
    for (days_ago, provider_name, category, amount, status, reimbursement) in INVOICES {
        seeder.set_days_ago(days_ago);
        let fields = json!({
            "provider_name": provider_name,
            "category": category,
            "amount_eur": amount,
            "service_date": seeder.state.clock.today(),
            "sub_limit_id": (category == "outpatient").then_some(sub_limit_id),
        });
        let path = patient.create_invoice(fields).await?;
        if status == "review" {
            patient.send_json("POST", &format!("{path}/extract"), json!({})).await?;
        } else if status != "draft" {
            patient.submit_invoice(&path).await?;
            seeder.set_days_ago(days_ago * 2 / 3);
            let outcome = json!({
                "status": status,
                "reimbursed_eur": reimbursement,
                "reject_reason": "Die ärztliche Verordnung fehlt.",
            });
            patient.send_json("POST", &format!("{path}/outcome"), outcome).await?;
        }
    }
    Ok(())
}
