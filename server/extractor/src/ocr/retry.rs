//! Recognizes unclear lines again, in other renditions and with a second model.

use super::enhance::{DEFAULT_ENHANCEMENT, Enhancement, NARROW_ENHANCEMENT, WIDE_ENHANCEMENT};
use super::reading::{Reading, rate_words, trim_borders};
use super::tesseract::{ENGLISH, GERMAN, Recognizer};
use crate::Error;
use crate::layout::Word;
use crate::pattern::Pattern;

/// The summed crop width that is read again: about half of a typical page.
const MAX_RETRY_WIDTH: u32 = 9000;
/// A crop up to this wide, in crop heights, may be an amount that was read as letters.
const MAX_NUMBER_ASPECT_RATIO: u32 = 8;
const WELL_FORMED_BONUS: f32 = 0.2;

static AMOUNT_OR_DATE: Pattern =
    Pattern::new(r"^\D*(\d{1,3}(\.?\d{3})?,\d\d|[0-3]?\d\.[01]?\d\.(19|20)?\d\d)\D*$");
/// An amount or a date that has lost or gained a character.
static MALFORMED_NUMBER: Pattern =
    Pattern::new(r"^(\d{2,},(\d|\d{3})|\d\d\.\d{4,6}|\d{4}\.\d{2,4})$");

pub async fn reread_unclear_lines(readings: Vec<&mut Reading>) -> Result<(), Error> {
    let mut readings = select_unclear_lines(readings);
    let (mut german_attempts, mut english_attempts) = (Vec::new(), Vec::new());
    for (index, reading) in readings.iter().enumerate() {
        german_attempts.push((index, NARROW_ENHANCEMENT));
        if may_have_number(reading) {
            german_attempts.push((index, WIDE_ENHANCEMENT));
            english_attempts.push((index, DEFAULT_ENHANCEMENT));
        }
    }
    let (german_lines, mut english_lines) = tokio::try_join!(
        run_attempts(GERMAN, &readings, german_attempts),
        run_attempts(ENGLISH, &readings, english_attempts),
    )?;
    // The English model misreads other digits than the German one, but it has no umlauts.
    english_lines.retain(|(_, words)| count_numbers(words) > 0);
    for (index, words) in german_lines.into_iter().chain(english_lines) {
        if rate_alternative(&words) > rate_alternative(&readings[index].words) {
            readings[index].words = words;
        }
    }
    Ok(())
}

/// Amounts and dates come first, then large print, which names the provider.
fn select_unclear_lines(mut readings: Vec<&mut Reading>) -> Vec<&mut Reading> {
    readings.retain(|reading| {
        !reading.is_clear()
            || reading.words.iter().any(|word| MALFORMED_NUMBER.is_match(&word.text))
    });
    readings.sort_by(|a, b| {
        b.has_number().cmp(&a.has_number()).then(b.crop.font_size.total_cmp(&a.crop.font_size))
    });
    let mut remaining_width = MAX_RETRY_WIDTH;
    readings.retain(|reading| {
        let fits = reading.crop.image.width() <= remaining_width;
        if fits {
            remaining_width -= reading.crop.image.width();
        }
        fits
    });
    readings
}

fn may_have_number(reading: &Reading) -> bool {
    let (width, height) = reading.crop.image.dimensions();
    reading.has_number() || width <= MAX_NUMBER_ASPECT_RATIO * height
}

/// Each attempt, and each result, carries the index of its line in `readings`.
async fn run_attempts(
    language: &str,
    readings: &[&mut Reading],
    attempts: Vec<(usize, Enhancement)>,
) -> Result<Vec<(usize, Vec<Word>)>, Error> {
    if attempts.is_empty() {
        return Ok(Vec::new());
    }
    let (indexes, requests): (Vec<_>, Vec<_>) = attempts
        .into_iter()
        .map(|(index, enhancement)| (index, (readings[index].crop.clone(), enhancement)))
        .unzip();
    let lines = Recognizer::spawn(language)?.recognize_lines(requests).await?;
    Ok(indexes.into_iter().zip(lines.iter().map(|words| trim_borders(words).to_vec())).collect())
}

/// Tesseract is as confident of "11032026" as of "11.03.2026", but only one of them is printed.
fn rate_alternative(words: &[Word]) -> f32 {
    rate_words(words) + WELL_FORMED_BONUS * count_numbers(words) as f32
}

fn count_numbers(words: &[Word]) -> usize {
    words.iter().filter(|word| AMOUNT_OR_DATE.is_match(&word.text)).count()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn rate_word(text: &str, confidence: f32) -> f32 {
        let text = text.into();
        rate_alternative(&[Word {
            text,
            left: 0.0,
            right: 50.0,
            center_y: 0.0,
            font_size: 10.0,
            confidence,
        }])
    }

    #[test]
    fn prefers_a_well_formed_date_to_slightly_clearer_digits() {
        assert!(rate_word("11.03.2026", 0.7) > rate_word("11032026", 0.85));
    }

    #[test]
    fn prefers_a_clear_word_to_a_doubtful_amount() {
        assert!(rate_word("Summe", 0.8) > rate_word("50,00", 0.2));
    }
}
