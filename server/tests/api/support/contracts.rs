use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestUser, get_id, merge_json};

pub const CLAIMS_EMAIL: &str = "leistung@nordlicht.example";

pub fn format_contract_path(contract: &Value) -> String {
    format!("/contracts/{}", get_id(contract))
}

impl TestUser {
    /// Posts an outpatient contract that starts on 2025-03-01, with the fields of `overrides`.
    pub async fn post_contract(&self, overrides: Value) -> TestResponse {
        let defaults = json!({
            "id": Uuid::new_v4(),
            "type": "outpatient",
            "insurer_name": "Nordlicht Versicherung",
            "insurer_claims_email": CLAIMS_EMAIL,
            "policy_no": "AZ-4471-0925",
            "start_date": "2025-03-01",
        });
        self.post("/contracts").json(&merge_json(defaults, overrides)).await
    }

    pub async fn create_contract(&self, overrides: Value) -> Value {
        let response = self.post_contract(overrides).await;
        response.assert_status(StatusCode::CREATED);
        response.json()
    }

    pub async fn patch_contract(&self, contract: &Value, changes: Value) -> TestResponse {
        self.patch(&format_contract_path(contract)).json(&changes).await
    }

    /// Posts the child Mia Hoffmann, with the fields of `overrides`.
    pub async fn post_insured_person(&self, overrides: Value) -> TestResponse {
        let defaults = json!({
            "id": Uuid::new_v4(),
            "name": "Mia Hoffmann",
            "birth_date": "2024-08-02",
            "health_data_consent": true,
        });
        self.post("/insured-persons").json(&merge_json(defaults, overrides)).await
    }

    pub async fn create_insured_person(&self, overrides: Value) -> Value {
        let response = self.post_insured_person(overrides).await;
        response.assert_status(StatusCode::CREATED);
        response.json()
    }
}
