use axum::http::StatusCode;
use axum_test::TestResponse;
use salbei_server::{domain::Role, flyers, http::ErrorCode};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, TestUser, get_id};

async fn create_order(practice: &TestUser) -> Value {
    let response = practice.post_flyer_order(json!({})).await;
    response.assert_status(StatusCode::CREATED);
    response.json()
}

async fn cancel_order(practice: &TestUser, order: &Value) -> TestResponse {
    practice.post(&format!("/flyer-orders/{}/cancel", get_id(order))).await
}

async fn ship_order(app: &TestApp, order: &Value) -> Result<(), ErrorCode> {
    let mut connection = app.state.pool.acquire().await.unwrap();
    let id = get_id(order).parse().unwrap();
    flyers::mark_shipped(&mut connection, &app.state, id).await.map_err(|error| error.code())
}

#[sqlx::test]
async fn flyer_is_a_scalable_a5_page(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;

    let flyer = practice.get_json("/flyer").await;

    let svg = flyer["svg"].as_str().unwrap();
    assert!(svg.starts_with(r#"<svg width="148mm" height="210mm" viewBox="#));
}

#[sqlx::test]
async fn flyer_and_order_require_a_practice_name(pool: PgPool) {
    let practice = TestApp::new(pool.clone()).create_user(Role::Practice).await;
    sqlx::query("UPDATE profiles SET practice_name = NULL").execute(&pool).await.unwrap();

    practice.get("/flyer").await.assert_problem(422, "profile_incomplete");
    practice.post_flyer_order(json!({})).await.assert_problem(422, "profile_incomplete");
}

#[sqlx::test]
async fn order_is_stored_normalized(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;
    let id = Uuid::new_v4();

    practice
        .post_flyer_order(json!({ "id": id, "postcode": " 01 067", "city": " Dresden\n" }))
        .await;

    let expected = json!([{
        "id": id,
        "quantity": 100,
        "street": "Lindenallee 12",
        "postcode": "01067",
        "city": "Dresden",
        "status": "requested",
        "created_at": "2027-01-09T10:00:00Z",
        "shipped_at": null,
    }]);
    assert_eq!(practice.get_json("/flyer-orders").await, expected);
}

#[sqlx::test]
async fn invalid_field_is_named(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;

    for (field, value, code) in [
        ("quantity", json!(75), "invalid_choice"),
        ("street", json!(" "), "required"),
        ("postcode", json!("2009"), "invalid_postcode"),
        ("postcode", json!("2009A"), "invalid_postcode"),
        ("city", json!("x".repeat(121)), "too_long"),
    ] {
        practice.post_flyer_order(json!({ field: value })).await.assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn repeated_request_returns_the_stored_order(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;
    let order = create_order(&practice).await;

    let response = practice.post_flyer_order(json!({ "id": order["id"] })).await;

    response.assert_status_ok();
    response.assert_json(&order);
}

#[sqlx::test]
async fn second_open_order_is_refused(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;
    create_order(&practice).await;

    practice.post_flyer_order(json!({})).await.assert_problem(409, "flyer_order_open");
}

#[sqlx::test]
async fn history_lists_orders_newest_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let midwife = app.create_user(Role::Midwife).await;

    ship_order(&app, &create_order(&midwife).await).await.unwrap();
    cancel_order(&midwife, &create_order(&midwife).await).await;
    create_order(&midwife).await;

    let orders: Vec<Value> = midwife.get("/flyer-orders").await.json();
    let statuses: Vec<&Value> = orders.iter().map(|order| &order["status"]).collect();
    assert_eq!(statuses, ["requested", "cancelled", "shipped"]);
}

#[sqlx::test]
async fn repeated_cancellation_succeeds(pool: PgPool) {
    let practice = TestApp::new(pool).create_user(Role::Practice).await;
    let order = create_order(&practice).await;
    cancel_order(&practice, &order).await;

    cancel_order(&practice, &order).await.assert_status_ok();
}

#[sqlx::test]
async fn shipped_order_cannot_be_cancelled(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let order = create_order(&practice).await;
    ship_order(&app, &order).await.unwrap();

    cancel_order(&practice, &order).await.assert_problem(409, "illegal_transition");
}

#[sqlx::test]
async fn cancelled_order_cannot_be_shipped(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    let order = create_order(&practice).await;
    cancel_order(&practice, &order).await;

    assert_eq!(ship_order(&app, &order).await, Err(ErrorCode::IllegalTransition));
}

#[sqlx::test]
async fn order_of_another_account_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let order = create_order(&app.create_user(Role::Practice).await).await;
    let other_practice = app.create_user(Role::Practice).await;

    other_practice
        .post_flyer_order(json!({ "id": order["id"] }))
        .await
        .assert_problem(404, "not_found");
    cancel_order(&other_practice, &order).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn shipping_sends_a_push(pool: PgPool) {
    let app = TestApp::new(pool);
    let practice = app.create_user(Role::Practice).await;
    practice.register_push_token("ios").await;

    ship_order(&app, &create_order(&practice).await).await.unwrap();

    assert_eq!(app.get_pushes().await[0].message.data, json!({ "type": "flyer_order_shipped" }));
}
