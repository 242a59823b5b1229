//! One page of an invoice as an image to show.

use anyhow::Context;
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE, convert_to_jpeg, read_file, repository};
use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

const THUMBNAIL_LONG_EDGE: u32 = 480;
const THUMBNAIL_QUALITY: u8 = 75;

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PreviewSize {
    #[default]
    Full,
    Thumbnail,
}

/// Returns the content type and the bytes of preview `number`, counted from 1.
pub async fn read_preview(
    state: &Services,
    profile_id: Uuid,
    invoice_id: Uuid,
    number: u16,
    size: PreviewSize,
) -> ApiResult<(String, Vec<u8>)> {
    let image = repository::find_image(&state.pool, profile_id, invoice_id, number.into())
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let is_pdf = image.content_type == PDF_CONTENT_TYPE;
    if !is_pdf && size == PreviewSize::Full {
        return Ok((image.content_type, read_file(state, &image.storage_path).await?));
    }

    // The permit comes first, so that a waiting request holds no file in memory.
    let _permit = state.instance.decoding_limit.acquire_permit().await;
    let mut bytes = read_file(state, &image.storage_path).await?;
    if is_pdf {
        bytes = salbei_extractor::render_pdf_page(&bytes, number.into())
            .await
            .context("cannot render the PDF page")?;
    }
    if size == PreviewSize::Thumbnail {
        let task =
            spawn_blocking(move || convert_to_jpeg(&bytes, THUMBNAIL_LONG_EDGE, THUMBNAIL_QUALITY));
        bytes = task.await.context("the thumbnail task panicked")??.bytes;
    }
    Ok((JPEG_CONTENT_TYPE.to_owned(), bytes))
}
