//! Decides from its label and position what a date stands for.

use super::parse::{PrintedDate, find_dates};
use crate::fields::PRESCRIPTION_FORM;
use crate::fields::label::{has_words, read_caption, read_label};
use crate::fields::money::{has_price, is_line_item};
use crate::fields::rules::RuleTable;
use crate::layout::{Document, Span};
use crate::pattern::Pattern;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Role {
    /// Labelled as the day or the period of the treatment.
    Service,
    /// A month or a quarter that is billed, or the start of a course of treatment.
    Period,
    /// The date of a line item.
    Item,
    Invoice,
    /// The day of a payment, which dates a receipt.
    Payment,
    Birth,
    /// A due date, a prescription, a later appointment.
    Unrelated,
    Unknown,
}

/// Far more than five pages hold. It bounds the quadratic comparison of dates.
const MAX_MENTION_COUNT: usize = 1000;

/// The keyword nearest to the date wins.
#[rustfmt::skip]
static LABEL_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::Birth, r"\bgeb\b\W*(am|dat\w*|tag)?|geboren|geburts(datum|tag)|\bgeburt\b|entbindung(stag|sdatum)?|entbunden|\* ?$|birth", "geb. am"),
    (Role::Unrelated, r"fallig\w*|zahlbar|zahlungs(ziel|frist|termin)|zahltag|\bziel\b|spatestens|uberweis\w*|\bfrist|\bdue( date)?
        |(\bzahl|betrag|ausgleich|konto|begleich|\btagen?\b).*\bbis\b|lastschrift|\w*buchung|gebucht|booked|\bbuchen|\bziehen|einzug|\brate\b|mandat\w*", "zahlbar bis"),
    (Role::Unrelated, r"(rezept|verordn|anordn|zuweis|uberwiesen von|\bvo\b|empfehlung|attest|arztliche bescheinigung)\w*(\W*datum|.*ausgestellt)?", "Privatrezept von Dr. Abel, ausgestellt"),
    (Role::Unrelated, r"(\w*plan(e?s|ung)?\b|\bhkp|voranschlag|angebot|vereinbarung|vertrag|bewillig|genehmig|einwillig|zusage|auftr|bestell|anmeld|angemeldet|schreiben)\w*", "Behandlungsvertrag vom"),
    (Role::Unrelated, r"(nachste|kommende|errechnete|voraussichtliche|geplante)\w* \w+( \w*termin)?|(geburts|entbindungs)termin|\bet\b|errechnet\b|abreise|vorgemerkt|recall|wiedervorstellung", "Ihr nächster Termin"),
    (Role::Unrelated, r"\bstand\b|fassung vo[mn]|gultig|haltbar|\bverw\w*\.? bis|\bmhd\b|garantie|\bseit\b|unfall\w*|sturz|trauma|distorsion|erlaubnis|erteilt|mahnung|erinnerung
        |(letzte|vorige|vorherige|fruhere)\w* \w+( vom)?|vor(aufnahme|befund|untersuchung|behandlung)\w*|klinikentlassung|refraktion|befund(datum| vom)|diagnosen?\b|\bz\. ?n\..*|zustand nach.*", "GOÄ, Stand"),
    (Role::Payment, r"\b(an|ein|nach|voraus|akonto|abschlags|teil|rest|bar|karten)?zahlung\w*|vorschuss|\bdepot|[bg]ezahlt|beglichen|(betrag|dankend|bar) erhalten", "Anzahlung vom"),
    (Role::Period, r"rechnungs(zeitraum|monat)|quartal\b|(behandlungs|therapie)beginn", "Abrechnungszeitraum"),
    (Role::Service, r"(leistungs?|behandlungs?|liefer|abgabe|abhol|aufn(ahme)?|entl\w*|versorgungs|besuchs|sitzungs|untersuchungs|kauf|bezugs|impf|entnahme|eingangs|\bop|\bbeh|\bleist)\W{0,2}(datum|dat\b|tag)
        |zeitraum|leistungszeit|^wann\b|zeit vom|date of service|service date", "Leistungsdatum"),
    (Role::Invoice, r"(rechnungs?|beleg|ausstellungs|liquidations|druck|\bre|\brg|\brechn)\W{0,2}(datum|dat\b|tag)|\bdat(um|e)\b|ausgestellt|erstellt|geschrieben|gedruckt", "Re.-Datum"),
    (Role::Invoice, r"(rechnung|liquidation|quittung|beleg|\bnr\b)[^\t]*\d\S*\s+vom\W*$|(rechnung|liquidation|quittung) vom|, den\W*$", "Rechnung 2025-17 vom"),
    (Role::Service, r"behandlung|behandelt am|termin|sitzung|untersuchung|beratung|besuch|vorstellung|wahrgenommen|anamnese|konsultation|therapie\b|erbracht|geleistet vom|\bleistung(en)?\b|(durch|aus)gefuhrt|treatment", "osteopathische Behandlung am"),
    (Role::Service, r"opathie|punktur|massage|gymnastik|praktik\b|reinigung|drainage|prophylaxe|impfung", "Akupunktur am"),
    (Role::Service, r"aufnahme|\baufn\.|aufgenommen|aufenthalt|stationar|entlass|verweildauer|operation|implantation|extraktion|narkose|eingriff|eingegliedert|eingliederung", "Stationär vom"),
    (Role::Service, r"abgabe|abgegeben|gekauft|versorgung|lieferung|geliefert|abholung|abgeholt|ubergabe|anpassung|entnahme|abnahme|\b(proben|material)?eingang|bereitschaft|betreuung|kurs", "Abgabe"),
]);

/// For the words after a date in a sentence.
#[rustfmt::skip]
static TRAILING_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::Birth, r"^ (geboren|zur welt|entbunden)", " geborenen Sohn"),
    (Role::Unrelated, r"^[a-z ]{0,30}(verordnet|bewilligt|genehmigt|fallig|abgebucht|eingezogen|uberweisen|konto)", " auf unser Konto"),
    (Role::Payment, r"^[a-z ]{0,20}([bg]ezahlt|beglichen|eingegangen|(dankend|bar) erhalten)", " bar bezahlt"),
    (Role::Service, r"^([a-z ,]|\d\.?){0,110}(behand|untersuch|durchgefuhrt|erbracht|berat|praxis|punktur|teilgenommen|bei (mir|uns))", " in meiner Praxis untersucht"),
]);

