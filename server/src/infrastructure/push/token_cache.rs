use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::sync::Mutex;

/// APNs requires a new bearer token every 20 to 60 minutes, and Google's lasts 60 minutes.
const TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(40);

/// The current bearer token for a push service, and when it was created.
#[derive(Default)]
pub struct TokenCache(Mutex<Option<(String, DateTime<Utc>)>>);

impl TokenCache {
    /// Awaits `create_token` only when the cached token is missing or due for renewal.
    pub async fn get_token(
        &self,
        now: DateTime<Utc>,
        create_token: impl Future<Output = Result<String>>,
    ) -> Result<String> {
        let mut entry = self.0.lock().await;
        if let Some((token, created_at)) = &*entry
            && now - created_at < TOKEN_LIFETIME
        {
            return Ok(token.clone());
        }
        let token = create_token.await?;
        *entry = Some((token.clone(), now));
        Ok(token)
    }
}
