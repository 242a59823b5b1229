//! The TSV format in which both Tesseract and `pdftotext` list words.

const WORD_LEVEL: &str = "5";

pub struct WordRecord<'a> {
    pub page_index: usize,
    pub left: f32,
    pub top: f32,
    pub width: f32,
    pub height: f32,
    /// From 0 to 1.
    pub confidence: f32,
    pub text: &'a str,
}

/// Returns `None` for the header and for the records of pages, blocks, lines and empty words.
pub fn parse_word_record(line: &str) -> Option<WordRecord<'_>> {
    let columns: Vec<&str> = line.split('\t').collect();
    let [WORD_LEVEL, page, _, _, _, _, left, top, width, height, confidence, text] = columns[..]
    else {
        return None;
    };
    Some(WordRecord {
        page_index: page.parse::<usize>().ok()?.checked_sub(1)?,
        left: left.parse().ok()?,
        top: top.parse().ok()?,
        width: width.parse().ok()?,
        height: height.parse().ok()?,
        confidence: confidence.parse::<f32>().ok()? / 100.0,
        text: Some(text.trim()).filter(|text| !text.is_empty())?,
    })
}
