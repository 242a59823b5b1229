use std::{
    fs,
    io::{Cursor, Read},
};

use salbei_server::domain::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use zip::ZipArchive;

use super::{ADVISOR_MESSAGE, MEMBER_NO, populate_account};
use crate::support::{
    CLAIMS_EMAIL, IBAN, INVOICE_PDF, TestApp, TestUser, format_contract_path, format_invoice_path,
    get_id,
};

fn format_pdf_name(invoice: &Value) -> String {
    format!("pages/{}-1.pdf", invoice["reference"].as_str().unwrap())
}

async fn read_exported_file(user: &TestUser, name: &str) -> Vec<u8> {
    let mut archive =
        ZipArchive::new(Cursor::new(user.get("/me/export").await.into_bytes())).unwrap();
    let mut content = Vec::new();
    archive.by_name(name).unwrap().read_to_end(&mut content).unwrap();
    content
}

async fn read_exported_data(user: &TestUser) -> Value {
    serde_json::from_slice(&read_exported_file(user, "data.json").await).unwrap()
}

/// Leaves a submission with an unknown outcome whose invoice and contract are deleted.
async fn create_orphaned_submission(patient: &TestUser, insured_person_id: &Value) {
    let terms = json!({
        "insurer_claims_email": "unknown@nordlicht.example",
        "insured_person_id": insured_person_id,
    });
    let contract = patient.create_contract(terms).await;
    let fields = json!({ "insured_person_id": insured_person_id });
    let invoice = patient.create_submittable_invoice(fields).await;
    patient.submit_invoice(&invoice).await;
    patient.delete(&format_invoice_path(&invoice)).await.assert_status_no_content();
    patient.delete(&format_contract_path(&contract)).await.assert_status_no_content();
}

#[sqlx::test]
async fn holds_every_record_of_a_patient_decrypted(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let invoice = populate_account(&patient).await;

    let data = read_exported_data(&patient).await;

    assert_eq!(data["profile"]["iban"], IBAN);
    assert_eq!(data["bonus_program"]["member_no"], MEMBER_NO);
    assert_eq!(data["advisor_requests"][0]["message"], ADVISOR_MESSAGE);
    assert_eq!(data["insured_persons"], patient.get_json("/insured-persons").await);
    assert_eq!(data["contracts"], patient.get_json("/contracts").await);
    for field in ["amount_eur", "provider_name", "service_date", "reject_reason"] {
        assert_eq!(data["invoices"][0][field], invoice[field], "{field}");
    }
    assert_eq!(data["invoices"][0]["timeline"][2]["status"], "rejected");
    assert_eq!(data["submissions"][0]["recipient"], CLAIMS_EMAIL);
}

#[sqlx::test]
async fn holds_the_remaining_pages(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let invoice = populate_account(&patient).await;

    assert_eq!(read_exported_file(&patient, &format_pdf_name(&invoice)).await, INVOICE_PDF);
}

#[sqlx::test]
async fn lists_a_page_that_the_store_has_lost(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let invoice = patient.create_invoice_with_file(json!({}), INVOICE_PDF).await;
    fs::remove_dir_all(app.storage_directory.path().join(patient.id.to_string())).unwrap();
    patient.create_invoice_with_file(json!({}), INVOICE_PDF).await;

    let data = read_exported_data(&patient).await;

    assert_eq!(data["missing_pages"], json!([format_pdf_name(&invoice)]));
}

#[sqlx::test]
async fn holds_every_record_of_a_midwife(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;
    app.create_referred_patient(&midwife).await.create_contract(json!({})).await;
    let order: Value = midwife.post_flyer_order(json!({})).await.json();

    let data = read_exported_data(&midwife).await;

    assert_eq!(data["referrals"][0]["status"], "contracted");
    assert_eq!(data["commissions"][0]["amount_eur"], "50.00");
    assert_eq!(data["flyer_orders"], json!([order]));
}

#[sqlx::test]
async fn submission_of_a_deleted_invoice_has_no_recipient_or_message_id(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    create_orphaned_submission(&patient, &Value::Null).await;

    let submission = &read_exported_data(&patient).await["submissions"][0];
    assert_eq!(submission["recipient"], "");
    assert_eq!(submission["message_id"], "");
}

#[sqlx::test]
async fn deleting_a_person_deletes_only_their_orphaned_submissions(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let child = patient.create_insured_person(json!({})).await;
    create_orphaned_submission(&patient, &child["id"]).await;
    create_orphaned_submission(&patient, &Value::Null).await;
    let earlier = read_exported_data(&patient).await;

    patient.delete(&format!("/insured-persons/{}", get_id(&child))).await;

    let data = read_exported_data(&patient).await;
    assert_eq!(data["submissions"], json!([earlier["submissions"][1]]));
}
