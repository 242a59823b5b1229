use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{
    EMAIL,
    codes::{send_wrong_codes, start_sign_up},
};
use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn link_still_works_after_a_mail_scanner_opened_it(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;
    app.server.get("/auth/magic").add_query_param("token", &mail.token).await.assert_status_ok();

    let response = app.post_verification(json!({ "token": mail.token })).await;

    assert_eq!(app.read_user(&response).email, EMAIL);
}

#[sqlx::test]
async fn page_opens_the_app_with_the_token(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    let page = app.server.get("/auth/magic").add_query_param("token", &mail.token).await;

    page.assert_text_contains(format!(r#"href="salbei://auth/magic?token={}""#, mail.token));
}

#[sqlx::test]
async fn page_encodes_markup_in_the_token(pool: PgPool) {
    let app = TestApp::new(pool);

    let page = app.server.get("/auth/magic").add_query_param("token", r#""><b>&x"#).await;

    page.assert_text_contains("token=%22%3E%3Cb%3E%26x");
}

#[sqlx::test]
async fn page_without_a_token_explains_itself_in_the_browser_language(pool: PgPool) {
    let app = TestApp::new(pool);

    let page = app.server.get("/auth/magic").add_header("accept-language", "en-GB,en").await;

    page.assert_text_contains("This link is incomplete");
}

#[sqlx::test]
async fn link_consumes_the_code_of_its_mail(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    app.post_verification(json!({ "token": mail.token })).await;

    app.sign_in_with_code(&mail, json!({})).await.assert_problem(401, "invalid_code");
}

#[sqlx::test]
async fn link_expires_after_ten_minutes(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    app.fakes.clock.advance_time(TimeDelta::minutes(10));

    app.post_verification(json!({ "token": mail.token })).await.assert_problem(401, "invalid_code");
}

#[sqlx::test]
async fn link_works_while_codes_are_blocked(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    send_wrong_codes(&app, &mail, 5).await;

    app.post_verification(json!({ "token": mail.token })).await.assert_status_ok();
}

#[sqlx::test]
async fn link_is_refused_when_another_address_is_expected(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    let response =
        app.post_verification(json!({ "token": mail.token, "email": "other@example.org" })).await;

    response.assert_problem(401, "invalid_code");
}

#[sqlx::test]
async fn ios_association_names_the_app_and_its_paths(pool: PgPool) {
    let app = TestApp::with_services(pool, |services| {
        services.settings.app_links.ios_team_id = Some("TEAM123456".to_owned());
    });

    let file: Value = app.server.get("/.well-known/apple-app-site-association").await.json();

    let expected = json!([{
        "appIDs": ["TEAM123456.de.salbei.app"],
        "components": [{ "/": "/auth/magic" }, { "/": "/r/*" }],
    }]);
    assert_eq!(file["applinks"]["details"], expected);
}

#[sqlx::test]
async fn android_association_names_the_package_and_its_certificates(pool: PgPool) {
    let app = TestApp::with_services(pool, |services| {
        services.settings.app_links.android_fingerprints = vec!["14:6D:E9".to_owned()];
    });

    let file: Value = app.server.get("/.well-known/assetlinks.json").await.json();

    let expected = json!({
        "namespace": "android_app",
        "package_name": "de.salbei.app",
        "sha256_cert_fingerprints": ["14:6D:E9"],
    });
    assert_eq!(file[0]["target"], expected);
}

#[sqlx::test]
async fn unconfigured_association_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);

    for name in ["apple-app-site-association", "assetlinks.json"] {
        app.server.get(&format!("/.well-known/{name}")).await.assert_problem(404, "not_found");
    }
}
