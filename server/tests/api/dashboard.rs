use chrono::TimeDelta;
use salbei_server::domain::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser};

/// Returns one field of each month, oldest first.
async fn get_monthly_values(partner: &TestUser, field: &str) -> Vec<Value> {
    let dashboard = partner.get_json("/dashboard").await;
    dashboard["monthly_stats"]
        .as_array()
        .unwrap()
        .iter()
        .map(|stats| stats[field].clone())
        .collect()
}

async fn set_submission_time(app: &TestApp, invoice: &Value, time: &str) {
    sqlx::query("UPDATE invoices SET submitted_at = $2::timestamptz WHERE id = $1::uuid")
        .bind(invoice["id"].as_str())
        .bind(time)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn new_account_has_six_empty_months(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;

    let months = ["2026-08", "2026-09", "2026-10", "2026-11", "2026-12", "2027-01"].map(|month| {
        json!({ "month": format!("{month}-01"), "referrals": 0, "contracted": 0, "invoices": 0 })
    });
    let expected =
        json!({ "referral_count": 0, "active_patient_count": 0, "monthly_stats": months });
    assert_eq!(practice.get_json("/dashboard").await, expected);
}

#[sqlx::test]
async fn sign_up_and_contract_count_in_their_own_months(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;

    app.advance_time(TimeDelta::days(60)).await;
    patient.create_contract(json!({})).await;

    assert_eq!(get_monthly_values(&practice, "referrals").await, [0, 0, 0, 1, 0, 0]);
    assert_eq!(get_monthly_values(&practice, "contracted").await, [0, 0, 0, 0, 0, 1]);
}

#[sqlx::test]
async fn referral_count_includes_earlier_months(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    app.create_referred_patient(&practice).await;

    app.fakes.clock.pin_time("2027-07-01T10:00:00Z".parse().unwrap());

    assert_eq!(practice.get_json("/dashboard").await["referral_count"], 1);
}

#[sqlx::test]
async fn months_change_at_midnight_in_berlin(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;

    for time in ["2026-07-31T21:59Z", "2026-07-31T22:00Z", "2026-12-31T22:59Z", "2026-12-31T23:00Z"]
    {
        set_submission_time(&app, &patient.create_invoice(json!({})).await, time).await;
    }

    assert_eq!(get_monthly_values(&practice, "invoices").await, [1, 0, 0, 0, 1, 1]);
}

#[sqlx::test]
async fn resubmitted_invoice_counts_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let invoice = app.create_referred_patient(&practice).await.create_invoice(json!({})).await;

    set_submission_time(&app, &invoice, "2026-12-05T10:00Z").await;
    set_submission_time(&app, &invoice, "2027-01-05T10:00Z").await;

    assert_eq!(get_monthly_values(&practice, "invoices").await, [0, 0, 0, 0, 1, 0]);
}

#[sqlx::test]
async fn draft_is_not_counted(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;

    app.create_referred_patient(&practice).await.create_invoice(json!({})).await;

    assert_eq!(get_monthly_values(&practice, "invoices").await, [0; 6]);
}

#[sqlx::test]
async fn patients_of_another_referrer_are_not_counted(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let empty_dashboard = practice.get_json("/dashboard").await;

    let patient = app.create_referred_patient(&app.create_user(Role::Practice).await).await;
    patient.create_contract(json!({})).await;
    set_submission_time(&app, &patient.create_invoice(json!({})).await, "2027-01-05T10:00Z").await;

    assert_eq!(practice.get_json("/dashboard").await, empty_dashboard);
}

#[sqlx::test]
async fn patient_with_two_contracts_is_one_active_patient(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;

    patient.create_contract(json!({ "type": "outpatient" })).await;
    patient.create_contract(json!({ "type": "dental" })).await;

    assert_eq!(practice.get_json("/dashboard").await["active_patient_count"], 1);
}

#[sqlx::test]
async fn patient_whose_contract_ended_is_not_active(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;
    let contract = patient.create_contract(json!({})).await;

    patient.patch_contract(&contract, json!({ "status": "ended" })).await;

    assert_eq!(practice.get_json("/dashboard").await["active_patient_count"], 0);
}

#[sqlx::test]
async fn patient_past_the_end_date_is_not_active(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;
    patient.create_contract(json!({ "end_date": "2027-01-09" })).await;

    app.advance_time(TimeDelta::days(1)).await;

    assert_eq!(practice.get_json("/dashboard").await["active_patient_count"], 0);
}
