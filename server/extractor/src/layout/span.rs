use std::ops::Range;

use super::{CELL_SEPARATOR, Character, Document, Row};

// Distances in font sizes.
const MAX_NEIGHBOR_DISTANCE: f32 = 3.4;
const MAX_HEADER_OFFSET: f32 = 4.0;

/// A range of characters in one row, from which its surroundings can be reached.
#[derive(Clone, Copy)]
pub struct Span<'a> {
    document: &'a Document,
    pub row_index: usize,
    start: usize,
    end: usize,
}

impl<'a> Span<'a> {
    pub(super) fn from_row(document: &'a Document, row_index: usize) -> Self {
        Self { document, row_index, start: 0, end: document.rows[row_index].folded.len() }
    }

    /// The text as printed.
    pub fn text(self) -> String {
        self.characters().iter().map(|character| character.value).collect()
    }

    /// The text as [`fold_text`](super::fold_text) maps it.
    pub fn folded(self) -> &'a str {
        &self.source_row().folded[self.start..self.end]
    }

    pub fn page_index(self) -> usize {
        self.source_row().page_index
    }

    /// The confidence of the least certain word.
    pub fn confidence(self) -> f32 {
        self.characters().iter().map(|character| character.confidence).fold(1.0, f32::min)
    }

    /// Whether the text comes from a text layer and so cannot be misread.
    pub fn is_exact(self) -> bool {
        self.confidence() >= 1.0
    }

    pub fn font_size(self) -> f32 {
        self.characters().iter().map(|character| character.font_size).fold(0.0, f32::max)
    }

    /// `range` indexes [`Self::folded`].
    pub fn slice(self, range: Range<usize>) -> Self {
        Self { start: self.start + range.start, end: self.start + range.end, ..self }
    }

    /// Extends the span to the end of `last`, which is later in the same row.
    pub fn extend_to(self, last: Self) -> Self {
        Self { end: last.end, ..self }
    }

    pub fn row(self) -> Self {
        Self::from_row(self.document, self.row_index)
    }

    /// The row's text before this span.
    pub fn prefix(self) -> Self {
        Self { start: 0, end: self.start, ..self }
    }

    /// The row's text after this span.
    pub fn suffix(self) -> Self {
        Self { start: self.end, ..self.row() }
    }

    /// The text between `previous` and this span, or the whole prefix if that is in another row.
    pub fn prefix_since(self, previous: Option<Self>) -> Self {
        let previous = previous.filter(|previous| previous.row_index == self.row_index);
        Self { start: previous.map_or(0, |previous| previous.end.min(self.start)), ..self.prefix() }
    }

    /// The blank space before this span's cell, in font sizes. It is 0 for a row's first cell.
    pub fn leading_gap(self) -> f32 {
        let cell = self.cell();
        cell.measure_overlap(cell.prefix()).map_or(0.0, |overlap| -overlap / self.font_size())
    }

    /// The cell's text before this span.
    pub fn cell_prefix(self) -> Self {
        Self { end: self.start, ..self.cell() }
    }

    /// The cell's text after this span.
    pub fn cell_suffix(self) -> Self {
        Self { start: self.end, ..self.cell() }
    }

    /// The cell that contains this span.
    pub fn cell(self) -> Self {
        let row = self.row().folded();
        let start = row[..self.start].rfind(CELL_SEPARATOR).map_or(0, |index| index + 1);
        let end =
            row[self.end..].find(CELL_SEPARATOR).map_or(row.len(), |offset| self.end + offset);
        Self { start, end, ..self }
    }

    pub fn cells(self) -> impl Iterator<Item = Self> {
        self.split_at_separators(&[CELL_SEPARATOR])
    }

    pub fn words(self) -> impl Iterator<Item = Self> {
        self.split_at_separators(&[CELL_SEPARATOR, ' '])
    }

    /// The earlier rows of the page, nearest first.
    pub fn rows_above(self) -> impl Iterator<Item = Self> {
        self.select_page_rows((0..self.row_index).rev())
    }

    /// The later rows of the page, nearest first.
    pub fn rows_below(self) -> impl Iterator<Item = Self> {
        self.select_page_rows(self.row_index + 1..self.document.rows.len())
    }

    pub fn cell_above(self) -> Option<Self> {
        self.find_aligned_cell(self.rows_above(), 0.0)
    }

    /// The cell above, or else a column header that is aligned left while this span is aligned right.
    pub fn header(self) -> Option<Self> {
        let min_overlap = -MAX_HEADER_OFFSET * self.font_size();
        self.find_aligned_cell(self.rows_above().take(1), min_overlap).or_else(|| self.cell_above())
    }

    pub fn cell_below(self) -> Option<Self> {
        self.find_aligned_cell(self.rows_below(), 0.0)
    }

    fn find_aligned_cell(self, rows: impl Iterator<Item = Self>, min_overlap: f32) -> Option<Self> {
        let max_distance = MAX_NEIGHBOR_DISTANCE * self.font_size();
        rows.take_while(|row| {
            (row.source_row().center_y - self.source_row().center_y).abs() < max_distance
        })
        .find_map(|row| {
            let overlaps = row.cells().filter_map(|cell| Some((self.measure_overlap(cell)?, cell)));
            let (overlap, cell) = overlaps.max_by(|a, b| a.0.total_cmp(&b.0))?;
            (overlap >= min_overlap).then_some(cell)
        })
    }

    /// The width that both spans cover, which is negative for a gap. `None` if one is empty.
    fn measure_overlap(self, other: Self) -> Option<f32> {
        let (own, others) = (self.characters(), other.characters());
        Some(own.last()?.x.min(others.last()?.x) - own.first()?.x.max(others.first()?.x))
    }

    fn select_page_rows(
        self,
        row_indexes: impl Iterator<Item = usize>,
    ) -> impl Iterator<Item = Self> {
        row_indexes
            .map(move |row_index| Self::from_row(self.document, row_index))
            .take_while(move |row| row.page_index() == self.page_index())
    }

    fn split_at_separators(self, separators: &'static [char]) -> impl Iterator<Item = Self> {
        let mut next_start = 0;
        self.folded().split(separators).filter_map(move |part| {
            let start = next_start;
            next_start += part.len() + 1;
            (!part.is_empty()).then(|| self.slice(start..start + part.len()))
        })
    }

    fn source_row(self) -> &'a Row {
        &self.document.rows[self.row_index]
    }

    fn characters(self) -> &'a [Character] {
        &self.source_row().characters[self.start..self.end]
    }
}
