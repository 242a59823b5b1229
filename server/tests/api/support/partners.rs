use axum_test::TestResponse;
use salbei_server::{
    commissions::{self, CommissionStatus},
    http::ErrorCode,
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json};

impl TestUser {
    pub async fn get_referral_code(&self) -> String {
        self.get_json("/me").await["referral_code"].as_str().unwrap().to_owned()
    }

    pub async fn enter_referral_code(&self, code: &str) -> TestResponse {
        self.patch("/me").json(&json!({ "referred_by_code": code })).await
    }

    /// Posts an order of 100 flyers to Hamburg, with the fields of `overrides`.
    pub async fn post_flyer_order(&self, overrides: Value) -> TestResponse {
        let defaults = json!({
            "id": Uuid::new_v4(),
            "quantity": 100,
            "street": "Lindenallee 12",
            "postcode": "20095",
            "city": "Hamburg",
        });
        self.post("/flyer-orders").json(&merge_json(defaults, overrides)).await
    }
}

impl TestApp {
    pub async fn create_referred_patient(&self, referrer: &TestUser) -> TestUser {
        let patient = self.create_patient().await;
        patient.enter_referral_code(&referrer.get_referral_code().await).await.assert_status_ok();
        patient
    }

    /// Refers a new patient who adds a contract, and returns the id of the pending commission.
    pub async fn create_commission(&self, midwife: &TestUser) -> Uuid {
        let patient = self.create_referred_patient(midwife).await;
        patient.create_contract(json!({})).await;
        sqlx::query_scalar(
            "SELECT commissions.id FROM commissions JOIN referrals ON referrals.id = referral_id
            WHERE patient_id = $1",
        )
        .bind(patient.id)
        .fetch_one(&self.state.pool)
        .await
        .unwrap()
    }

    pub async fn change_commission_status(
        &self,
        id: Uuid,
        status: CommissionStatus,
    ) -> Result<(), ErrorCode> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        let result = commissions::change_status(&mut transaction, &self.state, id, status).await;
        transaction.commit().await.unwrap();
        result.map_err(|error| error.code())
    }
}
