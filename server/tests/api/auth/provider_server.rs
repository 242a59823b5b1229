//! The real identity gateway, pointed at a server on loopback that answers for Apple and Google.

use std::sync::Arc;

use axum_test::TestResponse;
use chrono::TimeDelta;
use clap::Parser;
use salbei_server::infrastructure::identity::{IdentityConfig, VendorIdentityGateway};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers};

use super::EMAIL;
use crate::support::{P256_KEY, RSA_KEY, TestApp, merge_json};

pub const KEY_ID: &str = "key-1";
pub const KEYS_PATH: &str = "/auth/keys";

pub struct Provider {
    path: &'static str,
    issuer: &'static str,
    audience: &'static str,
}

pub const APPLE: Provider = Provider {
    path: "/auth/apple",
    issuer: "https://appleid.apple.com",
    audience: "de.salbei.app",
};
pub const GOOGLE: Provider = Provider {
    path: "/auth/google",
    issuer: "https://accounts.google.com",
    audience: "web-client",
};

pub struct ProviderFixture {
    pub app: TestApp,
    pub server: MockServer,
}

impl ProviderFixture {
    pub async fn start(pool: PgPool) -> Self {
        let server = MockServer::builder().start().await;
        let config = IdentityConfig::parse_from([
            "test",
            "--apple-team-id=TEAM123456",
            "--apple-key-id=KEY1234567",
            &format!("--apple-private-key={}", P256_KEY.pem),
            &format!("--apple-url={}", server.uri()),
            "--google-client-ids=web-client, ios-client",
            &format!("--google-keys-url={}{KEYS_PATH}", server.uri()),
        ]);
        let app = TestApp::with_services(pool, |services| {
            let gateway = VendorIdentityGateway::new(config, services.clock.clone()).unwrap();
            services.identity_gateway = Arc::new(gateway);
        });
        let fixture = Self { app, server };
        fixture.publish_key(KEY_ID).await;
        fixture
    }

    pub async fn mount_response(&self, path: &str, response: ResponseTemplate) {
        Mock::given(matchers::path(path)).respond_with(response).mount(&self.server).await;
    }

    pub async fn publish_key(&self, key_id: &str) {
        let response = ResponseTemplate::new(200)
            .insert_header("cache-control", "public, max-age=3600, must-revalidate, no-transform")
            .set_body_json(json!({ "keys": [RSA_KEY.build_public_jwk(key_id)] }));
        self.mount_response(KEYS_PATH, response).await;
    }

    pub async fn get_requests(&self, path: &str) -> Vec<Request> {
        let requests = self.server.received_requests().await.unwrap();
        requests.into_iter().filter(|request| request.url.path() == path).collect()
    }

    /// Returns a request with a new nonce. A null in `claim_overrides` removes that claim.
    pub fn build_request(
        &self,
        provider: &Provider,
        claim_overrides: Value,
        sign_token: impl FnOnce(&Value) -> String,
    ) -> Value {
        let nonce = Uuid::new_v4().to_string();
        let defaults = json!({
            "iss": provider.issuer,
            "aud": provider.audience,
            "sub": "subject-1",
            "exp": (self.app.state.clock.now() + TimeDelta::hours(1)).timestamp(),
            "nonce": hex::encode(Sha256::digest(&nonce)),
            "email": EMAIL,
            "email_verified": true,
        });
        let mut claims = merge_json(defaults, claim_overrides);
        claims.as_object_mut().unwrap().retain(|_, value| !value.is_null());
        json!({
            "identity_token": sign_token(&claims),
            "nonce": nonce,
            "authorization_code": "code-1",
            "name": "Lena Hoffmann",
            "role": "midwife",
        })
    }

    pub async fn post_request(&self, provider: &Provider, request: &Value) -> TestResponse {
        self.app.server.post(provider.path).json(request).await
    }

    pub async fn sign_in(&self, provider: &Provider, claim_overrides: Value) -> TestResponse {
        let request = self.build_request(provider, claim_overrides, sign_with_published_key);
        self.post_request(provider, &request).await
    }
}

pub fn sign_with_published_key(claims: &Value) -> String {
    RSA_KEY.sign_token(KEY_ID, claims)
}
