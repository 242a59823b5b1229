//! When an amount is confirmed, and when it is flagged.

use super::*;

fn find_with_giro_code(text: &str, cents: i64) -> Finding<i64> {
    let code = GiroCode { payee: String::new(), amount_cents: Some(cents) };
    find_amount(&Document::from_text(text, 0.5), Some(&code)).unwrap()
}

#[test]
fn a_barely_legible_total_is_flagged() {
    assert_eq!(
        find_in_rows(&["Rechnungsbetrag  46,00"], 0.5).unwrap().certainty,
        Certainty::PossiblyMisread
    );
}

#[test]
fn the_line_sum_confirms_a_total() {
    let finding = find_in_rows(&["Beratung  20,00", "Akupunktur  26,00", "Summe  46,00"], 0.5);
    assert_eq!(finding.unwrap().certainty, Certainty::Confirmed);
}

#[test]
fn a_repetition_confirms_a_total() {
    let finding = find_in_rows(&["Rechnungsbetrag  46,00", "Bitte überweisen Sie 46,00 €."], 0.5);
    assert_eq!(finding.unwrap().certainty, Certainty::Confirmed);
}

#[test]
fn a_giro_code_confirms_a_total() {
    assert_eq!(find_with_giro_code("Rechnungsbetrag  46,00", 4600).certainty, Certainty::Confirmed);
}

#[test]
fn a_total_that_contradicts_the_giro_code_is_flagged() {
    assert_eq!(find_with_giro_code("Rechnungsbetrag  48,00", 4600).certainty, Certainty::Ambiguous);
}

#[test]
fn a_sum_above_an_unread_total_is_flagged() {
    let finding =
        find_in_rows(&["Visite  20,00", "Verband  26,00", "Summe  46,00", "Rechnungsbetrag"], 0.9);
    assert_eq!(finding.unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn clear_line_items_correct_one_digit_of_a_barely_legible_total() {
    let document = Document::from_page_texts(&[
        ("Fassung  299,00\nGläser  639,00", 0.95),
        ("Endbetrag  9383,00", 0.6),
    ]);
    assert_eq!(
        find_amount(&document, None),
        Some(Finding { value: 93800, certainty: Certainty::PossiblyMisread })
    );
}

#[test]
fn confirms_a_total_by_the_line_items_below_it() {
    let rows = ["Rechnungsbetrag  50,00", "Beratung  20,00", "Massage  30,00"];
    assert_eq!(find_in_rows(&rows, 0.5).unwrap().certainty, Certainty::Confirmed);
}

#[test]
fn flags_a_sum_whose_deduction_has_no_result() {
    let rows = ["Visite  100,00", "Operation  300,00", "Summe  400,00", "Minderung 25 %  -100,00"];
    assert_eq!(find_in_rows(&rows, 0.9).unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn flags_what_an_unknown_deduction_leaves() {
    let rows = ["Rechnungsbetrag  500,00", "Verrechnung  -200,00", "Zu zahlen  300,00"];
    assert_eq!(find_in_rows(&rows, 1.0).unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn flags_a_total_whose_insurers_share_is_deducted_with_a_prepayment() {
    let rows = [
        "Rechnungsbetrag  1.000,00",
        "Anzahlung  150,00",
        "Festzuschuss  300,00",
        "Zu zahlen  550,00",
    ];
    assert_eq!(find_in_rows(&rows, 1.0).unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn flags_a_sum_of_amounts_that_all_lack_a_comma() {
    let rows = ["Krone  1200 €", "Implantat  1800 €", "Summe  3000 €"];
    assert_eq!(find_in_rows(&rows, 0.9).unwrap().certainty, Certainty::PossiblyMisread);
}

#[test]
fn flags_a_text_layer_whose_total_misses_the_line_sum() {
    let rows = ["Beratung  20,00", "Akupunktur  26,00", "Rechnungsbetrag  48,00"];
    assert_eq!(find_in_rows(&rows, 1.0).unwrap().certainty, Certainty::PossiblyMisread);
}
