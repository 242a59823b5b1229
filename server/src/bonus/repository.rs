use sqlx::PgConnection;
use uuid::Uuid;

use super::{BonusProgram, BonusProgramRequest};
use crate::{http::ApiResult, state::Services};

pub async fn find_bonus_program(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Option<BonusProgram>> {
    let row = sqlx::query!(
        "SELECT insurer_name, member_no, active, start_bonus_eur, activated_at
        FROM bonus_programs WHERE profile_id = $1",
        profile_id,
    )
    .fetch_optional(connection)
    .await?;
    let Some(row) = row else { return Ok(None) };
    Ok(Some(BonusProgram {
        insurer_name: row.insurer_name,
        member_no: state.cipher.decrypt_optional(row.member_no.as_deref())?,
        active: row.active,
        start_bonus_eur: row.start_bonus_eur,
        activated_at: row.activated_at,
    }))
}

/// `activated_at` keeps its value for as long as the program stays active.
pub(super) async fn upsert_bonus_program(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    request: BonusProgramRequest,
) -> ApiResult<BonusProgram> {
    let activated_at = sqlx::query_scalar!(
        "INSERT INTO bonus_programs
            (id, profile_id, insurer_name, member_no, active, start_bonus_eur, activated_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7)
        ON CONFLICT (profile_id) DO UPDATE SET
            insurer_name = $3, member_no = $4, active = $5, start_bonus_eur = $6,
            activated_at = CASE WHEN $5 THEN coalesce(bonus_programs.activated_at, $7) END
        RETURNING activated_at",
        Uuid::new_v4(),
        profile_id,
        request.insurer_name,
        state.cipher.encrypt_optional(request.member_no.as_deref()),
        request.active,
        request.start_bonus_eur,
        request.active.then(|| state.clock.now()),
    )
    .fetch_one(connection)
    .await?;
    Ok(BonusProgram {
        insurer_name: request.insurer_name,
        member_no: request.member_no,
        active: request.active,
        start_bonus_eur: request.start_bonus_eur,
        activated_at,
    })
}
