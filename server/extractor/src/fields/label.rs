//! Reads the words that introduce a value.

use crate::layout::Span;
use crate::pattern::Pattern;

/// A label is the end of the text before a value. This many characters cover a long clause.
const MAX_LABEL_LENGTH: usize = 160;
const MAX_CAPTION_SIZE_RATIO: f32 = 0.8;

/// Words that decide a field, and that are therefore recognized with a wrong letter or two.
const KEYWORDS: &str = "
    anzahlung aufnahme auftrag behandler behandlung behandlungsdatum behandlungstag
    behandlungszeitraum betrag eigenanteil empfehlung endbetrag endsumme entlassung festbetrag festzuschuss geboren
    geburtsdatum gegeben gesamt gesamtbetrag gesamtkosten gesamtsumme honorar kassenanteil
    kostenanteil kostenplan leistungsdatum leistungserbringer leistungszeitraum lieferdatum liquidation
    liquidationsbetrag minderung patient patientenanteil privatanteil rechnung rechnungsbetrag
    rechnungsdatum rechnungsnummer rechnungssumme rechnungstag restbetrag rezept ruckgeld summe
    ubertrag uberweisen uberweiser verordnung versichertenanteil zahlbar zahlbetrag zwischensumme";

static LETTERS: Pattern = Pattern::new("[a-z]{5,}");
static WORD: Pattern = Pattern::new("[a-z]{3,}");
static CURRENCY: Pattern = Pattern::new(r"\beuro?\b");
/// A full stop after a short word, or after one of these stems, marks an abbreviation.
static SENTENCE_END: Pattern = Pattern::new(r"([a-z]{6,}|\d{4}|\$|euro|\))[.!?] ");
static ABBREVIATION: Pattern =
    Pattern::new(r"(schl|tzl|ztl|chtl|ndl|dat|nr|str|rechn|betr|ordn|zugl|ant|leist)\. $");

/// Whether `text` has a word other than a currency.
pub fn has_words(text: &str) -> bool {
    WORD.is_match(&CURRENCY.remove_matches(text))
}

/// The last sentence of `span`, folded, with misread keywords corrected.
pub fn read_label(span: Span) -> String {
    let text = span.folded();
    let sentence = cut_to_last_sentence(&text[text.len().saturating_sub(MAX_LABEL_LENGTH)..]);
    if span.is_exact() { sentence.to_owned() } else { correct_keywords(sentence) }
}

/// The label of `value` if its sentence began in the line above.
pub fn read_wrapped_label(value: Span) -> Option<String> {
    let above = value.cell().cell_above()?;
    let label = format!("{} {}", read_label(above), read_label(value.cell_prefix()));
    Some(cut_to_last_sentence(&label).to_owned())
}

/// The label of `value` if it is a small caption below it, as on a tile.
pub fn read_caption(value: Span) -> Option<String> {
    let caption = value.cell_below()?;
    let is_caption = caption.font_size() < MAX_CAPTION_SIZE_RATIO * value.font_size()
        && !caption.folded().contains(|character: char| character.is_ascii_digit())
        && caption.words().count() <= 3;
    is_caption.then(|| read_label(caption))
}

fn cut_to_last_sentence(text: &str) -> &str {
    let sentence_ends =
        SENTENCE_END.find_ranges(text).filter(|range| !ABBREVIATION.is_match(&text[range.clone()]));
    &text[sentence_ends.last().map_or(0, |range| range.end)..]
}

fn correct_keywords(text: &str) -> String {
    let mut corrected = String::new();
    let mut copied_length = 0;
    for range in LETTERS.find_ranges(text) {
        if let Some(keyword) = find_nearest_keyword(&text[range.clone()]) {
            corrected.push_str(&text[copied_length..range.start]);
            corrected.push_str(keyword);
            copied_length = range.end;
        }
    }
    corrected + &text[copied_length..]
}

fn find_nearest_keyword(word: &str) -> Option<&'static str> {
    KEYWORDS
        .split_whitespace()
        // A word that contains a keyword is an inflection or a compound, not a misreading.
        .filter(|keyword| {
            keyword.len().abs_diff(word.len()) <= 2 && (word == *keyword || !word.contains(keyword))
        })
        .map(|keyword| (strsim::levenshtein(word, keyword), keyword))
        .filter(|(distance, keyword)| *distance <= 1 + keyword.len() / 11)
        .min()
        .map(|(_, keyword)| keyword)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn corrects_a_misread_keyword() {
        assert_eq!(correct_keywords("ihr rechnunqsbetraq:"), "ihr rechnungsbetrag:");
    }

    #[test]
    fn keeps_a_word_that_contains_a_keyword() {
        assert_eq!(correct_keywords("betragt"), "betragt");
    }

    #[test]
    fn drops_earlier_sentences() {
        assert_eq!(cut_to_last_sentence("ohne rabatt. bitte zahlen sie"), "bitte zahlen sie");
    }

    #[test]
    fn does_not_end_a_sentence_at_an_abbreviation() {
        assert_eq!(cut_to_last_sentence("summe einschl. mwst"), "summe einschl. mwst");
    }
}
