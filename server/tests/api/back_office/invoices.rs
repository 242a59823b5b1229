use axum_test::{TestResponse, TestServer};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{STAFF_EMAIL, sign_in_staff};
use crate::support::{TestApp, TestUser, format_invoice_path};

struct Fixture {
    app: TestApp,
    browser: TestServer,
    patient: TestUser,
    invoice: Value,
}

impl Fixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let patient = app.create_insured_patient().await;
        let invoice =
            patient.create_submitted_invoice(json!({ "provider_name": "<b>Praxis</b>" })).await;
        Self { browser: sign_in_staff(&app).await, app, patient, invoice }
    }

    /// Posts the form as it was rendered when the invoice had just been submitted.
    async fn post_outcome(&self, status: &str, amount: &str) -> TestResponse {
        let version = &self.invoice["timeline"].as_array().unwrap().last().unwrap()["id"];
        let form = json!({ "version": version, "status": status, "reimbursed_eur": amount });
        self.browser.post(&format_page_path(&self.invoice)).form(&form).await
    }

    async fn get_status(&self) -> Value {
        self.patient.get_invoice(&self.invoice).await["status"].take()
    }

    async fn get_queue(&self, query: Value) -> String {
        self.browser.get("/back-office/invoices").add_query_params(query).await.text()
    }
}

fn format_page_path(invoice: &Value) -> String {
    format!("/back-office{}", format_invoice_path(invoice))
}

fn get_reference(invoice: &Value) -> &str {
    invoice["reference"].as_str().unwrap()
}

#[sqlx::test]
async fn payment_reaches_the_patient(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.post_outcome("paid", "100,50 €").await.assert_status_see_other();

    assert_eq!(fixture.patient.get_invoice(&fixture.invoice).await["reimbursed_eur"], "100.50");
}

#[sqlx::test]
async fn outcome_sends_one_push(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.patient.register_push_token("ios").await;

    fixture.post_outcome("approved", "100").await;

    assert_eq!(fixture.app.get_pushes().await.len(), 1);
}

#[sqlx::test]
async fn outcome_is_written_to_the_audit_log(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.post_outcome("paid", "100").await;

    let page = fixture.browser.get("/back-office/audit-log").await;
    page.assert_text_contains(format!("<td>{STAFF_EMAIL}</td>"));
    page.assert_text_contains(format!(
        "{}: Eingereicht → Ausgezahlt",
        get_reference(&fixture.invoice)
    ));
}

#[sqlx::test]
async fn amount_above_the_invoice_is_refused_and_stays_in_the_form(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture.post_outcome("paid", "120,01").await;

    response.assert_text_contains("höher als der Rechnungsbetrag");
    response.assert_text_contains(r#"value="120,01""#);
    assert_eq!(fixture.get_status().await, "submitted");
}

#[sqlx::test]
async fn illegal_transition_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture
        .post_outcome("draft", "")
        .await
        .assert_text_contains("im aktuellen Status nicht möglich");

    assert_eq!(fixture.get_status().await, "submitted");
}

#[sqlx::test]
async fn outdated_form_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.post_outcome("approved", "100").await;

    fixture.post_outcome("paid", "50").await.assert_text_contains("inzwischen geändert");

    assert_eq!(fixture.get_status().await, "approved");
}

#[sqlx::test]
async fn provider_name_stays_text(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let page = fixture.browser.get(&format_page_path(&fixture.invoice)).await;

    page.assert_text_contains("&#60;b&#62;Praxis");
}

#[sqlx::test]
async fn search_finds_a_reference_or_address_in_any_case(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let reference = get_reference(&fixture.invoice);

    for search in [format!(" {} ", reference.to_lowercase()), fixture.patient.email.to_uppercase()]
    {
        let queue = fixture.get_queue(json!({ "search": search })).await;
        assert!(queue.contains(&format_page_path(&fixture.invoice)), "{search}");
    }
}

#[sqlx::test]
async fn unsent_invoice_is_hidden_from_staff(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let draft = fixture.patient.create_submittable_invoice(json!({})).await;

    let queue = fixture.get_queue(json!({ "search": fixture.patient.email })).await;

    assert!(!queue.contains(get_reference(&draft)));
    fixture.browser.get(&format_page_path(&draft)).await.assert_status_not_found();
}

#[sqlx::test]
async fn unknown_outcomes_have_their_own_list(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let contract = json!({ "type": "dental", "insurer_claims_email": "unknown@example.org" });
    fixture.patient.create_contract(contract).await;
    let invoice = fixture.patient.create_submittable_invoice(json!({ "category": "dental" })).await;
    fixture.patient.submit_invoice(&invoice).await;

    let queue = fixture.get_queue(json!({ "unknown": true })).await;

    assert!(queue.contains(get_reference(&invoice)));
    assert!(!queue.contains(get_reference(&fixture.invoice)));
}

#[sqlx::test]
async fn queue_continues_on_a_second_page(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    for _ in 0..25 {
        fixture.patient.create_submitted_invoice(json!({})).await;
    }

    let reference = get_reference(&fixture.invoice);
    assert!(!fixture.get_queue(json!({ "page": 0 })).await.contains(reference));
    assert!(fixture.get_queue(json!({ "page": 1 })).await.contains(reference));
}
