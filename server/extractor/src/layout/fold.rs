//! Reduces text to the ASCII alphabet that the field rules are written in.

use unicode_normalization::UnicodeNormalization;

/// Maps each character to one lowercase ASCII character: `ä` to `a`, `ß` to `s`, `€` to `$`,
/// `§` to `#`, every dash to `-`, and bullets and other symbols to `|`.
pub fn fold_text(text: &str) -> String {
    text.chars().map(fold_character).collect()
}

fn fold_character(character: char) -> char {
    match character.nfd().next().unwrap_or(character) {
        '€' => '$',
        // Tesseract often reads a section sign as a dollar sign.
        '§' | '$' => '#',
        'ß' | 'ẞ' => 's',
        'ı' => 'i',
        'ł' | 'Ł' => 'l',
        'ø' | 'Ø' => 'o',
        '\u{2010}'..='\u{2015}' | '−' => '-',
        '„' | '“' | '”' => '"',
        '‘' | '’' => '\'',
        '‚' => ',',
        base if base.is_ascii() => base.to_ascii_lowercase(),
        base if base.is_alphabetic() => 'x',
        _ => '|',
    }
}

/// Replaces the letters that OCR confuses with digits, in a folded amount or date.
pub fn repair_digits(folded_word: String) -> String {
    let repaired = folded_word.replace('o', "0").replace(['l', 'i', '\\'], "1");
    let digit_count = folded_word.bytes().filter(u8::is_ascii_digit).count();
    let letter_count = folded_word.bytes().filter(u8::is_ascii_alphabetic).count();
    let is_number =
        repaired.contains(['.', ',']) && !repaired.bytes().any(|byte| byte.is_ascii_alphabetic());
    if is_number && digit_count > letter_count { repaired } else { folded_word }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn folds_each_character_to_one_ascii_character() {
        assert_eq!(fold_text("Größe – 5 € · §4"), "grose - 5 $ | #4");
    }

    #[test]
    fn repairs_letters_inside_an_amount() {
        assert_eq!(repair_digits("l2o,00".into()), "120,00");
    }

    #[test]
    fn leaves_an_abbreviation_unrepaired() {
        assert_eq!(repair_digits("li.".into()), "li.");
    }
}
