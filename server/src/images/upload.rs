//! Stores one page. The account lock is not held while the file is decoded and written, so the
//! invoice is checked both before and after.

use axum::body::Bytes;
use object_store::ObjectStoreExt;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    PDF_CONTENT_TYPE, UploadParameters, UploadReceipt, deletion,
    repository::{self, NewImage},
    validation,
};
use crate::{
    domain::InvoiceStatus,
    extraction,
    http::{ApiError, ApiResult, ErrorCode},
    invoices,
    live_updates::{self, Resource},
    profiles,
    sessions::begin_account_transaction,
    state::{AppState, Services},
};

pub struct Upload {
    pub profile_id: Uuid,
    pub invoice_id: Uuid,
    pub page: i32,
    pub parameters: UploadParameters,
    pub body: Bytes,
}

enum UploadKind {
    /// The upload id was stored before.
    Repeated(UploadReceipt),
    New {
        page_count: i32,
    },
}

pub async fn store_page(state: AppState, upload: Upload) -> ApiResult<UploadReceipt> {
    let kind = check_upload(&mut *state.pool.acquire().await?, &state, &upload).await?;
    if let UploadKind::Repeated(receipt) = kind {
        return Ok(receipt);
    }
    let sha256 = validation::verify_body(&upload.parameters, &upload.body)?;
    let file_info = validation::inspect_body(&state, &upload.body).await?;

    let storage_path = format!("{}/{}", upload.profile_id, Uuid::new_v4());
    deletion::schedule_provisional_deletion(&state, &storage_path).await?;
    let ciphertext = state.cipher.encrypt(&upload.body);
    state.storage.put(&storage_path.as_str().into(), ciphertext.into()).await?;

    let image = NewImage {
        invoice_id: upload.invoice_id,
        page: upload.page,
        upload_id: upload.parameters.upload_id,
        storage_path: &storage_path,
        content_type: validation::get_content_type(file_info.format),
        size_bytes: upload.parameters.size_bytes,
        sha256: &sha256,
        preview_count: file_info.page_count.cast_signed(),
    };
    let result = record_image(&state, &upload, &image).await;
    // After a database error the commit may have succeeded, so the file is left to its lease.
    if matches!(result, Ok(UploadKind::Repeated(_)) | Err(ApiError::Refused(_))) {
        deletion::discard_file(&state, &storage_path).await?;
    }
    Ok(match result? {
        UploadKind::Repeated(receipt) => receipt,
        UploadKind::New { .. } => upload.parameters.build_receipt(),
    })
}

async fn record_image(
    state: &Services,
    upload: &Upload,
    image: &NewImage<'_>,
) -> ApiResult<UploadKind> {
    let mut transaction = begin_account_transaction(state, upload.profile_id).await?;
    let kind = check_upload(&mut transaction, state, upload).await?;
    let UploadKind::New { page_count } = kind else { return Ok(kind) };
    if image.content_type == PDF_CONTENT_TYPE && page_count > 1 {
        return Err(ErrorCode::PdfWithOtherPages.into());
    }
    if !deletion::cancel_provisional_deletion(&mut transaction, image.storage_path).await? {
        return Err(ErrorCode::UploadIncomplete.into());
    }
    if upload.parameters.page_count.is_some() {
        repository::reset_pages(&mut transaction, upload.invoice_id, page_count).await?;
        extraction::invalidate_values(&mut transaction, upload.invoice_id).await?;
    }
    repository::replace_image(&mut transaction, image).await?;
    live_updates::publish_change(&mut transaction, upload.profile_id, &[Resource::Invoices])
        .await?;
    transaction.commit().await?;
    Ok(kind)
}

async fn check_upload(
    connection: &mut PgConnection,
    state: &Services,
    upload: &Upload,
) -> ApiResult<UploadKind> {
    let Upload { profile_id, invoice_id, page, .. } = *upload;
    // A repeat is recognized first, so that it also succeeds once the invoice is read-only.
    let upload_id = upload.parameters.upload_id;
    if repository::has_upload_id(connection, profile_id, invoice_id, upload_id).await? {
        let receipt = match repository::find_image(connection, profile_id, invoice_id, page).await?
        {
            Some(image) if image.upload_id == upload_id => {
                UploadReceipt { size_bytes: image.size_bytes, sha256: hex::encode(image.sha256) }
            }
            // The page has been replaced or removed since.
            _ => upload.parameters.build_receipt(),
        };
        return Ok(UploadKind::Repeated(receipt));
    }

    profiles::require_consent(connection, profile_id).await?;
    let invoice = invoices::get_editable_invoice(connection, state, profile_id, invoice_id).await?;
    if page > invoice.page_count {
        return Err(ErrorCode::TooManyPages.into());
    }
    if invoice.status == InvoiceStatus::Extracting {
        return Err(ErrorCode::ExtractionInProgress.into());
    }
    if page > 1
        && let Some(expected_upload_id) = upload.parameters.first_upload_id
    {
        let first_page = repository::find_image(connection, profile_id, invoice_id, 1).await?;
        if first_page.is_none_or(|image| image.upload_id != expected_upload_id) {
            return Err(ErrorCode::PagesMissing.into());
        }
    }
    Ok(UploadKind::New { page_count: upload.parameters.page_count.unwrap_or(invoice.page_count) })
}
