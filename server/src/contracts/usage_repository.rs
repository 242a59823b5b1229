//! Queries over the invoices that were sent under a contract.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ContractTerms, budget::Usage, estimate::ClaimedInvoice, window::Window};
use crate::{domain::Category, http::ApiResult};

/// Returns one list for each element of `windows`, in the same order.
pub(super) async fn sum_usages(
    connection: &mut PgConnection,
    windows: &[(&ContractTerms, Window)],
) -> ApiResult<Vec<Vec<Usage>>> {
    let contract_ids: Vec<Uuid> = windows.iter().map(|(terms, _)| terms.id).collect();
    let (starts, ends): (Vec<NaiveDate>, Vec<NaiveDate>) =
        windows.iter().map(|(_, window)| (window.start, window.end)).unzip();
    let rows = sqlx::query!(
        r#"SELECT windows.ordinality - 1 AS "window_index!", sums.sub_limit_id,
            coalesce(sums.used_eur, 0) AS "used_eur!",
            coalesce(sums.pending_eur, 0) AS "pending_eur!"
        FROM unnest($1::uuid[], $2::date[], $3::date[])
            WITH ORDINALITY AS windows (contract_id, start_date, end_date, ordinality),
        LATERAL (
            SELECT sub_limit_id,
                sum(reimbursed_eur) FILTER (WHERE status IN ('approved', 'paid')) AS used_eur,
                sum(amount_eur) FILTER (WHERE status = 'submitted') AS pending_eur
            FROM invoices
            WHERE contract_id = windows.contract_id
                AND service_date BETWEEN windows.start_date AND windows.end_date
            GROUP BY sub_limit_id
        ) AS sums"#,
        &contract_ids,
        &starts,
        &ends,
    )
    .fetch_all(connection)
    .await?;
    let mut usages = vec![Vec::new(); windows.len()];
    for row in rows {
        usages[row.window_index as usize].push(Usage {
            sub_limit_id: row.sub_limit_id,
            used_eur: row.used_eur,
            pending_eur: row.pending_eur,
        });
    }
    Ok(usages)
}

pub(super) async fn list_claimed_invoices(
    connection: &mut PgConnection,
    contract_id: Uuid,
    window: Window,
    excluded_invoice_id: Uuid,
) -> ApiResult<Vec<ClaimedInvoice>> {
    Ok(sqlx::query_as!(
        ClaimedInvoice,
        r#"SELECT sub_limit_id, amount_eur AS "amount_eur!", reimbursed_eur FROM invoices
        WHERE contract_id = $1 AND service_date BETWEEN $2 AND $3 AND id <> $4
            AND status IN ('submitted', 'approved', 'paid')"#,
        contract_id,
        window.start,
        window.end,
        excluded_invoice_id,
    )
    .fetch_all(connection)
    .await?)
}

pub(super) struct SentInvoice {
    pub category: Category,
    pub service_date: NaiveDate,
    pub insured_person_id: Option<Uuid>,
}

/// Returns the invoices that have reached the insurer or may have reached it.
pub(super) async fn list_sent_invoices(
    connection: &mut PgConnection,
    contract_id: Uuid,
) -> ApiResult<Vec<SentInvoice>> {
    Ok(sqlx::query_as!(
        SentInvoice,
        r#"SELECT category AS "category!", service_date AS "service_date!", insured_person_id
        FROM sent_invoices WHERE contract_id = $1"#,
        contract_id,
    )
    .fetch_all(connection)
    .await?)
}
