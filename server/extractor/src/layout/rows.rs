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
/// Recognized words are measured by their ink, which leaves wide gaps in a monospace font.
const MIN_CELL_GAP_PER_WORD_GAP: f32 = 1.65;
const MAX_WORD_GAP: f32 = 1.4;
const MIN_SPACED_ADVANCE: f32 = 0.85;
const MAX_INITIAL_GAP: f32 = 0.55;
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
    let mut rows = ROW_TOLERANCES.into_iter().fold(lines, merge_neighbors);
    for words in &mut rows {
        words.sort_by(|a, b| a.left.total_cmp(&b.left));
    }
    let min_cell_gap = find_min_cell_gap(&rows);
    rows.iter().map(|words| build_row(words, page_index, min_cell_gap)).collect()
}

fn find_min_cell_gap(rows: &[Vec<Word>]) -> f32 {
    let pairs = rows.iter().flat_map(|words| words.array_windows());
    let word_gaps =
        pairs.map(|[left, right]| measure_gap(left, right)).filter(|&gap| gap < MAX_WORD_GAP);
    MIN_CELL_GAP.max(MIN_CELL_GAP_PER_WORD_GAP * find_median(word_gaps).unwrap_or(0.0))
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

fn build_row(words: &[Word], page_index: usize, min_cell_gap: f32) -> Row {
    let mut row = Row {
        page_index,
        center_y: compute_mean(words, |word| word.center_y),
        characters: Vec::new(),
        folded: String::new(),
    };
    for cell in words.chunk_by(|left, right| is_same_cell(left, right, min_cell_gap)) {
        let min_word_gap = find_min_word_gap(cell);
        append_separator(&mut row, CELL_SEPARATOR);
        append_word(&mut row, &cell[0]);
        for pair in cell.windows(2) {
            if measure_gap(&pair[0], &pair[1]) >= min_word_gap
                && !is_kerning_gap(&pair[0], &pair[1])
                && !starts_small_capitals(&pair[0], &pair[1])
            {
                append_separator(&mut row, ' ');
            }
            append_word(&mut row, &pair[1]);
        }
    }
    row
}

fn is_same_cell(left: &Word, right: &Word, min_cell_gap: f32) -> bool {
    let is_spaced = |word: &Word| is_letter(word) || is_letter_spaced(word);
    let spacing = if is_spaced(left) && is_spaced(right) { 2.2 } else { 1.0 };
    measure_gap(left, right) < spacing * min_cell_gap
}

fn is_letter_spaced(word: &Word) -> bool {
    word.text.chars().all(char::is_alphabetic)
        && measure_advance(word) > MIN_SPACED_ADVANCE * word.font_size
}

/// The mean distance from one character to the next.
fn measure_advance(word: &Word) -> f32 {
    (word.right - word.left) / word.text.chars().count() as f32
}

/// Poppler breaks a word in small capitals after its initial.
fn starts_small_capitals(left: &Word, right: &Word) -> bool {
    left.confidence >= 1.0
        && left.text.trim_start_matches('-').parse().is_ok_and(char::is_uppercase)
        && right.text.starts_with(char::is_lowercase)
        && right.font_size < 0.9 * left.font_size
        && measure_gap(left, right) < MAX_INITIAL_GAP
}

/// Poppler breaks a letter-spaced word where kerning widens a gap a little.
fn is_kerning_gap(left: &Word, right: &Word) -> bool {
    let is_spaced_capitals = |word: &Word| {
        word.confidence >= 1.0
            && word.text.len() > 1
            && word.text.chars().all(char::is_uppercase)
            && is_letter_spaced(word)
    };
    is_spaced_capitals(left)
        && is_spaced_capitals(right)
        && right.left - left.right < 0.3 * measure_advance(left)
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
    // Blur can close a gap that Tesseract still reads as a space.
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
    let advance = measure_advance(word);
    row.folded.push_str(&folded);
    row.characters.extend(word.text.chars().enumerate().map(|(index, value)| Character {
        value,
        x: word.left + (index as f32 + 0.5) * advance,
        font_size: word.font_size,
        confidence: word.confidence,
    }));
}
