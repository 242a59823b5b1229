use serde_json::Value;
use tempfile::TempDir;

use super::{build_command, build_serve_command};

/// Starts the server with one variable replaced, and returns its error output.
async fn get_start_error(variable: &str, value: &str) -> String {
    let directory = TempDir::new().unwrap();
    let mut command = build_serve_command("unused", directory.path(), "smtp://127.0.0.1");
    let output = command.env(variable, value).output().await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn unsafe_configuration_stops_the_start_and_is_named() {
    for (variable, value) in [
        ("PUBLIC_URL", "http://salbei.example"),
        ("SESSION_SECRET", "short"),
        ("ENCRYPTION_KEYS", "1:c2hvcnQ="),
        ("SMTP_URL", "smtp://mail.salbei.example"),
        ("SMTP_URL", "smtp://mail.salbei.example?tls=opportunistic"),
        ("STORAGE_URL", "s3://without-credentials"),
    ] {
        let error = get_start_error(variable, value).await;
        assert!(error.contains(variable), "{error}");
    }
}

#[tokio::test]
async fn missing_prerequisite_stops_the_start_with_one_line() {
    let error = get_start_error("PATH", "/nonexistent").await;

    assert_eq!(error.lines().count(), 1);
    assert!(error.to_lowercase().contains("tesseract"), "{error}");
}

#[tokio::test]
async fn extract_invoice_prints_the_fields_without_configuration() {
    let mut command = build_command("extract-invoice");

    let output = command.arg("extractor/tests/fixtures/osteopath-120.pdf").output().await.unwrap();

    let fields: Value = serde_json::from_slice(&output.stdout).unwrap();
    assert_eq!(fields["amount_eur"], "120.00");
    assert_eq!(fields["service_date"], "2026-02-04");
}
