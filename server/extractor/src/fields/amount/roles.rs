//! Decides from its label what an amount stands for.

use std::iter::successors;

use crate::fields::label::{has_words, read_caption, read_label, read_wrapped_label};
use crate::fields::money::{Money, find_money, has_price, is_line_item};
use crate::fields::rules::RuleTable;
use crate::layout::{CELL_SEPARATOR, Document, Span};
use crate::pattern::Pattern;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Role {
    /// What remains after the statutory insurer's share.
    PatientShare,
    Total,
    /// What is to be paid, which is less than the total after a prepayment.
    Payable,
    /// A sum that may or may not be the last one.
    Sum,
    Subtotal,
    Tax,
    Discount,
    InsurerShare,
    Paid,
    /// Changes what is owed but not what the treatment cost.
    AccountCharge,
    /// Not part of the calculation.
    Unrelated,
    /// A line item, or an amount without a known label.
    Item,
}

impl Role {
    pub fn is_result(self) -> bool {
        matches!(self, Self::PatientShare | Self::Total | Self::Payable | Self::Sum)
    }
}

/// Far more than five pages of line items hold. It bounds the quadratic cross-checks.
const MAX_MENTION_COUNT: usize = 1000;

/// The first matching rule wins.
#[rustfmt::skip]
static LABEL_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::Unrelated, r"gegeben|\bgeg\.|ruckgeld|wechselgeld|\bzuruck\b", "Gegeben BAR"),
    (Role::Unrelated, r"\braten?\b|monatsrate|ratenzahl|teilbetrag|monatlich|zinsfrei|\d ?[x|] $|^\W*(a|je|pro stuck) $|\bdarin (sind )?$", "3 Raten zu je"),
    (Role::Unrelated, r"skonto|laufenden jahr|jahresumsatz|kapital|\bsparen|gespart|ersparnis|\buvp\b", "mit 2 % Skonto"),
    (Role::Unrelated, r"voraussichtlich|geschatzt|geplant|plansumme|orientierung|hochstens|mit zinsen|kostenvoranschlag|bisher (ab|be)|punktwert|erstattungsfahig|beihilfe|ausfall|absage|abgesagt|gebuh-satz", "voraussichtliche Gesamtkosten"),
    (Role::AccountCharge, r"mahn(gebuhr|kosten|spesen|pausch|ung)|verzug|saldo-?vortrag|vortrag aus|(alter|vor|alt) ?saldo|vorrechnung
        |(offen|rest)\w* (\w+ )?aus |trinkgeld", "Mahngebühr"),
    (Role::Subtotal, r"zwischen(summe|betrag)|zw\.?-?summe|ubertrag|vortrag|(tages|seiten|blatt|teil)summe|summe (\w*tag|blatt|seite)\b|subtotal", "Übertrag auf Blatt 2"),
    (Role::Subtotal, r"netto|(ohne|exkl\.?|vor) (mwst|ust|umsatzst|steuer|minderung|abzug)|warenwert", "Gesamtbetrag netto"),
    (Role::PatientShare, r"(eigen|vers\.|versicherten|patienten|privat|kunden|selbstzahler)-?(anteil|leistung\b|beteiligung)
        |\bihr(en)? (\w+ )?(kosten)?anteil|anteil (des |der )?(patient|versichert|kund)|\bzu tragen|ihren lasten
        |tragen sie|auf sie entf|entf\w+ auf sie|\b(versicherte.?|patient(in)?|sie) \(?[12]0 ?%", "Ihr Eigenanteil"),
    (Role::PatientShare, r"(ihre|summe( der)?|zahlende|verbleibende) (mehrkosten|aufzahlung|zuzahlung)|mehrkostenbetrag
        |(mehrkosten|aufzahlung|zuzahlung) (ins)?gesamt|^\W*mehrkosten\W*$", "Ihre Mehrkosten"),
    (Role::InsurerShare, r"zuschuss|festbetrag|(kassen|gkv|kk)-?(anteil|leistung|beitrag|betrag|pauschale)|sachleistung|vertragspreis
        |(anteil|leistung|abz\w*\.?|zahlt|ubernimmt|ubernahme|tragt|pauschale) .{0,25}(kasse|gkv|[bi]kk|aok|bema|kostentrager)|kasse (zahlt|ubernimmt|tragt|\(?[89]0 ?%)", "abzüglich Festzuschuss"),
    (Role::Discount, r"rabatt|nachlass|minderung|gutschein|ermas+igung|abschlag (von )?\(?\d+ ?(%|v\. ?h)|% abschlag|kulanz|coupon", "Minderung 25 % nach § 6a GOÄ"),
    (Role::Payable, r"\boffen|rest(betrag|zahlung|summe|forderung|\b)|verbleib|\bsaldo|\bnoch zu|nachzahlung|balance", "Noch offen"),
    (Role::Paid, r"(an|voraus|abschlags|akonto|teil|bar|karten)-?zahlung|vorschuss|vorkasse|a ?[ck]onto|\bdepot\b|kaution|\b(an)?[bg]ezahlt|erhalten(e|\W*$)|beglichen
        |zahlungseingang(\W*$| (am |vom )?\d)|abz\w*\.? (ihrer? )?zahlung|(bereits|schon) uberwiesen|zahlung vom|geleistet|guthaben|^\W*(bar|bargeld|ec|karte)\b|(^\W*|, )(girocard|visa|mastercard|kreditkarte|paypal)\b|\bpaid", "per EC-Karte bezahlt"),
    (Role::Tax, r"mwst|\bust\b|steuer\b|steuerbetrag|\bvat\b", "zzgl. 19 % MwSt."),
    (Role::Discount, r"^\W*abz(ugl|gl|ug\b)|^\./\.|vorteil", "abzgl. Aktion"),
    (Role::Sum, r"(honorar|gebuhr|leistung)(en)? (\+|&|und) (material|auslagen|labor|sachkosten|wegegeld)", "Honorar + Material"),
    (Role::Subtotal, r"labor\b|labor(kosten|rechnung)|material|auslagen|sachkosten|wegegeld|porto|versand", "Summe Material und Labor"),
    (Role::Total, r"(rechnungs|liquidations|forderungs|gesamt|end|brutto|quittungs|rechn\.|re\.|rg\.)[- ]?(end|gesamt)?(betrag|summe)
        |gesamt(forderung|honorar)|endpreis|(rechnungs|faktura)(wert|total)|(summe|gesamt|betrag) brutto|(grand|invoice) total|total amount", "Rechnungsbetrag"),
    (Role::Payable, r"\bzu ?(be)?zahlen|(zahl|zahlungs|uberweisungs|einzugs|lastschrift)betrag|zahlbar|\bfallig|uberweis|zahlen sie|zu entrichten|erbitte|begleich
        |\bbuchen\b|\bziehen\b|\b(ausgleich|zahlung) (von|des)|\bdue\b", "Bitte überweisen Sie"),
    (Role::Sum, r"summe|gesamt|\btotal|zusammen|alles in allem|unterm strich|mithin|^\W*sa\.|das (kostet|macht)|brutto|ergebnis|auftragswert|= $", "SUMME EUR"),
    (Role::Sum, r"\bberechne|liquidier|in rechnung|erlaube|(rechnung|quittung) .{0,25}uber", "berechne ich Ihnen"),
    (Role::Sum, r"betrag|honorar|forderung|(behandlungs|kurs|teilnahme)(kosten|gebuhr)|^\W*(ihre? )?(gebuhren|kosten|preis)\W*$", "ein Honorar von"),
]);

/// For the words after an amount in a sentence.
#[rustfmt::skip]
static TRAILING_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::Tax, r"^\W*(euro? )?(mwst|ust|umsatzsteuer|mehrwertsteuer)\b[^-]", "€ MwSt. enthalten"),
    (Role::AccountCharge, r"^\W*(euro? )?mahn", "€ Mahngebühr"),
    (Role::InsurerShare, r"^[^.,\d]*(ubernimmt|tragt|zahlt) [^.,]*kasse", "€ übernimmt Ihre Krankenkasse"),
    (Role::Paid, r"^[^.,\d]*(erhalten|[bg]ezahlt|beglichen)", "€ dankend erhalten"),
    (Role::Payable, r"^(\d\.|[^,.])*(uberweisen|zu zahlen|konto|abgebucht|eingezogen|fallig)", "€ auf unser Konto"),
    (Role::Sum, r"^[^.,\d]*(in rechnung|berechne|liquidier)", "in Rechnung."),
]);

/// Phrases that name another amount without being its label, as in "Summe inkl. MwSt.".
static QUALIFIER: Pattern = Pattern::new(
    r"\b(in[kc][li1]\w*|einschl\w*|mit|nach)\b\.? ?(\d+([.,]\d+)? ?% ?|ges\w*\.? |abzug |de[rs] |ihre[rs] |von )*
    (mwst|ust|\w*steuer|material|auslagen|\w*zuschuss\w*|kassen\w+|rabatt|minderung|anzahlung)
    |\w*(steuer|ust|mwst)\W{0,2}(be)?freit?|(gemas|gem\.|laut|lt\.) \w*(voranschlag|plan)|rein netto|ohne (abzug|skonto)",
);
static INSTALMENT_OFFER: Pattern = Pattern::new(r"\d (monate|\w*raten)|jahreszins|ratenzahlung");
static OPEN_PARENTHESIS: Pattern = Pattern::new(r"\([^)]*$");
static PARENTHESES: Pattern = Pattern::new(r"\([^)]{8,}\)");

#[derive(Clone, Copy)]
pub struct Mention<'a> {
    pub money: Money<'a>,
    pub role: Role,
}

/// Returns the amounts of `document` in reading order.
pub fn find_mentions(document: &Document) -> Vec<Mention<'_>> {
    let mut mentions = Vec::new();
    for row in document.rows() {
        let amounts: Vec<Money> = find_money(row)
            .filter(|money| !is_part_of_label(money.span))
            .take(MAX_MENTION_COUNT - mentions.len())
            .collect();
        let mut previous = None;
        for columns in
            amounts.chunk_by(|a, b| !has_words(b.span.prefix_since(Some(a.span)).folded()))
        {
            let label = columns[0].span.prefix_since(previous);
            let labelled_index = find_labelled_column(columns, label);
            for (index, &money) in columns.iter().enumerate() {
                let role = if index == labelled_index {
                    find_role(money.span, label)
                } else {
                    find_header_role(money.span, label)
                };
                mentions.push(Mention { money, role: role.unwrap_or(Role::Item) });
                previous = Some(money.span);
            }
        }
    }
    mentions
}

/// Recognizes the first amount of "Ihre Zuzahlung (10,00 € je Verordnung) 40,30 €".
fn is_part_of_label(value: Span) -> bool {
    OPEN_PARENTHESIS.is_match(value.cell_prefix().folded())
        && value.cell_suffix().folded().contains(')')
        && has_price(value.cell().suffix())
}

/// Of several amounts after one label, the result is the last whose column holds nothing else.
fn find_labelled_column(columns: &[Money], label: Span) -> usize {
    let last_index = columns.len() - 1;
    if last_index == 0 || !classify_label(&read_label(label)).is_some_and(Role::is_result) {
        return last_index;
    }
    let may_be_result = |money: &Money| {
        let mut cells_above = successors(money.span.cell_above(), |cell| cell.cell_above());
        let header = cells_above.find(|cell| !has_price(*cell));
        header.and_then(|header| classify_label(&read_label(header))).is_none_or(Role::is_result)
    };
    columns.iter().rposition(may_be_result).unwrap_or(last_index)
}

/// Whether a closing row follows `value` whose own amount was not recognized.
pub fn precedes_unread_amount(value: Span) -> bool {
    let mut unpriced_rows = value
        .rows_below()
        .take(3)
        .filter(|row| !row.is_exact() && !has_price(*row) && row.words().count() <= 6);
    unpriced_rows.any(|row| {
        matches!(
            classify_label(&read_label(row)),
            Some(Role::Total | Role::PatientShare | Role::InsurerShare | Role::Discount)
        )
    })
}

fn find_role(value: Span, label: Span) -> Option<Role> {
    if INSTALMENT_OFFER.is_match(&read_label(value.cell_prefix())) {
        return Some(Role::Unrelated);
    }
    let trailing_role = TRAILING_RULES.find_first(value.cell_suffix().folded());
    trailing_role
        .filter(|role| matches!(role, Role::Tax | Role::AccountCharge | Role::InsurerShare))
        .or_else(|| read_label(label).rsplit(CELL_SEPARATOR).find_map(classify_label))
        .or_else(|| find_sentence_role(value))
        .or(trailing_role)
        .or_else(|| find_header_role(value, label))
        .or_else(|| find_adjacent_row_role(value, label))
        .or_else(|| classify_label(&read_caption(value)?))
}

fn find_sentence_role(value: Span) -> Option<Role> {
    let above = value.cell().cell_above()?;
    let is_sentence = has_words(value.cell().folded()) && above.words().count() >= 5;
    if !is_sentence || has_price(above) || has_price(value.cell_prefix()) {
        return None;
    }
    classify_label(&read_wrapped_label(value)?)
}

/// Reads a label that is printed above its amount, unless it heads a column of line items.
fn find_header_role(value: Span, label: Span) -> Option<Role> {
    let header = value.cell().header().filter(|header| !has_price(*header))?;
    let role = classify_label(&read_label(header)).or_else(|| {
        classify_label(&read_wrapped_label(header)?).filter(|_| header.words().count() >= 3)
    })?;
    let starts_column = value.cell_below().is_some_and(has_price);
    let is_summary = match role {
        Role::Total | Role::Payable | Role::PatientShare => {
            !has_words(label.folded()) || !starts_column
        }
        Role::Sum => !has_words(label.folded()) && !starts_column,
        _ => !has_words(label.folded()),
    };
    is_summary.then_some(role)
}

/// Reads a label that wrapped, or that a fold in the paper moved into a row of its own.
fn find_adjacent_row_role(value: Span, label: Span) -> Option<Role> {
    let row_below = value.rows_below().next().filter(|_| !has_words(label.folded()));
    let is_bare_label =
        |row: &Span| row.cells().count() == 1 && row.words().count() <= 4 && !has_price(*row);
    let role = value
        .rows_above()
        .take(1)
        .chain(row_below)
        .filter(is_bare_label)
        .find_map(|row| classify_label(&read_label(row)))?;
    let applies = match role {
        Role::Total | Role::Payable | Role::PatientShare | Role::InsurerShare => {
            is_line_item(value)
        }
        Role::Sum => value.row().cells().count() == 1 && !has_words(value.row().folded()),
        _ => false,
    };
    applies.then_some(role)
}

fn classify_label(label: &str) -> Option<Role> {
    let label = QUALIFIER.remove_matches(label);
    LABEL_RULES
        .find_first(&PARENTHESES.remove_matches(&label))
        .or_else(|| LABEL_RULES.find_first(&label))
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

    #[test]
    fn ignores_a_qualifier_that_names_another_amount() {
        assert_eq!(classify_label("endpreis inkl. 19 % mwst."), Some(Role::Total));
    }
}
