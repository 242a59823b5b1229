use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{INVOICE_PHOTO, TestApp, build_upload_query, create_blank_page};

#[sqlx::test]
async fn upload_answers_the_size_and_the_hash(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);

    let response = patient.build_upload(id, 1, &query, INVOICE_PHOTO).await;

    response.assert_json(&json!({ "size_bytes": INVOICE_PHOTO.len(), "sha256": query["sha256"] }));
}

#[sqlx::test]
async fn stored_file_is_encrypted(pool: PgPool) {
    let app = TestApp::new(pool);

    app.create_patient().await.upload_invoice(&[INVOICE_PHOTO]).await;

    let stored = app.read_stored_files().await.remove(0);
    assert!(!stored.windows(16).any(|window| window == &INVOICE_PHOTO[..16]));
    assert_eq!(app.state.cipher.decrypt(&stored).unwrap(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn content_decides_the_file_type(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;
    let png = create_blank_page(255);

    patient.build_upload(id, 1, &build_upload_query(&png), &png).content_type("image/jpeg").await;

    let invoice = patient.get_json(&format!("/invoices/{id}")).await;
    assert_eq!(invoice["images"][0]["content_type"], "image/png");
}

#[sqlx::test]
async fn repeated_upload_stores_one_file(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);
    let first_response = patient.build_upload(id, 1, &query, INVOICE_PHOTO).await;

    let second_response = patient.build_upload(id, 1, &query, INVOICE_PHOTO).await;

    assert_eq!(second_response.text(), first_response.text());
    assert_eq!(app.read_stored_files().await.len(), 1);
}

#[sqlx::test]
async fn simultaneous_repeats_store_one_file(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);

    let uploads = (0..8).map(|_| patient.build_upload(id, 1, &query, INVOICE_PHOTO).into_future());
    for response in app.force_race("invoice_images", join_all(uploads)).await {
        response.assert_status_ok();
    }

    assert_eq!(app.read_stored_files().await.len(), 1);
    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn repeated_id_with_another_file_answers_the_stored_hash(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);
    let first_response = patient.build_upload(id, 1, &query, INVOICE_PHOTO).await;
    let other_page = create_blank_page(255);
    let mut other_query = build_upload_query(&other_page);
    other_query["upload_id"] = query["upload_id"].clone();

    let response = patient.build_upload(id, 1, &other_query, &other_page).await;

    assert_eq!(response.text(), first_response.text());
}

#[sqlx::test]
async fn new_upload_replaces_the_page_and_its_file(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[&create_blank_page(255)]).await;

    patient.upload_page(id, 1, INVOICE_PHOTO).await;
    app.run_jobs().await;

    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
    assert_eq!(app.read_stored_files().await.len(), 1);
}

#[sqlx::test]
async fn late_retry_does_not_restore_a_replaced_page(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;
    let first_page = create_blank_page(255);
    let first_query = build_upload_query(&first_page);
    patient.build_upload(id, 1, &first_query, &first_page).await;
    patient.upload_page(id, 1, &create_blank_page(200)).await;
    patient.upload_page(id, 1, INVOICE_PHOTO).await;

    patient.build_upload(id, 1, &first_query, &first_page).await.assert_status_ok();

    assert_eq!(patient.get_preview(id, 1).await.as_bytes(), INVOICE_PHOTO);
}

#[sqlx::test]
async fn deleting_an_invoice_deletes_its_files(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PHOTO, INVOICE_PHOTO]).await;

    patient.delete(&format!("/invoices/{id}")).await;
    app.run_jobs().await;

    assert!(app.read_stored_files().await.is_empty());
}

#[sqlx::test]
async fn late_retry_does_not_overwrite_the_successor_of_a_removed_page(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(2).await;
    let removed_page = create_blank_page(255);
    let query = build_upload_query(&removed_page);
    patient.build_upload(id, 2, &query, &removed_page).await;
    patient.start_rescan(id, 2).await;
    patient.upload_page(id, 2, INVOICE_PHOTO).await;

    patient.build_upload(id, 2, &query, &removed_page).await.assert_status_ok();

    assert_eq!(patient.get_preview(id, 2).await.as_bytes(), INVOICE_PHOTO);
}
