use axum_test::TestResponse;
use image::{Rgb, RgbImage, codecs::png::PngEncoder};
use serde_json::{Value, json};

use super::{TestApp, TestUser, format_invoice_path, get_id};

impl TestUser {
    /// Creates a complete invoice whose only file is `file`.
    pub async fn create_invoice_with_file(&self, overrides: Value, file: &[u8]) -> Value {
        let invoice = self.create_complete_invoice(overrides).await;
        self.upload_page(get_id(&invoice), 1, file).await.assert_status_ok();
        invoice
    }

    /// Creates a complete invoice with one page that no other invoice has.
    pub async fn create_submittable_invoice(&self, overrides: Value) -> Value {
        let image = RgbImage::from_fn(8, 8, |_, _| Rgb(rand::random()));
        let mut png = Vec::new();
        image.write_with_encoder(PngEncoder::new(&mut png)).unwrap();
        self.create_invoice_with_file(overrides, &png).await
    }

    /// Requires exactly one matching contract.
    pub async fn create_submitted_invoice(&self, overrides: Value) -> Value {
        let response = self.submit_invoice(&self.create_submittable_invoice(overrides).await).await;
        response.assert_status_ok();
        response.json()
    }

    pub async fn submit_invoice(&self, invoice: &Value) -> TestResponse {
        self.post_submission(invoice, json!({})).await
    }

    /// Submits again and names the latest submission of the given state of the invoice.
    pub async fn resubmit_invoice(&self, invoice: &Value) -> TestResponse {
        let body = json!({ "previous_submission_id": invoice["latest_submission"]["id"] });
        self.post_submission(invoice, body).await
    }

    async fn post_submission(&self, invoice: &Value, body: Value) -> TestResponse {
        self.post(&format!("{}/submit", format_invoice_path(invoice))).json(&body).await
    }
}

impl TestApp {
    /// Creates a patient with one outpatient contract.
    pub async fn create_insured_patient(&self) -> TestUser {
        let patient = self.create_patient().await;
        patient.create_contract(json!({})).await;
        patient
    }
}
