use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::sign_in_staff;
use crate::support::TestApp;

#[sqlx::test]
async fn role_change_gives_a_new_midwife_a_referral_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_patient().await;
    let form = json!({ "previous_role": "patient", "role": "midwife" });

    sign_in_staff(&app).await.post(&format!("/back-office/accounts/{}", user.id)).form(&form).await;

    let profile = user.get_json("/me").await;
    assert_eq!(profile["role"], "midwife");
    assert!(profile["referral_code"].is_string());
}

#[sqlx::test]
async fn role_change_from_an_outdated_page_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_patient().await;
    let form = json!({ "previous_role": "practice", "role": "midwife" });

    let response = sign_in_staff(&app)
        .await
        .post(&format!("/back-office/accounts/{}", user.id))
        .form(&form)
        .await;

    response.assert_text_contains("inzwischen geändert");
    assert_eq!(user.get_json("/me").await["role"], "patient");
}

#[sqlx::test]
async fn advisor_request_can_be_marked_as_handled(pool: PgPool) {
    let app = TestApp::new(pool);
    let id = Uuid::new_v4();
    app.create_patient()
        .await
        .post("/advisor-requests")
        .json(&json!({ "id": id, "message": "Bitte anrufen" }))
        .await;
    let browser = sign_in_staff(&app).await;

    browser.post(&format!("/back-office/advisor-requests/{id}")).await;

    let page = browser.get("/back-office/advisor-requests").await;
    page.assert_text_contains("Bitte anrufen");
    page.assert_text_contains(">Erledigt<");
}