static LIST_SEPARATOR: Pattern =
    Pattern::new(r"^\W*((bis|zum|und|sowie|am|u|mo|di|mi|do|fr|sa|so)\W+)*$");
static PLACE: Pattern = Pattern::new(r"^[a-z][a-z ./()-]{2,30},( (am|d\.))? ?$");
static WEEKDAY_OR_INDEX: Pattern =
    Pattern::new(r"^\W*(\d\d?\W+)?((mo|di|mi|do|fr|sa|so)(\w*tag|ttwoch)?\W*)?$");
static ITEM_HEADER: Pattern = Pattern::new(
    r"\t\W*(leistung(en|stext|sbe\w+)?|bezeichnung|beschreibung|ziffer|gebuh|goz|goa|faktor)\b",
);
static EXPLICIT_LABEL_END: Pattern =
    Pattern::new(r"(:|\b(am|vom|bis|zum|geb\.)|datum|ziel|fallig\w*)\t$");
/// A bare "Datum" may head the line items instead.
static INVOICE_HEADER: Pattern = Pattern::new(r"rechn|ausstell|beleg|\br[eg]\b");
/// A label with its own value, as in "Diagnose: Migräne", does not reach into the next line.
static FILLED_IN_LABEL: Pattern = Pattern::new(r"^\w+: .*[a-z]{5}\)?$");
static PAYMENT_ITEM: Pattern =
    Pattern::new(r"^\s(ihre )?((an|voraus|abschlags)?zahlung|vorschuss|bezahlt\t)");
pub static TIME: Pattern = Pattern::new(r"\b\d\d?:\d\d\b");

#[derive(Clone, Copy)]
pub struct Mention<'a> {
    pub date: PrintedDate<'a>,
    pub role: Role,
}

/// Returns the dates of `document` in reading order.
pub fn find_mentions(document: &Document) -> Vec<Mention<'_>> {
    let mut mentions: Vec<Mention> = Vec::new();
    for date in document.rows().flat_map(find_dates).take(MAX_MENTION_COUNT) {
        let role = find_role(date.span, mentions.last());
        mentions.push(Mention { date, role });
    }
    mentions
}

fn find_role(value: Span, previous: Option<&Mention>) -> Role {
    let label = value.prefix_since(previous.map(|mention| mention.date.span));
    let previous_in_row = previous.filter(|mention| mention.date.span.row_index == value.row_index);
    let starts_cell = WEEKDAY_OR_INDEX.is_match(value.cell_prefix().folded());
    if let Some(previous) =
        previous_in_row.filter(|_| !starts_cell && LIST_SEPARATOR.is_match(label.folded()))
    {
        return previous.role;
    }
    if starts_cell {
        return find_cell_role(value, label, previous_in_row);
    }
    let line_above = value
        .cell()
        .cell_above()
        .filter(|line| previous_in_row.is_none() && !line.folded().ends_with(['.', '!']));
    classify_label(&read_label(label))
        .or_else(|| find_trailing_role(value))
        .or(is_line_item(value).then_some(Role::Item))
        .or_else(|| PLACE.is_match(value.cell_prefix().folded()).then_some(Role::Invoice))
        .or_else(|| find_header_role(line_above?))
        .unwrap_or(Role::Unknown)
}

