use askama::Template;
use axum::{extract::State, response::IntoResponse};
use serde::Deserialize;
use uuid::Uuid;

use super::{
    audit_log::record_action,
    error::{Form, PageResult, describe_error, render_failure},
    invoice_queue::OUTCOME_STATUSES,
    labels::{self, ToLabel},
    redirect_to_page,
    session::StaffUser,
};
use crate::{
    contracts::{self, ContractTerms},
    domain::{
        Actor, InvoiceStatus, Money,
        input::{FieldErrorCode, normalize_code},
    },
    http::{ApiError, ApiResult, ErrorCode, Path, Query},
    invoices::{self, Invoice, OutcomeRequest},
    pages::render_page,
    profiles::{self, Profile},
    sessions::begin_account_transaction,
    state::{AppState, Services},
    submissions::{self, Submission},
};

#[derive(Template)]
#[template(path = "back_office/invoice_detail.html")]
struct InvoicePage {
    staff: StaffUser,
    invoice: Invoice,
    patient: Profile,
    contract: Option<ContractTerms>,
    submissions: Vec<Submission>,
    form: OutcomeForm,
    error: Option<ApiError>,
    is_saved: bool,
}

#[derive(Deserialize)]
pub struct OutcomeForm {
    /// The invoice's version when the form was rendered.
    version: i64,
    status: InvoiceStatus,
    #[serde(default)]
    reimbursed_eur: String,
    #[serde(default)]
    reject_reason: String,
}

#[derive(Deserialize)]
pub struct SavedQuery {
    #[serde(default)]
    saved: bool,
}

impl InvoicePage {
    fn describe_field_error(&self, field: &str) -> Option<&'static str> {
        let Some(ApiError::InvalidFields(errors)) = &self.error else { return None };
        Some(match errors.iter().find(|error| error.field == field)?.code {
            FieldErrorCode::AmountAboveInvoice => {
                "Die Erstattung ist höher als der Rechnungsbetrag."
            }
            FieldErrorCode::TooLong => "Der Grund ist zu lang.",
            _ if field == "reject_reason" => "Bitte nenne den Grund der Ablehnung.",
            _ => "Bitte gib einen Betrag wie 120,00 an.",
        })
    }
}

pub async fn show_invoice(
    State(state): State<AppState>,
    staff: StaffUser,
    Path(id): Path<Uuid>,
    Query(query): Query<SavedQuery>,
) -> PageResult {
    let page = load_page(&state, staff, id).await?;
    Ok(render_page(&InvoicePage { is_saved: query.saved, ..page })?)
}

pub async fn submit_outcome(
    State(state): State<AppState>,
    staff: StaffUser,
    Path(id): Path<Uuid>,
    Form(form): Form<OutcomeForm>,
) -> PageResult {
    match record_outcome(&state, &staff, id, &form).await {
        Ok(()) => Ok(redirect_to_page(&format!("/invoices/{id}?saved=true")).into_response()),
        Err(error) => {
            error.log_server_error();
            let page = load_page(&state, staff, id).await?;
            let form = OutcomeForm { version: page.form.version, ..form };
            Ok(render_failure(error.code(), &InvoicePage { form, error: Some(error), ..page }))
        }
    }
}

async fn record_outcome(
    state: &Services,
    staff: &StaffUser,
    id: Uuid,
    form: &OutcomeForm,
) -> ApiResult<()> {
    let profile_id = get_owner_id(state, id).await?;
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    let invoice = invoices::get_invoice(&mut transaction, state, profile_id, id).await?;
    if get_version(&invoice) != form.version {
        return Err(ErrorCode::ConcurrentModification.into());
    }
    let request = OutcomeRequest {
        status: form.status,
        reimbursed_eur: parse_typed_amount(&form.reimbursed_eur),
        reject_reason: Some(form.reject_reason.clone()),
    };
    invoices::record_outcome(&mut transaction, state, profile_id, id, request, Actor::Staff)
        .await?;
    let description = format!(
        "Rechnung {}: {} → {}",
        invoice.reference,
        invoice.status.to_label(),
        form.status.to_label()
    );
    record_action(&mut transaction, state, staff, Some(profile_id), &description).await?;
    Ok(transaction.commit().await?)
}

async fn load_page(state: &Services, staff: StaffUser, id: Uuid) -> ApiResult<InvoicePage> {
    let profile_id = get_owner_id(state, id).await?;
    let connection = &mut state.pool.acquire().await?;
    let invoice = invoices::get_invoice(connection, state, profile_id, id).await?;
    let contracts = contracts::list_contract_terms(connection, state, profile_id).await?;
    let reimbursement = invoice.reimbursed_eur.map(Money::format_german);
    Ok(InvoicePage {
        staff,
        patient: profiles::get_profile(connection, state, profile_id).await?,
        contract: contracts.into_iter().find(|contract| Some(contract.id) == invoice.contract_id),
        submissions: submissions::list_submissions(connection, id).await?,
        form: OutcomeForm {
            version: get_version(&invoice),
            status: invoice.status,
            reimbursed_eur: reimbursement.unwrap_or_default(),
            reject_reason: invoice.reject_reason.clone().unwrap_or_default(),
        },
        invoice,
        error: None,
        is_saved: false,
    })
}

async fn get_owner_id(state: &Services, id: Uuid) -> ApiResult<Uuid> {
    let profile_id = sqlx::query_scalar!("SELECT profile_id FROM sent_invoices WHERE id = $1", id)
        .fetch_optional(&state.pool)
        .await?;
    Ok(profile_id.flatten().ok_or(ErrorCode::NotFound)?)
}

/// Every status change and correction adds a timeline row, so its id identifies the state.
fn get_version(invoice: &Invoice) -> i64 {
    invoice.timeline.last().map_or(0, |event| event.id)
}

/// Accepts German notation and a plain decimal point. The ambiguous `1.234` gives `None`.
fn parse_typed_amount(text: &str) -> Option<Money> {
    let text = normalize_code(text).replace('€', "").replace(",-", ",00");
    match text.split_once(',') {
        Some((euros, _)) if euros.split('.').skip(1).any(|group| group.len() != 3) => None,
        Some((euros, cents)) => format!("{}.{cents}", euros.replace('.', "")).parse().ok(),
        None => text.parse().ok(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_amounts_as_staff_type_them() {
        for (text, expected) in [
            ("14,99", "14.99"),
            ("14.99", "14.99"),
            (" 1.234,56 €", "1234.56"),
            ("120,-", "120.00"),
        ] {
            assert_eq!(parse_typed_amount(text).unwrap().to_string(), expected);
        }
    }

    #[test]
    fn refuses_ambiguous_and_malformed_amounts() {
        for text in ["", "1.234", "1,234", "1,2.3", "1.1,50", "zehn"] {
            assert_eq!(parse_typed_amount(text), None, "{text}");
        }
    }
}
