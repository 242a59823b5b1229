//! Reads an invoice's fields from its pages. Whatever happens, the invoice ends in review.

mod recovery;
mod repository;
mod routes;
mod values;

use anyhow::Context;
use chrono::{DateTime, Utc};
pub use recovery::recover_overdue_extractions;
pub use repository::invalidate_values;
pub use routes::build_router;
use salbei_extractor::ExtractionContext;
use tokio::time::timeout;
use uuid::Uuid;
use values::ExtractedValues;

use crate::{
    domain::{Actor, InvoiceStatus},
    http::{ApiResult, ErrorCode},
    images,
    invoices::{self, Invoice},
    profiles,
    sessions::begin_account_transaction,
    state::{AppState, Services},
};

/// One run on an invoice. Its deadline distinguishes it from a later run on the same invoice.
struct Extraction {
    profile_id: Uuid,
    invoice_id: Uuid,
    deadline_at: DateTime<Utc>,
}

async fn run_extraction(state: AppState, profile_id: Uuid, invoice_id: Uuid) -> ApiResult<Invoice> {
    let extraction = begin_extraction(&state, profile_id, invoice_id).await?;
    // Dropping the future at the deadline kills its child processes.
    let result = timeout(state.settings.timeouts.extraction, read_values(&state, &extraction))
        .await
        .unwrap_or_else(|elapsed| Err(anyhow::Error::new(elapsed).into()));

    match result {
        Ok(values) => finish_extraction(&state, &extraction, Some(values)).await,
        Err(error) => {
            tracing::warn!(%error, "extraction failed");
            let invoice = finish_extraction(&state, &extraction, None).await?;
            // An outage says nothing about the pages, so the client is told to try again.
            if error.code() == ErrorCode::ServiceUnavailable { Err(error) } else { Ok(invoice) }
        }
    }
}

async fn begin_extraction(
    state: &Services,
    profile_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<Extraction> {
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    let invoice =
        invoices::get_editable_invoice(&mut transaction, state, profile_id, invoice_id).await?;
    profiles::require_consent(&mut transaction, profile_id).await?;
    if invoice.was_sent {
        return Err(ErrorCode::IllegalTransition.into());
    }
    if invoice.status == InvoiceStatus::Extracting {
        return Err(ErrorCode::ExtractionInProgress.into());
    }
    if repository::count_images(&mut transaction, invoice_id).await? < invoice.page_count.into() {
        return Err(ErrorCode::PagesMissing.into());
    }

    let status = InvoiceStatus::Extracting;
    invoices::set_status(&mut transaction, state, profile_id, invoice_id, status, Actor::System)
        .await?;
    let deadline_at = repository::find_deadline(&mut transaction, invoice_id)
        .await?
        .context("the extraction has no deadline")?;
    transaction.commit().await?;
    Ok(Extraction { profile_id, invoice_id, deadline_at })
}

async fn read_values(state: &Services, extraction: &Extraction) -> ApiResult<ExtractedValues> {
    // The permit comes first, so that a waiting extraction holds no pages in memory.
    // A busy server says nothing about the pages, so it gives up while a retry can still succeed.
    let max_wait = state.settings.timeouts.extraction / 4;
    let _permit = timeout(max_wait, state.instance.extraction_limit.acquire_permit())
        .await
        .map_err(|_| ErrorCode::ServiceUnavailable)?;
    let context = ExtractionContext {
        today: state.clock.today(),
        known_persons: repository::list_known_persons(&state.pool, extraction.profile_id).await?,
    };
    let files = images::read_files(state, extraction.invoice_id).await?;
    let contents = files.into_iter().map(|file| file.bytes).collect();
    let fields = salbei_extractor::extract_invoice(contents, &context)
        .await
        .context("cannot read the pages")?;
    Ok(ExtractedValues::from_fields(fields, context.today))
}

/// `values` is `None` after a failure. Nothing changes unless `extraction` is the current run.
async fn finish_extraction(
    state: &Services,
    extraction: &Extraction,
    values: Option<ExtractedValues>,
) -> ApiResult<Invoice> {
    let Extraction { profile_id, invoice_id, deadline_at } = *extraction;
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    if repository::find_deadline(&mut transaction, invoice_id).await? == Some(deadline_at) {
        match values {
            Some(values) => {
                repository::store_values(&mut transaction, state, invoice_id, values).await?;
            }
            None => repository::reset_confidence(&mut transaction, invoice_id).await?,
        }
        let status = InvoiceStatus::Review;
        invoices::set_status(
            &mut transaction,
            state,
            profile_id,
            invoice_id,
            status,
            Actor::System,
        )
        .await?;
    }
    let invoice = invoices::get_invoice(&mut transaction, state, profile_id, invoice_id).await?;
    transaction.commit().await?;
    Ok(invoice)
}
