use super::*;

fn find_in_rows(rows: &[&str], known_names: &[&str]) -> Option<String> {
    let persons: Vec<_> = known_names
        .iter()
        .map(|&name| KnownPerson { name: name.into(), birth_date: None })
        .collect();
    find_provider(&Document::from_text(&rows.join("\n"), 1.0), None, &persons)
        .map(|finding| finding.value)
}

fn read_provider(rows: &[&str]) -> String {
    find_in_rows(rows, &[]).unwrap()
}

#[test]
fn prefers_the_sender_to_the_addressee() {
    let rows = [
        "Jana Lenz · Amselweg 3 · 50823 Köln",
        "Frau",
        "Dr. Ute Brandt",
        "Ringstraße 8",
        "50823 Köln",
    ];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn prefers_a_name_to_a_generic_description() {
    assert_eq!(
        read_provider(&["Praxis für Physiotherapie und Osteopathie", "Jana Lenz"]),
        "Jana Lenz"
    );
}

#[test]
fn keeps_connectors_and_accents() {
    assert_eq!(
        read_provider(&["Dr. Zoë van der Wał", "Fachärztin für Orthopädie"]),
        "Dr. Zoë van der Wał"
    );
}

#[test]
fn cuts_off_an_address_that_lost_its_separator() {
    assert_eq!(
        read_provider(&["Osteopathie Jana Lenz Amselweg 3 50823 Köln"]),
        "Osteopathie Jana Lenz"
    );
}

#[test]
fn prefers_the_practitioner_to_the_billing_agency() {
    let rows = [
        "Medifakt GmbH · Postfach 12 · 34117 Kassel",
        "",
        "",
        "",
        "Rechnung im Auftrag von",
        "Dr. Jana Lenz",
    ];
    assert_eq!(read_provider(&rows), "Dr. Jana Lenz");
}

#[test]
fn returns_nothing_when_only_the_agency_is_named() {
    assert_eq!(
        find_in_rows(&["Dentafin Süd", "Zahnärztliche Abrechnungsgesellschaft mbH"], &[]),
        None
    );
}

#[test]
fn ignores_the_referring_doctor() {
    assert_eq!(find_in_rows(&["Verordnung von Dr. med. Ulf Abel, Orthopäde"], &[]), None);
}

#[test]
fn ignores_the_bank() {
    assert_eq!(find_in_rows(&["Apotheker- und Ärztebank · Ringstraße 8 · 50823 Köln"], &[]), None);
}

#[test]
fn reads_a_stamp_at_the_bottom() {
    let rows = [
        "Quittung",
        "für Frau  Ute Brandt",
        "Gesamt  83,50",
        "",
        "Onno Lenz",
        "Heilpraktiker",
        "Amselweg 3 · 26605 Aurich",
    ];
    assert_eq!(read_provider(&rows), "Onno Lenz");
}

#[test]
fn never_chooses_a_known_person() {
    assert_eq!(
        find_in_rows(&["Ute Bröckmann, Ringstraße 8, 50823 Köln"], &["ute  BRÖCKMANN"]),
        None
    );
}

#[test]
fn accepts_a_practice_that_shares_a_known_persons_surname() {
    assert_eq!(
        find_in_rows(&["Naturheilpraxis Brandt"], &["Ute Brandt"]).unwrap(),
        "Naturheilpraxis Brandt"
    );
}

#[test]
fn takes_the_spelling_from_the_most_legible_place() {
    let document = Document::from_page_texts(&[
        ("Physiotherapie Rosenhöbe", 0.3),
        ("Physiotherapie Rosenhöhe", 0.9),
    ]);
    assert_eq!(find_provider(&document, None, &[]).unwrap().value, "Physiotherapie Rosenhöhe");
}

#[test]
fn flags_a_barely_legible_name() {
    let document = Document::from_text("Jana Lenz\nHeilpraktikerin", 0.3);
    assert_eq!(find_provider(&document, None, &[]).unwrap().certainty, Certainty::PossiblyMisread);
}

#[test]
fn reads_a_practitioner_whom_an_agency_names_in_a_sentence() {
    let rows = [
        "medfin GmbH · Postfach 11 · 50823 Köln",
        "Ihr Zahnarzt, Herr Dr. Jonas Weber, hat uns mit der Abrechnung beauftragt.",
    ];
    assert_eq!(read_provider(&rows), "Dr. Jonas Weber");
}

#[test]
fn prefers_a_lab_to_the_doctor_who_sent_the_specimen() {
    let rows = [
        "Labor Rheinblick · Markt 4 · 50823 Köln",
        "Rechnung",
        "Behandelnder Arzt: Dr. Olaf Kern",
        "Probeneingang 04.02.2026",
    ];
    assert_eq!(read_provider(&rows), "Labor Rheinblick");
}

#[test]
fn joins_a_name_that_spans_two_lines() {
    assert_eq!(read_provider(&["Apotheke", "an der Linde"]), "Apotheke an der Linde");
}

#[test]
fn reads_a_name_that_only_the_footer_gives() {
    let rows = ["Rechnung", "Summe  120,00", "Augenzentrum Mitte | Tel. 0221 12345"];
    assert_eq!(read_provider(&rows), "Augenzentrum Mitte");
}

#[test]
fn drops_the_faculty_from_a_title() {
    let rows = ["Dr. med. dent. Jana Lenz", "Zahnärztin"];
    assert_eq!(read_provider(&rows), "Dr. Jana Lenz");
}

#[test]
fn finds_a_name_beside_the_address_field() {
    let rows = [
        "Frau                                    Jana Lenz",
        "Ute Brandt                              Heilpraktikerin",
    ];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn finds_a_name_beside_the_line_items() {
    let rows = ["Jana Lenz          Beratung  20,00", "Heilpraktikerin    Massage   30,00"];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn prefers_a_pharmacy_to_the_doctor_who_prescribed() {
    let rows = ["Linden-Apotheke", "Privatrezept vom 02.02.2026", "Arzt: Dr. Bodo Abel"];
    assert_eq!(read_provider(&rows), "Linden-Apotheke");
}

#[test]
fn prefers_the_pharmacy_to_the_stamp_on_a_prescription() {
    let rows = [
        "Bezugsdatum",
        "Dr. Bodo Abel",
        "Facharzt für Innere Medizin",
        "04.02.2026 Linden-Apotheke",
    ];
    assert_eq!(read_provider(&rows), "Linden-Apotheke");
}

#[test]
fn joins_a_name_that_a_hyphen_breaks() {
    let rows = ["Linden-", "Apotheke"];
    assert_eq!(read_provider(&rows), "Linden-Apotheke");
}

#[test]
fn keeps_the_number_in_a_brand() {
    let rows = ["Motus 069 GmbH · Amselweg 3 · 50823 Köln"];
    assert_eq!(read_provider(&rows), "Motus 069 GmbH");
}

#[test]
fn prefers_a_name_to_a_slogan() {
    let rows =
        ["Rundum geborgen  Jana Lenz", "Amselweg 3       Ringweg 8", "50823 Köln       50823 Köln"];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn flags_a_name_with_a_symbol_for_a_letter() {
    let document = Document::from_text("Dr. Adam Wi$niewski\nZahnarzt", 0.9);
    assert_eq!(find_provider(&document, None, &[]).unwrap().certainty, Certainty::PossiblyMisread);
}

#[test]
fn finds_a_lowercase_brand_among_contact_details() {
    let rows = ["elbwärts Osteopathie · Amselweg 3 · 50823 Köln · moin@elbwaerts.example"];
    assert_eq!(read_provider(&rows), "elbwärts Osteopathie");
}

#[test]
fn leaves_a_label_out_of_the_name() {
    let rows = ["Behandelt von Jana Lenz"];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn ignores_the_referring_practice() {
    let rows = ["Zahnklinik Oderland", "", "Überweisende Praxis: Zahnarzt Bodo Abel"];
    assert_eq!(read_provider(&rows), "Zahnklinik Oderland");
}

#[test]
fn keeps_both_partners_of_a_practice() {
    let rows = ["Praxis Dres. Lenz / Abel"];
    assert_eq!(read_provider(&rows), "Praxis Dres. Lenz / Abel");
}

#[test]
fn prefers_a_name_to_the_town_in_a_tagline() {
    let rows = ["Osteopathie in Kassel", "Jana Lenz", "Amselweg 3", "34119 Kassel"];
    assert_eq!(read_provider(&rows), "Jana Lenz");
}

#[test]
fn never_chooses_a_known_person_with_a_middle_name() {
    let rows = ["Ute Maria Brandt, Ringstraße 8, 50823 Köln"];
    assert_eq!(find_in_rows(&rows, &["Ute Brandt"]), None);
}

#[test]
fn ignores_an_agency_whose_brand_sounds_medical() {
    let rows = [
        "zahlzahn GmbH · Amselweg 3 · 50823 Köln",
        "",
        "Die Forderung wurde an uns abgetreten.",
        "",
        "",
        "",
        "",
        "Zahnarztpraxis Lindenhof",
    ];
    assert_eq!(read_provider(&rows), "Zahnarztpraxis Lindenhof");
}

#[test]
fn ignores_the_doctor_who_sent_the_patient() {
    let rows = ["Osteopathie Lenz", "", "Ihr Kinderarzt Dr. Bodo Abel hat Sie zu mir geschickt."];
    assert_eq!(read_provider(&rows), "Osteopathie Lenz");
}
