use serde_json::json;
use sqlx::PgPool;

use super::send_push;
use crate::support::TestApp;

#[sqlx::test]
async fn text_is_in_the_language_of_the_profile(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    patient.register_push_token("ios").await;
    patient.patch("/me").json(&json!({ "language": "en" })).await;

    send_push(&app, &patient).await;

    assert_eq!(app.get_pushes().await[0].message.body, "There is news about your invoice.");
}

#[sqlx::test]
async fn signed_out_device_receives_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    patient.register_push_token("ios").await;
    patient.post("/auth/sign-out").await.assert_status_no_content();

    send_push(&app, &patient).await;

    assert!(app.get_pushes().await.is_empty());
}

#[sqlx::test]
async fn device_receives_nothing_for_its_previous_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let previous_user = app.create_patient().await;
    previous_user.register_push_token("ios").await;
    app.create_patient().await.register_push_token("ios").await;

    send_push(&app, &previous_user).await;

    assert!(app.get_pushes().await.is_empty());
}
