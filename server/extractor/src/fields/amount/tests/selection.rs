//! Which of the printed amounts is chosen.

use super::*;

#[test]
fn prefers_gross_to_net() {
    assert_eq!(
        read_cents(&["Gesamtbetrag netto  100,00", "19 % MwSt.  19,00", "Gesamt  119,00"]),
        Some(11900)
    );
}

#[test]
fn ignores_a_carryover() {
    assert_eq!(
        read_cents(&["Übertrag  90,00\x0cÜbertrag  90,00", "Visite  10,00", "Summe  100,00"]),
        Some(10000)
    );
}

#[test]
fn deducts_the_statutory_insurers_share() {
    assert_eq!(
        read_cents(&["Rechnungsbetrag  700,00", "Festzuschuss  250,00", "Zu zahlen  450,00"]),
        Some(45000)
    );
}

#[test]
fn deducts_an_insurers_share_that_a_sentence_states() {
    let rows =
        ["Rechnungsbetrag  700,00 €", "Ihre Kasse zahlt 250,00 €. Bitte überweisen Sie 450,00 €."];
    assert_eq!(read_cents(&rows), Some(45000));
}

#[test]
fn deducts_a_discount() {
    assert_eq!(
        read_cents(&["Gesamthonorar  400,00", "Minderung 25 %  100,00-", "Summe  300,00"]),
        Some(30000)
    );
}

#[test]
fn finds_an_unlabelled_result_by_its_arithmetic() {
    assert_eq!(
        read_cents(&["Honorar  195,87", "Kassenanteil  66,25", "Es bleiben  129,62"]),
        Some(12962)
    );
}

#[test]
fn never_deducts_a_prepayment() {
    let rows = [
        "Gesamt  736,10",
        "Anzahlung  200,00",
        "Zu zahlen  536,10",
        "Bitte überweisen Sie 536,10 €.",
    ];
    assert_eq!(read_cents(&rows), Some(73610));
}

#[test]
fn reads_the_total_of_a_paid_invoice() {
    assert_eq!(
        read_cents(&["Honorar  89,00", "bar bezahlt  89,00", "offener Betrag  0,00"]),
        Some(8900)
    );
}

#[test]
fn excludes_a_reminder_fee() {
    assert_eq!(
        read_cents(&["Rechnungsbetrag  120,00", "Mahngebühr  5,00", "Gesamtbetrag  125,00"]),
        Some(12000)
    );
}

#[test]
fn ignores_cash_that_was_handed_over() {
    assert_eq!(read_cents(&["SUMME EUR  27,40", "Bar  50,00", "Rückgeld  22,60"]), Some(2740));
}

#[test]
fn ignores_the_total_of_an_attached_lab_invoice() {
    let rows = [
        "Honorar  300,00",
        "Fremdlabor  387,88",
        "Summe  687,88\x0cKrone  362,50",
        "MwSt.  25,38",
        "Gesamtbetrag  387,88",
    ];
    assert_eq!(read_cents(&rows), Some(68788));
}

#[test]
fn reads_a_total_whose_sentence_began_a_line_above() {
    let rows = [
        "Für die Sitzung zu 2,00 € je Minute danke ich Ihnen.",
        "Wie vereinbart berechne ich Ihnen dafür ein Honorar",
        "von 115,– Euro.",
    ];
    assert_eq!(read_cents(&rows), Some(11500));
}

#[test]
fn reads_a_total_below_its_label() {
    assert_eq!(
        read_cents(&[
            "Preisliste  900,00",
            "Netto     USt.     Endbetrag",
            "160,12    4,82     164,94"
        ]),
        Some(16494)
    );
}

#[test]
fn returns_nothing_for_amounts_without_a_total() {
    assert_eq!(read_cents(&["Beratung  20,00", "Akupunktur  26,00"]), None);
}

#[test]
fn returns_nothing_for_a_foreign_currency() {
    assert_eq!(read_cents(&["Total CHF  150.00"]), None);
}

#[test]
fn the_line_sum_restores_a_lost_comma() {
    let finding = find_in_rows(&["Beratung  20,50", "Akupunktur  26,00", "Summe  4650"], 0.9);
    assert_eq!(finding.unwrap().value, 4650);
}

