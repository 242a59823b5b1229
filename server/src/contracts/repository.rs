use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{ContractTerms, SubLimit};
use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

/// Returns the account's contracts in creation order.
pub async fn list_contract_terms(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Vec<ContractTerms>> {
    let rows = sqlx::query!(
        r#"SELECT id, type AS category, insurer_name, insurer_claims_email, policy_no, start_date,
            end_date, budget_cap_eur, window_mode, window_months, reimbursement_percent, status,
            marked_ended_on, insured_person_id, created_at,
            to_jsonb(ARRAY(
                SELECT jsonb_build_object('id', id, 'name', name, 'cap_eur', cap_eur::text)
                FROM sub_limits WHERE contract_id = contracts.id ORDER BY position
            )) AS "sub_limits!: Json<Vec<SubLimit>>"
        FROM contracts WHERE profile_id = $1 ORDER BY sequence_number"#,
        profile_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(ContractTerms {
                id: row.id,
                category: row.category,
                insurer_name: row.insurer_name,
                insurer_claims_email: row.insurer_claims_email,
                policy_no: state.cipher.decrypt_text(&row.policy_no)?,
                start_date: row.start_date,
                end_date: row.end_date,
                budget_cap_eur: row.budget_cap_eur,
                window_mode: row.window_mode,
                window_months: row.window_months,
                reimbursement_percent: row.reimbursement_percent,
                status: row.status,
                marked_ended_on: row.marked_ended_on,
                insured_person_id: row.insured_person_id,
                sub_limits: row.sub_limits.0,
                created_at: row.created_at,
            })
        })
        .collect()
}

pub(super) async fn find_contract_terms(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    contract_id: Uuid,
) -> ApiResult<Option<ContractTerms>> {
    let contracts = list_contract_terms(connection, state, profile_id).await?;
    Ok(contracts.into_iter().find(|terms| terms.id == contract_id))
}

pub(super) async fn get_contract_terms(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    contract_id: Uuid,
) -> ApiResult<ContractTerms> {
    let terms = find_contract_terms(connection, state, profile_id, contract_id).await?;
    Ok(terms.ok_or(ErrorCode::NotFound)?)
}

/// Fails with `not_found` when `terms.id` belongs to another account.
pub(super) async fn upsert_contract(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    terms: &ContractTerms,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "INSERT INTO contracts (id, profile_id, insured_person_id, type, insurer_name,
            insurer_claims_email, policy_no, start_date, end_date, budget_cap_eur, window_mode,
            window_months, reimbursement_percent, status, marked_ended_on, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
        ON CONFLICT (id) DO UPDATE SET
            insured_person_id = $3, type = $4, insurer_name = $5, insurer_claims_email = $6,
            policy_no = $7, start_date = $8, end_date = $9, budget_cap_eur = $10,
            window_mode = $11, window_months = $12, reimbursement_percent = $13, status = $14,
            marked_ended_on = $15
        WHERE contracts.profile_id = $2
        RETURNING id",
        terms.id,
        profile_id,
        terms.insured_person_id,
        terms.category,
        terms.insurer_name,
        terms.insurer_claims_email,
        state.cipher.encrypt(&terms.policy_no),
        terms.start_date,
        terms.end_date,
        terms.budget_cap_eur,
        terms.window_mode,
        terms.window_months,
        terms.reimbursement_percent,
        terms.status,
        terms.marked_ended_on,
        terms.created_at,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    replace_sub_limits(connection, terms.id, &terms.sub_limits).await
}

/// Updates rows in place, because invoices refer to them. Fails with `not_found` when an id
/// belongs to another contract.
async fn replace_sub_limits(
    connection: &mut PgConnection,
    contract_id: Uuid,
    sub_limits: &[SubLimit],
) -> ApiResult<()> {
    let ids: Vec<Uuid> = sub_limits.iter().map(|sub_limit| sub_limit.id).collect();
    sqlx::query!(
        "DELETE FROM sub_limits WHERE contract_id = $1 AND id <> ALL($2)",
        contract_id,
        &ids
    )
    .execute(&mut *connection)
    .await?;
    for (sub_limit, position) in sub_limits.iter().zip(0..) {
        sqlx::query_scalar!(
            "INSERT INTO sub_limits (id, contract_id, position, name, cap_eur)
            VALUES ($1, $2, $3, $4, $5)
            ON CONFLICT (id) DO UPDATE SET position = $3, name = $4, cap_eur = $5
            WHERE sub_limits.contract_id = $2
            RETURNING id",
            sub_limit.id,
            contract_id,
            position,
            sub_limit.name,
            sub_limit.cap_eur,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    }
    Ok(())
}

/// Unsent invoices lose their pick of the contract. The caller ensures that it has no sent ones.
pub(super) async fn delete_contract(
    connection: &mut PgConnection,
    contract_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("UPDATE invoices SET contract_id = NULL WHERE contract_id = $1", contract_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM contracts WHERE id = $1", contract_id).execute(connection).await?;
    Ok(())
}
