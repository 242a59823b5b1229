//! Finds the names of persons and businesses.

use super::runs::{Token, split_runs, trim_run};
use super::vocabulary::{HEALTH_TERM, OCCUPATION, WordClass, classify_word};
use crate::fields::money::is_line_item;
use crate::layout::{Document, Span, fold_text};
use crate::pattern::Pattern;

const MAX_WORD_COUNT: usize = 12;
const MAX_NAME_LENGTH: usize = 100;
/// In font sizes.
const MAX_INTERRUPTION_WIDTH: f32 = 5.0;

static FACULTY: Pattern = Pattern::new(r"^((med|dent|rer|nat|phil|habil|univ)\.)+$");
static LETTERS: Pattern = Pattern::new("[a-z]{2,}");

pub struct Name<'a> {
    /// The name's first line.
    pub span: Span<'a>,
    pub text: String,
    pub folded: String,
    /// The folded words that identify the person or business. Never empty.
    pub proper_words: Vec<&'a str>,
    pub word_count: usize,
    pub confidence: f32,
    pub has_title: bool,
    pub has_health_term: bool,
    pub is_slogan: bool,
}

impl<'a> Name<'a> {
    fn from_tokens(tokens: &[Token<'a>]) -> Option<Self> {
        let first = tokens.first()?.span;
        let last = tokens.iter().rfind(|token| token.span.row_index == first.row_index)?.span;
        let words: String = tokens
            .iter()
            .map(|token| token.span.text() + if is_hyphenated(token.span) { "" } else { " " })
            .collect();
        let text = trim_punctuation(&words).to_owned();
        let folded = fold_text(&text);
        let proper_words = list_proper_words(tokens);
        let has_title = tokens.iter().any(|token| token.class == WordClass::Title);
        let is_name = proper_words.iter().any(|word| word.len() >= 3)
            && (has_title || !last.folded().ends_with(':'))
            && tokens.len() <= MAX_WORD_COUNT
            && folded.len() <= MAX_NAME_LENGTH;
        is_name.then(|| Self {
            span: first.extend_to(last),
            proper_words,
            word_count: tokens.len(),
            confidence: tokens.iter().map(|token| token.span.confidence()).fold(1.0, f32::min),
            has_title,
            has_health_term: tokens.iter().any(is_health_term),
            is_slogan: is_slogan(tokens),
            text,
            folded,
        })
    }

    /// Writes "Dr. med. dent. Jana Lenz" as "Dr. Jana Lenz", so that the surname fits a list row.
    pub fn shorten_titles(&self) -> String {
        let is_person = self.proper_words.len() >= 2 && !self.has_health_term;
        let words =
            self.text.split(' ').filter(|word| !is_person || !FACULTY.is_match(&fold_text(word)));
        words.collect::<Vec<_>>().join(" ")
    }

    /// Whether both names end in the same word, as "Dr. W. Harms" and "Praxis Wiebke Harms" do.
    pub fn shares_last_word(&self, other: &Self) -> bool {
        self.proper_words
            .last()
            .zip(other.proper_words.last())
            .is_some_and(|(a, b)| is_same_word(a, b))
    }

    /// Whether every identifying word of this name is among `words`.
    pub fn is_covered_by(&self, words: &[&str]) -> bool {
        self.proper_words.iter().all(|own| words.iter().any(|word| is_same_word(own, word)))
    }
}

/// A lowercase coinage such as "dentasaldo" is as often an agency's name as a practice's.
fn is_health_term(token: &Token) -> bool {
    HEALTH_TERM.is_match(token.span.folded())
        && !(token.class == WordClass::Proper && token.is_lowercase())
}

/// Whether `word` is the first half of a compound that continues on the next line.
fn is_hyphenated(word: Span) -> bool {
    word.folded().ends_with('-') && word.cell_suffix().folded().is_empty()
}

fn is_same_word(a: &str, b: &str) -> bool {
    a == b || (a.len().abs_diff(b.len()) <= 2 && strsim::normalized_levenshtein(a, b) >= 0.75)
}

pub fn split_words(folded: &str) -> impl Iterator<Item = &str> {
    LETTERS.find_ranges(folded).map(|range| &folded[range])
}

/// `heading_size` is the font size from which a name may continue on a second line.
pub fn find_names(document: &Document, heading_size: f32) -> Vec<Name<'_>> {
    let mut names = Vec::new();
    for cell in document.cells().filter(|cell| !is_line_item(*cell) || is_in_side_column(*cell)) {
        let mut runs = split_runs(cell);
        if let ([run], Some(rest)) = (
            &mut runs[..],
            find_second_word(cell, heading_size).or_else(|| find_second_line(cell, heading_size)),
        ) {
            run.extend(rest);
        }
        names.extend(runs.iter().filter_map(|run| Name::from_tokens(trim_run(run))));
    }
    names
}

