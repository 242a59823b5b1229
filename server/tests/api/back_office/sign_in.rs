use axum::http::{Method, StatusCode};
use axum_test::TestServer;
use chrono::TimeDelta;
use salbei_server::back_office::staff_users::delete_staff_user;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    STAFF_EMAIL, STAFF_PASSWORD, create_browser, get_mailed_code, post_code, post_password,
    sign_in_staff,
};
use crate::support::TestApp;

async fn assert_signed_out(browser: &TestServer) {
    let id = Uuid::new_v4();
    let mut requests = vec![
        (Method::GET, "audit-log".to_owned()),
        (Method::GET, format!("invoices/{id}")),
        (Method::GET, format!("flyers/{id}")),
        (Method::GET, format!("flyers/{id}/flyer.svg")),
    ];
    for list in ["invoices", "commissions", "flyer-orders", "advisor-requests", "accounts"] {
        requests.extend([(Method::GET, list.to_owned()), (Method::POST, format!("{list}/{id}"))]);
    }
    for (method, path) in requests {
        let response = browser.method(method, &format!("/back-office/{path}")).await;
        response.assert_header("location", "/back-office/sign-in");
    }
}

#[sqlx::test]
async fn every_page_requires_a_session(pool: PgPool) {
    assert_signed_out(&TestApp::new(pool).server).await;
}

#[sqlx::test]
async fn password_alone_opens_no_page(pool: PgPool) {
    let browser = create_browser(&TestApp::new(pool)).await;

    post_password(&browser, STAFF_PASSWORD).await.assert_header("location", "/back-office/code");

    assert_signed_out(&browser).await;
}

#[sqlx::test]
async fn wrong_password_sends_no_code(pool: PgPool) {
    let app = TestApp::new(pool);

    post_password(&create_browser(&app).await, "wrong").await.assert_status_unauthorized();

    assert!(app.get_mails(STAFF_EMAIL).await.is_empty());
}

#[sqlx::test]
async fn five_wrong_codes_block_the_right_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let browser = create_browser(&app).await;
    post_password(&browser, STAFF_PASSWORD).await;
    for _ in 0..5 {
        post_code(&browser, "wrong").await.assert_status_unauthorized();
    }

    let response = post_code(&browser, &get_mailed_code(&app).await).await;

    response.assert_status(StatusCode::TOO_MANY_REQUESTS);
}

#[sqlx::test]
async fn cookie_is_protected(pool: PgPool) {
    let browser = create_browser(&TestApp::new(pool)).await;

    let cookie = post_password(&browser, STAFF_PASSWORD).await.header("set-cookie");

    for attribute in ["HttpOnly", "Secure", "SameSite=Strict", "Path=/back-office"] {
        assert!(cookie.to_str().unwrap().contains(attribute), "{attribute}");
    }
}

#[sqlx::test]
async fn cross_site_form_post_is_refused(pool: PgPool) {
    let browser = sign_in_staff(&TestApp::new(pool)).await;

    let response =
        browser.post("/back-office/sign-out").add_header("sec-fetch-site", "cross-site").await;

    response.assert_status_forbidden();
}

#[sqlx::test]
async fn session_ends_after_ten_hours(pool: PgPool) {
    let app = TestApp::new(pool);
    let browser = sign_in_staff(&app).await;

    app.fakes.clock.advance_time(TimeDelta::hours(10));

    assert_signed_out(&browser).await;
}

#[sqlx::test]
async fn sign_out_invalidates_the_cookie(pool: PgPool) {
    let browser = sign_in_staff(&TestApp::new(pool)).await;

    browser.post("/back-office/sign-out").do_not_save_cookies().await;

    assert_signed_out(&browser).await;
}

#[sqlx::test]
async fn deleting_a_staff_user_ends_the_session(pool: PgPool) {
    let browser = sign_in_staff(&TestApp::new(pool.clone())).await;

    delete_staff_user(&pool, STAFF_EMAIL).await.unwrap();

    assert_signed_out(&browser).await;
}
