use anyhow::{Result, ensure};
use axum::{
    Router,
    body::{Body, to_bytes},
    http::Request,
};
use chrono::{DateTime, TimeDelta, Utc};
use salbei_server::{
    auth::password::hash_password,
    domain::{Language, Role},
    profiles::{self, NewProfile},
    router, sessions,
    state::AppState,
};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use tower::ServiceExt;
use uuid::Uuid;

use super::PASSWORD;
use crate::services::Fakes;

const SAMPLE_PDF: &[u8] = include_bytes!("../../../extractor/tests/fixtures/osteopath-120.pdf");

pub struct Seeder {
    pub state: AppState,
    fakes: Fakes,
    router: Router,
    start_time: DateTime<Utc>,
}

/// Calls the router as one account.
pub struct Account {
    id: Uuid,
    token: String,
    router: Router,
}

impl Seeder {
    pub fn new(state: AppState, fakes: Fakes) -> Self {
        Self {
            router: router::build_router(state.clone()),
            start_time: state.clock.now(),
            state,
            fakes,
        }
    }

    pub fn set_days_ago(&self, day_count: i64) {
        self.fakes.clock.pin_time(self.start_time - TimeDelta::days(day_count));
    }

    /// Creates an account that has finished onboarding.
    pub async fn create_account(&self, email: &str, role: Role, name: &str) -> Result<Account> {
        let profile = NewProfile {
            email: email.to_owned(),
            role,
            language: Language::De,
            name: Some(name.to_owned()),
        };
        let mut transaction = self.state.pool.begin().await?;
        let id = profiles::find_or_create_profile(&mut transaction, &self.state, profile).await?;
        let token = sessions::create_session(&mut transaction, &self.state, id).await?;
        transaction.commit().await?;

        let account = Account { id, token, router: self.router.clone() };
        let iban = "DE89370400440532013000";
        let fields = match role {
            Role::Patient => {
                json!({ "birth_date": "1991-04-17", "iban": iban, "health_data_consent": true })
            }
            Role::Practice => json!({ "practice_name": "Osteopathie Lindner" }),
            Role::Midwife => json!({ "practice_name": "Hebammenpraxis Morgenrot", "iban": iban }),
        };
        account.send_json("PATCH", "/me", fields).await?;
        Ok(account)
    }

    /// Like [`Self::create_account`], with the test password.
    pub async fn create_login(&self, email: &str, role: Role, name: &str) -> Result<Account> {
        let account = self.create_account(email, role, name).await?;
        sqlx::query("UPDATE profiles SET password_hash = $2 WHERE id = $1")
            .bind(account.id)
            .bind(hash_password(PASSWORD).await?)
            .execute(&self.state.pool)
            .await?;
        Ok(account)
    }
}

impl Account {
    pub async fn send_json(&self, method: &str, path: &str, body: Value) -> Result<Value> {
        self.send_bytes(method, path, body.to_string().into_bytes()).await
    }

    /// Posts `fields` with a new id, and returns the path of the new record.
    pub async fn create_record(&self, collection_path: &str, mut fields: Value) -> Result<String> {
        let id = Uuid::new_v4();
        fields["id"] = json!(id);
        self.send_json("POST", collection_path, fields).await?;
        Ok(format!("{collection_path}/{id}"))
    }

    /// Returns the path of a new invoice that has one file and `fields`.
    pub async fn create_invoice(&self, fields: Value) -> Result<String> {
        let path = self.create_record("/invoices", json!({ "page_count": 1 })).await?;
        // The trailing PDF comment keeps the invoices from counting as duplicates of each other.
        let file = [SAMPLE_PDF, format!("%{path}\n").as_bytes()].concat();
        let upload_path = format!(
            "{path}/images/1?upload_id={}&size_bytes={}&sha256={}",
            Uuid::new_v4(),
            file.len(),
            hex::encode(Sha256::digest(&file)),
        );
        self.send_bytes("PUT", &upload_path, file).await?;
        self.send_json("PATCH", &path, fields).await?;
        Ok(path)
    }

    pub async fn submit_invoice(&self, invoice_path: &str) -> Result<Value> {
        self.send_json("POST", &format!("{invoice_path}/submit"), json!({})).await
    }

    async fn send_bytes(&self, method: &str, path: &str, body: Vec<u8>) -> Result<Value> {
        let request = Request::builder()
            .method(method)
            .uri(path)
            .header("authorization", format!("Bearer {}", self.token))
            .header("content-type", "application/json")
            .body(Body::from(body))?;
        let response = self.router.clone().oneshot(request).await?;
        let status = response.status();
        let json = serde_json::from_slice(&to_bytes(response.into_body(), usize::MAX).await?)?;
        ensure!(status.is_success(), "{method} {path} answered {json}");
        Ok(json)
    }
}
