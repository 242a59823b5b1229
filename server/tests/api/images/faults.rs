use axum_test::TestResponse;
use chrono::TimeDelta;
use salbei_server::{images, sessions::begin_account_transaction};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::support::{
    INVOICE_PHOTO, ProblemAssertions, TestApp, TestUser, build_upload_query, wait_until,
};

/// Runs `action` under the account lock, after the upload has written its file.
async fn upload_with_interruption(
    app: &TestApp,
    patient: &TestUser,
    invoice_id: Uuid,
    action: impl AsyncFnOnce(&mut PgConnection),
) -> TestResponse {
    let mut transaction = begin_account_transaction(&app.state, patient.id).await.unwrap();
    let interruption = async {
        wait_until(async || find_blocked_backend(&app.state.pool).await.is_some()).await;
        action(&mut transaction).await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(patient.upload_page(invoice_id, 1, INVOICE_PHOTO), interruption).0
}

/// Returns the process id of this test's database session that waits for a lock.
async fn find_blocked_backend(pool: &PgPool) -> Option<i32> {
    sqlx::query_scalar(
        "SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'",
    )
    .fetch_optional(pool)
    .await
    .unwrap()
}

#[sqlx::test]
async fn job_deletes_the_file_of_an_upload_that_never_recorded_it(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;
    upload_with_interruption(&app, &patient, id, async |connection| {
        let query = sqlx::query("SELECT pg_terminate_backend($1)");
        query.bind(find_blocked_backend(&pool).await).execute(connection).await.unwrap();
    })
    .await;
    assert_eq!(app.read_stored_files().await.len(), 1);

    app.advance_time(TimeDelta::minutes(10)).await;

    assert!(app.read_stored_files().await.is_empty());
}

#[sqlx::test]
async fn job_keeps_the_file_of_a_running_upload(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;

    upload_with_interruption(&app, &patient, id, async |_| app.run_jobs().await).await;

    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn job_keeps_the_file_of_a_finished_upload(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PHOTO]).await;

    app.advance_time(TimeDelta::days(1)).await;

    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn upload_whose_file_the_job_deleted_is_not_confirmed(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;

    let response = upload_with_interruption(&app, &patient, id, async |_| {
        app.advance_time(TimeDelta::minutes(10)).await;
    })
    .await;

    response.assert_problem(400, "upload_incomplete");
}

#[sqlx::test]
async fn upload_does_not_complete_after_the_account_was_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;

    let response = upload_with_interruption(&app, &patient, id, async |connection| {
        let query = sqlx::query("UPDATE profiles SET email = NULL, deletion_requested_at = now()");
        query.execute(connection).await.unwrap();
    })
    .await;

    response.assert_problem(401, "account_deleted");
    assert!(app.read_stored_files().await.is_empty());
}

#[sqlx::test]
async fn upload_succeeds_when_repeated_after_a_storage_outage(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);
    app.run_during_storage_outage(patient.build_upload(id, 1, &query, INVOICE_PHOTO))
        .await
        .assert_problem(503, "service_unavailable");

    patient.build_upload(id, 1, &query, INVOICE_PHOTO).await.assert_status_ok();

    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn preview_is_unavailable_during_a_storage_outage(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PHOTO]).await;

    let response = app.run_during_storage_outage(patient.get_preview(id, 1)).await;

    response.assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn deletion_catches_up_after_a_storage_outage(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PHOTO]).await;
    patient.upload_page(id, 1, INVOICE_PHOTO).await;
    assert!(app.run_during_storage_outage(images::delete_due_files(&app.state)).await.is_err());

    app.run_jobs().await;

    assert_eq!(app.read_stored_files().await.len(), 1);
}
