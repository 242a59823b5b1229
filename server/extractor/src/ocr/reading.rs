//! Judges what Tesseract read in a crop.

use super::crop::LineCrop;
use super::enhance::DEFAULT_ENHANCEMENT;
use super::tesseract::Recognizer;
use crate::Error;
use crate::layout::Word;
use crate::pattern::Pattern;

const MIN_CLEAR_CONFIDENCE: f32 = 0.85;
const MAX_LOGO_CONFIDENCE: f32 = 0.75;
const MIN_CLEAR_WORD_COUNT: usize = 2;

/// A texture is recognized as capitals and fragments, hardly ever as a capitalized word.
static NOUN: Pattern = Pattern::new("^[A-Z][a-z]{4}");

pub struct Reading {
    pub words: Vec<Word>,
    pub crop: LineCrop,
}

impl Reading {
    /// Tells text from what a logo, a texture or a barcode is recognized as.
    pub fn is_text(&self) -> bool {
        let has_clear_word = self.words.iter().any(|word| {
            (word.text.len() >= 4 && word.confidence >= 0.6) || NOUN.is_match(&word.text)
        });
        let character_count: usize = self.words.iter().map(|word| word.text.chars().count()).sum();
        let min_rating = match character_count {
            _ if self.has_number() => 0.1,
            ..=3 => 0.58,
            _ => 0.45,
        };
        has_clear_word || rate_words(&self.words) >= min_rating
    }

    pub fn is_clear(&self) -> bool {
        self.is_text()
            && self
                .words
                .iter()
                .all(|word| word.text.len() <= 2 || word.confidence >= MIN_CLEAR_CONFIDENCE)
    }

    pub fn has_number(&self) -> bool {
        self.words.iter().any(|word| word.text.bytes().filter(u8::is_ascii_digit).count() >= 3)
    }
}

pub async fn read_crops(
    recognizer: Recognizer,
    crops: Vec<LineCrop>,
) -> Result<Vec<Reading>, Error> {
    let requests = crops.iter().map(|crop| (crop.clone(), DEFAULT_ENHANCEMENT)).collect();
    let lines = recognizer.recognize_lines(requests).await?;
    Ok(crops
        .into_iter()
        .zip(lines)
        .map(|(crop, words)| Reading { words: trim_borders(&words).to_vec(), crop })
        .collect())
}

/// Foliage or gravel can be recognized as a stray "3 €", but not as several clear words.
pub fn has_legible_text(readings: &[Reading]) -> bool {
    let words = readings.iter().flat_map(|reading| &reading.words);
    let clear_words = words
        .filter(|word| word.text.chars().count() >= 4 && word.confidence >= MIN_CLEAR_CONFIDENCE);
    clear_words.count() >= MIN_CLEAR_WORD_COUNT
}

pub fn rate_readings(readings: &[Reading]) -> f32 {
    rate_words(readings.iter().flat_map(|reading| &reading.words))
}

/// The mean confidence per character. One more is counted, so that dropping characters never pays.
pub fn rate_words<'a>(words: impl IntoIterator<Item = &'a Word>) -> f32 {
    let (mut confidence_sum, mut character_count) = (0.0, 1.0);
    for word in words {
        confidence_sum += word.confidence * word.text.len() as f32;
        character_count += word.text.len() as f32;
    }
    confidence_sum / character_count
}

/// Removes what a cell's border or a logo was read as, at both ends of a line.
pub fn trim_borders(words: &[Word]) -> &[Word] {
    let has_digit = |word: &Word| word.text.contains(|character: char| character.is_ascii_digit());
    // Beside a number, a short and doubtful word may be a day or a thousands digit.
    let has_number = words.iter().any(|word| word.text.len() > 2 && has_digit(word));
    let is_content = |word: &Word| {
        let is_symbol =
            |character: char| !character.is_alphanumeric() && !"€%-".contains(character);
        let is_fragment = word.text.chars().count() <= 2 || word.text.contains(['|', ']', '[']);
        let is_logo = !has_number && is_fragment && word.confidence < MAX_LOGO_CONFIDENCE;
        !is_logo && !word.text.chars().all(is_symbol)
    };
    match (words.iter().position(is_content), words.iter().rposition(is_content)) {
        (Some(start), Some(end)) => &words[start..=end],
        _ => &[],
    }
}

#[cfg(test)]
mod tests {
    use image::GrayImage;

    use super::*;

    fn create_reading(text: &str, confidence: f32) -> Reading {
        let (left, center_y, font_size) = (0.0, 0.0, 10.0);
        let create_word = |text: &str| Word {
            text: text.into(),
            left,
            right: 10.0,
            center_y,
            font_size,
            confidence,
        };
        Reading {
            words: text.split(' ').map(create_word).collect(),
            crop: LineCrop { image: GrayImage::new(1, 1), left, width: 10.0, center_y, font_size },
        }
    }

    #[test]
    fn stray_characters_are_not_legible_text() {
        assert!(!has_legible_text(&[create_reading("3 €", 0.9), create_reading("wenn Bere", 0.5)]));
    }

    #[test]
    fn a_total_alone_on_its_page_is_legible_text() {
        assert!(has_legible_text(&[create_reading("Summe 120,00", 0.9)]));
    }

    #[test]
    fn trimming_borders_removes_a_logo() {
        let reading = create_reading("5) Lahnau", 0.5);
        assert_eq!(trim_borders(&reading.words)[0].text, "Lahnau");
    }

    #[test]
    fn trimming_borders_keeps_a_currency_sign() {
        let reading = create_reading("| 12,00 € |", 0.9);
        let texts: Vec<_> = trim_borders(&reading.words).iter().map(|word| &word.text).collect();
        assert_eq!(texts, ["12,00", "€"]);
    }
}
