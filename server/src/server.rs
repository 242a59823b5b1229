use std::time::Duration;

use anyhow::Result;
use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
    time::timeout,
};

use crate::{jobs, live_updates, state::AppState};

/// A send that is still open after this long ends with an unknown outcome, as after a crash.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(60);

/// Serves `router` and runs the jobs until SIGINT or SIGTERM, then finishes the work in progress.
pub async fn serve(listener: TcpListener, router: Router, state: AppState) -> Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut scheduler = jobs::start_scheduler(&state).await?;
    live_updates::start_listener(&state).await?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    // Nagle's algorithm would delay the last chunk of a streamed response.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let instance = &state.instance;
    let http_server = axum::serve(listener, router)
        .with_graceful_shutdown(instance.shutdown.clone().cancelled_owned());
    instance.tasks.spawn(http_server.into_future());

    tokio::select! {
        _ = terminate.recv() => {}
        _ = interrupt.recv() => {}
    }
    tracing::info!("shutting down");
    instance.shutdown.cancel();
    scheduler.shutdown().await?;
    instance.tasks.close();
    if timeout(SHUTDOWN_TIMEOUT, instance.tasks.wait()).await.is_err() {
        tracing::warn!(task_count = instance.tasks.len(), "shutdown timeout elapsed");
    }
    Ok(())
}
