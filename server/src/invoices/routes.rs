use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Invoice, InvoiceSummary, OutcomeRequest, detail,
    edit::{self, UpdateInvoiceRequest},
    outcome, repository, set_status,
};
use crate::{
    domain::{Actor, InvoiceStatus},
    http::{ApiResult, Json, Path, Query},
    live_updates::{self, Resource},
    profiles,
    sessions::{Patient, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_invoices, create_invoice))
        .routes(routes!(get_invoice, update_invoice, delete_invoice))
        .routes(routes!(record_outcome))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ListInvoicesQuery {
    /// Without it, all invoices are returned.
    limit: Option<u32>,
}

#[derive(Deserialize, ToSchema)]
struct CreateInvoiceRequest {
    id: Uuid,
    /// The number of files: up to 5 images, or 1 for a PDF.
    page_count: i32,
}

/// Lists the patient's invoices, newest first.
#[utoipa::path(
    get, path = "/invoices", params(ListInvoicesQuery),
    responses((status = OK, body = Vec<InvoiceSummary>))
)]
async fn list_invoices(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
    Query(query): Query<ListInvoicesQuery>,
) -> ApiResult<Json<Vec<InvoiceSummary>>> {
    Ok(Json(repository::list_invoices(&mut connection, &state, user.id, query.limit).await?))
}

/// Creates an empty draft. A repeated `id` answers 200 with the stored invoice.
#[utoipa::path(
    post, path = "/invoices",
    responses((status = CREATED, body = Invoice), (status = OK, body = Invoice))
)]
async fn create_invoice(
    State(state): State<AppState>,
    Patient(user): Patient,
    Json(request): Json<CreateInvoiceRequest>,
) -> ApiResult<(StatusCode, Json<Invoice>)> {
    let id = request.id;
    let page_count = edit::check_page_count(request.page_count)?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    profiles::require_consent(&mut transaction, user.id).await?;
    let is_new =
        repository::insert_invoice(&mut transaction, &state, user.id, id, page_count).await?;
    if is_new {
        set_status(&mut transaction, &state, user.id, id, InvoiceStatus::Draft, Actor::Patient)
            .await?;
    }
    let invoice = detail::get_invoice(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok((if is_new { StatusCode::CREATED } else { StatusCode::OK }, Json(invoice)))
}

#[utoipa::path(get, path = "/invoices/{id}", responses((status = OK, body = Invoice)))]
async fn get_invoice(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    Ok(Json(detail::get_invoice(&mut connection, &state, user.id, id).await?))
}

#[utoipa::path(patch, path = "/invoices/{id}", responses((status = OK, body = Invoice)))]
async fn update_invoice(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateInvoiceRequest>,
) -> ApiResult<Json<Invoice>> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    edit::edit_invoice(&mut transaction, &state, user.id, id, request).await?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::Invoices]).await?;
    let invoice = detail::get_invoice(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(invoice))
}

/// Deletes an unsent or rejected invoice with its pages.
#[utoipa::path(delete, path = "/invoices/{id}", responses((status = NO_CONTENT)))]
async fn delete_invoice(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    detail::get_editable_invoice(&mut transaction, &state, user.id, id).await?;
    repository::delete_invoice(&mut transaction, id).await?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::Invoices]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Records or corrects the insurer's answer.
#[utoipa::path(post, path = "/invoices/{id}/outcome", responses((status = OK, body = Invoice)))]
async fn record_outcome(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
    Json(request): Json<OutcomeRequest>,
) -> ApiResult<Json<Invoice>> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    outcome::record_outcome(&mut transaction, &state, user.id, id, request, Actor::Patient).await?;
    let invoice = detail::get_invoice(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(invoice))
}
