//! Finds the fields in an invoice's text.

mod amount;
mod category;
mod date;
mod label;
mod money;
#[cfg(test)]
mod property_tests;
mod provider;
mod rules;

use rust_decimal::Decimal;

use crate::girocode::GiroCode;
use crate::layout::Document;
use crate::pattern::Pattern;
use crate::{Confidence, ExtractedFields, ExtractionContext};

/// A private prescription becomes a receipt once the pharmacy has printed its prices on it.
static PRESCRIPTION_FORM: Pattern = Pattern::new("bezugsdatum|leerraume durchstreichen");

/// Why a value can or cannot be trusted.
#[derive(Clone, Copy, Debug, PartialEq)]
enum Certainty {
    /// Clearly the field, and read from a text layer or confirmed by a cross-check.
    Confirmed,
    /// Clearly the field and clearly legible, but read only once.
    Likely,
    /// Clearly the field, but hard to read or at odds with its surroundings.
    PossiblyMisread,
    /// Another value could be the field.
    Ambiguous,
}

impl Certainty {
    /// Roughly the share of such values that are right; see docs/extraction.md.
    fn to_confidence(self) -> f32 {
        match self {
            Self::Confirmed => 0.98,
            Self::Likely => 0.9,
            Self::PossiblyMisread => 0.6,
            Self::Ambiguous => 0.5,
        }
    }
}

#[derive(Debug, PartialEq)]
struct Finding<T> {
    value: T,
    certainty: Certainty,
}

pub fn find_fields(
    document: &Document,
    giro_code: Option<&GiroCode>,
    context: &ExtractionContext,
) -> ExtractedFields {
    let amount = amount::find_amount(document, giro_code);
    let date = date::find_service_date(document, context);
    let provider = provider::find_provider(document, giro_code, &context.known_persons);
    // Large print alone, such as a shop sign in a photo, does not make an invoice.
    if amount.is_none()
        && date.is_none()
        && provider.as_ref().is_none_or(|name| name.certainty == Certainty::Ambiguous)
    {
        return ExtractedFields::default();
    }
    ExtractedFields {
        confidence: Confidence {
            amount: get_confidence(&amount),
            provider: get_confidence(&provider),
            date: get_confidence(&date),
        },
        amount_eur: amount.map(|cents| Decimal::new(cents.value, 2)),
        provider_name: provider.map(|name| name.value),
        service_date: date.map(|date| date.value),
        category: Some(category::find_category(document)),
    }
}

fn get_confidence<T>(finding: &Option<Finding<T>>) -> f32 {
    finding.as_ref().map_or(0.0, |finding| finding.certainty.to_confidence())
}

/// Adds up the weights whose condition holds.
fn sum_weights(conditions: impl IntoIterator<Item = (f32, bool)>) -> f32 {
    conditions.into_iter().filter_map(|(weight, applies)| applies.then_some(weight)).sum()
}
