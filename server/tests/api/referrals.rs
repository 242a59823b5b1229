use futures_util::future::join_all;
use salbei_server::domain::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp, TestUser};

async fn list_numbers(referrer: &TestUser, query: &str) -> Vec<i64> {
    let referrals: Vec<Value> = referrer.get(&format!("/referrals{query}")).await.json();
    referrals.iter().map(|referral| referral["number"].as_i64().unwrap()).collect()
}

#[sqlx::test]
async fn midwife_code_discloses_the_commission(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = app.create_user(Role::Midwife).await.get_referral_code().await;

    let response = app.server.get(&format!("/referral-codes/{code}")).await;

    response.assert_json(&json!({
        "code": code,
        "url": format!("https://salbei.example/r/{code}"),
        "practice_name": "Praxis Morgenrot",
        "commission_eur": "50.00",
    }));
}

#[sqlx::test]
async fn unknown_code_is_not_found(pool: PgPool) {
    let response = TestApp::new(pool).server.get("/referral-codes/000000").await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn entered_code_ignores_case_and_whitespace(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = app.create_user(Role::Practice).await.get_referral_code().await;
    let typed = format!(" {}\u{A0}{}\n", &code[..3], &code[3..]).to_lowercase();

    let profile: Value = app.create_patient().await.enter_referral_code(&typed).await.json();

    assert_eq!(profile["referred_by_code"], code);
}

#[sqlx::test]
async fn unknown_entered_code_is_a_field_error(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = patient.enter_referral_code("000000").await;

    response.assert_field_error("referred_by_code", "unknown_referral_code");
}

#[sqlx::test]
async fn blank_code_is_ignored(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    patient.enter_referral_code(" ").await.assert_status_ok();
}

#[sqlx::test]
async fn second_code_is_ignored(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let patient = app.create_referred_patient(&practice).await;
    let second_code = app.create_user(Role::Midwife).await.get_referral_code().await;

    let profile: Value = patient.enter_referral_code(&second_code).await.json();

    assert_eq!(profile["referred_by_code"], practice.get_referral_code().await);
}

#[sqlx::test]
async fn midwife_cannot_refer_herself(pool: PgPool) {
    let midwife = TestApp::new(pool).create_user(Role::Midwife).await;

    let response = midwife.enter_referral_code(&midwife.get_referral_code().await).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn referral_does_not_identify_the_patient(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;
    app.create_referred_patient(&midwife).await;

    let referrals = midwife.get_json("/referrals").await;

    let expected = json!([{
        "id": referrals[0]["id"],
        "number": 1,
        "status": "signed_up",
        "created_at": "2027-01-09T10:00:00Z",
    }]);
    assert_eq!(referrals, expected);
}

#[sqlx::test]
async fn list_excludes_the_referrals_of_others(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_referred_patient(&app.create_user(Role::Midwife).await).await;

    let referrals = app.create_user(Role::Midwife).await.get_json("/referrals").await;

    assert_eq!(referrals, json!([]));
}

#[sqlx::test]
async fn list_continues_before_a_number(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    for _ in 0..4 {
        app.create_referred_patient(&practice).await;
    }

    assert_eq!(list_numbers(&practice, "?before_number=4&limit=2").await, [3, 2]);
}

#[sqlx::test]
async fn simultaneous_sign_ups_get_consecutive_numbers(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let code = practice.get_referral_code().await;
    let patients = join_all((0..4).map(|_| app.create_patient())).await;
    app.open_all_connections().await;

    join_all(patients.iter().map(|patient| patient.enter_referral_code(&code))).await;

    assert_eq!(list_numbers(&practice, "").await, [4, 3, 2, 1]);
}

#[sqlx::test]
async fn first_contract_marks_the_referral_as_contracted(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;

    app.create_referred_patient(&practice).await.create_contract(json!({})).await;

    assert_eq!(practice.get_json("/referrals").await[0]["status"], "contracted");
}

#[sqlx::test]
async fn practice_responses_have_no_commission_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    app.create_referred_patient(&practice).await.create_contract(json!({})).await;
    let code_path = format!("/referral-codes/{}", practice.get_referral_code().await);

    for path in ["/dashboard", "/referrals", &code_path] {
        let body = practice.get_json(path).await.to_string();
        assert!(!body.contains("commission"), "{path}: {body}");
    }
}

#[sqlx::test]
async fn page_opens_the_app_with_the_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = app.create_user(Role::Practice).await.get_referral_code().await;

    let page = app.server.get(&format!("/r/{}", code.to_lowercase())).await;

    page.assert_text_contains(format!(r#"href="salbei://r/{code}""#));
}

#[sqlx::test]
async fn page_discloses_the_commission_in_the_browser_language(pool: PgPool) {
    let app = TestApp::new(pool);
    let path = format!("/r/{}", app.create_user(Role::Midwife).await.get_referral_code().await);

    for (language, expected) in
        [("de-DE,en", "50,00 € Provision"), ("en-GB", "commission of €50.00")]
    {
        let page = app.server.get(&path).add_header("accept-language", language).await;
        page.assert_text_contains(expected);
    }
}

#[sqlx::test]
async fn page_escapes_the_practice_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    practice.patch("/me").json(&json!({ "practice_name": "Müller & Söhne <Osteopathie>" })).await;

    let page = app.server.get(&format!("/r/{}", practice.get_referral_code().await)).await;

    page.assert_text_contains("Müller &#38; Söhne &#60;Osteopathie&#62;");
}

#[sqlx::test]
async fn page_names_an_unknown_code_as_such(pool: PgPool) {
    let page = TestApp::new(pool).server.get("/r/000000").await;

    page.assert_status_not_found();
    page.assert_text_contains("Diesen Code kennen wir nicht");
}
