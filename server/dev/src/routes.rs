//! Routes under `/dev` that expose the stand-ins.

use std::time::Duration;

use axum::{
    Json, Router,
    extract::{Path, Query, State},
    http::header::CONTENT_TYPE,
    response::IntoResponse,
    routing::{get, post},
};
use chrono::{DateTime, TimeDelta, Utc};
use salbei_server::{
    http::{ApiResult, ErrorCode},
    infrastructure::clock::Clock,
    jobs, outbox,
    state::AppState,
};
use serde::Deserialize;
use serde_json::{Value, json};
use tokio::time::{Instant, sleep};

use crate::{fake_mailer::RecordedMail, fake_push_gateway::RecordedPush, services::Fakes};

/// Bounds the wait for a task that has failed and stays in the outbox.
const FLUSH_TIMEOUT: Duration = Duration::from_secs(5);
const FLUSH_POLL_INTERVAL: Duration = Duration::from_millis(10);

type DevState = State<(AppState, Fakes)>;

pub fn build_router(state: AppState, fakes: Fakes) -> Router {
    Router::new()
        .route("/dev/mailbox", get(list_mails))
        .route("/dev/mailbox/{index}/attachment", get(get_attachment))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/clock", post(adjust_clock))
        .with_state((state, fakes))
}

/// Runs the due tasks, and waits for those that the scheduled job is running at the same time.
async fn flush_outbox(state: &AppState) -> ApiResult<()> {
    outbox::process_due_tasks(state).await?;
    let deadline = Instant::now() + FLUSH_TIMEOUT;
    while Instant::now() < deadline
        && sqlx::query_scalar("SELECT EXISTS (SELECT FROM outbox)").fetch_one(&state.pool).await?
    {
        sleep(FLUSH_POLL_INTERVAL).await;
    }
    Ok(())
}

#[derive(Deserialize)]
struct MailFilter {
    to: Option<String>,
}

async fn list_mails(
    State((state, fakes)): DevState,
    Query(filter): Query<MailFilter>,
) -> ApiResult<Json<Vec<RecordedMail>>> {
    flush_outbox(&state).await?;
    let mut mails = fakes.mailer.get_mails();
    mails.retain(|mail| filter.to.as_ref().is_none_or(|address| *address == mail.to));
    Ok(Json(mails))
}

async fn get_attachment(
    State((_, fakes)): DevState,
    Path(index): Path<usize>,
) -> ApiResult<impl IntoResponse> {
    let mails = fakes.mailer.get_mails();
    let pdf =
        mails.get(index).and_then(|mail| mail.attachments.first()).ok_or(ErrorCode::NotFound)?;
    Ok(([(CONTENT_TYPE, "application/pdf")], pdf.clone()))
}

async fn list_pushes(State((state, fakes)): DevState) -> ApiResult<Json<Vec<RecordedPush>>> {
    flush_outbox(&state).await?;
    Ok(Json(fakes.push_gateway.get_pushes()))
}

#[derive(Deserialize)]
struct ClockAdjustment {
    now: Option<DateTime<Utc>>,
    #[serde(default)]
    advance_seconds: i64,
}

/// Moves the clock, then runs every job.
async fn adjust_clock(
    State((state, fakes)): DevState,
    Json(adjustment): Json<ClockAdjustment>,
) -> ApiResult<Json<Value>> {
    if let Some(time) = adjustment.now {
        fakes.clock.pin_time(time);
    }
    fakes.clock.advance_time(TimeDelta::seconds(adjustment.advance_seconds));
    jobs::run_all_jobs(&state).await?;
    Ok(Json(json!({ "now": fakes.clock.now() })))
}
