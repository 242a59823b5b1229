use std::time::Duration;

use anyhow::{Context, Result};
use sqlx::{
    Connection, PgConnection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

/// Ten for requests and jobs, and one that the listener for live updates keeps.
const POOL_SIZE: u32 = 11;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection used more recently than this is handed out without a round trip to test it.
const MAX_IDLE_WITHOUT_PING: Duration = Duration::from_millis(100);

/// Without these, requests that wait for the lock of an unreachable instance would exhaust the pool.
const SESSION_SETTINGS: [(&str, &str); 2] =
    [("lock_timeout", "3s"), ("idle_in_transaction_session_timeout", "30s")];

/// Applies the migrations and returns a connection pool.
pub async fn open_pool(database_url: &str) -> Result<PgPool> {
    let mut connection = PgConnection::connect(database_url)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!().run(&mut connection).await.context("cannot apply the migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(POOL_SIZE)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                Ok(metadata.idle_for < MAX_IDLE_WITHOUT_PING || connection.ping().await.is_ok())
            })
        })
        .connect_lazy_with(database_url.parse::<PgConnectOptions>()?.options(SESSION_SETTINGS)))
}

/// Whether `error` means that the database is unreachable, as opposed to a defect in a query.
pub fn is_outage(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, insufficient resources, lock timeout,
    // operator intervention.
    const OUTAGE_CLASSES: [&str; 4] = ["08", "53", "55", "57"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| OUTAGE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}
