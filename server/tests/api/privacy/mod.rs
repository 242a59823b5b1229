mod deletion;
mod encryption;
mod export;
mod image_retention;

use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::{INVOICE_PDF, TestUser};

const MEMBER_NO: &str = "A123456780";
const ADVISOR_MESSAGE: &str = "Ich suche eine Zahnzusatzversicherung";
const REJECT_REASON: &str = "Die Diagnose fehlt";

/// Gives `patient` a record of every kind, and returns its rejected invoice.
async fn populate_account(patient: &TestUser) -> Value {
    let program = json!({ "insurer_name": "BARMER", "member_no": MEMBER_NO, "active": true });
    patient.put("/bonus-program").json(&program).await.assert_status_ok();
    let request = json!({ "id": Uuid::new_v4(), "message": ADVISOR_MESSAGE });
    patient.post("/advisor-requests").json(&request).await.assert_status_success();
    patient.register_push_token("ios").await;

    let child = patient.create_insured_person(json!({})).await;
    let sub_limit = json!({ "id": Uuid::new_v4(), "name": "Naturheilkunde", "cap_eur": "1000.00" });
    patient
        .create_contract(json!({ "insured_person_id": child["id"], "sub_limits": [sub_limit] }))
        .await;
    let fields = json!({ "insured_person_id": child["id"], "sub_limit_id": sub_limit["id"] });
    let invoice = patient.create_invoice_with_file(fields, INVOICE_PDF).await;
    patient.submit_invoice(&invoice).await.assert_status_ok();
    let rejection = json!({ "status": "rejected", "reject_reason": REJECT_REASON });
    patient.record_outcome(&invoice, rejection).await.json()
}

/// Returns the tables in which `text` occurs, in a text or a bytea column.
async fn find_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut matches = Vec::new();
    for table in tables {
        let sql = format!(
            "SELECT EXISTS (SELECT FROM {table} AS record
                WHERE strpos(record::text, $1) > 0 OR strpos(record::text, $2) > 0)"
        );
        let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(text).bind(hex::encode(text));
        if query.fetch_one(pool).await.unwrap() {
            matches.push(table);
        }
    }
    matches
}
