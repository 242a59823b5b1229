//! Push delivery, directly to APNs and FCM.

mod apns;
mod fcm;
mod token_cache;

use std::sync::Arc;

use anyhow::{Result, anyhow};
use async_trait::async_trait;
use reqwest::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::clock::Clock;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_platform", rename_all = "snake_case")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Clone, Debug, Serialize)]
pub struct Device {
    pub token: String,
    pub platform: PushPlatform,
}

#[derive(Clone, Debug, Serialize)]
pub struct PushMessage {
    pub title: &'static str,
    pub body: &'static str,
    pub data: serde_json::Value,
}

#[derive(Debug)]
pub enum PushError {
    /// The device token is no longer valid.
    Unregistered,
    /// The same request would fail again.
    Rejected(StatusCode),
    Transient(anyhow::Error),
}

impl PushError {
    /// An authorization failure counts as transient: it passes when the credentials are renewed.
    fn from_status(status: StatusCode) -> Self {
        match status.as_u16() {
            401 | 403 | 429 | 500.. => Self::Transient(anyhow!("push service answered {status}")),
            _ => Self::Rejected(status),
        }
    }
}

impl From<anyhow::Error> for PushError {
    fn from(error: anyhow::Error) -> Self {
        Self::Transient(error)
    }
}

impl From<reqwest::Error> for PushError {
    fn from(error: reqwest::Error) -> Self {
        // An APNs URL contains the device token, which must stay out of the log.
        Self::Transient(error.without_url().into())
    }
}

#[async_trait]
pub trait PushGateway: Send + Sync {
    async fn send(&self, device: &Device, message: &PushMessage) -> Result<(), PushError>;
}

#[derive(clap::Parser)]
pub struct PushConfig {
    #[command(flatten)]
    apns: Option<apns::ApnsConfig>,
    #[command(flatten)]
    fcm: Option<fcm::FcmConfig>,
}

pub struct VendorPushGateway {
    apns: Option<apns::ApnsClient>,
    fcm: Option<fcm::FcmClient>,
    clock: Arc<dyn Clock>,
}

impl VendorPushGateway {
    pub fn new(config: PushConfig, clock: Arc<dyn Clock>) -> Result<Self> {
        Ok(Self {
            apns: config.apns.map(apns::ApnsClient::new).transpose()?,
            fcm: config.fcm.map(fcm::FcmClient::new).transpose()?,
            clock,
        })
    }
}

#[async_trait]
impl PushGateway for VendorPushGateway {
    async fn send(&self, device: &Device, message: &PushMessage) -> Result<(), PushError> {
        let now = self.clock.now();
        match (device.platform, &self.apns, &self.fcm) {
            (PushPlatform::Ios, Some(apns), _) => apns.send(&device.token, message, now).await,
            (PushPlatform::Android, _, Some(fcm)) => fcm.send(&device.token, message, now).await,
            (platform, _, _) => {
                tracing::warn!(?platform, "push is not configured for this platform");
                Ok(())
            }
        }
    }
}
