mod lifecycle;
mod values;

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
