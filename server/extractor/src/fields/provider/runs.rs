//! Splits a cell into the runs of words that could be a name.

use super::vocabulary::{HEALTH_TERM, LEGAL_FORM, WordClass, classify_word};
use crate::layout::Span;
use crate::pattern::Pattern;

/// Logos and bullets are recognized as short words with less confidence than this.
const MIN_SHORT_WORD_CONFIDENCE: f32 = 0.6;

static BULLET: Pattern = Pattern::new(r"^[^\w&]$");
static POSTCODE_BEFORE: Pattern = Pattern::new(r"\b\d{5} $");
static HOUSE_NUMBER_AFTER: Pattern = Pattern::new(r"^ \d{1,3}(\D|$)");
static STREET: Pattern = Pattern::new(r"(stras+e|str\.|gasse|allee)$");
static STREET_TYPE: Pattern =
    Pattern::new(r"^(stras+e|str\.|gasse|allee|weg|platz|ring|damm|ufer|markt)$");

#[derive(Clone, Copy)]
pub struct Token<'a> {
    pub span: Span<'a>,
    pub class: WordClass,
}

impl Token<'_> {
    pub fn is_lowercase(&self) -> bool {
        self.span.text().starts_with(char::is_lowercase)
    }
}

pub fn split_runs(cell: Span<'_>) -> Vec<Vec<Token<'_>>> {
    let mut tokens: Vec<Token> =
        cell.words().map(|span| Token { span, class: classify_word(span.folded()) }).collect();
    tokens.split_mut(|token| BULLET.is_match(token.span.folded())).for_each(stop_noise_and_prose);
    for index in 0..tokens.len() {
        if is_part_of_brand(&tokens[index..]) {
            tokens[index].class = WordClass::Generic;
        } else if tokens[index].span.folded() == "/" && cell.folded().contains("dres.") {
            tokens[index].class = WordClass::Connector;
        } else if names_two_persons(&tokens[index..]) {
            tokens[index + 1].class = WordClass::Stop;
        }
    }
    tokens
        .split(|token| token.class == WordClass::Stop)
        .flat_map(|run| {
            run.chunk_by(|token, next| !ends_phrase(token) && !next.span.folded().starts_with('('))
        })
        .map(<[Token]>::to_vec)
        .collect()
}

fn stop_noise_and_prose(tokens: &mut [Token]) {
    let is_prose = |token: &&Token| {
        token.is_lowercase() && matches!(token.class, WordClass::Proper | WordClass::Stop)
    };
    let is_sentence = tokens.len() >= 5 && tokens.iter().filter(is_prose).count() >= 2;
    for token in tokens
        .iter_mut()
        .filter(|token| matches!(token.class, WordClass::Proper | WordClass::Generic))
    {
        let is_noise =
            token.span.folded().len() <= 2 && token.span.confidence() < MIN_SHORT_WORD_CONFIDENCE;
        if is_noise || (is_sentence && token.is_lowercase()) {
            token.class = WordClass::Stop;
        }
    }
}

/// Whether `tokens` start with the number of "Motus 069 GmbH".
fn is_part_of_brand(tokens: &[Token]) -> bool {
    let [number, legal_form, ..] = tokens else {
        return false;
    };
    let legal_form = legal_form.span.folded();
    number.span.folded().parse::<u16>().is_ok()
        && legal_form != "kg"
        && LEGAL_FORM.is_match(legal_form)
}

/// Whether `tokens` start like "Abel für Jana Lenz".
fn names_two_persons(tokens: &[Token]) -> bool {
    let [surname, connector, first_name, other_surname, ..] = tokens else {
        return false;
    };
    connector.span.folded() == "fur"
        && [surname, first_name, other_surname].iter().all(|token| token.class == WordClass::Proper)
}

fn ends_phrase(token: &Token) -> bool {
    let word = token.span.folded();
    word.ends_with([',', ';', ':', ')', '!', '|'])
        || (token.class == WordClass::Proper && word.len() > 5 && word.ends_with('.'))
}

/// Removes an address and dangling connectors.
pub fn trim_run<'a, 'b>(mut run: &'b [Token<'a>]) -> &'b [Token<'a>] {
    let (Some(first), Some(last)) = (run.first(), run.last()) else {
        return run;
    };
    if POSTCODE_BEFORE.is_match(first.span.cell_prefix().folded()) {
        return &[];
    }
    let has_house_number = HOUSE_NUMBER_AFTER.is_match(last.span.cell_suffix().folded())
        && !last.span.folded().ends_with(',')
        && !(last.span.row_index == 0 && HEALTH_TERM.is_match(last.span.folded()));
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
