use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{BonusProgram, BonusProgramRequest, repository};
use crate::{
    http::{ApiResult, Json},
    live_updates::{self, Resource},
    sessions::{Patient, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_bonus_program, save_bonus_program))
}

/// Answers null until the patient has named a statutory insurer.
#[utoipa::path(get, path = "/bonus-program", responses((status = OK, body = Option<BonusProgram>)))]
async fn get_bonus_program(
    State(state): State<AppState>,
    WithConnection(Patient(user), mut connection): WithConnection<Patient>,
) -> ApiResult<Json<Option<BonusProgram>>> {
    Ok(Json(repository::find_bonus_program(&mut connection, &state, user.id).await?))
}

#[utoipa::path(put, path = "/bonus-program", responses((status = OK, body = BonusProgram)))]
async fn save_bonus_program(
    State(state): State<AppState>,
    Patient(user): Patient,
    Json(request): Json<BonusProgramRequest>,
) -> ApiResult<Json<BonusProgram>> {
    let request = request.validate()?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let program =
        repository::upsert_bonus_program(&mut transaction, &state, user.id, request).await?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::BonusProgram]).await?;
    transaction.commit().await?;
    Ok(Json(program))
}
