//! The waiting-room flyer of a practice or midwife, and orders of printed copies.

mod layout;
mod name_layout;
mod outlines;
mod repository;
mod routes;

use anyhow::Context;
use chrono::{DateTime, Utc};
pub use repository::list_flyer_orders;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use self::layout::FlyerContent;
use crate::{
    domain::input::{FieldErrorCode, FieldResult, MAX_NAME_LENGTH, normalize_code, parse_text},
    http::{ApiResult, ErrorCode, FieldErrors},
    live_updates::{self, Resource},
    push::{self, PushEvent},
    referrals,
    state::Services,
};

const QUANTITIES: [i32; 3] = [50, 100, 200];
const POSTCODE_LENGTH: usize = 5;

#[derive(Serialize, ToSchema)]
struct Flyer {
    /// One A5 page. Its text is drawn as outlines, so it needs no font.
    svg: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "flyer_order_status", rename_all = "snake_case")]
pub enum FlyerOrderStatus {
    Requested,
    Shipped,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
pub struct FlyerOrder {
    id: Uuid,
    quantity: i32,
    street: String,
    postcode: String,
    city: String,
    status: FlyerOrderStatus,
    created_at: DateTime<Utc>,
    #[schema(required)]
    shipped_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
struct FlyerOrderRequest {
    id: Uuid,
    /// 50, 100 or 200.
    quantity: i32,
    street: String,
    /// Five digits.
    postcode: String,
    city: String,
}

impl FlyerOrderRequest {
    fn validate(self) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        if !QUANTITIES.contains(&self.quantity) {
            errors.add("quantity", FieldErrorCode::InvalidChoice);
        }
        let street = errors.check("street", parse_text(&self.street, MAX_NAME_LENGTH));
        let postcode = errors.check("postcode", parse_postcode(&self.postcode));
        let city = errors.check("city", parse_text(&self.city, MAX_NAME_LENGTH));
        errors.into_result(Self { street, postcode, city, ..self })
    }
}

fn parse_postcode(text: &str) -> FieldResult<String> {
    let postcode = normalize_code(text);
    if postcode.len() == POSTCODE_LENGTH && postcode.bytes().all(|byte| byte.is_ascii_digit()) {
        Ok(postcode)
    } else {
        Err(FieldErrorCode::InvalidPostcode)
    }
}

/// Returns the flyer as an SVG. Acquires a pool connection, so the caller must not hold one.
pub async fn render_flyer(state: &Services, practice_id: Uuid) -> ApiResult<String> {
    let content = get_flyer_content(&mut *state.pool.acquire().await?, state, practice_id).await?;
    let rendering = tokio::task::spawn_blocking(move || layout::render_svg(&content));
    Ok(rendering.await.context("flyer rendering panicked")??)
}

/// Fails with `profile_incomplete` unless the account has a practice name and a valid code.
async fn get_flyer_content(
    connection: &mut PgConnection,
    state: &Services,
    practice_id: Uuid,
) -> ApiResult<FlyerContent> {
    let code = repository::find_own_code(connection, practice_id)
        .await?
        .ok_or(ErrorCode::ProfileIncomplete)?;
    let referral = referrals::find_referral_code(connection, state, &code)
        .await?
        .ok_or(ErrorCode::ProfileIncomplete)?;
    Ok(FlyerContent {
        practice_name: referral.practice_name.ok_or(ErrorCode::ProfileIncomplete)?,
        code,
        url: referral.url,
        commission: referral.commission_eur,
    })
}

/// Marks an open order as shipped in the caller's transaction, and notifies the practice.
pub async fn mark_shipped(
    connection: &mut PgConnection,
    state: &Services,
    order_id: Uuid,
) -> ApiResult<()> {
    let practice_id =
        repository::find_order_owner(connection, order_id).await?.ok_or(ErrorCode::NotFound)?;
    let shipped_at = Some(state.clock.now());
    repository::close_order(connection, order_id, FlyerOrderStatus::Shipped, shipped_at)
        .await?
        .ok_or(ErrorCode::IllegalTransition)?;
    push::enqueue_push(connection, state, practice_id, PushEvent::FlyerOrderShipped).await?;
    live_updates::publish_change(connection, practice_id, &[Resource::FlyerOrders]).await
}
