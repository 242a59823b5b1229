//! Apple and Google as identity providers.

mod apple;
mod google;
mod key_cache;
mod token_verifier;

use std::sync::Arc;

use anyhow::{Context, Result};
use async_trait::async_trait;
use reqwest::Client;

use super::{HTTP_TIMEOUT, clock::Clock};

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "identity_provider", rename_all = "snake_case")]
pub enum IdentityProvider {
    Apple,
    Google,
}

pub struct Identity {
    pub subject: String,
    /// Present only when the provider proves that the user owns the address now.
    pub owned_email: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum IdentityError {
    #[error("invalid token: {0}")]
    InvalidToken(&'static str),
    /// The token could not be checked.
    #[error("provider unavailable: {0:#}")]
    Unavailable(#[from] anyhow::Error),
}

#[async_trait]
pub trait IdentityGateway: Send + Sync {
    /// The `nonce` claim of `token` must be the SHA-256 of `nonce` in lower-case hex.
    async fn verify_token(
        &self,
        provider: IdentityProvider,
        token: &str,
        nonce: &str,
    ) -> Result<Identity, IdentityError>;

    /// Returns the refresh token, or `None` when `authorization_code` is expired or used.
    async fn exchange_apple_code(&self, authorization_code: &str) -> Result<Option<String>>;

    async fn revoke_apple_token(&self, refresh_token: &str) -> Result<()>;
}

#[derive(clap::Parser)]
pub struct IdentityConfig {
    #[command(flatten)]
    apple: Option<apple::AppleConfig>,
    #[command(flatten)]
    google: Option<google::GoogleConfig>,
}

pub struct VendorIdentityGateway {
    apple: Option<apple::AppleClient>,
    google: Option<google::GoogleClient>,
    clock: Arc<dyn Clock>,
}

impl VendorIdentityGateway {
    pub fn new(config: IdentityConfig, clock: Arc<dyn Clock>) -> Result<Self> {
        let http_client = Client::builder().timeout(HTTP_TIMEOUT).build()?;
        let apple = config.apple.map(|config| apple::AppleClient::new(config, http_client.clone()));
        let google = config.google.map(|config| google::GoogleClient::new(config, http_client));
        Ok(Self { apple: apple.transpose()?, google, clock })
    }

    fn get_apple_client(&self) -> Result<&apple::AppleClient> {
        self.apple.as_ref().context("the APPLE_* variables are not set")
    }

    fn get_google_client(&self) -> Result<&google::GoogleClient> {
        self.google.as_ref().context("GOOGLE_CLIENT_IDS is not set")
    }
}

#[async_trait]
impl IdentityGateway for VendorIdentityGateway {
    async fn verify_token(
        &self,
        provider: IdentityProvider,
        token: &str,
        nonce: &str,
    ) -> Result<Identity, IdentityError> {
        let now = self.clock.now();
        match provider {
            IdentityProvider::Apple => {
                self.get_apple_client()?.verify_token(token, nonce, now).await
            }
            IdentityProvider::Google => {
                self.get_google_client()?.verify_token(token, nonce, now).await
            }
        }
    }

    async fn exchange_apple_code(&self, authorization_code: &str) -> Result<Option<String>> {
        self.get_apple_client()?.exchange_code(authorization_code, self.clock.now()).await
    }

    async fn revoke_apple_token(&self, refresh_token: &str) -> Result<()> {
        self.get_apple_client()?.revoke_token(refresh_token, self.clock.now()).await
    }
}
