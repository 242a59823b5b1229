use image::{ImageEncoder, RgbImage, codecs::jpeg::JpegEncoder};
use salbei_dev::fake_mailer::RecordedMail;
use salbei_extractor::{decode_image, inspect_file, render_pdf_page};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{CLAIMS_EMAIL, IBAN, INVOICE_PDF, TestApp, get_id};

async fn get_claim(app: &TestApp) -> RecordedMail {
    let [claim] = app.get_mails(CLAIMS_EMAIL).await.try_into().unwrap();
    claim
}

/// Returns a JPEG of 60 by 20 pixels whose EXIF orientation 6 turns it by a quarter.
fn create_rotated_jpeg() -> Vec<u8> {
    let exif = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    RgbImage::new(60, 20).write_with_encoder(encoder).unwrap();
    jpeg
}

#[sqlx::test]
async fn subject_names_only_policy_number_and_reference(pool: PgPool) {
    let app = TestApp::new(pool);

    let invoice = app.create_insured_patient().await.create_submitted_invoice(json!({})).await;

    let reference = invoice["reference"].as_str().unwrap();
    let expected =
        format!("Erstattungsantrag zur Versicherungsnummer AZ-4471-0925 (Vorgang {reference})");
    assert_eq!(get_claim(&app).await.subject, expected);
}

#[sqlx::test]
async fn body_states_policyholder_treatment_and_iban(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;

    patient
        .create_submitted_invoice(json!({ "provider_name": "Müller & Söhne <Osteopathie>" }))
        .await;

    let body = get_claim(&app).await.body;
    for expected in [
        "Lena Hoffmann",
        "17.05.1990",
        "Müller & Söhne <Osteopathie>",
        "04.01.2027",
        "120,00 €",
        IBAN,
    ] {
        assert!(body.contains(expected), "{expected} is missing from {body}");
    }
}

#[sqlx::test]
async fn claim_for_a_child_names_the_child_and_its_contract(pool: PgPool) {
    let app = TestApp::new(pool);
    let mother = app.create_insured_patient().await;
    let child = mother.create_insured_person(json!({})).await;
    mother
        .create_contract(json!({ "insured_person_id": child["id"], "policy_no": "KIND-1" }))
        .await;

    mother.create_submitted_invoice(json!({ "insured_person_id": child["id"] })).await;

    let body = get_claim(&app).await.body;
    assert!(body.contains("Versicherungsnummer: KIND-1"), "{body}");
    assert!(body.contains("Behandelte Person: Mia Hoffmann, geboren am 02.08.2024"), "{body}");
}

#[sqlx::test]
async fn replies_go_to_the_patient(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;

    patient.create_submitted_invoice(json!({})).await;

    assert_eq!(get_claim(&app).await.reply_to, Some(patient.email));
}

#[sqlx::test]
async fn apple_relay_address_is_no_reply_address(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.create_insured_patient().await;
    sqlx::query("UPDATE profiles SET email = 'x7@privaterelay.appleid.com'")
        .execute(&pool)
        .await
        .unwrap();

    patient.create_submitted_invoice(json!({})).await;

    assert_eq!(get_claim(&app).await.reply_to, None);
}

#[sqlx::test]
async fn uploaded_pdf_is_attached_unchanged(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_invoice_with_file(json!({}), INVOICE_PDF).await;

    patient.submit_invoice(&invoice).await;

    assert_eq!(get_claim(&app).await.attachments, [INVOICE_PDF]);
}

#[sqlx::test]
async fn images_become_the_pages_of_one_pdf(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submittable_invoice(json!({})).await;
    patient.start_rescan(get_id(&invoice), 2).await;
    patient.upload_page(get_id(&invoice), 2, &create_rotated_jpeg()).await;

    patient.submit_invoice(&invoice).await;

    let [pdf] = get_claim(&app).await.attachments.try_into().unwrap();
    assert_eq!(inspect_file(&pdf).await.unwrap().page_count, 2);
}

#[sqlx::test]
async fn attachment_honours_the_exif_orientation(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_invoice_with_file(json!({}), &create_rotated_jpeg()).await;

    patient.submit_invoice(&invoice).await;

    let page = render_pdf_page(&get_claim(&app).await.attachments[0], 1).await.unwrap();
    assert_eq!(decode_image(&page, 60).unwrap().dimensions(), (20, 60));
}
