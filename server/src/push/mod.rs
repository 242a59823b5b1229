//! Push messages: stored with the change that causes them, and sent by the outbox.

mod event;
mod routes;

use anyhow::Result;
use chrono::TimeDelta;
pub use event::PushEvent;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    http::ApiResult,
    infrastructure::push::{Device, PushError},
    outbox::{self, Task},
    state::Services,
};

const PUSH_LIFETIME: TimeDelta = TimeDelta::days(3);

/// One message to one device, so that a retry does not repeat it on the user's other devices.
#[derive(Serialize, Deserialize)]
pub struct PushTask {
    session_id: Uuid,
    event: PushEvent,
}

/// Stores a message for each device of the account with the caller's transaction.
pub async fn enqueue_push(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    event: PushEvent,
) -> ApiResult<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT session_id FROM push_tokens JOIN sessions ON sessions.id = session_id
        WHERE profile_id = $1",
        profile_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for session_id in session_ids {
        let task = Task::SendPush(PushTask { session_id, event });
        outbox::enqueue_task(connection, state, &task, PUSH_LIFETIME).await?;
    }
    Ok(())
}

/// Fails only when a retry can succeed.
pub async fn send_push(state: &Services, task: &PushTask) -> Result<()> {
    let recipient = sqlx::query!(
        "SELECT token, platform, language FROM push_tokens
        JOIN sessions ON sessions.id = session_id
        JOIN profiles ON profiles.id = profile_id
        WHERE session_id = $1",
        task.session_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    // The device has signed out since the message was stored.
    let Some(recipient) = recipient else { return Ok(()) };

    let device = Device { token: recipient.token, platform: recipient.platform };
    match state.push_gateway.send(&device, &task.event.build_message(recipient.language)).await {
        Ok(()) => {}
        Err(PushError::Unregistered) => {
            sqlx::query!("DELETE FROM push_tokens WHERE token = $1", device.token)
                .execute(&state.pool)
                .await?;
        }
        Err(PushError::Rejected(status)) => {
            tracing::error!(%status, "push service rejected the message")
        }
        Err(PushError::Transient(error)) => return Err(error),
    }
    Ok(())
}
