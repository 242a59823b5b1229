use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use salbei_server::{
    domain::{Role, code::generate_code},
    sessions,
};
use uuid::Uuid;

use super::TestApp;

pub const IBAN: &str = "DE89370400440532013000";

/// A signed-in account. Its requests carry its token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    pub server: Arc<TestServer>,
}

impl TestUser {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server.method(method, path).authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    /// Returns the body of a successful GET.
    pub async fn get_json(&self, path: &str) -> serde_json::Value {
        let response = self.get(path).await;
        response.assert_status_ok();
        response.json()
    }
}

impl TestApp {
    pub async fn create_patient(&self) -> TestUser {
        self.create_user(Role::Patient).await
    }

    /// Inserts an account that has finished onboarding, and signs it in.
    pub async fn create_user(&self, role: Role) -> TestUser {
        let id = Uuid::new_v4();
        let email = format!("{}@example.org", generate_code(10).to_lowercase());
        let is_partner = role != Role::Patient;
        let mut connection = self.state.pool.acquire().await.unwrap();
        sqlx::query(
            "INSERT INTO profiles (id, role, email, name, birth_date, iban, practice_name,
                referral_code, consent_version, consented_at, created_at)
            VALUES ($1, $2, $3, 'Lena Hoffmann', '1990-05-17', $4, $5, $6, '1', $7, $7)",
        )
        .bind(id)
        .bind(role)
        .bind(&email)
        .bind(self.state.cipher.encrypt(IBAN))
        .bind(is_partner.then_some("Praxis Morgenrot"))
        .bind(is_partner.then(|| generate_code(6)))
        .bind(self.state.clock.now())
        .execute(&mut *connection)
        .await
        .unwrap();
        let token = sessions::create_session(&mut connection, &self.state, id).await.unwrap();
        TestUser { id, email, token, server: self.server.clone() }
    }
}
