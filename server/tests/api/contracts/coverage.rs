use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp, TestUser};

async fn create_patient_with_ended_contract(pool: PgPool) -> TestUser {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "status": "ended", "end_date": "2026-10-31" })).await;
    patient
}

#[sqlx::test]
async fn treatment_on_the_end_date_can_be_submitted(pool: PgPool) {
    let patient = create_patient_with_ended_contract(pool).await;
    let invoice = patient.create_submittable_invoice(json!({ "service_date": "2026-10-31" })).await;

    patient.submit_invoice(&invoice).await.assert_status_ok();
}

#[sqlx::test]
async fn treatment_a_day_after_the_end_date_has_no_contract(pool: PgPool) {
    let patient = create_patient_with_ended_contract(pool).await;
    let invoice = patient.create_submittable_invoice(json!({ "service_date": "2026-11-01" })).await;

    patient.submit_invoice(&invoice).await.assert_problem(422, "no_matching_contract");
}

#[sqlx::test]
async fn repeatedly_saved_start_date_matches_treatment_on_that_day(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let mut contract = patient.create_contract(json!({ "start_date": "2025-03-01" })).await;
    let mut invoice =
        patient.create_complete_invoice(json!({ "service_date": "2025-03-01" })).await;

    for _ in 0..3 {
        let changes = json!({ "start_date": contract["start_date"] });
        contract = patient.patch_contract(&contract, changes).await.json::<Value>();
        let changes = json!({ "service_date": invoice["service_date"] });
        invoice = patient.update_invoice(&invoice, changes).await.json::<Value>();
    }

    assert_eq!([&contract["start_date"], &invoice["service_date"]], ["2025-03-01"; 2]);
    assert_eq!(invoice["contract_id"], contract["id"]);
}
