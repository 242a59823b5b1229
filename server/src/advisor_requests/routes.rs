use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{AdvisorRequest, CreateAdvisorRequest, mail::build_advisor_mail, repository};
use crate::{
    http::{ApiResult, ErrorCode, Json},
    outbox::{self, Task},
    profiles,
    rate_limit::RateLimit,
    sessions::{Patient, begin_account_transaction},
    state::AppState,
};

const REQUEST_LIMIT: RateLimit = RateLimit {
    name: "advisor_request",
    max_count: 5,
    window: TimeDelta::days(1),
    error_code: ErrorCode::RateLimited,
};
const MAIL_LIFETIME: TimeDelta = TimeDelta::days(7);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_advisor_request))
}

/// Stores the request and mails it to the advisor. A repeated request answers 200 and sends nothing.
#[utoipa::path(
    post,
    path = "/advisor-requests",
    responses((status = CREATED, body = AdvisorRequest), (status = OK, body = AdvisorRequest)),
)]
async fn create_advisor_request(
    State(state): State<AppState>,
    Patient(user): Patient,
    Json(request): Json<CreateAdvisorRequest>,
) -> ApiResult<(StatusCode, Json<AdvisorRequest>)> {
    let request = request.validate(state.clock.now())?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    let requests = repository::list_advisor_requests(&mut transaction, &state, user.id).await?;
    if let Some(stored) = requests.into_iter().find(|stored| stored.id == request.id) {
        return Ok((StatusCode::OK, Json(stored)));
    }

    REQUEST_LIMIT.consume_quota(&mut transaction, &state, &user.id.to_string()).await?;
    repository::insert_advisor_request(&mut transaction, &state, user.id, &request).await?;

    let sender = profiles::get_profile(&mut transaction, &state, user.id).await?;
    let mail = build_advisor_mail(&state.settings.advisor_email, sender, &request);
    let task = Task::SendAccountMail { profile_id: user.id, mail };
    outbox::enqueue_task(&mut transaction, &state, &task, MAIL_LIFETIME).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(request)))
}
