//! Sliding-window limits, counted in PostgreSQL so that they hold across instances.

use chrono::TimeDelta;
use sqlx::PgTransaction;

use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i64,
    pub window: TimeDelta,
    pub error_code: ErrorCode,
}

impl RateLimit {
    /// Five events in ten minutes, the limit for every step of a sign-in.
    pub const fn for_sign_in(name: &'static str) -> Self {
        Self {
            name,
            max_count: 5,
            window: TimeDelta::minutes(10),
            error_code: ErrorCode::RateLimited,
        }
    }

    /// Counts one event for `subject`, or fails when it has reached the limit.
    pub async fn consume_quota(
        &self,
        transaction: &mut PgTransaction<'_>,
        state: &Services,
        subject: &str,
    ) -> ApiResult<()> {
        self.check_limit(transaction, state, subject).await?;
        self.record_event(transaction, state, subject).await
    }

    /// Fails when `subject` has reached the limit. Other requests for the same subject wait until
    /// `transaction` ends, so simultaneous requests cannot exceed it.
    pub async fn check_limit(
        &self,
        transaction: &mut PgTransaction<'_>,
        state: &Services,
        subject: &str,
    ) -> ApiResult<()> {
        let key_hash = state.signer.hash_value(self.name, subject);
        sqlx::query!(
            "SELECT pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
            key_hash
        )
        .execute(&mut **transaction)
        .await?;
        let event_count = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM rate_limit_events
            WHERE key_hash = $1 AND expires_at > $2"#,
            key_hash,
            state.clock.now(),
        )
        .fetch_one(&mut **transaction)
        .await?;
        if event_count >= self.max_count {
            return Err(self.error_code.into());
        }
        Ok(())
    }

    /// Counts one event for `subject` once `transaction` commits.
    pub async fn record_event(
        &self,
        transaction: &mut PgTransaction<'_>,
        state: &Services,
        subject: &str,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO rate_limit_events (key_hash, expires_at) VALUES ($1, $2)",
            state.signer.hash_value(self.name, subject),
            state.clock.now() + self.window,
        )
        .execute(&mut **transaction)
        .await?;
        Ok(())
    }
}

pub async fn delete_expired_events(state: &Services) -> ApiResult<()> {
    sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}
