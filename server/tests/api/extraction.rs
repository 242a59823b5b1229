use std::time::Duration;

use axum_test::{TestRequest, TestResponse};
use chrono::TimeDelta;
use salbei_server::infrastructure::concurrency_limit::ConcurrencyLimit;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    INVOICE_PDF, INVOICE_PHOTO, ProblemAssertions, TestApp, TestUser, create_blank_page,
    format_invoice_path, wait_until,
};

/// A patient's uploaded invoice on a server that runs one extraction at a time.
struct Scenario {
    app: TestApp,
    patient: TestUser,
    invoice_id: Uuid,
}

impl Scenario {
    async fn new(pool: PgPool, file: &[u8]) -> Self {
        Self::with_timeout(pool, file, Duration::from_secs(120)).await
    }

    async fn with_timeout(pool: PgPool, file: &[u8], timeout: Duration) -> Self {
        let app = TestApp::with_services(pool, |services| {
            services.instance.extraction_limit = ConcurrencyLimit::new(1);
            services.settings.timeouts.extraction = timeout;
        });
        let patient = app.create_patient().await;
        let invoice_id = patient.upload_invoice(&[file]).await;
        Self { app, patient, invoice_id }
    }

    fn request_extraction(&self) -> TestRequest {
        self.patient.post(&format!("/invoices/{}/extract", self.invoice_id))
    }

    async fn get_invoice(&self) -> Value {
        self.patient.get_invoice(&json!({ "id": self.invoice_id })).await
    }

    async fn update_invoice(&self, fields: Value) {
        let invoice = json!({ "id": self.invoice_id });
        self.patient.update_invoice(&invoice, fields).await.assert_status_ok();
    }

    async fn wait_for_status(&self, status: &str) {
        wait_until(async || self.get_invoice().await["status"] == status).await;
    }

    /// Runs `action` while the extraction waits for its permit.
    async fn extract_with_interruption(&self, action: impl AsyncFnOnce()) -> TestResponse {
        let permit = self.app.state.instance.extraction_limit.acquire_permit().await;
        let interruption = async {
            self.wait_for_status("extracting").await;
            action().await;
            drop(permit);
        };
        tokio::join!(self.request_extraction(), interruption).0
    }
}

#[track_caller]
fn assert_empty_review(invoice: &Value) {
    assert_eq!(invoice["status"], "review");
    for field in ["amount_eur", "provider_name", "service_date", "category"] {
        assert_eq!(invoice[field], Value::Null, "{field}");
    }
}

#[sqlx::test]
async fn photo_gives_its_fields_in_review(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PHOTO).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["status"], "review");
    assert_eq!(invoice["amount_eur"], "120.00");
    assert_eq!(invoice["service_date"], "2026-02-04");
    assert!(invoice["provider_name"].as_str().unwrap().contains("Tiefenthal"));
    assert!(invoice["confidence"]["amount"].as_f64().unwrap() > 0.0);
}

#[sqlx::test]
async fn extraction_suggests_the_matching_contract(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let terms = json!({ "type": "outpatient", "start_date": "2025-03-01" });
    let contract = scenario.patient.create_contract(terms).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["matching_contract_ids"], json!([contract["id"]]));
}

#[sqlx::test]
async fn blank_page_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::new(pool, &create_blank_page(255)).await;

    assert_empty_review(&scenario.request_extraction().await.json());
}

#[sqlx::test]
async fn values_of_a_replaced_page_do_not_remain(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await;
    scenario.patient.upload_page(scenario.invoice_id, 1, &create_blank_page(255)).await;

    assert_empty_review(&scenario.request_extraction().await.json());
}

#[sqlx::test]
async fn timeout_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::with_timeout(pool, INVOICE_PHOTO, Duration::from_millis(10)).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_empty_review(&invoice);
    assert_eq!(invoice["confidence"], Value::Null);
}

#[sqlx::test]
async fn failure_keeps_earlier_values_with_confidence_zero(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let earlier: Value = scenario.request_extraction().await.json();

    scenario.app.run_during_storage_outage(scenario.request_extraction()).await;

    let invoice = scenario.get_invoice().await;
    assert_eq!(invoice["amount_eur"], "120.00");
    for field in ["provider_name", "service_date", "category"] {
        assert_eq!(invoice[field], earlier[field], "{field}");
    }
    assert_eq!(invoice["confidence"], json!({ "amount": 0.0, "provider": 0.0, "date": 0.0 }));
}

#[sqlx::test]
async fn failure_after_a_rescan_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await.assert_json_contains(&json!({ "amount_eur": "120.00" }));
    scenario.patient.start_rescan(scenario.invoice_id, 1).await;

    scenario.app.run_during_storage_outage(scenario.request_extraction()).await;

    let invoice = scenario.get_invoice().await;
    assert_empty_review(&invoice);
    assert_eq!(invoice["confidence"], Value::Null);
}

#[sqlx::test]
async fn rescan_keeps_only_the_edited_field(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await;
    scenario.update_invoice(json!({ "amount_eur": "99.00" })).await;

    scenario.patient.start_rescan(scenario.invoice_id, 1).await;

    let invoice = scenario.get_invoice().await;
    assert_eq!(invoice["amount_eur"], "99.00");
    assert_eq!(invoice["provider_name"], Value::Null);
}