#[test]
fn ignores_the_total_of_an_instalment_offer() {
    let rows = ["Summe  452,10", "12 Raten zu 39,90 EUR, Gesamtbetrag 478,80 EUR"];
    assert_eq!(read_cents(&rows), Some(45210));
}

#[test]
fn ignores_a_column_of_reimbursable_rates() {
    let rows = [
        "           Betrag   beihilfefähig",
        "Beratung   153,00   41,00",
        "Summe      153,00   41,00",
    ];
    assert_eq!(read_cents(&rows), Some(15300));
}

#[test]
fn reads_euros_and_cents_from_the_columns_of_a_form() {
    assert_eq!(read_cents(&["Gesamt EUR   90   50"]), Some(9050));
}

#[test]
fn reads_a_total_whose_label_wraps() {
    assert_eq!(
        read_cents(&[
            "Rechnungsbetrag",
            "(steuerfrei)                150,00",
            "Stundensatz  200,00"
        ]),
        Some(15000)
    );
}

#[test]
fn treats_a_sum_brought_forward_as_a_carryover() {
    let rows =
        ["Summe Blatt 1  90,00\x0cVortrag  90,00", "Visite  10,00", "Behandlungskosten  100,00"];
    assert_eq!(read_cents(&rows), Some(10000));
}

#[test]
fn chooses_the_sum_of_two_sections_whatever_its_label() {
    let rows = [
        "Beratung  10,00",
        "Impfung  15,00",
        "Summe  25,00",
        "Serum  60,00",
        "Spritze  2,00",
        "Summe  62,00",
        "Leistung und Impfstoff  87,00",
    ];
    assert_eq!(read_cents(&rows), Some(8700));
}

#[test]
fn chooses_the_sum_of_two_shares_side_by_side() {
    let rows = ["Eigenanteil rechts  900,00  Eigenanteil links  950,00", "Beide Ohren  1.850,00"];
    assert_eq!(read_cents(&rows), Some(185000));
}

#[test]
fn chooses_what_the_insurers_share_leaves_whatever_its_label() {
    let rows = ["Gesamtbetrag 700,00 €, Festzuschuss 250,00 €, für Sie 450,00 €"];
    assert_eq!(read_cents(&rows), Some(45000));
}

#[test]
fn ignores_an_amount_inside_a_label() {
    let rows = ["Ihre Zuzahlung (10 % und 10,00 € Gebühr)  40,30 €"];
    assert_eq!(read_cents(&rows), Some(4030));
}

#[test]
fn ignores_the_total_of_a_lab_sheet_on_the_same_page() {
    let rows = [
        "Schiene  100,00",
        "Eigenlabor  214,00",
        "Bitte überweisen Sie  314,00",
        "Nettobetrag  200,00",
        "Umsatzsteuer  14,00",
        "Gesamtbetrag  214,00",
    ];
    assert_eq!(read_cents(&rows), Some(31400));
}

#[test]
fn never_chooses_a_reminder_fee() {
    let rows = ["Je Mahnung berechnen wir 2,50 EUR."];
    assert_eq!(read_cents(&rows), None);
}

#[test]
fn deducts_a_fixed_allowance_on_a_photo() {
    let rows = ["Gesamtbetrag  2.400,00", "Festbetrag  1.400,00", "Zu zahlen  1.000,00"];
    assert_eq!(find_in_rows(&rows, 0.9).unwrap().value, 100_000);
}

#[test]
fn does_not_deduct_a_payment_in_any_wording() {
    for label in [
        "abzüglich Ihrer Zahlung",
        "bereits überwiesen",
        "Zahlungseingang 12.02.2026",
        "./. Akonto",
    ] {
        let rows = ["Rechnungsbetrag  500,00", &format!("{label}  -200,00"), "Restbetrag  300,00"];
        assert_eq!(read_cents(&rows), Some(50000), "{label}");
    }
}

#[test]
fn finds_no_amount_on_a_credit_note() {
    let rows = ["Gesamtbetrag  -120,00 €"];
    assert_eq!(read_cents(&rows), None);
}

#[test]
fn finds_no_amount_beside_a_dollar_sign() {
    let rows = ["Total  $150.00"];
    assert_eq!(read_cents(&rows), None);
}
