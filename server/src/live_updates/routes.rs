use std::time::Duration;

use anyhow::{Context, Result};
use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{Message, WebSocket, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use tokio::{
    sync::broadcast::Receiver,
    time::{interval, timeout},
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::LiveUpdate;
use crate::{
    http::{ApiResult, ErrorCode},
    sessions::authenticate_token,
    state::{AppState, Services},
};

const MAX_MESSAGE_BYTES: usize = 1024;
const TOKEN_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// A WebSocket. The client's first message is its session token, which keeps it out of the URL.
/// The server sends an update without resources at once and every 30 seconds.
#[utoipa::path(get, path = "/events", security(()), responses((status = SWITCHING_PROTOCOLS, body = LiveUpdate)))]
async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade
        .map_err(|_| ErrorCode::MalformedRequest)?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            if let Err(error) = serve_socket(&mut socket, &state).await {
                tracing::debug!(%error, "closing socket");
            }
            // The peer may be gone already.
            let _ = socket.send(Message::Close(None)).await;
        }))
}

async fn serve_socket(socket: &mut WebSocket, state: &Services) -> Result<()> {
    let first_message =
        timeout(TOKEN_TIMEOUT, socket.recv()).await?.context("no token received")?;
    let token = first_message?.into_text()?;
    let user = authenticate_token(state, &token).await?.0;

    let mut updates = state.instance.subscribers.subscribe(user.id);
    let result = forward_updates(socket, state, &token, &mut updates).await;
    state.instance.subscribers.unsubscribe(user.id, updates);
    result
}

async fn forward_updates(
    socket: &mut WebSocket,
    state: &Services,
    token: &str,
    updates: &mut Receiver<LiveUpdate>,
) -> Result<()> {
    let mut heartbeat = interval(HEARTBEAT_INTERVAL);
    loop {
        let update = tokio::select! {
            update = updates.recv() => update?,
            _ = heartbeat.tick() => LiveUpdate::default(),
            () = state.instance.shutdown.cancelled() => return Ok(()),
            message = socket.recv() => match message {
                Some(Ok(_)) => continue,
                _ => return Ok(()),
            },
        };
        // The session may have ended since the socket opened.
        authenticate_token(state, token).await?;
        socket.send(Message::text(serde_json::to_string(&update)?)).await?;
    }
}
