use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestUser, get_id, merge_json};

pub fn format_invoice_path(invoice: &Value) -> String {
    format!("/invoices/{}", get_id(invoice))
}

impl TestUser {
    /// Creates a draft of one page, which is not uploaded, and sets `fields` on it.
    pub async fn create_invoice(&self, fields: Value) -> Value {
        let body = json!({ "id": Uuid::new_v4(), "page_count": 1 });
        self.post("/invoices").json(&body).await.assert_status_success();
        let response = self.update_invoice(&body, fields).await;
        response.assert_status_ok();
        response.json()
    }

    /// Like [`Self::create_invoice`], with a value in each field that a submission requires.
    pub async fn create_complete_invoice(&self, overrides: Value) -> Value {
        let defaults = json!({
            "amount_eur": "120.00",
            "provider_name": "Osteopathie Lindner",
            "service_date": "2027-01-04",
            "category": "outpatient",
        });
        self.create_invoice(merge_json(defaults, overrides)).await
    }

    /// Returns the current state of `invoice`.
    pub async fn get_invoice(&self, invoice: &Value) -> Value {
        self.get_json(&format_invoice_path(invoice)).await
    }

    pub async fn update_invoice(&self, invoice: &Value, fields: Value) -> TestResponse {
        self.patch(&format_invoice_path(invoice)).json(&fields).await
    }

    pub async fn record_outcome(&self, invoice: &Value, outcome: Value) -> TestResponse {
        self.post(&format!("{}/outcome", format_invoice_path(invoice))).json(&outcome).await
    }
}
