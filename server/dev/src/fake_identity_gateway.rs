use std::sync::Mutex;

use anyhow::Result;
use async_trait::async_trait;
use salbei_server::infrastructure::identity::{
    Identity, IdentityError, IdentityGateway, IdentityProvider,
};

/// Accepts the identity token `fake:<email>`, and records revocations in memory.
#[derive(Default)]
pub struct FakeIdentityGateway {
    revoked_tokens: Mutex<Vec<String>>,
}

impl FakeIdentityGateway {
    /// Returns the revoked refresh tokens, each of the form `refresh:<authorization code>`.
    pub fn get_revoked_tokens(&self) -> Vec<String> {
        self.revoked_tokens.lock().unwrap().clone()
    }
}

#[async_trait]
impl IdentityGateway for FakeIdentityGateway {
    async fn verify_token(
        &self,
        _provider: IdentityProvider,
        token: &str,
        _nonce: &str,
    ) -> Result<Identity, IdentityError> {
        let email = token.strip_prefix("fake:").ok_or(IdentityError::InvalidToken("malformed"))?;
        Ok(Identity { subject: email.to_owned(), owned_email: Some(email.to_owned()) })
    }

    async fn exchange_apple_code(&self, authorization_code: &str) -> Result<Option<String>> {
        Ok(Some(format!("refresh:{authorization_code}")))
    }

    async fn revoke_apple_token(&self, refresh_token: &str) -> Result<()> {
        self.revoked_tokens.lock().unwrap().push(refresh_token.to_owned());
        Ok(())
    }
}
