//! Calls to other systems that must neither block a request nor get lost.
//!
//! Claims do not pass through here: a task runs at least once, and a claim at most once.

use anyhow::{Context, Result, ensure};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    auth::apple_tokens::{self, CodeExchange},
    http::ApiResult,
    infrastructure::mail::{DeliveryOutcome, Mail, Precondition},
    profiles,
    push::{self, PushTask},
    state::Services,
};

/// How long a claimed task is hidden from other runs. It exceeds the longest SMTP exchange.
const LEASE: TimeDelta = TimeDelta::minutes(15);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, Deserialize)]
#[serde(tag = "type", content = "payload", rename_all = "snake_case")]
pub enum Task {
    SendMail(Mail),
    /// Dropped when the account is deleted before the mail is sent.
    SendAccountMail {
        profile_id: Uuid,
        mail: Mail,
    },
    SendPush(PushTask),
    ExchangeAppleCode(CodeExchange),
    RevokeAppleToken(String),
}

/// Stores `task` with the caller's transaction. It is retried until `lifetime` has passed.
pub async fn enqueue_task(
    connection: &mut PgConnection,
    state: &Services,
    task: &Task,
    lifetime: TimeDelta,
) -> ApiResult<()> {
    let json = serde_json::to_vec(task).context("cannot serialize the outbox task")?;
    let now = state.clock.now();
    sqlx::query!(
        "INSERT INTO outbox (task, due_at, expires_at) VALUES ($1, $2, $3)",
        state.cipher.encrypt(json),
        now,
        now + lifetime,
    )
    .execute(connection)
    .await?;
    Ok(())
}

struct ClaimedTask {
    id: i64,
    task: Vec<u8>,
    attempt_count: i32,
    is_expired: bool,
}

pub async fn process_due_tasks(state: &Services) -> ApiResult<()> {
    while let Some(claimed) = claim_task(state).await? {
        if claimed.is_expired {
            tracing::error!(task_id = claimed.id, "outbox task expired");
        } else if let Err(error) = run_task(state, &claimed.task).await {
            tracing::warn!(task_id = claimed.id, "outbox task failed: {error:#}");
            let due_at = state.clock.now() + compute_retry_delay(claimed.attempt_count);
            sqlx::query!("UPDATE outbox SET due_at = $2 WHERE id = $1", claimed.id, due_at)
                .execute(&state.pool)
                .await?;
            continue;
        }
        sqlx::query!("DELETE FROM outbox WHERE id = $1", claimed.id).execute(&state.pool).await?;
    }
    Ok(())
}

async fn claim_task(state: &Services) -> sqlx::Result<Option<ClaimedTask>> {
    let now = state.clock.now();
    sqlx::query_as!(
        ClaimedTask,
        r#"UPDATE outbox SET due_at = $2, attempt_count = attempt_count + 1
        WHERE id = (
            SELECT id FROM outbox WHERE due_at <= $1
            ORDER BY due_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
        )
        RETURNING id, task, attempt_count, expires_at <= $1 AS "is_expired!""#,
        now,
        now + LEASE,
    )
    .fetch_optional(&state.pool)
    .await
}

async fn run_task(state: &Services, encrypted_task: &[u8]) -> Result<()> {
    match serde_json::from_slice(&state.cipher.decrypt(encrypted_task)?)? {
        Task::SendMail(mail) => send_mail(state, &mail, Box::pin(async { true })).await,
        Task::SendAccountMail { profile_id, mail } => {
            send_account_mail(state, profile_id, &mail).await
        }
        Task::SendPush(task) => push::send_push(state, &task).await,
        Task::ExchangeAppleCode(exchange) => apple_tokens::exchange_code(state, &exchange).await,
        Task::RevokeAppleToken(token) => state.identity_gateway.revoke_apple_token(&token).await,
    }
}

async fn send_account_mail(state: &Services, profile_id: Uuid, mail: &Mail) -> Result<()> {
    let is_active = || profiles::is_account_active(&state.pool, profile_id);
    if is_active().await? {
        send_mail(state, mail, Box::pin(async { is_active().await.unwrap_or(false) })).await?;
    }
    Ok(())
}

async fn send_mail(state: &Services, mail: &Mail, precondition: Precondition<'_>) -> Result<()> {
    let message = mail.build_message(&state.settings.mail_from)?;
    let outcome = state.mailer.send(&message, precondition).await;
    ensure!(outcome == DeliveryOutcome::Accepted, "mail delivery ended as {outcome:?}");
    Ok(())
}

fn compute_retry_delay(attempt_count: i32) -> TimeDelta {
    let doubling_count = (attempt_count - 1).clamp(0, 16);
    (FIRST_RETRY_DELAY * (1 << doubling_count)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_one_hour() {
        let minutes = [1, 2, 3, 7, 500].map(|count| compute_retry_delay(count).num_minutes());
        assert_eq!(minutes, [1, 2, 4, 60, 60]);
    }
}
