use axum_test::{TestServer, TestWebSocket};
use salbei_server::{live_updates, router};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestUser};

/// Starts a second instance that listens on a port, as a WebSocket requires.
async fn start_socket_server(app: &TestApp) -> TestServer {
    let state = app.start_instance(|_| {}).state;
    live_updates::start_listener(&state).await.unwrap();
    TestServer::builder().http_transport().build(router::build_router(state))
}

async fn open_socket(server: &TestServer, token: &str) -> TestWebSocket {
    let mut socket = server.get_websocket("/events").await.into_websocket().await;
    socket.send_text(token).await;
    socket
}

async fn subscribe_user(server: &TestServer, user: &TestUser) -> TestWebSocket {
    let mut socket = open_socket(server, &user.token).await;
    socket.assert_receive_json(&json!({ "resources": [] })).await;
    socket
}

async fn change_profile(user: &TestUser) {
    user.patch("/me").json(&json!({ "name": "Lena Berg" })).await.assert_status_ok();
}

#[sqlx::test]
async fn change_reaches_a_socket_on_another_instance(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let server = start_socket_server(&app).await;
    let mut socket = subscribe_user(&server, &patient).await;

    change_profile(&patient).await;

    socket.assert_receive_json(&json!({ "resources": ["profile"] })).await;
}

#[sqlx::test]
async fn change_of_another_account_is_not_forwarded(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let server = start_socket_server(&app).await;
    let mut socket = subscribe_user(&server, &patient).await;

    app.create_patient().await.create_contract(json!({})).await;
    change_profile(&patient).await;

    socket.assert_receive_json(&json!({ "resources": ["profile"] })).await;
}

#[sqlx::test]
async fn invalid_token_closes_the_socket(pool: PgPool) {
    let server = start_socket_server(&TestApp::new(pool)).await;

    let mut socket = open_socket(&server, "not a token").await;

    assert!(socket.receive_message().await.is_close());
}

#[sqlx::test]
async fn account_deletion_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let server = start_socket_server(&app).await;
    let mut socket = subscribe_user(&server, &patient).await;

    patient.delete("/me").await;

    assert!(socket.receive_message().await.is_close());
}
