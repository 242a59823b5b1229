use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{CLAIMS_EMAIL, ProblemAssertions, TestApp, format_contract_path, merge_json};

#[sqlx::test]
async fn new_contract_has_the_default_tariff(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let contract = patient.create_contract(json!({ "type": "dental" })).await;

    let expected = json!({
        "id": contract["id"],
        "type": "dental",
        "insurer_name": "Nordlicht Versicherung",
        "insurer_claims_email": CLAIMS_EMAIL,
        "policy_no": "AZ-4471-0925",
        "start_date": "2025-03-01",
        "end_date": null,
        "budget_cap_eur": "3000.00",
        "window_mode": "start_date",
        "window_months": 24,
        "reimbursement_percent": 100,
        "status": "active",
        "coverage_state": "active",
        "insured_person_id": null,
        "sub_limits": [],
        "created_at": "2027-01-09T10:00:00Z",
        "budget": {
            "window_start": "2025-03-01",
            "window_end": "2027-02-28",
            "used_eur": "0.00",
            "pending_eur": "0.00",
            "remaining_eur": "3000.00",
            "sub_limits": [],
        },
    });
    assert_eq!(contract, expected);
}

#[sqlx::test]
async fn contracts_are_listed_in_creation_order(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let first = patient.create_contract(json!({ "type": "inpatient" })).await;
    let second = patient.create_contract(json!({ "start_date": "2020-01-01" })).await;

    assert_eq!(patient.get_json("/contracts").await, json!([first, second]));
}

#[sqlx::test]
async fn repeated_create_stores_one_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({})).await;

    let response = patient.post_contract(json!({ "id": contract["id"], "type": "dental" })).await;

    response.assert_status_ok();
    assert_eq!(patient.get_json("/contracts").await, json!([contract]));
}

#[sqlx::test]
async fn claims_address_ignores_case_and_whitespace(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let fields = json!({ "insurer_claims_email": " Leistung@Nordlicht.EXAMPLE\u{A0}" });
    let contract = patient.create_contract(fields).await;

    assert_eq!(contract["insurer_claims_email"], CLAIMS_EMAIL);
}

#[sqlx::test]
async fn policy_number_is_stored_encrypted(pool: PgPool) {
    let patient = TestApp::new(pool.clone()).create_patient().await;

    patient.create_contract(json!({ "policy_no": "AZ-4471" })).await;

    let stored: Vec<u8> =
        sqlx::query_scalar("SELECT policy_no FROM contracts").fetch_one(&pool).await.unwrap();
    assert!(!String::from_utf8_lossy(&stored).contains("AZ-4471"));
}

#[sqlx::test]
async fn edit_keeps_absent_fields(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let sub_limits = json!([{ "name": "Sehhilfen", "cap_eur": "500.00" }]);
    let fields = json!({ "end_date": "2030-12-31", "sub_limits": sub_limits });
    let contract = patient.create_contract(fields).await;
    let changes = json!({ "policy_no": "88-120-553" });

    patient.patch_contract(&contract, changes.clone()).await;

    let stored = patient.get_json(&format_contract_path(&contract)).await;
    assert_eq!(stored, merge_json(contract, changes));
}

#[sqlx::test]
async fn edit_with_null_removes_the_cap(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({})).await;

    let response = patient.patch_contract(&contract, json!({ "budget_cap_eur": null })).await;

    assert_eq!(response.json::<Value>().get("budget_cap_eur"), Some(&Value::Null));
}

#[sqlx::test]
async fn ended_contract_can_be_reactivated(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract =
        patient.create_contract(json!({ "status": "ended", "end_date": "2026-10-31" })).await;

    let changes = json!({ "status": "active", "end_date": null });
    let reactivated: Value = patient.patch_contract(&contract, changes).await.json();

    assert_eq!(reactivated["coverage_state"], "active");
}

#[sqlx::test]
async fn deleted_contract_is_not_listed(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({})).await;

    patient.delete(&format_contract_path(&contract)).await.assert_status(StatusCode::NO_CONTENT);

    assert_eq!(patient.get_json("/contracts").await, json!([]));
}

#[sqlx::test]
async fn contract_of_another_account_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let contract = app.create_patient().await.create_contract(json!({})).await;
    let path = format_contract_path(&contract);
    let other_patient = app.create_patient().await;

    let responses = [
        other_patient.get(&path).await,
        other_patient.get(&format!("{path}/budgets")).await,
        other_patient.patch_contract(&contract, json!({})).await,
        other_patient.post_contract(json!({ "id": contract["id"] })).await,
        other_patient.delete(&path).await,
    ];

    responses.iter().for_each(|response| response.assert_problem(404, "not_found"));
}

#[sqlx::test]
async fn sub_limit_of_another_contract_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let fields = json!({ "sub_limits": [{ "name": "Vorsorge", "cap_eur": "500.00" }] });
    let contract = app.create_patient().await.create_contract(fields).await;
    let other_patient = app.create_patient().await;

    let response =
        other_patient.post_contract(json!({ "sub_limits": contract["sub_limits"] })).await;

    response.assert_problem(404, "not_found");
}
