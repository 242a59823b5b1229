use sqlx::PgPool;

use crate::support::{INVOICE_PHOTO, ProblemAssertions, TWO_PAGE_PDF, TestApp, create_blank_page};

#[sqlx::test]
async fn preview_of_an_image_is_the_image(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let second_page = create_blank_page(255);
    let id = patient.upload_invoice(&[INVOICE_PHOTO, &second_page]).await;

    let response = patient.get_preview(id, 2).await;

    assert_eq!(response.content_type(), "image/png");
    assert_eq!(response.as_bytes(), &second_page);
}

#[sqlx::test]
async fn each_page_of_a_pdf_is_rendered(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[TWO_PAGE_PDF]).await;

    let first_preview = patient.get_preview(id, 1).await;
    let second_preview = patient.get_preview(id, 2).await;

    assert_eq!(second_preview.content_type(), "image/jpeg");
    assert!(image::load_from_memory(second_preview.as_bytes()).is_ok());
    assert_ne!(first_preview.as_bytes(), second_preview.as_bytes());
}

#[sqlx::test]
async fn thumbnail_has_a_long_edge_of_480_pixels(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    for file in [INVOICE_PHOTO, TWO_PAGE_PDF] {
        let id = patient.upload_invoice(&[file]).await;

        let response = patient.get_preview(id, 1).add_query_param("size", "thumbnail").await;

        assert_eq!(image::load_from_memory(response.as_bytes()).unwrap().height(), 480);
    }
}

#[sqlx::test]
async fn preview_after_the_last_page_does_not_exist(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[TWO_PAGE_PDF]).await;

    patient.get_preview(id, 3).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn preview_forbids_caching(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PHOTO]).await;

    assert_eq!(patient.get_preview(id, 1).await.header("cache-control"), "no-store");
}

#[sqlx::test]
async fn another_patient_gets_no_preview(pool: PgPool) {
    let app = TestApp::new(pool);
    let id = app.create_patient().await.upload_invoice(&[INVOICE_PHOTO]).await;

    app.create_patient().await.get_preview(id, 1).await.assert_problem(404, "not_found");
}
