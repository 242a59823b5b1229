use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestUser, format_contract_path};

const SUB_LIMIT_ID: Uuid = Uuid::from_u128(1);

/// Returns the used, pending and remaining amounts.
fn get_amounts(budget: &Value) -> Value {
    json!([budget["used_eur"], budget["pending_eur"], budget["remaining_eur"]])
}

async fn get_budget(patient: &TestUser) -> Value {
    patient.get_json("/contracts").await[0]["budget"].take()
}

/// Returns the budget after one invoice of 120.00 has ended with `outcome`.
async fn get_budget_after(pool: PgPool, contract_fields: Value, outcome: Value) -> Value {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(contract_fields).await;
    let invoice = patient.create_submitted_invoice(json!({ "amount_eur": "120.00" })).await;
    patient.record_outcome(&invoice, outcome).await.assert_status_ok();
    get_budget(&patient).await
}

/// Returns a contract with two sub-limits, after 120.00 were submitted under the second.
async fn submit_under_sub_limit(patient: &TestUser) -> Value {
    let sub_limits = json!([
        { "name": "Vorsorge", "cap_eur": "400.00" },
        { "id": SUB_LIMIT_ID, "name": "Sehhilfen", "cap_eur": "500.00" },
    ]);
    let contract = patient.create_contract(json!({ "sub_limits": sub_limits })).await;
    patient.create_submitted_invoice(json!({ "sub_limit_id": SUB_LIMIT_ID })).await;
    contract
}

#[sqlx::test]
async fn submitted_invoices_are_pending_with_their_full_amount(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "reimbursement_percent": 50 })).await;

    patient.create_submitted_invoice(json!({ "amount_eur": "120.00" })).await;
    patient.create_submitted_invoice(json!({ "amount_eur": "14.99" })).await;

    assert_eq!(get_amounts(&get_budget(&patient).await), json!(["0.00", "134.99", "3000.00"]));
}

#[sqlx::test]
async fn paid_invoice_uses_its_reimbursement(pool: PgPool) {
    let outcome = json!({ "status": "paid", "reimbursed_eur": "100.00" });

    let budget = get_budget_after(pool, json!({}), outcome).await;

    assert_eq!(get_amounts(&budget), json!(["100.00", "0.00", "2900.00"]));
}

#[sqlx::test]
async fn rejected_invoice_does_not_count(pool: PgPool) {
    let outcome = json!({ "status": "rejected", "reject_reason": "Nicht versichert" });

    let budget = get_budget_after(pool, json!({}), outcome).await;

    assert_eq!(get_amounts(&budget), json!(["0.00", "0.00", "3000.00"]));
}

#[sqlx::test]
async fn remaining_amount_is_never_negative(pool: PgPool) {
    let outcome = json!({ "status": "approved", "reimbursed_eur": "120.00" });

    let budget = get_budget_after(pool, json!({ "budget_cap_eur": "100.00" }), outcome).await;

    assert_eq!(get_amounts(&budget), json!(["120.00", "0.00", "0.00"]));
}

#[sqlx::test]
async fn contract_without_a_cap_has_no_remaining_amount(pool: PgPool) {
    let outcome = json!({ "status": "paid", "reimbursed_eur": "120.00" });

    let budget = get_budget_after(pool, json!({ "budget_cap_eur": null }), outcome).await;

    assert_eq!(get_amounts(&budget), json!(["120.00", "0.00", null]));
}

#[sqlx::test]
async fn invoice_counts_only_for_its_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    patient.create_contract(json!({ "type": "dental" })).await;

    patient.create_submitted_invoice(json!({ "category": "dental" })).await;

    let contracts = patient.get_json("/contracts").await;
    let pending_amounts = [0, 1].map(|index| &contracts[index]["budget"]["pending_eur"]);
    assert_eq!(pending_amounts, ["0.00", "120.00"]);
}

#[sqlx::test]
async fn invoice_counts_in_the_window_of_its_service_date(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({ "start_date": "2025-01-01" })).await;

    for (service_date, amount) in [("2026-12-31", "80.00"), ("2027-01-01", "45.00")] {
        let fields = json!({ "service_date": service_date, "amount_eur": amount });
        patient.create_submitted_invoice(fields).await;
    }

    let budgets = patient.get_json(&format!("{}/budgets", format_contract_path(&contract))).await;
    assert_eq!([0, 1].map(|index| &budgets[index]["pending_eur"]), ["80.00", "45.00"]);
}

#[sqlx::test]
async fn sub_limit_counts_only_its_own_invoices(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    submit_under_sub_limit(&patient).await;
    let invoice = patient.create_submitted_invoice(json!({ "sub_limit_id": SUB_LIMIT_ID })).await;

    patient.record_outcome(&invoice, json!({ "status": "paid", "reimbursed_eur": "90.00" })).await;

    let sub_limits = &get_budget(&patient).await["sub_limits"];
    assert_eq!(get_amounts(&sub_limits[0]), json!(["0.00", "0.00", "400.00"]));
    assert_eq!(get_amounts(&sub_limits[1]), json!(["90.00", "120.00", "410.00"]));
}

#[sqlx::test]
async fn edited_sub_limit_keeps_its_invoices(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = submit_under_sub_limit(&patient).await;
    let sub_limits = json!([{ "id": SUB_LIMIT_ID, "name": "Brille", "cap_eur": "300.00" }]);

    patient.patch_contract(&contract, json!({ "sub_limits": sub_limits })).await;

    let budget = get_budget(&patient).await;
    assert_eq!(get_amounts(&budget["sub_limits"][0]), json!(["0.00", "120.00", "300.00"]));
}

#[sqlx::test]
async fn invoice_of_a_removed_sub_limit_still_counts_for_the_contract(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = submit_under_sub_limit(&patient).await;

    patient.patch_contract(&contract, json!({ "sub_limits": [] })).await;

    let budget = get_budget(&patient).await;
    assert_eq!(budget["sub_limits"], json!([]));
    assert_eq!(budget["pending_eur"], "120.00");
}