/// A name beside the table shares its row with a line item, but has its occupation below it.
fn is_in_side_column(cell: Span) -> bool {
    cell.cell_below()
        .is_some_and(|below| below.words().count() <= 3 && OCCUPATION.is_match(below.folded()))
}

/// The rest of a name in large print that a logo or a wide space interrupts.
fn find_second_word(cell: Span<'_>, heading_size: f32) -> Option<Vec<Token<'_>>> {
    let next = cell.suffix().cells().next()?;
    let continues = [cell, next]
        .iter()
        .all(|part| part.words().count() == 1 && part.font_size() >= heading_size)
        && next.leading_gap() < MAX_INTERRUPTION_WIDTH;
    split_runs(next).pop().filter(|_| continues)
}

/// The rest of a name that a logo or a narrow column breaks, as in "Zahnforum / Nordstadt".
fn find_second_line(cell: Span<'_>, heading_size: f32) -> Option<Vec<Token<'_>>> {
    let below = cell.cell_below()?;
    let [run] = &split_runs(below)[..] else {
        return None;
    };
    let has_equal_size = (0.72..1.4).contains(&(below.font_size() / cell.font_size()));
    let is_heading = cell.font_size().max(below.font_size()) >= heading_size;
    let is_single_word = cell.words().count() == 1;
    let has_connector = run[0].class == WordClass::Connector
        || classify_word(cell.words().last()?.folded()) == WordClass::Connector;
    let continues = if is_single_word && is_hyphenated(cell) {
        true
    } else if is_single_word && HEALTH_TERM.is_match(cell.folded()) {
        has_connector || run.len() == 1 || (is_heading && has_equal_size)
    } else if is_single_word && run.len() == 1 && HEALTH_TERM.is_match(below.folded()) {
        is_heading
            && !OCCUPATION.is_match(below.folded())
            && cell.cell_above().is_none_or(|above| above.font_size() < heading_size)
    } else {
        is_heading && (has_connector || (is_single_word && has_equal_size && run.len() == 1))
    };
    (continues && run.len() == below.words().count() && run.len() <= 4).then(|| run.clone())
}

/// Recognizes "Osteopathie in Kassel", and "Frisch poliert" by its mixed capitalization.
fn is_slogan(tokens: &[Token]) -> bool {
    let proper_tokens = || tokens.iter().filter(|token| token.class == WordClass::Proper);
    let has_mixed_case = proper_tokens().any(|token| !token.is_lowercase())
        && proper_tokens().any(|token| token.is_lowercase() && token.span.folded().len() > 3);
    let names_only_town = proper_tokens().count() == 1
        && matches!(tokens, [.., connector, _] if connector.span.folded() == "in");
    has_mixed_case || names_only_town
}

fn list_proper_words<'a>(tokens: &[Token<'a>]) -> Vec<&'a str> {
    // "für" introduces a field of practice, and a trailing hyphen abbreviates one.
    let is_field_of_practice = |index: usize| {
        (tokens[index].span.folded().ends_with('-') && !is_hyphenated(tokens[index].span))
            || (index > 0 && tokens[index - 1].span.folded() == "fur")
    };
    (0..tokens.len())
        .filter(|&index| tokens[index].class == WordClass::Proper && !is_field_of_practice(index))
        .flat_map(|index| split_words(tokens[index].span.folded()))
        .filter(|word| classify_word(word) == WordClass::Proper)
        .chain(find_occupational_surname(tokens))
        .collect()
}

/// The surname of "Dr. A. Meister", which reads like a profession.
fn find_occupational_surname<'a>(tokens: &[Token<'a>]) -> Option<&'a str> {
    let [.., title, initial, surname] = tokens else {
        return None;
    };
    let is_surname = title.class == WordClass::Title
        && initial.span.folded().len() == 2
        && surname.class == WordClass::Generic;
    is_surname.then(|| surname.span.folded())
}

/// Keeps the full stop of a final abbreviation such as "e.K.".
fn trim_punctuation(text: &str) -> &str {
    let is_punctuation = |character: char| !character.is_alphanumeric();
    let text = text.trim_start_matches(is_punctuation);
    let trimmed = text.trim_end_matches(is_punctuation);
    let ends_in_abbreviation =
        trimmed.rsplit(is_punctuation).next().is_some_and(|word| word.len() == 1);
    if ends_in_abbreviation && text[trimmed.len()..].starts_with('.') {
        &text[..=trimmed.len()]
    } else {
        trimmed
    }
}
