use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::matching;
use crate::{
    domain::{Actor, Category, InvoiceStatus, Money, SubmissionOutcome},
    http::ApiResult,
};

#[derive(Serialize, ToSchema)]
pub struct Invoice {
    pub id: Uuid,
    /// Quoted to the patient and the insurer, such as `S-7K4M9Q4D`.
    pub reference: String,
    pub status: InvoiceStatus,
    /// Whether the patient can edit, delete and submit the invoice.
    pub editable: bool,
    /// Whether an outcome can be recorded or corrected.
    pub accepts_outcome: bool,
    pub page_count: i32,
    pub images: Vec<InvoiceImage>,
    #[schema(required)]
    pub amount_eur: Option<Money>,
    #[schema(required)]
    pub provider_name: Option<String>,
    #[schema(required)]
    pub service_date: Option<NaiveDate>,
    #[schema(required)]
    pub category: Option<Category>,
    /// Null until an extraction has succeeded.
    #[schema(required)]
    pub confidence: Option<Confidence>,
    /// The treated family member; null for the account holder.
    #[schema(required)]
    pub insured_person_id: Option<Uuid>,
    /// While the invoice is editable, the patient's pick if it matches, otherwise the only match.
    /// Afterwards, the contract that it was sent to.
    #[schema(required)]
    pub contract_id: Option<Uuid>,
    pub matching_contract_ids: Vec<Uuid>,
    /// Null unless the chosen sub-limit belongs to `contract_id`.
    #[schema(required)]
    pub sub_limit_id: Option<Uuid>,
    /// An estimate; null once `reimbursed_eur` is known.
    #[schema(required)]
    pub expected_reimbursement_eur: Option<Money>,
    #[schema(required)]
    pub reimbursed_eur: Option<Money>,
    #[schema(required)]
    pub own_share_eur: Option<Money>,
    #[schema(required)]
    pub reject_reason: Option<String>,
    /// A sent invoice that this editable one appears to repeat. It does not block a submission.
    #[schema(required)]
    pub duplicate_of: Option<DuplicateInvoice>,
    #[schema(required)]
    pub latest_submission: Option<LatestSubmission>,
    /// Oldest first.
    pub timeline: Vec<TimelineEvent>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub paid_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub images_deleted_at: Option<DateTime<Utc>>,
}

impl Invoice {
    /// Returns `contract_id`, or the error that says why there is none.
    pub fn require_contract_id(&self) -> ApiResult<Uuid> {
        Ok(matching::select_contract(self.contract_id, &self.matching_contract_ids)?)
    }
}

#[derive(Serialize, ToSchema)]
pub struct InvoiceSummary {
    pub id: Uuid,
    pub reference: String,
    pub status: InvoiceStatus,
    #[schema(required)]
    pub amount_eur: Option<Money>,
    #[schema(required)]
    pub provider_name: Option<String>,
    #[schema(required)]
    pub service_date: Option<NaiveDate>,
    #[schema(required)]
    pub category: Option<Category>,
    #[schema(required)]
    pub insured_person_id: Option<Uuid>,
    #[schema(required)]
    pub reimbursed_eur: Option<Money>,
    #[schema(required)]
    pub latest_submission: Option<LatestSubmission>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct InvoiceImage {
    pub page: i32,
    pub upload_id: Uuid,
    pub content_type: String,
    pub size_bytes: i32,
    /// The pages inside the file: 1, or up to 5 for a PDF.
    pub preview_count: i32,
}

/// Each value is between 0 and 1. A field that the patient has edited has 1.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct Confidence {
    pub amount: f32,
    pub provider: f32,
    pub date: f32,
}

#[derive(Serialize, ToSchema)]
pub struct DuplicateInvoice {
    /// Null when the patient deleted the invoice while the outcome of its submission was unknown.
    #[schema(required)]
    pub id: Option<Uuid>,
    pub reference: String,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct LatestSubmission {
    pub id: Uuid,
    pub outcome: SubmissionOutcome,
}

#[derive(Serialize, ToSchema)]
pub struct TimelineEvent {
    pub id: i64,
    pub status: InvoiceStatus,
    pub actor: Actor,
    #[schema(required)]
    pub reimbursed_eur: Option<Money>,
    pub occurred_at: DateTime<Utc>,
}

/// The fields that the patient can edit.
#[derive(Clone)]
pub(super) struct InvoiceFields {
    pub amount_eur: Option<Money>,
    pub provider_name: Option<String>,
    pub service_date: Option<NaiveDate>,
    pub category: Option<Category>,
    pub insured_person_id: Option<Uuid>,
    pub contract_id: Option<Uuid>,
    pub sub_limit_id: Option<Uuid>,
}

/// An invoice as stored, without anything derived from contracts or other invoices.
pub struct StoredInvoice {
    pub id: Uuid,
    pub status: InvoiceStatus,
    pub page_count: i32,
    pub(super) reference: String,
    pub(super) fields: InvoiceFields,
    pub(super) confidence: Option<Confidence>,
    pub(super) edited_fields: Vec<String>,
    pub(super) reimbursed_eur: Option<Money>,
    pub(super) reject_reason: Option<String>,
    pub(super) latest_submission: Option<LatestSubmission>,
    /// Whether the insurer has, or may have, received the invoice.
    pub was_sent: bool,
    pub(super) created_at: DateTime<Utc>,
    pub(super) submitted_at: Option<DateTime<Utc>>,
    pub(super) paid_at: Option<DateTime<Utc>>,
    pub(super) images_deleted_at: Option<DateTime<Utc>>,
}

impl StoredInvoice {
    pub(super) fn is_field_edited(&self, field: &str) -> bool {
        self.edited_fields.iter().any(|edited| edited == field)
    }
}
