use axum::{extract::State, http::StatusCode};
use sqlx::PgTransaction;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{CreateInsuredPersonRequest, InsuredPerson, UpdateInsuredPersonRequest, repository};
use crate::{
    http::{ApiResult, ErrorCode, Json, Path},
    live_updates::{self, Resource},
    sessions::{Patient, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_insured_persons, create_insured_person))
        .routes(routes!(update_insured_person, delete_insured_person))
}

#[utoipa::path(get, path = "/insured-persons", responses((status = OK, body = Vec<InsuredPerson>)))]
async fn list_insured_persons(
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
) -> ApiResult<Json<Vec<InsuredPerson>>> {
    Ok(Json(repository::list_insured_persons(&mut connection, user.id).await?))
}

/// A repeated request answers 200 with the stored person.
#[utoipa::path(
    post,
    path = "/insured-persons",
    responses((status = CREATED, body = InsuredPerson), (status = OK, body = InsuredPerson)),
)]
async fn create_insured_person(
    State(state): State<AppState>,
    Patient(user): Patient,
    Json(request): Json<CreateInsuredPersonRequest>,
) -> ApiResult<(StatusCode, Json<InsuredPerson>)> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let stored = repository::find_insured_person(&mut transaction, user.id, request.id).await?;
    if let Some(person) = stored {
        return Ok((StatusCode::OK, Json(person)));
    }
    let person = request.into_person(state.clock.as_ref())?;
    repository::upsert_insured_person(&mut transaction, user.id, &person).await?;
    commit_change(transaction, user.id).await?;
    Ok((StatusCode::CREATED, Json(person)))
}

#[utoipa::path(
    patch,
    path = "/insured-persons/{id}",
    responses((status = OK, body = InsuredPerson)),
)]
async fn update_insured_person(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateInsuredPersonRequest>,
) -> ApiResult<Json<InsuredPerson>> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let stored = repository::find_insured_person(&mut transaction, user.id, id).await?;
    let person = request.apply_to(stored.ok_or(ErrorCode::NotFound)?, state.clock.today())?;
    repository::upsert_insured_person(&mut transaction, user.id, &person).await?;
    commit_change(transaction, user.id).await?;
    Ok(Json(person))
}

/// Answers 409 `insured_person_in_use` while a contract or an invoice refers to the person.
#[utoipa::path(delete, path = "/insured-persons/{id}", responses((status = NO_CONTENT)))]
async fn delete_insured_person(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    repository::delete_insured_person(&mut transaction, user.id, id).await?;
    commit_change(transaction, user.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn commit_change(mut transaction: PgTransaction<'_>, profile_id: Uuid) -> ApiResult<()> {
    live_updates::publish_change(&mut transaction, profile_id, &[Resource::InsuredPersons]).await?;
    Ok(transaction.commit().await?)
}
