//! The text of an invoice as rows of cells. Photos and PDFs both end up in this form.

mod fold;
mod rows;
mod span;
#[cfg(test)]
mod tests;

pub use fold::fold_text;
pub use span::Span;

/// Separates the cells of a row.
pub const CELL_SEPARATOR: char = '\t';

/// A word on an upright, flat page. Any unit of length will do, as long as a page keeps to one.
#[derive(Clone, Debug)]
pub struct Word {
    pub text: String,
    pub left: f32,
    pub right: f32,
    /// The same for all words of one printed line.
    pub center_y: f32,
    pub font_size: f32,
    /// Exactly 1 for a PDF's text layer, and lower for recognized text.
    pub confidence: f32,
}

#[derive(Clone, Copy)]
struct Character {
    value: char,
    x: f32,
    font_size: f32,
    confidence: f32,
}

struct Row {
    page_index: usize,
    center_y: f32,
    characters: Vec<Character>,
    /// One ASCII byte for each of `characters`, so a match in it indexes them too.
    folded: String,
}

pub struct Document {
    rows: Vec<Row>,
}

impl Document {
    pub fn from_pages(pages: Vec<Vec<Word>>) -> Self {
        let rows = pages
            .into_iter()
            .enumerate()
            .flat_map(|(page_index, words)| rows::arrange_rows(words, page_index));
        Self { rows: rows.collect() }
    }

    /// All rows in reading order.
    pub fn rows(&self) -> impl Iterator<Item = Span<'_>> {
        (0..self.rows.len()).map(|row_index| Span::from_row(self, row_index))
    }

    pub fn cells(&self) -> impl Iterator<Item = Span<'_>> {
        self.rows().flat_map(Span::cells)
    }
}
