//! The upload limits. A file's format is judged by its content.

use crate::{Error, FileError, decode, pdf};

pub const MAX_IMAGE_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_PDF_BYTES: usize = 7_000_000;
pub const MAX_PAGE_COUNT: u32 = 5;

const HEIF_BRANDS: [&[u8]; 8] =
    [b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1"];
/// PDF readers accept a header anywhere in this many leading bytes.
const PDF_HEADER_SEARCH_BYTES: usize = 1024;

#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum FileFormat {
    Jpeg,
    Png,
    Pdf,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub struct FileInfo {
    pub format: FileFormat,
    pub page_count: u32,
}

/// Checks `bytes` against every upload limit, and that an image decodes or a PDF opens.
pub async fn inspect_file(bytes: &[u8]) -> Result<FileInfo, Error> {
    let info = read_file_info(bytes).await?;
    if info.format != FileFormat::Pdf {
        let bytes = bytes.to_vec();
        tokio::task::spawn_blocking(move || decode::validate_image(&bytes)).await??;
    }
    Ok(info)
}

/// Like [`inspect_file`], but leaves an image's pixel data unchecked.
pub async fn read_file_info(bytes: &[u8]) -> Result<FileInfo, Error> {
    let format = detect_format(bytes)?;
    let is_pdf = format == FileFormat::Pdf;
    let max_bytes = if is_pdf { MAX_PDF_BYTES } else { MAX_IMAGE_BYTES };
    if bytes.len() > max_bytes {
        return Err(FileError::TooLarge.into());
    }
    let page_count = if is_pdf { pdf::count_pages(bytes).await? } else { 1 };
    if page_count > MAX_PAGE_COUNT {
        return Err(FileError::PdfTooManyPages.into());
    }
    Ok(FileInfo { format, page_count })
}

pub fn detect_format(bytes: &[u8]) -> Result<FileFormat, FileError> {
    match bytes {
        [] => Err(FileError::Empty),
        [0xFF, 0xD8, 0xFF, ..] => Ok(FileFormat::Jpeg),
        [0x89, b'P', b'N', b'G', ..] => Ok(FileFormat::Png),
        [_, _, _, _, b'f', b't', b'y', b'p', rest @ ..]
            if HEIF_BRANDS.iter().any(|brand| rest.starts_with(brand)) =>
        {
            Err(FileError::Heif)
        }
        _ if has_pdf_header(bytes) => Ok(FileFormat::Pdf),
        _ => Err(FileError::UnsupportedFormat),
    }
}

fn has_pdf_header(bytes: &[u8]) -> bool {
    bytes.windows(5).take(PDF_HEADER_SEARCH_BYTES).any(|window| window == b"%PDF-")
}
