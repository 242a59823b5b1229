//! Finds the fields in an invoice's text.

use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::{Captures, Regex};
use rust_decimal::Decimal;

use crate::{Category, Confidence, ExtractedFields, ExtractionContext};

const MONTHS: [&str; 12] = [
    "Jan", "Feb", "Mär", "Apr", "Mai", "Jun", "Jul", "Aug", "Sep", "Okt", "Nov", "Dez",
];
/// No value is cross-checked, so each stays below the review threshold.
const UNCHECKED_CONFIDENCE: f32 = 0.6;

static TOTAL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"(?im)(?:betrag|summe|berechne)\D*(\d[\d.]*)(?:,(\d\d)|[,\- ]*€)")
});
static DATE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b(\d\d?)\. ?(\d\d?|\p{L}{3,9})[. ](\d{4}|\d\d)\b"));
static PRACTICE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"[\p{L}-]*(?:[Pp]raxis|Osteopathie|Apotheke|Optik)\p{L}*(?: \p{L}+)+")
});

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("the pattern is valid")
}

pub fn find_fields(text: &str, context: &ExtractionContext) -> ExtractedFields {
    let amount_eur = TOTAL.captures_iter(text).filter_map(parse_amount).max();
    let provider_name = PRACTICE.find(text).map(|name| name.as_str().to_owned());
    let service_date = text
        .lines()
        .filter(|line| !line.to_lowercase().contains("geb"))
        .flat_map(|line| DATE.captures_iter(line).filter_map(parse_date))
        .filter(|&date| date <= context.today)
        .filter(|&date| {
            context
                .known_persons
                .iter()
                .all(|person| person.birth_date != Some(date))
        })
        .min();
    let rate_field = |is_found: bool| if is_found { UNCHECKED_CONFIDENCE } else { 0.0 };
    ExtractedFields {
        confidence: Confidence {
            amount: rate_field(amount_eur.is_some()),
            provider: rate_field(provider_name.is_some()),
            date: rate_field(service_date.is_some()),
        },
        category: amount_eur.map(|_| find_category(text)),
        amount_eur,
        provider_name,
        service_date,
    }
}

fn parse_amount(captures: Captures) -> Option<Decimal> {
    let cents = captures.get(2).map_or("00", |cents| cents.as_str());
    format!("{}.{cents}", captures[1].replace('.', ""))
        .parse()
        .ok()
}

fn parse_date(captures: Captures) -> Option<NaiveDate> {
    let month = match MONTHS.iter().position(|name| captures[2].starts_with(name)) {
        Some(index) => index as u32 + 1,
        None => captures[2].parse().ok()?,
    };
    let year: i32 = captures[3].parse().ok()?;
    let year = if year < 100 { year + 2000 } else { year };
    NaiveDate::from_ymd_opt(year, month, captures[1].parse().ok()?)
}

fn find_category(text: &str) -> Category {
    if text.contains("GOZ") {
        Category::Dental
    } else if text.contains("stationär") {
        Category::Inpatient
    } else {
        Category::Outpatient
    }
}
