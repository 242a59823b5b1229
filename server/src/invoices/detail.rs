//! Builds the full view of one invoice.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{Confidence, Invoice, StoredInvoice, duplicates, matching, repository, transitions};
use crate::{contracts, http::ApiResult, state::Services};

pub async fn get_invoice(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
) -> ApiResult<Invoice> {
    let stored = repository::get_stored_invoice(connection, state, profile_id, id).await?;
    let fields = &stored.fields;
    let editable = transitions::check_editable(&stored).is_ok();

    let contracts = contracts::list_contract_terms(connection, state, profile_id).await?;
    let matching_contract_ids = matching::find_matching_ids(&contracts, fields);
    let contract_id = if editable {
        matching::select_contract(fields.contract_id, &matching_contract_ids).ok()
    } else {
        fields.contract_id
    };
    let contract = contracts.iter().find(|contract| Some(contract.id) == contract_id);
    let sub_limit_id = fields.sub_limit_id.filter(|&sub_limit_id| {
        contract.is_some_and(|contract| matching::has_sub_limit(contract, sub_limit_id))
    });

    let expected_reimbursement_eur = match (contract, fields.amount_eur, fields.service_date) {
        (Some(contract), Some(amount), Some(date)) if stored.reimbursed_eur.is_none() => Some(
            contracts::estimate_reimbursement(connection, contract, id, amount, date, sub_limit_id)
                .await?,
        ),
        _ => None,
    };
    let duplicate_of = if editable {
        duplicates::find_duplicate(connection, state, profile_id, &stored).await?
    } else {
        None
    };

    Ok(Invoice {
        id,
        status: stored.status,
        editable,
        accepts_outcome: transitions::check_accepts_outcome(&stored).is_ok(),
        page_count: stored.page_count,
        images: repository::list_images(connection, id).await?,
        amount_eur: fields.amount_eur,
        provider_name: fields.provider_name.clone(),
        service_date: fields.service_date,
        category: fields.category,
        confidence: get_confidence(&stored),
        insured_person_id: fields.insured_person_id,
        contract_id,
        matching_contract_ids,
        sub_limit_id,
        expected_reimbursement_eur,
        reimbursed_eur: stored.reimbursed_eur,
        own_share_eur: fields
            .amount_eur
            .zip(stored.reimbursed_eur)
            .map(|(amount, reimbursed)| amount - reimbursed),
        reference: stored.reference,
        reject_reason: stored.reject_reason,
        duplicate_of,
        latest_submission: stored.latest_submission,
        timeline: repository::list_events(connection, id).await?,
        created_at: stored.created_at,
        submitted_at: stored.submitted_at,
        paid_at: stored.paid_at,
        images_deleted_at: stored.images_deleted_at,
    })
}

/// Fails unless the patient may change the invoice's fields and pages, or delete it.
pub async fn get_editable_invoice(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
) -> ApiResult<StoredInvoice> {
    let stored = repository::get_stored_invoice(connection, state, profile_id, id).await?;
    transitions::check_editable(&stored)?;
    Ok(stored)
}

fn get_confidence(stored: &StoredInvoice) -> Option<Confidence> {
    let extracted = stored.confidence?;
    Some(Confidence {
        amount: if stored.is_field_edited("amount_eur") { 1.0 } else { extracted.amount },
        provider: if stored.is_field_edited("provider_name") { 1.0 } else { extracted.provider },
        date: if stored.is_field_edited("service_date") { 1.0 } else { extracted.date },
    })
}
