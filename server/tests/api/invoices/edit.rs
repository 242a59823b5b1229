use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, create_blank_page, format_invoice_path};

#[sqlx::test]
async fn edited_fields_are_stored_normalized(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;

    let fields = json!({ "amount_eur": "14.9", "provider_name": " Dr.\u{A0} Ayşe\nMüller " });
    patient.update_invoice(&invoice, fields).await;

    let stored = patient.get_invoice(&invoice).await;
    assert_eq!(stored["amount_eur"], "14.90");
    assert_eq!(stored["provider_name"], "Dr. Ayşe Müller");
}

#[sqlx::test]
async fn null_clears_only_its_own_field(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let invoice = patient.create_complete_invoice(json!({})).await;

    let response = patient.update_invoice(&invoice, json!({ "amount_eur": null })).await;

    response.assert_json_contains(&json!({ "amount_eur": null, "service_date": "2027-01-04" }));
}

#[sqlx::test]
async fn invalid_value_is_an_error_of_its_field(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;

    for (field, value, code) in [
        ("amount_eur", json!("0.00"), "amount_out_of_range"),
        ("amount_eur", json!("-5.00"), "amount_out_of_range"),
        ("amount_eur", json!("10000.01"), "amount_out_of_range"),
        ("amount_eur", json!("1.005"), "invalid_format"),
        ("amount_eur", json!(120.5), "invalid_format"),
        ("provider_name", json!(" \t"), "required"),
        ("provider_name", json!("x".repeat(121)), "too_long"),
        ("service_date", json!("2027-01-10"), "date_in_future"),
        ("service_date", json!("2026-02-30"), "invalid_format"),
        ("category", json!("optical"), "invalid_format"),
        ("insured_person_id", json!(Uuid::new_v4()), "unknown_reference"),
        ("sub_limit_id", json!(Uuid::new_v4()), "unknown_reference"),
        ("status", json!("paid"), "invalid_choice"),
    ] {
        let response = patient.update_invoice(&invoice, json!({ field: value })).await;

        response.assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn amounts_at_the_limits_are_accepted(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    for amount in ["0.01", "10000.00"] {
        let invoice = patient.create_invoice(json!({ "amount_eur": amount })).await;

        assert_eq!(invoice["amount_eur"], amount);
    }
}

#[sqlx::test]
async fn todays_date_is_accepted_just_after_midnight_in_berlin(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;
    app.fakes.clock.pin_time("2027-01-09T23:30:00Z".parse().unwrap());

    let response = patient.update_invoice(&invoice, json!({ "service_date": "2027-01-10" })).await;

    response.assert_json_contains(&json!({ "service_date": "2027-01-10" }));
}

#[sqlx::test]
async fn refused_edit_changes_nothing(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let invoice = patient.create_complete_invoice(json!({})).await;

    patient.update_invoice(&invoice, json!({ "provider_name": "Other", "amount_eur": "0" })).await;

    assert_eq!(patient.get_invoice(&invoice).await, invoice);
}

#[sqlx::test]
async fn only_a_changed_field_gets_full_confidence(pool: PgPool) {
    let patient = TestApp::new(pool.clone()).create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;
    sqlx::query("UPDATE invoices SET amount_eur = 120, confidence = $1")
        .bind(json!({ "amount": 0.5, "provider": 0.25, "date": 0.5 }))
        .execute(&pool)
        .await
        .unwrap();

    let fields = json!({ "amount_eur": "120.00", "service_date": "2027-01-04" });
    let updated: Value = patient.update_invoice(&invoice, fields).await.json();

    assert_eq!(updated["confidence"], json!({ "amount": 0.5, "provider": 0.25, "date": 1.0 }));
}

#[sqlx::test]
async fn invoice_in_review_can_be_saved_as_a_draft(pool: PgPool) {
    let patient = TestApp::new(pool.clone()).create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;
    sqlx::query("UPDATE invoices SET status = 'review'").execute(&pool).await.unwrap();

    let response = patient.update_invoice(&invoice, json!({ "status": "draft" })).await;

    response.assert_json_contains(&json!({ "status": "draft" }));
}

#[sqlx::test]
async fn saving_a_draft_again_adds_no_timeline_entry(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let invoice = patient.create_invoice(json!({})).await;

    patient.update_invoice(&invoice, json!({ "status": "draft" })).await.assert_json(&invoice);
}

#[sqlx::test]
async fn deleted_draft_is_not_found(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let path = format_invoice_path(&patient.create_invoice(json!({})).await);

    patient.delete(&path).await.assert_status(StatusCode::NO_CONTENT);

    patient.get(&path).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn edit_cannot_change_the_pages(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[&create_blank_page(1), &create_blank_page(2)]).await;
    let invoice = patient.get_invoice(&json!({ "id": id })).await;

    patient.update_invoice(&invoice, json!({ "page_count": 1 })).await;

    assert_eq!(patient.get_invoice(&invoice).await, invoice);
}
