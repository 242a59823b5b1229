mod accounts;
mod invoices;
mod partners;
mod sign_in;

use axum_test::{TestResponse, TestServer};
use salbei_server::{back_office::staff_users::save_staff_user, router};
use serde_json::json;

use crate::support::TestApp;

pub const STAFF_EMAIL: &str = "team@salbei.example";
const STAFF_PASSWORD: &str = "correct horse";

/// Returns a client with a cookie jar, for which a staff user exists.
async fn create_browser(app: &TestApp) -> TestServer {
    save_staff_user(&app.state.pool, STAFF_EMAIL, STAFF_PASSWORD).await.unwrap();
    TestServer::builder().save_cookies().build(router::build_router(app.state.clone()))
}

async fn post_password(browser: &TestServer, password: &str) -> TestResponse {
    browser
        .post("/back-office/sign-in")
        .form(&json!({ "email": STAFF_EMAIL, "password": password }))
        .await
}

async fn post_code(browser: &TestServer, code: &str) -> TestResponse {
    browser.post("/back-office/code").form(&json!({ "code": code })).await
}

async fn get_mailed_code(app: &TestApp) -> String {
    app.get_mails(STAFF_EMAIL)
        .await
        .pop()
        .unwrap()
        .body
        .chars()
        .filter(char::is_ascii_digit)
        .collect()
}

async fn sign_in_staff(app: &TestApp) -> TestServer {
    let browser = create_browser(app).await;
    post_password(&browser, STAFF_PASSWORD).await;
    post_code(&browser, &get_mailed_code(app).await).await.assert_status_see_other();
    browser
}

/// Returns the Cookie header of a signed-in staff user.
pub async fn create_staff_cookie(app: &TestApp) -> String {
    let browser = create_browser(app).await;
    let cookie = post_password(&browser, STAFF_PASSWORD).await.cookie("staff_session");
    post_code(&browser, &get_mailed_code(app).await).await.assert_status_see_other();
    cookie.stripped().to_string()
}
