//! Groups the words of a page into rows, and a row's words into cells.

use unicode_normalization::UnicodeNormalization;

use super::fold::{fold_text, repair_digits};
use super::{CELL_SEPARATOR, Character, Row, Word};
use crate::statistics::find_median;

/// About three times a page of small print. These limits bound the work of the field rules.
const MAX_WORD_COUNT: usize = 3000;
const MAX_WORD_LENGTH: usize = 80;

// Distances in font sizes.
const ROW_TOLERANCES: [f32; 4] = [0.2, 0.4, 0.65, 0.95];
const MIN_CELL_GAP: f32 = 1.15;
/// Recognized words are measured by their ink, which leaves wider gaps in a monospace font.
const MIN_RECOGNIZED_CELL_GAP: f32 = 1.5;
const MIN_WORD_GAP: f32 = 0.12;
const MAX_DUPLICATE_OFFSET: f32 = 0.4;

pub fn arrange_rows(mut words: Vec<Word>, page_index: usize) -> Vec<Row> {
    words.truncate(MAX_WORD_COUNT);
    for word in &mut words {
        word.text = word
            .text
            .chars()
            .filter(|&character| is_printed(character))
            .nfkc()
            .take(MAX_WORD_LENGTH)
            .collect();
    }
    words.retain(|word| !word.text.is_empty() && !is_leader(&word.text));
    words.sort_by(|a, b| a.center_y.total_cmp(&b.center_y));
    let lines = words.chunk_by(|a, b| a.center_y == b.center_y).map(<[Word]>::to_vec).collect();
    // The closest lines merge first, so one that lies between two rows joins the nearer.
    ROW_TOLERANCES
        .into_iter()
        .fold(lines, merge_neighbors)
        .into_iter()
        .map(|words| build_row(words, page_index))
        .collect()
}

/// Footnote marks are dropped, because normalization would turn them into digits.
fn is_printed(character: char) -> bool {
    !character.is_control() && !matches!(character, '¹' | '²' | '³' | '\u{ad}')
}

/// A typed line of dots or dashes.
fn is_leader(text: &str) -> bool {
    text.chars().count() > 3 && !text.chars().any(char::is_alphanumeric)
}

fn merge_neighbors(groups: Vec<Vec<Word>>, tolerance: f32) -> Vec<Vec<Word>> {
    let mut rows: Vec<Vec<Word>> = Vec::new();
    for group in groups {
        match rows.last_mut() {
            Some(row) if is_same_row(row, &group, tolerance) => merge_words(row, group),
            _ => rows.push(group),
        }
    }
    rows
}

fn is_same_row(upper: &[Word], lower: &[Word], tolerance: f32) -> bool {
    let font_size =
        compute_mean(upper, |word| word.font_size).min(compute_mean(lower, |word| word.font_size));
    let offset = (compute_mean(lower, |word| word.center_y)
        - compute_mean(upper, |word| word.center_y))
        / font_size;
    offset < tolerance
        && (offset < MAX_DUPLICATE_OFFSET || !lower.iter().any(|word| overlaps_any(word, upper)))
}

/// Where two crops covered the same text, the more confident reading stays.
fn merge_words(row: &mut Vec<Word>, mut other: Vec<Word>) {
    let rate_overlap = |words: &[Word], others: &[Word]| -> f32 {
        let overlapping = words.iter().filter(|word| overlaps_any(word, others));
        overlapping.map(|word| word.confidence.powi(2) * word.text.len() as f32).sum()
    };
    if rate_overlap(&other, row) > rate_overlap(row, &other) {
        std::mem::swap(row, &mut other);
    }
    other.retain(|word| !overlaps_any(word, row));
    row.extend(other);
}

fn overlaps_any(word: &Word, others: &[Word]) -> bool {
    others
        .iter()
        .any(|other| word.right.min(other.right) - word.left.max(other.left) > 0.5 * word.font_size)
}

fn compute_mean(words: &[Word], get_value: fn(&Word) -> f32) -> f32 {
    words.iter().map(get_value).sum::<f32>() / words.len() as f32
}

fn build_row(mut words: Vec<Word>, page_index: usize) -> Row {
    words.sort_by(|a, b| a.left.total_cmp(&b.left));
    let mut row = Row {
        page_index,
        center_y: compute_mean(&words, |word| word.center_y),
        characters: Vec::new(),
        folded: String::new(),
    };
    for cell in words.chunk_by(is_same_cell) {
        let min_word_gap = find_min_word_gap(cell);
        append_separator(&mut row, CELL_SEPARATOR);
        append_word(&mut row, &cell[0]);
        for pair in cell.windows(2) {
            if measure_gap(&pair[0], &pair[1]) >= min_word_gap {
                append_separator(&mut row, ' ');
            }
            append_word(&mut row, &pair[1]);
        }
    }
    row
}

fn is_same_cell(left: &Word, right: &Word) -> bool {
    let min_gap = if left.confidence < 1.0 { MIN_RECOGNIZED_CELL_GAP } else { MIN_CELL_GAP };
    let spacing = if is_letter(left) && is_letter(right) { 2.0 } else { 1.0 };
    measure_gap(left, right) < spacing * min_gap
}

fn is_letter(word: &Word) -> bool {
    word.text.chars().count() == 1 && word.text.chars().all(char::is_alphabetic)
}

fn measure_gap(left: &Word, right: &Word) -> f32 {
    (right.left - left.right) / left.font_size.min(right.font_size)
}

/// In letter-spaced text, only a gap that is clearly wider than the usual one separates words.
fn find_min_word_gap(cell: &[Word]) -> f32 {
    let letter_count = cell.iter().filter(|word| is_letter(word)).count();
    if letter_count >= 3 && 5 * letter_count >= 2 * cell.len() {
        let gaps = cell.windows(2).map(|pair| measure_gap(&pair[0], &pair[1]));
        return find_median(gaps).map_or(MIN_WORD_GAP, |letter_gap| 1.5 * letter_gap);
    }
    // Tesseract's word boxes are too imprecise to overrule its word breaks.
    if cell[0].confidence < 1.0 { f32::MIN } else { MIN_WORD_GAP }
}

fn append_separator(row: &mut Row, separator: char) {
    if let Some(&last) = row.characters.last() {
        row.characters.push(Character { value: separator, ..last });
        row.folded.push(separator);
    }
}

fn append_word(row: &mut Row, word: &Word) {
    let folded = repair_digits(fold_text(&word.text));
    let advance = (word.right - word.left) / folded.len() as f32;
    row.folded.push_str(&folded);
    row.characters.extend(word.text.chars().enumerate().map(|(index, value)| Character {
        value,
        x: word.left + (index as f32 + 0.5) * advance,
        font_size: word.font_size,
        confidence: word.confidence,
    }));
}
