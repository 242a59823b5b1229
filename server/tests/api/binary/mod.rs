//! Runs the production binary, configured only by environment variables.

mod commands;
mod logs;
mod process;
mod serve;
// Only on Linux does SSL_CERT_FILE replace the trusted certificates.
#[cfg(target_os = "linux")]
mod smtp_tls;

use std::path::Path;

use salbei_dev::services::{ENCRYPTION_KEYS, SESSION_SECRET};
use sqlx::PgPool;
use tokio::process::Command;

use crate::support::TestApp;

/// The binary reads the system clock, by which the app's sessions must be valid.
fn create_app(pool: PgPool) -> TestApp {
    let app = TestApp::new(pool);
    app.fakes.clock.pin_time(chrono::Utc::now());
    app
}

fn build_command(subcommand: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_salbei-server"));
    command
        .arg(subcommand)
        .env_clear()
        .env("PATH", std::env::var("PATH").unwrap())
        .kill_on_drop(true);
    command
}

fn build_serve_command(database_url: &str, storage_directory: &Path, smtp_url: &str) -> Command {
    let mut command = build_command("serve");
    command.envs([
        ("DATABASE_URL", database_url),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://salbei.example"),
        ("SESSION_SECRET", SESSION_SECRET),
        ("ENCRYPTION_KEYS", ENCRYPTION_KEYS),
        ("STORAGE_URL", &format!("file://{}", storage_directory.display())),
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "Salbei <post@salbei.example>"),
        ("ADVISOR_EMAIL", "beratung@salbei.example"),
        ("OPERATOR_NAME", "Salbei Beispiel GmbH"),
        ("OPERATOR_ADDRESS", "Musterstraße 1, 20095 Hamburg"),
        ("OPERATOR_EMAIL", "hallo@salbei.example"),
    ]);
    command
}
