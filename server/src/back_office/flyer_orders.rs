use askama::Template;
use axum::{
    extract::State,
    http::header::CONTENT_TYPE,
    response::{IntoResponse, Redirect},
};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    audit_log::record_action,
    error::PageResult,
    labels::{self, ToLabel},
    pagination::{Page, PageQuery},
    redirect_to_page,
    session::StaffUser,
};
use crate::{
    flyers::{self, FlyerOrderStatus},
    http::{Path, Query},
    pages::render_page,
    state::AppState,
};

#[derive(Template)]
#[template(path = "back_office/flyer_orders.html")]
struct OrdersPage {
    staff: StaffUser,
    page: Page<OrderRow>,
}

struct OrderRow {
    id: Uuid,
    practice_id: Uuid,
    practice_name: Option<String>,
    name: Option<String>,
    quantity: i32,
    street: String,
    postcode: String,
    city: String,
    status: FlyerOrderStatus,
    created_at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "back_office/flyer.html")]
struct FlyerPage {
    practice_id: Uuid,
}

pub async fn show_orders(
    State(state): State<AppState>,
    staff: StaffUser,
    Query(query): Query<PageQuery>,
) -> PageResult {
    let rows = sqlx::query_as!(
        OrderRow,
        "SELECT orders.id, practice_id, practice_name, name, quantity, street, postcode, city,
            status, orders.created_at
        FROM flyer_orders AS orders JOIN profiles ON profiles.id = practice_id
        WHERE deletion_requested_at IS NULL
        ORDER BY status, orders.created_at DESC, orders.id LIMIT $1 OFFSET $2",
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(render_page(&OrdersPage { staff, page: query.build_page(rows) })?)
}

pub async fn mark_shipped(
    State(state): State<AppState>,
    staff: StaffUser,
    Path(id): Path<Uuid>,
) -> PageResult<Redirect> {
    let mut transaction = state.pool.begin().await?;
    flyers::mark_shipped(&mut transaction, &state, id).await?;
    let order = sqlx::query!("SELECT practice_id, quantity FROM flyer_orders WHERE id = $1", id)
        .fetch_one(&mut *transaction)
        .await?;
    let description = format!("{} Flyer versendet", order.quantity);
    record_action(&mut transaction, &state, &staff, Some(order.practice_id), &description).await?;
    transaction.commit().await?;
    Ok(redirect_to_page("/flyer-orders"))
}

pub async fn show_flyer(_: StaffUser, Path(practice_id): Path<Uuid>) -> PageResult {
    Ok(render_page(&FlyerPage { practice_id })?)
}

pub async fn get_flyer_image(
    State(state): State<AppState>,
    _: StaffUser,
    Path(practice_id): Path<Uuid>,
) -> PageResult {
    let svg = flyers::render_flyer(&state, practice_id).await?;
    Ok(([(CONTENT_TYPE, "image/svg+xml")], svg).into_response())
}
