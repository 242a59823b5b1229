//! PDFs, through Poppler's command-line tools.

use crate::layout::Word;
use crate::tool::Tool;
use crate::tsv::parse_word_record;
use crate::{Error, FileError};

const PREVIEW_LONG_EDGE: u32 = 2000;
/// The font size as a share of the height that Poppler reports for a word.
const EM_PER_WORD_HEIGHT: f32 = 0.88;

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
    Tool::spawn("pdftoppm", arguments.as_flattened())?.read_stdout(pdf).await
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

/// Returns the words of the first `page_count` pages. A scanned page has none.
pub async fn read_text_layer(pdf: &[u8], page_count: u32) -> Result<Vec<Vec<Word>>, Error> {
    let arguments = ["-tsv", "-l", &page_count.to_string(), "-", "-"];
    let tsv = Tool::spawn("pdftotext", &arguments)?.read_stdout(pdf).await?;
    let mut pages = vec![Vec::new(); page_count as usize];
    for (page_index, word) in String::from_utf8_lossy(&tsv).lines().filter_map(parse_word) {
        if let Some(words) = pages.get_mut(page_index) {
            words.push(word);
        }
    }
    Ok(pages)
}

fn parse_word(record: &str) -> Option<(usize, Word)> {
    let record = parse_word_record(record)?;
    let word = Word {
        text: record.text.to_owned(),
        left: record.left,
        right: record.left + record.width,
        center_y: record.top + record.height / 2.0,
        font_size: EM_PER_WORD_HEIGHT * record.height,
        confidence: 1.0,
    };
    // A note that runs up the margin would otherwise land in the middle of a row.
    let is_vertical = record.text.chars().count() > 3 && record.height > 1.5 * record.width;
    (!is_vertical).then_some((record.page_index, word))
}
