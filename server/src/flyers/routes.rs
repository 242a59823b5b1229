use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Flyer, FlyerOrder, FlyerOrderRequest, FlyerOrderStatus, get_flyer_content, render_flyer,
    repository,
};
use crate::{
    http::{ApiResult, ErrorCode, Json, Path},
    live_updates::{self, Resource},
    sessions::{Partner, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_flyer))
        .routes(routes!(list_flyer_orders, create_flyer_order))
        .routes(routes!(cancel_flyer_order))
}

#[utoipa::path(get, path = "/flyer", responses((status = OK, body = Flyer)))]
async fn get_flyer(
    State(state): State<AppState>,
    Partner(user): Partner,
) -> ApiResult<Json<Flyer>> {
    Ok(Json(Flyer { svg: render_flyer(&state, user.id).await? }))
}

/// Newest first.
#[utoipa::path(get, path = "/flyer-orders", responses((status = OK, body = Vec<FlyerOrder>)))]
async fn list_flyer_orders(
    WithConnection(Partner(user), mut connection): WithConnection<Partner>,
) -> ApiResult<Json<Vec<FlyerOrder>>> {
    Ok(Json(repository::list_flyer_orders(&mut connection, user.id).await?))
}

/// Fails with `flyer_order_open` until the previous order is shipped or cancelled.
#[utoipa::path(
    post,
    path = "/flyer-orders",
    responses(
        (status = CREATED, body = FlyerOrder),
        (status = OK, body = FlyerOrder, description = "The request was repeated"),
    ),
)]
async fn create_flyer_order(
    State(state): State<AppState>,
    Partner(user): Partner,
    Json(request): Json<FlyerOrderRequest>,
) -> ApiResult<(StatusCode, Json<FlyerOrder>)> {
    let request = request.validate()?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    if repository::find_order_owner(&mut transaction, request.id).await?.is_some() {
        let own_order = repository::find_order(&mut transaction, user.id, request.id).await?;
        return Ok((StatusCode::OK, Json(own_order.ok_or(ErrorCode::NotFound)?)));
    }
    // Refuses an order whose flyer staff could not print.
    get_flyer_content(&mut transaction, &state, user.id).await?;
    let order = repository::insert_order(&mut transaction, user.id, request, state.clock.now())
        .await?
        .ok_or(ErrorCode::FlyerOrderOpen)?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::FlyerOrders]).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(order)))
}

/// Fails with `illegal_transition` once the order is shipped.
#[utoipa::path(
    post,
    path = "/flyer-orders/{id}/cancel",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = FlyerOrder)),
)]
async fn cancel_flyer_order(
    State(state): State<AppState>,
    Partner(user): Partner,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<FlyerOrder>> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let order =
        repository::find_order(&mut transaction, user.id, id).await?.ok_or(ErrorCode::NotFound)?;
    if order.status == FlyerOrderStatus::Cancelled {
        return Ok(Json(order));
    }
    let order = repository::close_order(&mut transaction, id, FlyerOrderStatus::Cancelled, None)
        .await?
        .ok_or(ErrorCode::IllegalTransition)?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::FlyerOrders]).await?;
    transaction.commit().await?;
    Ok(Json(order))
}
