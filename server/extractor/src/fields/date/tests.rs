use super::*;
use crate::KnownPerson;

fn create_context() -> ExtractionContext {
    ExtractionContext { today: "2026-06-01".parse().unwrap(), known_persons: Vec::new() }
}

fn find_in_rows(rows: &[&str], confidence: f32) -> Option<Finding<NaiveDate>> {
    find_service_date(&Document::from_text(&rows.join("\n"), confidence), &create_context())
}

fn read_date(rows: &[&str]) -> String {
    find_in_rows(rows, 1.0).unwrap().value.to_string()
}

#[test]
fn chooses_the_treatment_date_among_birth_invoice_and_due_dates() {
    let rows = [
        "Geburtsdatum: 28.12.2025",
        "Rechnungsdatum: 15.02.2026",
        "Behandlung am 04.02.2026",
        "Zahlbar bis 08.03.2026",
    ];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn reads_every_notation() {
    for date in [
        "04.02.2026",
        "4.2.26",
        "4. 2. 2026",
        "4. Februar 2026",
        "04. Feb. 2026",
        "2026-02-04",
        "04/02/2026",
        "04,02.2026",
        "0402.2026",
        "04. Feb 26",
        "04 / 02 / 2026",
        "04102/2026",
    ] {
        assert_eq!(read_date(&[&format!("Behandlung am {date}")]), "2026-02-04", "{date}");
    }
}

#[test]
fn chooses_the_earliest_line_item() {
    assert_eq!(
        read_date(&["Datum: 01.03.2026", "03.02.26  Beratung  20,00", "10.02.26  Rezept  3,15"]),
        "2026-02-03"
    );
}

#[test]
fn chooses_the_start_of_a_period() {
    for period in [
        "23.03.2026 - 26.03.2026",
        "23.03. bis 26.03.2026",
        "23.–26.03.2026",
        "23., 24. und 26. März 2026",
    ] {
        assert_eq!(read_date(&[&format!("Behandlung vom {period}")]), "2026-03-23", "{period}");
    }
}

#[test]
fn infers_a_missing_year_across_new_year() {
    assert_eq!(
        read_date(&["Rechnungsdatum: 07.01.2026", "09.12.  Kontrolle  24,00"]),
        "2025-12-09"
    );
}

#[test]
fn prefers_a_line_item_to_the_billing_period() {
    assert_eq!(
        read_date(&["Abrechnungszeitraum 01.01.2026 - 31.03.2026", "14.01.26  Bogen  64,68"]),
        "2026-01-14"
    );
}

#[test]
fn reads_a_date_below_its_label() {
    assert_eq!(
        read_date(&["Verordnung    Liefertag     Datum", "14.01.2026    16.03.2026    22.03.2026"]),
        "2026-03-16"
    );
}

#[test]
fn reads_a_numbered_list_of_appointments() {
    assert_eq!(
        read_date(&["Termine:", "1. 01.02.26   3. 15.02.26", "2. 08.02.26   4. 22.02.26"]),
        "2026-02-01"
    );
}

#[test]
fn ignores_a_babys_birth_date() {
    assert_eq!(
        read_date(&["Behandlung von Fiete, geb. 27.11.2025", "Termin: 15.01.2026"]),
        "2026-01-15"
    );
}

#[test]
fn ignores_the_unlabelled_birth_date_of_a_known_person() {
    let baby = KnownPerson { name: "Fiete Jansen".into(), birth_date: "2025-11-27".parse().ok() };
    let context = ExtractionContext { known_persons: vec![baby], ..create_context() };
    let document =
        Document::from_text("Behandlung Fiete Jansen 27.11.2025\nTermin: 15.01.2026", 1.0);
    assert_eq!(find_service_date(&document, &context).unwrap().value.to_string(), "2026-01-15");
}

#[test]
fn ignores_a_prescription_date_that_wraps_onto_the_next_line() {
    assert_eq!(
        read_date(&[
            "Behandlungen nach der Verordnung vom",
            "05.01.2026 an den Terminen 11.01.2026, 14.01.2026"
        ]),
        "2026-01-11"
    );
}

#[test]
fn ignores_the_next_appointment() {
    assert_eq!(read_date(&["Datum: 02.04.2026", "Ihr nächster Termin: 30.04.2026"]), "2026-04-02");
}

#[test]
fn falls_back_to_the_invoice_date() {
    assert_eq!(read_date(&["Köln, den 29.04.2026", "Zahlbar bis 13.05.2026"]), "2026-04-29");
}

#[test]
fn never_returns_a_future_date() {
    assert_eq!(find_in_rows(&["Behandlung am 02.06.2026"], 1.0), None);
}

#[test]
fn returns_nothing_for_an_impossible_date() {
    assert_eq!(find_in_rows(&["Behandlung am 30.02.2026"], 1.0), None);
}

#[test]
fn flags_a_date_when_an_earlier_line_item_lost_its_own() {
    let finding = find_in_rows(&["Beratung  20,00", "10.02.26  Akupunktur  26,00"], 0.95);
    assert_eq!(finding.unwrap().certainty, Certainty::PossiblyMisread);
}

#[test]
fn flags_the_invoice_date_when_the_treatment_date_is_unreadable() {
    let finding = find_in_rows(&["Rechnungsdatum: 15.02.2026", "Behandlungsdatum: &?"], 0.95);
    assert_eq!(finding.unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn reads_a_month_name_with_one_misread_letter() {
    assert_eq!(read_date(&["Behandlung am 4. Fcbruar 2026"]), "2026-02-04");
}

#[test]
fn does_not_guess_between_june_and_july() {
    assert_eq!(find_in_rows(&["Behandlung am 4. Juhi 2025"], 0.9), None);
}

#[test]
fn reads_the_date_of_a_line_item_that_lost_its_dots() {
    for date in ["04022026", "0402.26", "04.0226"] {
        let rows = ["Rechnung vom 15.02.2026", &format!("{date}  Beratung  20,00")];
        assert_eq!(read_date(&rows), "2026-02-04", "{date}");
    }
}

#[test]
fn ignores_a_date_with_an_unknown_label_in_a_list_of_labelled_dates() {
    let rows = [
        "Ausgestellt  15.02.2026",
        "Reserviert   20.01.2026",
        "",
        "",
        "",
        "Leistung  Termin  Preis",
        "Osteopathie  04.02.2026  90,00",
    ];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn ignores_the_date_of_a_prepayment_among_the_line_items() {
    let rows = ["20.01.2026  Vorauszahlung  50,00", "04.02.2026  Familienzimmer  95,00"];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn chooses_the_day_on_which_a_prescription_was_filled() {
    let rows = ["Bezugsdatum", "04.02.2026", "", "", "", "02.02.2026  18840217  24,87"];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn flags_an_invoice_date_that_stands_in_for_an_unread_one() {
    let rows = ["Rechnungsdatum: 15.02.2026"];
    assert_eq!(find_in_rows(&rows, 0.9).unwrap().certainty, Certainty::Ambiguous);
}

#[test]
fn does_not_label_a_date_by_the_diagnosis_above_it() {
    let rows = [
        "Diagnose: Migräne",
        "Mittwoch, 04.02.2026",
        "Beratung  20,00",
        "Mittwoch, 11.02.2026",
        "Massage  30,00",
    ];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn does_not_take_an_implant_for_a_plan() {
    let rows = ["Implantation am 04.02.2026", "Eingliederung am 10.05.2026"];
    assert_eq!(read_date(&rows), "2026-02-04");
}

#[test]
fn flags_a_stay_that_began_on_a_birth_date() {
    let rows = ["Entbindung am 04.02.2026", "Aufnahme: 04.02.2026", "Entlassung: 07.02.2026"];
    assert_eq!(find_in_rows(&rows, 1.0).unwrap().certainty, Certainty::Ambiguous);
}
