//! GiroCodes: the QR codes (EPC069-12) that prefill a bank transfer.

use image::GrayImage;
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use rxing::BarcodeFormat;
use rxing::helpers::detect_in_luma_slice;

const AMOUNT_RANGE_CENTS: std::ops::Range<i64> = 1..100_000_000;

#[derive(Clone, Debug, PartialEq)]
pub struct GiroCode {
    /// May be a billing agency.
    pub payee: String,
    /// What is still owed, which may be less than the total.
    pub amount_cents: Option<i64>,
}

pub fn find_giro_code(image: &GrayImage) -> Option<GiroCode> {
    let code =
        detect_in_luma_slice(image, image.width(), image.height(), Some(BarcodeFormat::QR_CODE))
            .ok()?;
    parse_payload(code.getText())
}

fn parse_payload(payload: &str) -> Option<GiroCode> {
    let lines: Vec<&str> = payload.lines().map(str::trim).collect();
    let ["BCD", _version, _charset, "SCT" | "INST", _bic, payee, _iban, optional_lines @ ..] =
        &lines[..]
    else {
        return None;
    };
    Some(GiroCode {
        payee: (*payee).to_owned(),
        amount_cents: optional_lines.first().and_then(|amount| parse_cents(amount)),
    })
}

fn parse_cents(amount: &str) -> Option<i64> {
    let euros: Decimal = amount.strip_prefix("EUR")?.parse().ok()?;
    euros
        .checked_mul(Decimal::ONE_HUNDRED)?
        .to_i64()
        .filter(|cents| AMOUNT_RANGE_CENTS.contains(cents))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_amount_line(line: &str) -> Option<i64> {
        parse_payload(&format!("BCD\r\n002\r\n1\r\nSCT\r\n\r\nPraxis Lenz\r\nDE02\r\n{line}"))
            .unwrap()
            .amount_cents
    }

    #[test]
    fn reads_an_amount_with_any_number_of_decimals() {
        assert_eq!(
            ["EUR20", "EUR20.5", "EUR20.05"].map(parse_amount_line),
            [Some(2000), Some(2050), Some(2005)]
        );
    }

    #[test]
    fn ignores_a_missing_or_implausible_amount() {
        for line in ["", "EUR0", "EUR-5", "CHF20", "EUR79228162514264337593543950335"] {
            assert_eq!(parse_amount_line(line), None, "{line}");
        }
    }

    #[test]
    fn ignores_other_qr_codes() {
        assert_eq!(parse_payload("https://praxis.example"), None);
    }
}
