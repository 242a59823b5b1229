use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    INVOICE_PDF, ProblemAssertions, TestApp, TestUser, build_rescan_query, build_upload_query,
    create_blank_page, merge_json,
};

async fn create_two_page_invoice(pool: PgPool) -> (TestUser, Uuid) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[&create_blank_page(1), &create_blank_page(2)]).await;
    (patient, id)
}

#[sqlx::test]
async fn first_page_replaces_all_earlier_pages(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let page = create_blank_page(3);
    let query = build_rescan_query(&page, 3);

    patient.build_upload(id, 1, &query, &page).await;

    patient.get(&format!("/invoices/{id}")).await.assert_json_contains(&json!({
        "page_count": 3,
        "images": [{ "page": 1, "upload_id": query["upload_id"] }],
    }));
}

#[sqlx::test]
async fn pdf_replaces_several_photos(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;

    let upload = patient.build_upload(id, 1, &build_rescan_query(INVOICE_PDF, 1), INVOICE_PDF);

    upload.await.assert_status_ok();
}

#[sqlx::test]
async fn refused_file_keeps_the_earlier_pages(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let invoice = patient.get_invoice(&json!({ "id": id })).await;

    let response =
        patient.build_upload(id, 1, &build_rescan_query(INVOICE_PDF, 3), INVOICE_PDF).await;

    response.assert_problem(422, "pdf_with_other_pages");
    assert_eq!(patient.get_invoice(&invoice).await, invoice);
}

#[sqlx::test]
async fn late_retry_of_the_first_page_keeps_the_following_pages(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let (first_page, second_page) = (create_blank_page(3), create_blank_page(4));
    let query = build_rescan_query(&first_page, 2);
    patient.build_upload(id, 1, &query, &first_page).await;
    patient.upload_page(id, 2, &second_page).await;

    patient.build_upload(id, 1, &query, &first_page).await.assert_status_ok();

    assert_eq!(patient.get_preview(id, 2).await.as_bytes(), &second_page);
}

#[sqlx::test]
async fn later_page_is_accepted_only_after_its_own_first_page(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let invoice = patient.get_invoice(&json!({ "id": id })).await;
    let page = create_blank_page(3);
    let upload_second_page = |first_upload_id: &Value| {
        let query =
            merge_json(build_upload_query(&page), json!({ "first_upload_id": first_upload_id }));
        patient.build_upload(id, 2, &query, &page)
    };

    upload_second_page(&json!(Uuid::new_v4())).await.assert_problem(422, "pages_missing");
    upload_second_page(&invoice["images"][0]["upload_id"]).await.assert_status_ok();
}

#[sqlx::test]
async fn page_count_on_a_later_page_is_refused(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let page = create_blank_page(3);

    let response = patient.build_upload(id, 2, &build_rescan_query(&page, 2), &page).await;

    response.assert_problem(400, "malformed_request");
}

#[sqlx::test]
async fn six_pages_are_refused(pool: PgPool) {
    let (patient, id) = create_two_page_invoice(pool).await;
    let page = create_blank_page(3);

    let response = patient.build_upload(id, 1, &build_rescan_query(&page, 6), &page).await;

    response.assert_problem(422, "too_many_pages");
}

#[sqlx::test]
async fn files_of_the_earlier_pages_are_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.upload_invoice(&[&create_blank_page(1), &create_blank_page(2)]).await;

    patient.start_rescan(id, 1).await;
    app.run_jobs().await;

    assert_eq!(app.read_stored_files().await.len(), 1);
}
