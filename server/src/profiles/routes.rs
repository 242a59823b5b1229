use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{Profile, changes::ProfileChanges, repository};
use crate::{
    http::{ApiResult, Json},
    live_updates::{self, Resource},
    referrals,
    sessions::{CurrentUser, WithConnection, begin_account_transaction},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_profile, update_profile))
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = Profile)))]
async fn get_profile(
    State(state): State<AppState>,
    WithConnection(user, mut connection): WithConnection<CurrentUser>,
) -> ApiResult<Json<Profile>> {
    Ok(Json(repository::get_profile(&mut connection, &state, user.id).await?))
}

#[utoipa::path(patch, path = "/me", responses((status = OK, body = Profile)))]
async fn update_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(changes): Json<ProfileChanges>,
) -> ApiResult<Json<Profile>> {
    let changes = changes.validate(user.role, state.clock.today())?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    repository::update_profile(&mut transaction, &state, user.id, &changes).await?;
    if let Some(is_given) = changes.health_data_consent {
        repository::set_consent(&mut transaction, &state, user.id, is_given).await?;
    }
    if let Some(code) = &changes.referred_by_code {
        referrals::apply_referral_code(&mut transaction, &state, user.id, code).await?;
    }
    let profile = repository::get_profile(&mut transaction, &state, user.id).await?;
    live_updates::publish_change(&mut transaction, user.id, &[Resource::Profile]).await?;
    transaction.commit().await?;
    Ok(Json(profile))
}