#[sqlx::test]
async fn rescan_of_a_rejected_invoice_keeps_its_values_with_confidence_zero(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let patient = &scenario.patient;
    patient.create_contract(json!({ "start_date": "2025-03-01" })).await;
    let earlier: Value = scenario.request_extraction().await.json();
    patient.submit_invoice(&earlier).await.assert_status_ok();
    let rejection = json!({ "status": "rejected", "reject_reason": "Unleserlich" });
    patient.record_outcome(&earlier, rejection).await;

    patient.start_rescan(scenario.invoice_id, 1).await;

    let invoice = scenario.get_invoice().await;
    for field in ["amount_eur", "provider_name", "service_date", "category"] {
        assert_eq!(invoice[field], earlier[field], "{field}");
    }
    assert_eq!(invoice["confidence"], json!({ "amount": 0.0, "provider": 0.0, "date": 0.0 }));
}

#[sqlx::test]
async fn extraction_without_a_free_permit_asks_for_a_retry(pool: PgPool) {
    let scenario = Scenario::with_timeout(pool, INVOICE_PDF, Duration::from_secs(1)).await;
    let _permit = scenario.app.state.instance.extraction_limit.acquire_permit().await;

    scenario.request_extraction().await.assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn name_of_a_family_member_is_not_the_provider(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let name = json!({ "name": "Katarzyna Tiefenthal" });
    scenario.patient.create_insured_person(name).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["amount_eur"], "120.00");
    assert!(!invoice["provider_name"].to_string().contains("Tiefenthal"));
}

#[sqlx::test]
async fn birth_date_of_a_family_member_is_not_the_service_date(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.patient.create_insured_person(json!({ "birth_date": "2026-02-04" })).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["amount_eur"], "120.00");
    assert_ne!(invoice["service_date"], "2026-02-04");
}

#[sqlx::test]
async fn edited_fields_are_kept(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let edits = json!({
        "amount_eur": "99.00",
        "provider_name": "Praxis Sommer",
        "service_date": "2026-12-01",
        "category": "dental",
    });
    scenario.update_invoice(edits.clone()).await;

    scenario.request_extraction().await.assert_json_contains(&edits);
}

#[sqlx::test]
async fn only_the_field_edited_during_the_extraction_is_kept(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario
        .extract_with_interruption(async || {
            scenario.update_invoice(json!({ "amount_eur": "99.00" })).await;
        })
        .await;

    response.assert_json_contains(&json!({ "amount_eur": "99.00", "service_date": "2026-02-04" }));
}

#[sqlx::test]
async fn missing_page_is_refused(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PHOTO).await;
    scenario.patient.start_rescan(scenario.invoice_id, 2).await;

    scenario.request_extraction().await.assert_problem(422, "pages_missing");
}

#[sqlx::test]
async fn rejected_invoice_is_not_extracted(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;
    patient
        .record_outcome(&invoice, json!({ "status": "rejected", "reject_reason": "Irrtum" }))
        .await;

    let response = patient.post(&format!("{}/extract", format_invoice_path(&invoice))).await;

    response.assert_problem(409, "illegal_transition");
}

#[sqlx::test]
async fn second_extraction_is_refused_while_the_first_runs(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            scenario.request_extraction().await.assert_problem(409, "extraction_in_progress");
        })
        .await;
}

#[sqlx::test]
async fn page_cannot_be_replaced_during_an_extraction(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            let response =
                scenario.patient.upload_page(scenario.invoice_id, 1, INVOICE_PHOTO).await;
            response.assert_problem(409, "extraction_in_progress");
        })
        .await;
}

#[sqlx::test]
async fn extraction_finishes_after_the_client_disconnects(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let permit = scenario.app.state.instance.extraction_limit.acquire_permit().await;

    tokio::select! {
        _ = scenario.request_extraction() => panic!("the extraction ran without a permit"),
        () = scenario.wait_for_status("extracting") => drop(permit),
    }

    scenario.wait_for_status("review").await;
    assert_eq!(scenario.get_invoice().await["amount_eur"], "120.00");
}

#[sqlx::test]
async fn job_moves_an_overdue_extraction_to_review(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            scenario.app.advance_time(TimeDelta::minutes(3)).await;
            assert_empty_review(&scenario.get_invoice().await);
        })
        .await;
}

#[sqlx::test]
async fn job_leaves_a_running_extraction_alone(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario.extract_with_interruption(async || scenario.app.run_jobs().await).await;

    response.assert_json_contains(&json!({ "amount_eur": "120.00" }));
}

#[sqlx::test]
async fn result_that_arrives_after_the_job_is_dropped(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario
        .extract_with_interruption(async || scenario.app.advance_time(TimeDelta::minutes(3)).await)
        .await;

    assert_empty_review(&response.json());
}

#[sqlx::test]
async fn extraction_succeeds_when_repeated_after_a_storage_outage(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let response = scenario.app.run_during_storage_outage(scenario.request_extraction()).await;
    response.assert_problem(503, "service_unavailable");

    scenario.request_extraction().await.assert_json_contains(&json!({ "amount_eur": "120.00" }));
}
