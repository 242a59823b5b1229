//! Parsers that turn typed or pasted text into clean values.

use chrono::{Datelike, NaiveDate};
use iban::{Iban, IbanLike};
use serde::Serialize;
use unicode_normalization::UnicodeNormalization;
use url::Host;
use utoipa::ToSchema;

use super::Money;

pub const MAX_NAME_LENGTH: usize = 120;
const MAX_EMAIL_LENGTH: usize = 254;
pub const MIN_YEAR: i32 = 1900;

/// Why the value of one field was refused.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooLong,
    InvalidFormat,
    InvalidEmail,
    InvalidIban,
    AmountOutOfRange,
    AmountAboveInvoice,
    InvalidDate,
    DateInFuture,
    DateTooEarly,
    EndBeforeStart,
    PercentOutOfRange,
    AboveCap,
    Duplicate,
    UnknownReference,
    UnknownReferralCode,
    InvalidPostcode,
    InvalidChoice,
    ExcludesSentInvoice,
    PasswordTooShort,
}

pub type FieldResult<T> = Result<T, FieldErrorCode>;

/// Soft hyphens, zero-width spaces and direction marks, which arrive unseen with pasted text.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{AD}' | '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{FEFF}'
    ) || (character.is_control() && !character.is_whitespace())
}

fn normalize_unicode(text: &str) -> String {
    text.nfc().filter(|&character| !is_invisible(character)).collect()
}

fn remove_whitespace(text: &str) -> String {
    normalize_unicode(text).split_whitespace().collect()
}

fn collapse_whitespace(text: &str) -> String {
    normalize_unicode(text).split_whitespace().collect::<Vec<_>>().join(" ")
}

fn check_length(text: String, max_length: usize) -> FieldResult<String> {
    match text.chars().count() {
        0 => Err(FieldErrorCode::Required),
        length if length > max_length => Err(FieldErrorCode::TooLong),
        _ => Ok(text),
    }
}

/// Returns an IBAN, member number or code in upper case and without whitespace.
pub fn normalize_code(text: &str) -> String {
    remove_whitespace(text).to_uppercase()
}

/// Parses a required single line of at most `max_length` characters.
pub fn parse_text(text: &str, max_length: usize) -> FieldResult<String> {
    check_length(collapse_whitespace(text), max_length)
}

/// Like [`parse_text`], but keeps line breaks.
pub fn parse_multiline_text(text: &str, max_length: usize) -> FieldResult<String> {
    let lines: Vec<String> = text.lines().map(collapse_whitespace).collect();
    check_length(lines.join("\n").trim().to_owned(), max_length)
}

/// Returns the address in lower case and in ASCII, which every relay accepts: an internationalized
/// domain becomes Punycode. The domain must be a name with a dot, not an IP address.
pub fn parse_email(text: &str) -> FieldResult<String> {
    let email = parse_text(text, MAX_EMAIL_LENGTH)?.to_lowercase();
    let address: lettre::Address = email.parse().map_err(|_| FieldErrorCode::InvalidEmail)?;
    let has_top_level_domain =
        address.domain().rsplit_once('.').is_some_and(|(_, suffix)| suffix.len() >= 2);
    match Host::parse(address.domain()) {
        Ok(Host::Domain(domain)) if has_top_level_domain && address.user().is_ascii() => {
            Ok(format!("{}@{domain}", address.user()))
        }
        _ => Err(FieldErrorCode::InvalidEmail),
    }
}

/// Checks the country format and the mod-97 sum, and returns the IBAN without spaces.
pub fn parse_iban(text: &str) -> FieldResult<String> {
    let iban: Iban = normalize_code(text).parse().map_err(|_| FieldErrorCode::InvalidIban)?;
    Ok(iban.electronic_str().to_owned())
}

pub fn check_past_date(date: NaiveDate, today: NaiveDate) -> FieldResult<NaiveDate> {
    if date > today {
        Err(FieldErrorCode::DateInFuture)
    } else if date.year() < MIN_YEAR {
        Err(FieldErrorCode::DateTooEarly)
    } else {
        Ok(date)
    }
}

pub fn check_positive_amount(amount: Money, max_amount: Money) -> FieldResult<Money> {
    if amount > Money::ZERO && amount <= max_amount {
        Ok(amount)
    } else {
        Err(FieldErrorCode::AmountOutOfRange)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn iban_ignores_case_and_whitespace() {
        let pasted = "\u{202A}de89\u{A0}3704 0044\t0532\u{200B}0130 00\n";
        assert_eq!(parse_iban(pasted).unwrap(), "DE89370400440532013000");
    }

    #[test]
    fn iban_with_a_wrong_digit_is_refused() {
        assert_eq!(parse_iban("DE89370400440532013001"), Err(FieldErrorCode::InvalidIban));
    }

    #[test]
    fn email_ignores_case_and_surrounding_whitespace() {
        assert_eq!(parse_email("\u{FEFF} Lena@Example.ORG\u{A0}\n").unwrap(), "lena@example.org");
    }

    #[test]
    fn internationalized_domain_becomes_punycode() {
        assert_eq!(parse_email("post@München.example").unwrap(), "post@xn--mnchen-3ya.example");
    }

    #[test]
    fn malformed_email_is_refused() {
        for email in [
            "lena",
            "lena@example",
            "jörg@example.org",
            "le na@example.org",
            "a@b.org\nBcc: c@d.org",
            "a@[127.0.0.1]",
        ] {
            assert_eq!(parse_email(email), Err(FieldErrorCode::InvalidEmail), "{email}");
        }
    }

    #[test]
    fn text_becomes_one_line_with_composed_accents() {
        assert_eq!(parse_text(" Mu\u{308}ller\r\n Ayşe\0", 20).unwrap(), "Müller Ayşe");
    }

    #[test]
    fn blank_text_is_refused() {
        assert_eq!(parse_text(" \u{200B} ", 20), Err(FieldErrorCode::Required));
    }

    #[test]
    fn multiline_text_keeps_line_breaks() {
        assert_eq!(parse_multiline_text("\na \r\n\r\nb\n", 20).unwrap(), "a\n\nb");
    }
}
