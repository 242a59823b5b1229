use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Budget, Contract, repository,
    requests::{CreateContractRequest, UpdateContractRequest},
    service,
};
use crate::{
    http::{ApiResult, Json, Path},
    sessions::{Patient, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_contracts, create_contract))
        .routes(routes!(get_contract, update_contract, delete_contract))
        .routes(routes!(list_contract_budgets))
}

/// Answers in creation order.
#[utoipa::path(get, path = "/contracts", responses((status = OK, body = Vec<Contract>)))]
async fn list_contracts(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
) -> ApiResult<Json<Vec<Contract>>> {
    Ok(Json(service::list_contracts(&mut connection, &state, user.id).await?))
}

/// A repeated request answers 200 with the stored contract.
#[utoipa::path(
    post,
    path = "/contracts",
    responses((status = CREATED, body = Contract), (status = OK, body = Contract)),
)]
async fn create_contract(
    State(state): State<AppState>,
    Patient(user): Patient,
    Json(request): Json<CreateContractRequest>,
) -> ApiResult<(StatusCode, Json<Contract>)> {
    let id = request.id;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let stored = repository::find_contract_terms(&mut transaction, &state, user.id, id).await?;
    let status = if stored.is_some() {
        StatusCode::OK
    } else {
        let terms = request.into_terms(state.clock.now());
        service::save_contract(&mut transaction, &state, user.id, terms, None).await?;
        StatusCode::CREATED
    };
    let contract = service::get_contract(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok((status, Json(contract)))
}

#[utoipa::path(get, path = "/contracts/{id}", responses((status = OK, body = Contract)))]
async fn get_contract(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Contract>> {
    Ok(Json(service::get_contract(&mut connection, &state, user.id, id).await?))
}

/// An edit that would leave a sent invoice outside the contract is an error of the edited field.
#[utoipa::path(patch, path = "/contracts/{id}", responses((status = OK, body = Contract)))]
async fn update_contract(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateContractRequest>,
) -> ApiResult<Json<Contract>> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let stored = repository::get_contract_terms(&mut transaction, &state, user.id, id).await?;
    let terms = request.apply_to(stored.clone());
    service::save_contract(&mut transaction, &state, user.id, terms, Some(&stored)).await?;
    let contract = service::get_contract(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(contract))
}

/// Answers 409 `contract_has_invoices` once an invoice was sent under the contract.
#[utoipa::path(delete, path = "/contracts/{id}", responses((status = NO_CONTENT)))]
async fn delete_contract(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    service::delete_contract(&mut transaction, &state, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The budget of every window, from the first to the current one.
#[utoipa::path(get, path = "/contracts/{id}/budgets", responses((status = OK, body = Vec<Budget>)))]
async fn list_contract_budgets(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Budget>>> {
    let terms = repository::get_contract_terms(&mut connection, &state, user.id, id).await?;
    Ok(Json(service::list_budgets(&mut connection, &terms, state.clock.today()).await?))
}