/// Classifies a date that starts its cell, from the cells to its left and above it.
fn find_cell_role(value: Span, label: Span, previous_in_row: Option<&Mention>) -> Role {
    let header = value.header().filter(|header| !FILLED_IN_LABEL.is_match(header.folded()));
    let is_priced = is_line_item(value)
        || (value.prefix().folded().is_empty() && value.suffix().cells().any(is_bare_price));
    let is_described_item = is_priced && has_words(value.row().folded());
    let has_invoice_header = header.is_some_and(|header| INVOICE_HEADER.is_match(header.folded()));
    match (classify_label(&read_label(label)), header.and_then(find_header_role)) {
        (Some(role @ (Role::Payment | Role::Invoice)), _) => role,
        (Some(Role::Birth), Some(Role::Service))
            if PRESCRIPTION_FORM.is_match(header.map_or("", Span::folded)) =>
        {
            Role::Service
        }
        (Some(role), _) if EXPLICIT_LABEL_END.is_match(label.folded()) => role,
        (None, Some(role @ (Role::Birth | Role::Unrelated))) if !is_described_item => role,
        (None, Some(Role::Invoice)) if has_invoice_header => Role::Invoice,
        _ if PAYMENT_ITEM.is_match(value.suffix().folded()) => Role::Payment,
        // In a line item, a word such as "Rezept" describes the service and labels nothing.
        _ if is_priced => Role::Item,
        (Some(role), _) | (None, Some(role @ Role::Service)) => role,
        _ if !is_in_key_value_list(value) && is_in_date_column(value) => Role::Item,
        (None, Some(role)) => role,
        (None, None) => find_position_role(value, previous_in_row),
    }
}

fn is_bare_price(cell: Span) -> bool {
    has_price(cell) && !has_words(cell.folded())
}

/// A cell that has a date of its own labels that date, unless its sentence goes on.
fn find_header_role(header: Span) -> Option<Role> {
    let label = match find_dates(header).last() {
        Some(date) if !header.folded().ends_with([',', ';']) => date.span.cell_suffix(),
        _ => header,
    };
    classify_label(&read_label(label))
        .filter(|_| !has_price(header.row()) || header.words().count() >= 6)
}

/// A sentence, unlike a short cell, may go on in the next line.
fn find_trailing_role(value: Span) -> Option<Role> {
    let next_line = value.cell().cell_below().filter(|_| value.cell().words().count() >= 8);
    TRAILING_RULES.find_first(&format!(
        "{} {}",
        value.cell_suffix().folded(),
        next_line.map_or("", Span::folded)
    ))
}

/// Whether a date above or below has a label of its own, so that `value` shares nothing with it.
fn is_in_key_value_list(value: Span) -> bool {
    let neighbors = [value.cell_above(), value.cell_below()];
    has_words(value.prefix().folded())
        && neighbors.into_iter().flatten().any(|cell| {
            !is_line_item(cell)
                && classify_label(&read_label(cell.prefix()))
                    .is_some_and(|role| role != Role::Service)
        })
}

fn is_in_date_column(value: Span) -> bool {
    value.rows_above().take(1).any(|row| ITEM_HEADER.is_match(row.folded()))
        || [value.cell_above(), value.cell_below()].into_iter().flatten().any(|cell| {
            find_dates(cell)
                .first()
                .is_some_and(|date| WEEKDAY_OR_INDEX.is_match(date.span.cell_prefix().folded()))
        })
}

/// Classifies a date that starts its cell and has no label.
fn find_position_role(value: Span, previous_in_row: Option<&Mention>) -> Role {
    let adjoins_items =
        value.rows_below().take(2).chain(value.rows_above().take(1)).any(is_line_item)
            && !TIME.is_match(value.row().folded())
            && !is_in_key_value_list(value);
    let stands_alone = !has_words(value.cell().folded()) || TIME.is_match(value.cell().folded());
    find_trailing_role(value)
        .or_else(|| classify_label(&read_caption(value)?))
        .or(previous_in_row
            .map(|previous| previous.role)
            .filter(|role| matches!(role, Role::Item | Role::Service)))
        .or(adjoins_items.then_some(Role::Item))
        .or(stands_alone.then_some(Role::Invoice))
        .unwrap_or(Role::Unknown)
}

fn classify_label(label: &str) -> Option<Role> {
    LABEL_RULES.find_last(label).map(|(role, _)| role)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_label_rule_classifies_its_example() {
        for (expected, example) in LABEL_RULES.list_examples() {
            assert_eq!(classify_label(&example), Some(expected), "{example}");
        }
    }

    #[test]
    fn each_trailing_rule_classifies_its_example() {
        for (expected, example) in TRAILING_RULES.list_examples() {
            assert_eq!(TRAILING_RULES.find_first(&example), Some(expected), "{example}");
        }
    }
}
