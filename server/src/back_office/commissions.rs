use askama::Template;
use axum::{extract::State, response::Redirect};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use uuid::Uuid;

use super::{
    audit_log::record_action,
    error::{Form, PageResult},
    labels::{self, ToLabel},
    pagination::{Page, PageQuery},
    redirect_to_page,
    session::StaffUser,
};
use crate::{
    commissions::{self, CommissionStatus},
    domain::Money,
    http::{ErrorCode, Path, Query},
    pages::render_page,
    state::AppState,
};

const STATUSES: [CommissionStatus; 4] = [
    CommissionStatus::Pending,
    CommissionStatus::Approved,
    CommissionStatus::Paid,
    CommissionStatus::Cancelled,
];

#[derive(Template)]
#[template(path = "back_office/commissions.html")]
struct CommissionsPage {
    staff: StaffUser,
    status: CommissionStatus,
    page: Page<CommissionRow>,
}

struct CommissionRow {
    id: Uuid,
    amount_eur: Money,
    created_at: DateTime<Utc>,
    payee_name: Option<String>,
    payee_iban: Option<String>,
    midwife_email: Option<String>,
    patient_name: Option<String>,
    patient_email: Option<String>,
    insurer_names: Option<String>,
}

#[derive(Deserialize)]
pub struct StatusFilter {
    status: Option<CommissionStatus>,
}

#[derive(Deserialize)]
pub struct StatusForm {
    status: CommissionStatus,
    /// The IBAN on the page, to which the staff user has transferred the money.
    payee_iban: Option<String>,
}

pub async fn show_commissions(
    State(state): State<AppState>,
    staff: StaffUser,
    Query(filter): Query<StatusFilter>,
    Query(query): Query<PageQuery>,
) -> PageResult {
    let status = filter.status.unwrap_or(CommissionStatus::Pending);
    let records = sqlx::query!(
        r#"SELECT commissions.id AS "id!", amount_eur AS "amount_eur!",
            commissions.created_at AS "created_at!",
            coalesce(payee_name, midwives.name) AS payee_name,
            coalesce(payee_iban, midwives.iban) AS payee_iban, midwives.email AS midwife_email,
            patients.name AS patient_name, patients.email AS patient_email,
            (SELECT string_agg(DISTINCT insurer_name, ', ') FROM contracts
                WHERE profile_id = patients.id AND is_contract_active(contracts, $4)) AS insurer_names
        FROM commissions
        LEFT JOIN profiles AS midwives ON midwives.id = midwife_id
        LEFT JOIN referrals ON referrals.id = referral_id
        LEFT JOIN profiles AS patients ON patients.id = patient_id
        WHERE commissions.status = $1
        ORDER BY commissions.created_at DESC, commissions.id DESC LIMIT $2 OFFSET $3"#,
        status,
        PageQuery::LIMIT,
        query.offset(),
        state.clock.today(),
    )
    .fetch_all(&state.pool)
    .await?;
    let mut rows = Vec::new();
    for record in records {
        rows.push(CommissionRow {
            id: record.id,
            amount_eur: record.amount_eur,
            created_at: record.created_at,
            payee_name: record.payee_name,
            payee_iban: state.cipher.decrypt_optional(record.payee_iban.as_deref())?,
            midwife_email: record.midwife_email,
            patient_name: record.patient_name,
            patient_email: record.patient_email,
            insurer_names: record.insurer_names,
        });
    }
    Ok(render_page(&CommissionsPage { staff, status, page: query.build_page(rows) })?)
}

pub async fn change_status(
    State(state): State<AppState>,
    staff: StaffUser,
    Path(id): Path<Uuid>,
    Query(filter): Query<StatusFilter>,
    Form(form): Form<StatusForm>,
) -> PageResult<Redirect> {
    let mut transaction = state.pool.begin().await?;
    commissions::change_status(&mut transaction, &state, id, form.status).await?;
    let commission =
        sqlx::query!("SELECT midwife_id, payee_iban FROM commissions WHERE id = $1", id)
            .fetch_one(&mut *transaction)
            .await?;
    let recorded_iban = state.cipher.decrypt_optional(commission.payee_iban.as_deref())?;
    if form.status == CommissionStatus::Paid && recorded_iban != form.payee_iban {
        return Err(ErrorCode::ConcurrentModification.into());
    }
    let description = format!("Provision {id}: {}", form.status.to_label());
    record_action(&mut transaction, &state, &staff, commission.midwife_id, &description).await?;
    transaction.commit().await?;
    let list_status = labels::get_api_name(&filter.status.unwrap_or(form.status));
    Ok(redirect_to_page(&format!("/commissions?status={list_status}")))
}
