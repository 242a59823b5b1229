use chrono::{NaiveDate, TimeDelta};
use salbei_server::{commissions::CommissionStatus, domain::Role};
use serde_json::json;
use sqlx::PgPool;

use super::{find_tables_containing, populate_account};
use crate::support::{ProblemAssertions, TestApp, TestUser};

async fn erase_account(app: &TestApp, user: &TestUser) {
    user.delete("/me").await.assert_status_no_content();
    app.advance_time(TimeDelta::days(28)).await;
}

async fn assert_account_erased(pool: &PgPool, user: &TestUser) {
    for value in [&user.id.to_string(), &user.email] {
        assert_eq!(find_tables_containing(pool, value).await, [""; 0], "{value}");
    }
}

#[sqlx::test]
async fn request_removes_only_the_files_of_that_account(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_patient().await.create_submittable_invoice(json!({})).await;
    let other_files = app.read_stored_files().await;
    let patient = app.create_patient().await;
    populate_account(&patient).await;

    patient.delete("/me").await.assert_status_no_content();

    assert_eq!(app.read_stored_files().await, other_files);
}

#[sqlx::test]
async fn request_ends_the_session_with_its_own_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;

    patient.delete("/me").await;

    patient.get("/me").await.assert_problem(401, "account_deleted");
}

#[sqlx::test]
async fn request_releases_the_email_address(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.create_patient().await;
    assert_eq!(find_tables_containing(&pool, &patient.email).await, ["profiles"]);

    patient.delete("/me").await;

    assert!(find_tables_containing(&pool, &patient.email).await.is_empty());
}

#[sqlx::test]
async fn erasure_removes_a_patient_from_every_table(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.create_referred_patient(&app.create_user(Role::Midwife).await).await;
    let invoice = populate_account(&patient).await;

    erase_account(&app, &patient).await;

    assert_account_erased(&pool, &patient).await;
    assert!(find_tables_containing(&pool, invoice["id"].as_str().unwrap()).await.is_empty());
}

#[sqlx::test]
async fn midwife_keeps_the_commission_for_an_erased_patient(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;
    let patient = app.create_referred_patient(&midwife).await;
    patient.create_contract(json!({})).await;

    erase_account(&app, &patient).await;

    assert_eq!(midwife.get_json("/dashboard").await["commissions"]["pending_eur"], "50.00");
}

#[sqlx::test]
async fn erasure_of_a_midwife_retains_only_her_paid_commissions(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let midwife = app.create_user(Role::Midwife).await;
    midwife.post_flyer_order(json!({})).await.assert_status_success();
    let paid_id = app.create_commission(&midwife).await;
    for status in [CommissionStatus::Approved, CommissionStatus::Paid] {
        app.change_commission_status(paid_id, status).await.unwrap();
    }
    app.create_commission(&midwife).await;

    erase_account(&app, &midwife).await;

    assert_account_erased(&pool, &midwife).await;
    let retained: Vec<(String, NaiveDate)> =
        sqlx::query_as("SELECT payee_name, retain_until FROM commissions")
            .fetch_all(&pool)
            .await
            .unwrap();
    assert_eq!(retained, [("Lena Hoffmann".to_owned(), "2035-12-31".parse().unwrap())]);
}
