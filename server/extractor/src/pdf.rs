//! PDFs, through Poppler's command-line tools.

use crate::tool::Tool;
use crate::{Error, FileError};

const PREVIEW_LONG_EDGE: u32 = 2000;

/// Renders `page` (counted from 1) as a JPEG preview.
pub async fn render_pdf_page(pdf: &[u8], page: u32) -> Result<Vec<u8>, Error> {
    render_jpeg(pdf, page, PREVIEW_LONG_EDGE).await
}

pub async fn render_jpeg(pdf: &[u8], page: u32, long_edge: u32) -> Result<Vec<u8>, Error> {
    let (page, long_edge) = (page.to_string(), long_edge.to_string());
    let arguments = [
        ["-f", &page],
        ["-l", &page],
        ["-scale-to", &long_edge],
        ["-jpegopt", "quality=88"],
        ["-jpeg", "-"],
    ];
    Tool::spawn("pdftoppm", arguments.as_flattened())?
        .read_stdout(pdf)
        .await
}

pub async fn count_pages(pdf: &[u8]) -> Result<u32, Error> {
    let output = Tool::spawn("pdfinfo", &["-"])?.read_output(pdf).await?;
    if String::from_utf8_lossy(&output.stderr).contains("Incorrect password") {
        return Err(FileError::PdfLocked.into());
    }
    // The last match counts: a title, which is printed earlier, can contain such a line.
    String::from_utf8_lossy(&output.stdout)
        .lines()
        .rev()
        .find_map(|line| line.strip_prefix("Pages:")?.trim().parse().ok())
        .filter(|&page_count| output.status.success() && page_count > 0)
        .ok_or(FileError::PdfDamaged.into())
}
