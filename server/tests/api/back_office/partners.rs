use axum_test::{TestResponse, TestServer};
use salbei_server::domain::Role;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::sign_in_staff;
use crate::support::{IBAN, TestApp, get_id};

async fn post_commission_status(browser: &TestServer, id: Uuid, status: &str) -> TestResponse {
    let form = json!({ "status": status, "payee_iban": IBAN });
    browser.post(&format!("/back-office/commissions/{id}")).form(&form).await
}

#[sqlx::test]
async fn commission_list_shows_the_payout_iban(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_commission(&app.create_user(Role::Midwife).await).await;

    let page = sign_in_staff(&app).await.get("/back-office/commissions").await;

    page.assert_text_contains("DE89 3704 0044 0532 0130 00");
}

#[sqlx::test]
async fn approved_commission_can_be_paid(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;
    let id = app.create_commission(&midwife).await;
    let browser = sign_in_staff(&app).await;

    post_commission_status(&browser, id, "approved").await;
    post_commission_status(&browser, id, "paid").await;

    assert_eq!(midwife.get_json("/dashboard").await["commissions"]["paid_eur"], "50.00");
}

#[sqlx::test]
async fn payment_is_refused_when_the_iban_has_changed_since_the_page_was_rendered(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;
    let id = app.create_commission(&midwife).await;
    let browser = sign_in_staff(&app).await;
    post_commission_status(&browser, id, "approved").await;
    midwife.patch("/me").json(&json!({ "iban": "DE02120300000000202051" })).await;

    post_commission_status(&browser, id, "paid").await.assert_text_contains("inzwischen geändert");

    assert_eq!(midwife.get_json("/dashboard").await["commissions"]["paid_eur"], "0.00");
}

#[sqlx::test]
async fn flyer_order_can_be_marked_as_shipped(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let order = practice.post_flyer_order(json!({})).await.json();
    let id = get_id(&order);

    sign_in_staff(&app).await.post(&format!("/back-office/flyer-orders/{id}")).await;

    assert_eq!(practice.get_json("/flyer-orders").await[0]["status"], "shipped");
}
