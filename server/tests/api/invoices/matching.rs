use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn only_contract_of_the_category_is_assigned(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "type": "dental" })).await;
    let outpatient = patient.create_contract(json!({ "type": "outpatient" })).await;

    let invoice = patient.create_complete_invoice(json!({ "category": "outpatient" })).await;

    assert_eq!(invoice["matching_contract_ids"], json!([outpatient["id"]]));
    assert_eq!(invoice["contract_id"], outpatient["id"]);
}

#[sqlx::test]
async fn contract_matches_from_its_start_date_to_its_end_date(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let terms = json!({ "start_date": "2025-03-01", "end_date": "2026-10-31", "status": "ended" });
    patient.create_contract(terms).await;

    for (date, expected_match) in
        [("2025-02-28", false), ("2025-03-01", true), ("2026-10-31", true), ("2026-11-01", false)]
    {
        let invoice = patient.create_complete_invoice(json!({ "service_date": date })).await;

        assert_eq!(invoice["contract_id"].is_string(), expected_match, "{date}");
    }
}

#[sqlx::test]
async fn several_matches_leave_the_contract_unassigned(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let first = patient.create_contract(json!({ "policy_no": "A" })).await;
    let second = patient.create_contract(json!({ "policy_no": "B" })).await;

    let invoice = patient.create_complete_invoice(json!({})).await;

    assert_eq!(invoice["matching_contract_ids"], json!([first["id"], second["id"]]));
    assert_eq!(invoice["contract_id"], Value::Null);
}

#[sqlx::test]
async fn pick_decides_between_several_matches(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "policy_no": "A" })).await;
    let picked = patient.create_contract(json!({ "policy_no": "B" })).await;

    let invoice = patient.create_complete_invoice(json!({ "contract_id": picked["id"] })).await;

    assert_eq!(invoice["contract_id"], picked["id"]);
}

#[sqlx::test]
async fn pick_that_no_longer_matches_is_replaced_by_the_only_match(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let older = patient.create_contract(json!({ "policy_no": "A" })).await;
    let newer = patient.create_contract(json!({ "start_date": "2026-06-01" })).await;
    let invoice = patient.create_complete_invoice(json!({ "contract_id": newer["id"] })).await;

    let response = patient.update_invoice(&invoice, json!({ "service_date": "2026-05-31" })).await;

    response.assert_json_contains(&json!({ "contract_id": older["id"] }));
}

#[sqlx::test]
async fn contract_of_another_account_cannot_be_picked(pool: PgPool) {
    let app = TestApp::new(pool);
    let foreign = app.create_patient().await.create_contract(json!({})).await;
    let patient = app.create_patient().await;
    let invoice = patient.create_complete_invoice(json!({})).await;

    let response = patient.update_invoice(&invoice, json!({ "contract_id": foreign["id"] })).await;

    response.assert_field_error("contract_id", "unknown_reference");
}

#[sqlx::test]
async fn invoice_of_a_child_matches_only_the_childs_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let child = patient.create_insured_person(json!({})).await;
    patient.create_contract(json!({})).await;
    let for_child = json!({ "insured_person_id": child["id"] });
    let child_contract = patient.create_contract(for_child.clone()).await;

    let invoice = patient.create_complete_invoice(for_child).await;

    assert_eq!(invoice["contract_id"], child_contract["id"]);
}

#[sqlx::test]
async fn sub_limit_applies_only_within_its_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let sub_limit_id = json!(Uuid::new_v4());
    let sub_limits = json!([{ "id": sub_limit_id, "name": "Sehhilfen", "cap_eur": "100.00" }]);
    patient.create_contract(json!({ "sub_limits": sub_limits })).await;
    patient.create_contract(json!({ "type": "dental" })).await;
    let invoice = patient.create_complete_invoice(json!({ "sub_limit_id": sub_limit_id })).await;

    let response = patient.update_invoice(&invoice, json!({ "category": "dental" })).await;

    assert_eq!(invoice["expected_reimbursement_eur"], "100.00");
    response.assert_json_contains(
        &json!({ "sub_limit_id": null, "expected_reimbursement_eur": "120.00" }),
    );
}

#[sqlx::test]
async fn estimate_uses_the_rate_of_the_matched_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "reimbursement_percent": 90 })).await;

    let invoice = patient.create_complete_invoice(json!({ "amount_eur": "120.00" })).await;

    assert_eq!(invoice["expected_reimbursement_eur"], "108.00");
}

#[sqlx::test]
async fn invoice_without_a_contract_has_no_estimate(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let invoice = patient.create_complete_invoice(json!({})).await;

    assert_eq!(invoice["expected_reimbursement_eur"], Value::Null);
}
