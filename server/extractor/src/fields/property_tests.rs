use chrono::{Days, NaiveDate};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::layout::Word;

const TODAY: NaiveDate = NaiveDate::from_ymd_opt(2026, 6, 1).unwrap();

fn extract_fields(document: &Document) -> ExtractedFields {
    find_fields(document, None, &ExtractionContext { today: TODAY, known_persons: Vec::new() })
}

/// Mixes arbitrary characters with fragments that reach deep into the rules.
fn generate_word() -> impl Strategy<Value = String> {
    prop_oneof![
        ".{0,8}",
        "[0-9.,'-]{1,24}",
        "[0-9]{1,3},[0-9]{2}",
        r"[0-3]?[0-9]\.([01]?[0-9]\.((20)?2[0-9])?)?",
        r"Summe|Anzahlung|Festzuschuss|Rechnungsbetrag|€|EUR|geb\.|Behandlung|am|bis|März",
        r"Praxis|Dr\.|für|Frau|Inh\.|Straße|Müller|A|&|·|50823",
    ]
}

fn generate_text() -> impl Strategy<Value = String> {
    let fragment =
        (generate_word(), "( |  |\n|\x0c| | )?").prop_map(|(word, separator)| word + &separator);
    prop::collection::vec(fragment, 0..80).prop_map(|fragments| fragments.concat())
}

fn generate_placed_word() -> impl Strategy<Value = Word> {
    let length = prop_oneof![4 => -50.0..50.0f32, 1 => prop::num::f32::ANY];
    (generate_word(), prop::array::uniform4(length), 0.0..=1.0f32).prop_map(
        |(text, [left, right, center_y, font_size], confidence)| Word {
            text,
            left,
            right,
            center_y,
            font_size,
            confidence,
        },
    )
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn any_text_yields_only_plausible_values(text in generate_text(), is_exact: bool) {
        let fields = extract_fields(&Document::from_text(&text, if is_exact { 1.0 } else { 0.8 }));
        prop_assert!(fields.amount_eur.is_none_or(|amount| amount > Decimal::ZERO));
        prop_assert!(fields.service_date.is_none_or(|date| date <= TODAY));
        prop_assert!(fields.provider_name.is_none_or(|name| !name.trim().is_empty()));
    }

    #[test]
    fn any_geometry_yields_a_confidence_only_with_a_value(
        words in prop::collection::vec(generate_placed_word(), 0..60),
    ) {
        let fields = extract_fields(&Document::from_pages(vec![words]));
        prop_assert_eq!(fields.amount_eur.is_some(), fields.confidence.amount > 0.0);
        prop_assert_eq!(fields.service_date.is_some(), fields.confidence.date > 0.0);
        prop_assert_eq!(fields.provider_name.is_some(), fields.confidence.provider > 0.0);
    }

    #[test]
    fn any_printed_total_is_read_back(cents in 1..10_000_000i64) {
        let text = format!("Rechnungsbetrag  {},{:02} €", cents / 100, cents % 100);
        let fields = extract_fields(&Document::from_text(&text, 1.0));
        prop_assert_eq!(fields.amount_eur, Some(Decimal::new(cents, 2)));
    }

    #[test]
    fn any_printed_past_date_is_read_back(age_days in 0..4000u64) {
        let date = TODAY - Days::new(age_days);
        let text = format!("Behandlung am {}", date.format("%d.%m.%y"));
        let fields = extract_fields(&Document::from_text(&text, 1.0));
        prop_assert_eq!(fields.service_date, Some(date));
    }
}
