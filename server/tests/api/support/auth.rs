use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json};

pub const PASSWORD: &str = "correct horse battery";

/// What a sign-in mail contains.
pub struct SignInMail {
    pub email: String,
    pub code: String,
    pub token: String,
}

impl TestApp {
    pub async fn post_sign_in_mail(&self, email: &str, overrides: Value) -> TestResponse {
        let request = merge_json(json!({ "email": email, "role": "patient" }), overrides);
        self.server.post("/auth/magic").json(&request).await
    }

    pub async fn request_sign_in_mail(&self, email: &str, role: &str) -> SignInMail {
        let response = self.post_sign_in_mail(email, json!({ "role": role })).await;
        response.assert_status(StatusCode::ACCEPTED);
        let body = self.get_mails(email).await.pop().unwrap().body;
        let mut words = body.split_whitespace();
        let code = words.find(|word| word.parse::<u32>().is_ok()).unwrap();
        let token =
            words.find_map(|word| word.strip_prefix("https://salbei.example/auth/magic?token="));
        SignInMail {
            email: email.to_owned(),
            code: code.to_owned(),
            token: token.unwrap().to_owned(),
        }
    }

    pub async fn post_verification(&self, request: Value) -> TestResponse {
        self.server.post("/auth/magic/verify").json(&request).await
    }

    pub async fn sign_in_with_code(&self, mail: &SignInMail, overrides: Value) -> TestResponse {
        let defaults = json!({ "email": mail.email, "code": mail.code });
        self.post_verification(merge_json(defaults, overrides)).await
    }

    pub async fn sign_in_with_password(&self, email: &str, password: &str) -> TestResponse {
        self.server.post("/auth/email").json(&json!({ "email": email, "password": password })).await
    }

    /// Creates an account with [`PASSWORD`] that has not started onboarding.
    pub async fn sign_up(&self, email: &str, role: &str) -> TestUser {
        let mail = self.request_sign_in_mail(email, role).await;
        self.read_user(&self.sign_in_with_code(&mail, json!({ "password": PASSWORD })).await)
    }

    /// Signs in with the stand-in gateway, which issues the refresh token `refresh:apple-code`.
    pub async fn sign_in_with_fake_apple(&self, email: &str) -> TestUser {
        let request = json!({
            "identity_token": format!("fake:{email}"),
            "nonce": Uuid::new_v4(),
            "authorization_code": "apple-code",
            "role": "patient",
        });
        self.read_user(&self.server.post("/auth/apple").json(&request).await)
    }

    /// Returns the user of a successful sign-in.
    #[track_caller]
    pub fn read_user(&self, response: &TestResponse) -> TestUser {
        response.assert_status_ok();
        let body: Value = response.json();
        let get_text = |pointer| body.pointer(pointer).unwrap().as_str().unwrap().to_owned();
        TestUser {
            id: get_text("/profile/id").parse().unwrap(),
            email: get_text("/profile/email"),
            token: get_text("/token"),
            server: self.server.clone(),
        }
    }
}
