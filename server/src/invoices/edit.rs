//! Validates and stores the patient's changes to an invoice.

use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::double_option;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    StoredInvoice, get_editable_invoice, matching, model::InvoiceFields, repository, set_status,
    transitions,
};
use crate::{
    contracts::{self, ContractTerms},
    domain::{
        Actor, Category, InvoiceStatus, Money,
        input::{
            FieldErrorCode, MAX_NAME_LENGTH, check_past_date, check_positive_amount, parse_text,
        },
    },
    http::{ApiError, ApiResult, ErrorCode, FieldErrors},
    insured_persons::{self, InsuredPerson},
    state::Services,
};

pub const MAX_AMOUNT: Money = Money::from_euros(10_000);

/// An absent field keeps its value, and null clears it.
#[derive(Deserialize, ToSchema)]
pub struct UpdateInvoiceRequest {
    #[serde(default, with = "double_option")]
    amount_eur: Option<Option<Money>>,
    #[serde(default, with = "double_option")]
    provider_name: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    service_date: Option<Option<NaiveDate>>,
    #[serde(default, with = "double_option")]
    category: Option<Option<Category>>,
    #[serde(default, with = "double_option")]
    insured_person_id: Option<Option<Uuid>>,
    /// The patient's pick among the matching contracts.
    #[serde(default, with = "double_option")]
    contract_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    sub_limit_id: Option<Option<Uuid>>,
    /// Only `draft` is accepted.
    #[schema(nullable = false)]
    status: Option<InvoiceStatus>,
}

impl UpdateInvoiceRequest {
    fn validate(
        mut self,
        today: NaiveDate,
        contracts: &[ContractTerms],
        persons: &[InsuredPerson],
    ) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        if let Some(Some(amount)) = self.amount_eur {
            errors.check("amount_eur", check_positive_amount(amount, MAX_AMOUNT));
        }
        if let Some(Some(name)) = &mut self.provider_name {
            *name = errors.check("provider_name", parse_text(name, MAX_NAME_LENGTH));
        }
        if let Some(Some(date)) = self.service_date {
            errors.check("service_date", check_past_date(date, today));
        }
        if let Some(Some(id)) = self.insured_person_id
            && !persons.iter().any(|person| person.id == id)
        {
            errors.add("insured_person_id", FieldErrorCode::UnknownReference);
        }
        if let Some(Some(id)) = self.contract_id
            && !contracts.iter().any(|contract| contract.id == id)
        {
            errors.add("contract_id", FieldErrorCode::UnknownReference);
        }
        if let Some(Some(id)) = self.sub_limit_id
            && !contracts.iter().any(|contract| matching::has_sub_limit(contract, id))
        {
            errors.add("sub_limit_id", FieldErrorCode::UnknownReference);
        }
        if self.status.is_some_and(|status| status != InvoiceStatus::Draft) {
            errors.add("status", FieldErrorCode::InvalidChoice);
        }
        errors.into_result(self)
    }

    fn merge_fields(&self, current: InvoiceFields) -> InvoiceFields {
        InvoiceFields {
            amount_eur: self.amount_eur.unwrap_or(current.amount_eur),
            provider_name: self.provider_name.clone().unwrap_or(current.provider_name),
            service_date: self.service_date.unwrap_or(current.service_date),
            category: self.category.unwrap_or(current.category),
            insured_person_id: self.insured_person_id.unwrap_or(current.insured_person_id),
            contract_id: self.contract_id.unwrap_or(current.contract_id),
            sub_limit_id: self.sub_limit_id.unwrap_or(current.sub_limit_id),
        }
    }
}

pub fn check_page_count(page_count: i32) -> ApiResult<i32> {
    if page_count < 1 {
        Err(ApiError::from_field("page_count", FieldErrorCode::InvalidChoice))
    } else if page_count.unsigned_abs() > salbei_extractor::MAX_PAGE_COUNT {
        Err(ErrorCode::TooManyPages.into())
    } else {
        Ok(page_count)
    }
}

pub async fn edit_invoice(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
    request: UpdateInvoiceRequest,
) -> ApiResult<()> {
    let mut invoice = get_editable_invoice(connection, state, profile_id, id).await?;
    let contracts = contracts::list_contract_terms(connection, state, profile_id).await?;
    let persons = insured_persons::list_insured_persons(connection, profile_id).await?;
    let request = request.validate(state.clock.today(), &contracts, &persons)?;

    let mut fields = request.merge_fields(invoice.fields.clone());
    if matching::leaves_contract(&contracts, &invoice.fields, &fields) {
        fields.contract_id = None;
    }
    replace_fields(&mut invoice, fields)?;
    repository::update_invoice(connection, state, &invoice).await?;

    if request.status.is_some() && invoice.status != InvoiceStatus::Draft {
        transitions::check_can_become_draft(&invoice)?;
        set_status(connection, state, profile_id, id, InvoiceStatus::Draft, Actor::Patient).await?;
    }
    Ok(())
}

/// Records which extracted fields have changed. An invoice that was sent must keep them all,
/// because the insurer's answer can still be recorded for it.
fn replace_fields(invoice: &mut StoredInvoice, new: InvoiceFields) -> ApiResult<()> {
    let old = &invoice.fields;
    let mut errors = FieldErrors::default();
    for (field, is_changed, is_empty) in [
        ("amount_eur", new.amount_eur != old.amount_eur, new.amount_eur.is_none()),
        ("provider_name", new.provider_name != old.provider_name, new.provider_name.is_none()),
        ("service_date", new.service_date != old.service_date, new.service_date.is_none()),
        ("category", new.category != old.category, new.category.is_none()),
    ] {
        if is_empty && invoice.was_sent {
            errors.add(field, FieldErrorCode::Required);
        }
        if is_changed && !invoice.is_field_edited(field) {
            invoice.edited_fields.push(field.to_owned());
        }
    }
    invoice.fields = errors.into_result(new)?;
    Ok(())
}
