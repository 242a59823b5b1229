use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, format_contract_path};

fn format_window(budget: &Value) -> String {
    let [start, end] = ["window_start", "window_end"].map(|key| budget[key].as_str().unwrap());
    format!("{start}..{end}")
}

async fn get_current_window(patient: &TestUser) -> String {
    format_window(&patient.get_json("/contracts").await[0]["budget"])
}

#[sqlx::test]
async fn calendar_year_windows_end_on_31_december(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({ "window_mode": "calendar_year" })).await;

    let budgets = patient.get_json(&format!("{}/budgets", format_contract_path(&contract))).await;

    let windows: Vec<_> = budgets.as_array().unwrap().iter().map(format_window).collect();
    assert_eq!(windows, ["2025-03-01..2026-12-31", "2027-01-01..2028-12-31"]);
}

#[sqlx::test]
async fn window_of_12_months_renews_every_year(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    patient.create_contract(json!({ "window_months": 12 })).await;

    assert_eq!(get_current_window(&patient).await, "2026-03-01..2027-02-28");
}

#[sqlx::test]
async fn next_window_starts_at_midnight_in_berlin(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    patient.create_contract(json!({})).await;

    app.fakes.clock.pin_time("2027-02-28T23:00:00Z".parse().unwrap());

    assert_eq!(get_current_window(&patient).await, "2027-03-01..2029-02-28");
}

#[sqlx::test]
async fn upcoming_contract_shows_its_first_window(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    patient.create_contract(json!({ "start_date": "2027-04-01" })).await;

    assert_eq!(get_current_window(&patient).await, "2027-04-01..2029-03-31");
}

#[sqlx::test]
async fn ended_contract_shows_its_last_window_up_to_the_end_date(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    patient.create_contract(json!({ "start_date": "2020-06-01", "end_date": "2023-10-31" })).await;

    assert_eq!(get_current_window(&patient).await, "2022-06-01..2023-10-31");
}

#[sqlx::test]
async fn contract_ended_without_a_date_starts_no_further_window(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let contract = patient.create_contract(json!({ "status": "ended" })).await;

    app.advance_time(TimeDelta::days(90)).await;
    patient.patch_contract(&contract, json!({ "policy_no": "1" })).await.assert_status_ok();

    assert_eq!(get_current_window(&patient).await, "2025-03-01..2027-02-28");
}
