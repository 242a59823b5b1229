use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{FlyerOrder, FlyerOrderRequest, FlyerOrderStatus};

/// Returns the orders newest first.
pub async fn list_flyer_orders(
    connection: &mut PgConnection,
    practice_id: Uuid,
) -> sqlx::Result<Vec<FlyerOrder>> {
    sqlx::query_as!(
        FlyerOrder,
        "SELECT id, quantity, street, postcode, city, status, created_at, shipped_at
        FROM flyer_orders WHERE practice_id = $1 ORDER BY sequence_number DESC",
        practice_id,
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn find_order(
    connection: &mut PgConnection,
    practice_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<FlyerOrder>> {
    sqlx::query_as!(
        FlyerOrder,
        "SELECT id, quantity, street, postcode, city, status, created_at, shipped_at
        FROM flyer_orders WHERE practice_id = $1 AND id = $2",
        practice_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn find_order_owner(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT practice_id FROM flyer_orders WHERE id = $1", id)
        .fetch_optional(connection)
        .await
}

pub(super) async fn find_own_code(
    connection: &mut PgConnection,
    practice_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT referral_code FROM profiles WHERE id = $1", practice_id)
        .fetch_optional(connection)
        .await
        .map(Option::flatten)
}

/// Returns `None` when the practice already has an open order.
pub(super) async fn insert_order(
    connection: &mut PgConnection,
    practice_id: Uuid,
    request: FlyerOrderRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<FlyerOrder>> {
    sqlx::query_as!(
        FlyerOrder,
        "INSERT INTO flyer_orders
            (id, practice_id, quantity, street, postcode, city, status, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, 'requested', $7)
        ON CONFLICT (practice_id) WHERE status = 'requested' DO NOTHING
        RETURNING id, quantity, street, postcode, city, status, created_at, shipped_at",
        request.id,
        practice_id,
        request.quantity,
        request.street,
        request.postcode,
        request.city,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` unless the order is open, so of shipping and cancelling only one succeeds.
pub(super) async fn close_order(
    connection: &mut PgConnection,
    id: Uuid,
    status: FlyerOrderStatus,
    shipped_at: Option<DateTime<Utc>>,
) -> sqlx::Result<Option<FlyerOrder>> {
    sqlx::query_as!(
        FlyerOrder,
        "UPDATE flyer_orders SET status = $2, shipped_at = $3 WHERE id = $1 AND status = 'requested'
        RETURNING id, quantity, street, postcode, city, status, created_at, shipped_at",
        id,
        status,
        shipped_at,
    )
    .fetch_optional(connection)
    .await
}
