//! Detects that an invoice was already sent under another id.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{DuplicateInvoice, StoredInvoice};
use crate::{http::ApiResult, state::Services};

/// Returns the newest claim with the same file, or the same person, provider, date and amount. A
/// sent invoice counts both as it was mailed and as it is now. Provider names are encrypted, so
/// they are compared here and not in SQL.
pub async fn find_duplicate(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    invoice: &StoredInvoice,
) -> ApiResult<Option<DuplicateInvoice>> {
    let candidates = sqlx::query!(
        r#"SELECT invoice_id, reference AS "reference!", provider_name,
            has_same_file AS "has_same_file!"
        FROM (
            SELECT invoice_id, reference, amount_eur, provider_name, service_date, insured_person_id,
                started_at AS created_at,
                file_hashes && ARRAY(SELECT sha256 FROM invoice_images WHERE invoice_id = $2)
                    AS has_same_file
            FROM submissions WHERE profile_id = $1 AND outcome <> 'refused'
            UNION ALL
            SELECT id, reference, amount_eur, provider_name, service_date, insured_person_id,
                created_at, false
            FROM sent_invoices WHERE profile_id = $1
        ) AS claims
        WHERE invoice_id IS DISTINCT FROM $2 AND (has_same_file OR (
            amount_eur = $3 AND service_date = $4 AND insured_person_id IS NOT DISTINCT FROM $5
        ))
        ORDER BY created_at DESC"#,
        profile_id,
        invoice.id,
        invoice.fields.amount_eur,
        invoice.fields.service_date,
        invoice.fields.insured_person_id,
    )
    .fetch_all(connection)
    .await?;

    for candidate in candidates {
        let provider_name = state.cipher.decrypt_optional(candidate.provider_name.as_deref())?;
        let has_same_provider = provider_name
            .zip(invoice.fields.provider_name.as_deref())
            .is_some_and(|(first, second)| normalize_name(&first) == normalize_name(second));
        if candidate.has_same_file || has_same_provider {
            return Ok(Some(DuplicateInvoice {
                id: candidate.invoice_id,
                reference: candidate.reference,
            }));
        }
    }
    Ok(None)
}

/// Two readings of one letterhead often differ in case, spacing and punctuation.
fn normalize_name(name: &str) -> String {
    name.to_uppercase().chars().filter(|character| character.is_alphanumeric()).collect()
}
