use anyhow::{Result, anyhow};
use axum_extra::headers::{CacheControl, HeaderMapExt};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, jwk::JwkSet};
use reqwest::Client;
use tokio::sync::Mutex;
use url::Url;

use super::IdentityError;

/// Tokens with invented key ids cause at most one request in this interval.
const MIN_FETCH_INTERVAL: TimeDelta = TimeDelta::seconds(10);
const MAX_KEY_LIFETIME: TimeDelta = TimeDelta::days(1);

/// A provider's public keys, kept for as long as its `Cache-Control` header allows.
pub struct KeyCache {
    url: Url,
    http_client: Client,
    entry: Mutex<CacheEntry>,
}

struct CacheEntry {
    key_set: JwkSet,
    expires_at: DateTime<Utc>,
    next_fetch_at: DateTime<Utc>,
}

impl KeyCache {
    pub fn new(url: Url, http_client: Client) -> Self {
        let entry = CacheEntry {
            key_set: JwkSet { keys: Vec::new() },
            expires_at: DateTime::UNIX_EPOCH,
            next_fetch_at: DateTime::UNIX_EPOCH,
        };
        Self { url, http_client, entry: Mutex::new(entry) }
    }

    pub async fn get_key(
        &self,
        key_id: &str,
        now: DateTime<Utc>,
    ) -> Result<DecodingKey, IdentityError> {
        let mut entry = self.entry.lock().await;
        let is_cached = now < entry.expires_at && entry.key_set.find(key_id).is_some();
        if !is_cached && now >= entry.next_fetch_at {
            let result = self.fetch_key_set().await;
            entry.next_fetch_at = now + MIN_FETCH_INTERVAL;
            let (key_set, lifetime) = result?;
            entry.key_set = key_set;
            entry.expires_at = now + lifetime;
        }
        if now >= entry.expires_at {
            return Err(anyhow!("the last request to {} failed", self.url).into());
        }
        let key = entry.key_set.find(key_id).and_then(|jwk| DecodingKey::from_jwk(jwk).ok());
        key.ok_or(IdentityError::InvalidToken("unknown key id"))
    }

    /// Returns the keys and their lifetime.
    async fn fetch_key_set(&self) -> Result<(JwkSet, TimeDelta)> {
        let response = self.http_client.get(self.url.clone()).send().await?.error_for_status()?;
        let cache_control: Option<CacheControl> = response.headers().typed_get();
        let max_age = cache_control.and_then(|header| header.max_age()).unwrap_or_default();
        let lifetime = TimeDelta::from_std(max_age)?.clamp(MIN_FETCH_INTERVAL, MAX_KEY_LIFETIME);
        Ok((response.json().await?, lifetime))
    }
}
