//! Tells open apps what to fetch again. Changes travel between instances by LISTEN/NOTIFY.

mod routes;
mod subscribers;

use std::time::Duration;

use anyhow::Context;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, postgres::PgListener};
pub use subscribers::Subscribers;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    http::ApiResult,
    state::{AppState, Services},
};

const CHANNEL: &str = "live_updates";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Resource {
    Profile,
    BonusProgram,
    Contracts,
    InsuredPersons,
    Invoices,
    Dashboard,
    Referrals,
    FlyerOrders,
}

/// A message from the server on the `/events` socket.
#[derive(Clone, Default, Serialize, Deserialize, ToSchema)]
struct LiveUpdate {
    resources: Vec<Resource>,
}

#[derive(Serialize, Deserialize)]
struct Notification {
    profile_id: Uuid,
    update: LiveUpdate,
}

/// Announces a change to the account's open apps once the caller's transaction commits.
pub async fn publish_change(
    connection: &mut PgConnection,
    profile_id: Uuid,
    resources: &[Resource],
) -> ApiResult<()> {
    let update = LiveUpdate { resources: resources.to_vec() };
    let payload = serde_json::to_string(&Notification { profile_id, update })
        .context("cannot serialize the notification")?;
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload).execute(connection).await?;
    Ok(())
}

/// Starts a task that passes the notifications of all instances to this instance's sockets.
pub async fn start_listener(state: &AppState) -> sqlx::Result<()> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(CHANNEL).await?;
    let state = state.clone();
    tokio::spawn(async move {
        let forwarding = forward_notifications(listener, &state);
        state.instance.shutdown.run_until_cancelled(forwarding).await;
    });
    Ok(())
}

async fn forward_notifications(mut listener: PgListener, state: &Services) {
    let subscribers = &state.instance.subscribers;
    loop {
        match listener.try_recv().await {
            Ok(Some(message)) => match serde_json::from_str(message.payload()) {
                Ok(Notification { profile_id, update }) => {
                    subscribers.send_update(profile_id, update)
                }
                Err(error) => tracing::warn!(%error, "malformed notification"),
            },
            // Notifications may have been missed. An app fetches everything when it reconnects.
            Ok(None) => subscribers.disconnect_all(),
            Err(sqlx::Error::PoolClosed) => return,
            Err(error) => {
                tracing::warn!(%error, "cannot listen for notifications");
                subscribers.disconnect_all();
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        }
    }
}
