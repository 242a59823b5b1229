//! The development entry: the real router with stand-ins for everything that needs credentials.

use std::{net::Ipv4Addr, path::Path, sync::Arc};

use anyhow::{Context, Result};
use chrono::{DateTime, Utc};
use clap::Parser;
use salbei_dev::{
    routes, seed,
    services::{Fakes, build_services},
};
use salbei_server::{
    back_office::staff_users::save_staff_user, infrastructure::database, router, server,
};
use sqlx::{PgPool, Postgres, migrate::MigrateDatabase};
use tokio::net::TcpListener;
use tower_http::cors::{AllowOrigin, CorsLayer};
use tracing_subscriber::EnvFilter;
use url::Url;
use uuid::Uuid;

const STORAGE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/storage");

#[derive(Parser)]
struct Options {
    #[arg(long, env, default_value = "postgres://localhost/salbei_dev")]
    database_url: Url,
    /// 0 selects a free port
    #[arg(long, env = "SALBEI_DEV_PORT", default_value_t = 4000)]
    port: u16,
    /// Pin the clock to this RFC 3339 time
    #[arg(long)]
    now: Option<DateTime<Utc>>,
    /// For tests: listen on loopback, with a database and files that are deleted on exit
    #[arg(long)]
    temporary: bool,
    /// Create the database if it is missing and apply the migrations, then exit
    #[arg(long)]
    prepare_database: bool,
}

#[tokio::main]
async fn main() -> Result<()> {
    let mut options = Options::parse();
    if options.prepare_database {
        return open_database(options.database_url.as_str()).await.map(drop);
    }
    if let Err(error) = salbei_extractor::check_prerequisites().await {
        eprintln!("warning: {error}");
    }
    if !options.temporary {
        // A phone on the local network must reach the server.
        return run_server(&options, Ipv4Addr::UNSPECIFIED, Path::new(STORAGE_DIRECTORY)).await;
    }
    options.database_url.set_path(&format!("salbei_temporary_{}", Uuid::new_v4().simple()));
    let storage_directory = tempfile::tempdir()?;
    let result = run_server(&options, Ipv4Addr::LOCALHOST, storage_directory.path()).await;
    let cleanup_result = Postgres::force_drop_database(options.database_url.as_str()).await;
    result.and(cleanup_result.context("cannot drop the temporary database"))
}

async fn run_server(options: &Options, address: Ipv4Addr, storage_directory: &Path) -> Result<()> {
    let pool = open_database(options.database_url.as_str()).await?;

    let listener = TcpListener::bind((address, options.port))
        .await
        .with_context(|| format!("cannot listen on port {}; set SALBEI_DEV_PORT", options.port))?;
    let origin = format!("http://127.0.0.1:{}", listener.local_addr()?.port());

    save_staff_user(&pool, seed::STAFF_EMAIL, seed::PASSWORD).await?;
    if !options.temporary {
        // Separate stand-ins keep the seed's mails out of the mailbox.
        let fakes = Fakes::default();
        let services = build_services(pool.clone(), storage_directory, origin.parse()?, &fakes)?;
        seed::seed_empty_database(Arc::new(services), fakes).await?;
    }

    let fakes = Fakes::default();
    if let Some(time) = options.now {
        fakes.clock.pin_time(time);
    }
    let state = Arc::new(build_services(pool, storage_directory, origin.parse()?, &fakes)?);
    let router = router::build_router(state.clone())
        .merge(routes::build_router(state.clone(), fakes))
        .layer(build_preview_cors_layer());

    println!("Listening on {origin}");
    if !options.temporary {
        print_test_logins(&origin);
    }
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,salbei_dev=info".into());
    tracing_subscriber::fmt().with_env_filter(log_filter).with_writer(std::io::stderr).init();

    server::serve(listener, router, state.clone()).await?;
    state.pool.close().await;
    Ok(())
}

/// Creates the database if it is missing, and applies the migrations.
async fn open_database(database_url: &str) -> Result<PgPool> {
    let database_exists = Postgres::database_exists(database_url)
        .await
        .context("cannot connect to PostgreSQL; start it, or set DATABASE_URL")?;
    if !database_exists {
        Postgres::create_database(database_url).await?;
    }
    database::open_pool(database_url).await
}

fn print_test_logins(origin: &str) {
    println!("Mailbox:     {origin}/dev/mailbox");
    println!("Back office: {origin}/back-office as {}", seed::STAFF_EMAIL);
    let app_logins = [seed::PATIENT_EMAIL, seed::PRACTICE_EMAIL, seed::MIDWIFE_EMAIL];
    println!("App logins:  {}", app_logins.join(", "));
    println!("Password:    {}", seed::PASSWORD);
}

/// Lets the browser preview, which has its own port, call the API.
fn build_preview_cors_layer() -> CorsLayer {
    CorsLayer::very_permissive().allow_origin(AllowOrigin::predicate(|origin, _| {
        let url = origin.to_str().ok().and_then(|text| Url::parse(text).ok());
        url.is_some_and(|url| salbei_server::infrastructure::is_loopback(&url))
    }))
}
