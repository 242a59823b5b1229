//! What an upload's body must satisfy.

use anyhow::anyhow;
use salbei_extractor::{FileError, FileFormat, FileInfo};
use sha2::{Digest, Sha256};

use super::{JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE, PNG_CONTENT_TYPE, UploadParameters};
use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

/// Checks that `body` arrived as the client declared it, and returns its SHA-256.
pub fn verify_body(parameters: &UploadParameters, body: &[u8]) -> ApiResult<[u8; 32]> {
    let mut sha256 = [0; 32];
    hex::decode_to_slice(&parameters.sha256, &mut sha256)
        .map_err(|_| ErrorCode::MalformedRequest)?;
    if i32::try_from(body.len()) != Ok(parameters.size_bytes) || Sha256::digest(body) != sha256 {
        return Err(ErrorCode::UploadIncomplete.into());
    }
    Ok(sha256)
}

/// Judges the format by content, and checks that the whole file can be decoded.
pub async fn inspect_body(state: &Services, body: &[u8]) -> ApiResult<FileInfo> {
    let _permit = state.instance.decoding_limit.acquire_permit().await;
    salbei_extractor::inspect_file(body).await.map_err(|error| match error {
        salbei_extractor::Error::File(error) => get_error_code(error).into(),
        error => anyhow!(error).context("cannot inspect the upload").into(),
    })
}

pub fn get_content_type(format: FileFormat) -> &'static str {
    match format {
        FileFormat::Jpeg => JPEG_CONTENT_TYPE,
        FileFormat::Png => PNG_CONTENT_TYPE,
        FileFormat::Pdf => PDF_CONTENT_TYPE,
    }
}

fn get_error_code(error: FileError) -> ErrorCode {
    match error {
        FileError::Empty => ErrorCode::FileEmpty,
        FileError::TooLarge => ErrorCode::FileTooLarge,
        FileError::TooManyPixels => ErrorCode::ImageTooManyPixels,
        FileError::Heif => ErrorCode::HeifNotSupported,
        FileError::UnsupportedFormat => ErrorCode::UnsupportedFileType,
        FileError::UndecodableImage => ErrorCode::ImageUndecodable,
        FileError::PdfLocked => ErrorCode::PdfLocked,
        FileError::PdfDamaged => ErrorCode::PdfDamaged,
        FileError::PdfTooManyPages => ErrorCode::PdfTooManyPages,
    }
}
