//! Finds the runs of words that could be the name of a person or a business.

use super::vocabulary::{HEALTH_TERM, WordClass, classify_word};
use crate::fields::money::is_line_item;
use crate::fields::rules::Pattern;
use crate::layout::{Document, Span, fold_text};

const MAX_WORD_COUNT: usize = 12;
const MAX_NAME_LENGTH: usize = 100;
/// Logos and bullets are recognized as short words with less confidence than this.
const MIN_SHORT_WORD_CONFIDENCE: f32 = 0.6;

static POSTCODE_BEFORE: Pattern = Pattern::new(r"\b\d{5} $");
static HOUSE_NUMBER_AFTER: Pattern = Pattern::new(r"^ \d{1,3}(\D|$)");
static STREET: Pattern = Pattern::new(r"(stras+e|str\.|gasse|allee)$");
static STREET_TYPE: Pattern =
    Pattern::new(r"^(stras+e|str\.|gasse|allee|weg|platz|ring|damm|ufer|markt)$");
static LETTERS: Pattern = Pattern::new("[a-z]{2,}");

#[derive(Clone, Copy)]
struct Token<'a> {
    span: Span<'a>,
    class: WordClass,
}

pub struct Name<'a> {
    /// The name's first line.
    pub span: Span<'a>,
    pub text: String,
    pub folded: String,
    /// The folded words that identify the bearer. Never empty.
    pub proper_words: Vec<&'a str>,
    pub word_count: usize,
    pub confidence: f32,
    pub has_title: bool,
    pub has_health_term: bool,
}

impl<'a> Name<'a> {
    fn from_tokens(tokens: &[Token<'a>]) -> Option<Self> {
        let first = tokens.first()?.span;
        let last = tokens.iter().rfind(|token| token.span.row_index == first.row_index)?.span;
        let words: Vec<String> = tokens.iter().map(|token| token.span.text()).collect();
        let text = trim_punctuation(&words.join(" ")).to_owned();
        let folded = fold_text(&text);
        let proper_words = list_proper_words(tokens);
        let is_name = proper_words.iter().any(|word| word.len() >= 3)
            && tokens.len() <= MAX_WORD_COUNT
            && folded.len() <= MAX_NAME_LENGTH;
        is_name.then(|| Self {
            span: first.extend_to(last),
            proper_words,
            word_count: tokens.len(),
            confidence: tokens.iter().map(|token| token.span.confidence()).fold(1.0, f32::min),
            has_title: tokens.iter().any(|token| token.class == WordClass::Title),
            has_health_term: HEALTH_TERM.is_match(&folded),
            text,
            folded,
        })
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

fn is_same_word(a: &str, b: &str) -> bool {
    a == b || (a.len().abs_diff(b.len()) <= 2 && strsim::normalized_levenshtein(a, b) >= 0.75)
}

pub fn split_words(folded: &str) -> impl Iterator<Item = &str> {
    LETTERS.find_ranges(folded).map(|range| &folded[range])
}

/// `heading_size` is the font size from which a name may continue on a second line.
pub fn find_names(document: &Document, heading_size: f32) -> Vec<Name<'_>> {
    let mut names = Vec::new();
    for cell in document.cells().filter(|cell| !is_line_item(*cell)) {
        let mut runs = split_runs(cell);
        if let ([run], Some(second_line)) = (&mut runs[..], find_second_line(cell, heading_size)) {
            run.extend(second_line);
        }
        names.extend(runs.iter().filter_map(|run| Name::from_tokens(trim_run(run))));
    }
    names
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
    let is_kind_of_practice = is_single_word && classify_word(cell.folded()) == WordClass::Generic;
    let continues = if is_kind_of_practice && HEALTH_TERM.is_match(cell.folded()) {
        has_connector || run.len() == 1 || (is_heading && has_equal_size)
    } else {
        is_heading && (has_connector || (is_single_word && has_equal_size && run.len() == 1))
    };
    (continues && run.len() == below.words().count() && run.len() <= 4).then(|| run.clone())
}

fn split_runs(cell: Span<'_>) -> Vec<Vec<Token<'_>>> {
    let mut tokens: Vec<Token> =
        cell.words().map(|span| Token { span, class: classify_word(span.folded()) }).collect();
    let is_lowercase = |token: &Token| token.span.text().starts_with(char::is_lowercase);
    let is_sentence = tokens
        .iter()
        .filter(|token| {
            is_lowercase(token) && matches!(token.class, WordClass::Proper | WordClass::Stop)
        })
        .count()
        >= 2
        && tokens.len() >= 5;
    for token in tokens
        .iter_mut()
        .filter(|token| matches!(token.class, WordClass::Proper | WordClass::Generic))
    {
        let is_noise =
            token.span.folded().len() <= 2 && token.span.confidence() < MIN_SHORT_WORD_CONFIDENCE;
        if is_noise || (is_sentence && is_lowercase(token)) {
            token.class = WordClass::Stop;
        }
    }
    tokens
        .split(|token| token.class == WordClass::Stop)
        .flat_map(|run| run.split_inclusive(ends_phrase))
        .map(<[Token]>::to_vec)
        .collect()
}

fn ends_phrase(token: &Token) -> bool {
    let word = token.span.folded();
    word.ends_with([',', ';', ':', ')', '!', '|'])
        || (token.class == WordClass::Proper && word.len() > 5 && word.ends_with('.'))
}

/// Removes an address and dangling connectors.
fn trim_run<'a, 'b>(mut run: &'b [Token<'a>]) -> &'b [Token<'a>] {
    let (Some(first), Some(last)) = (run.first(), run.last()) else {
        return run;
    };
    if POSTCODE_BEFORE.is_match(first.span.cell_prefix().folded()) {
        return &[];
    }
    let has_house_number = HOUSE_NUMBER_AFTER.is_match(last.span.cell_suffix().folded())
        && !last.span.folded().ends_with(',');
    if has_house_number || (run.len() == 1 && STREET.is_match(last.span.folded())) {
        let street_word_count = if STREET_TYPE.is_match(last.span.folded()) { 2 } else { 1 };
        run = &run[..run.len().saturating_sub(street_word_count)];
        if run.len() < 2 || run[0].class == WordClass::Connector {
            return &[];
        }
    }
    let is_content =
        |token: &Token| token.class != WordClass::Connector && token.span.folded().len() > 1;
    match (run.iter().position(is_content), run.iter().rposition(is_content)) {
        (Some(start), Some(end)) => &run[start..=end],
        _ => &[],
    }
}

fn list_proper_words<'a>(tokens: &[Token<'a>]) -> Vec<&'a str> {
    // "für" introduces a field of practice, and a trailing hyphen abbreviates one.
    let is_field_of_practice = |index: usize| {
        tokens[index].span.folded().ends_with('-')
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
