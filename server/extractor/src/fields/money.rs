//! Finds amounts of money in a row.

use regex::bytes::Captures;

use crate::layout::{CELL_SEPARATOR, Span};
use crate::pattern::{Pattern, parse_group};

/// Takes in a whole date or code, so that no part of one is mistaken for an amount.
static NUMBER: Pattern =
    Pattern::new(r"\b\d{1,4}\t\d\d$|\b\d{1,3}( ,|, | , )\d\d\b|\d+([.,']{1,2}\d+)*([.,] ?-{1,2})?");
static AMOUNT: Pattern = Pattern::new(
    r"^(?<euros>[1-9]\d{0,2}[.,']\d{3}|[1-9]\d{0,5}|0)( ?[.,\t]{1,2} ?((?<cents>\d\d)|(?<dash>-+)))?$",
);
static THOUSANDS_BEFORE: Pattern =
    Pattern::new(r"(^|[:$] |\beuro? |(betrag|summe|von) )(?<thousands>[1-9]\d?) $");
static CURRENCY_BEFORE: Pattern = Pattern::new(r"(^|[^\d\s])\s*(\$|\beuro?)[\s:*]*$");
static CURRENCY_AFTER: Pattern = Pattern::new(r"^[,\- ]{0,3}(\$|euro?\b)");
static UNIT_AFTER: Pattern =
    Pattern::new(r"^ ?(%|-?fach|(x|dpt|stk|stuck|std|km|ml|mg|mm|kg|min|uhr)\b)");
static CODE_BEFORE: Pattern =
    Pattern::new(r"(\b[a-z]|\d[/:]|(nr|ziff|ziffer|gebuh|faktor)\.?:? ?)$");
static PRICE_AT_END: Pattern = Pattern::new(r"[\d-]\s?(euro?|[^.)])?$");
static MINUS_BEFORE: Pattern = Pattern::new(r"(^- ?|\s-|\./\. ?)(\$ ?|eur )?$");

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Notation {
    /// `120,00` or `120,-`.
    DecimalComma,
    /// `120.00`, which may also be a fee code or a time.
    DecimalPoint,
    /// `120 €`.
    WholeEuros,
    /// A misread `12000`, or `120` and `00` in a form's columns. It needs a label or a cross-check.
    LostComma,
}

#[derive(Clone, Copy)]
pub struct Money<'a> {
    pub span: Span<'a>,
    /// Without the sign.
    pub cents: i64,
    pub is_negative: bool,
    pub has_currency: bool,
    pub notation: Notation,
}

pub fn find_money(row: Span<'_>) -> impl Iterator<Item = Money<'_>> {
    NUMBER.find_ranges(row.folded()).filter_map(move |range| parse_money(row.slice(range)))
}

/// Whether `span` holds an amount that is written as one.
pub fn has_price(span: Span) -> bool {
    find_money(span).any(|money| money.notation != Notation::LostComma)
}

/// Whether the row of `span` ends in an amount, as a table row does and a sentence does not.
pub fn is_line_item(span: Span) -> bool {
    let row = span.row();
    PRICE_AT_END.is_match(row.folded())
        && row
            .cells()
            .last()
            .is_some_and(|last| has_price(last) || (last.folded().len() <= 4 && has_price(row)))
}

fn parse_money(span: Span<'_>) -> Option<Money<'_>> {
    let captures = AMOUNT.find_captures(span.folded()).next()?;
    let (before, after) = (span.cell_prefix().folded(), span.cell_suffix().folded());
    let has_currency = CURRENCY_AFTER.is_match(after) || CURRENCY_BEFORE.is_match(before);
    if !has_currency && (UNIT_AFTER.is_match(after) || CODE_BEFORE.is_match(before)) {
        return None;
    }
    let notation = detect_notation(span, &captures, has_currency)?;
    let euros = i64::from(parse_group(&captures, "euros")?);
    let cents = match notation {
        Notation::LostComma if captures.name("cents").is_none() => euros,
        _ => {
            100 * (euros + parse_thousands(before, euros))
                + i64::from(parse_group(&captures, "cents").unwrap_or(0))
        }
    };
    let is_negative = MINUS_BEFORE.is_match(before) || after == "-";
    Some(Money { span, cents, is_negative, has_currency, notation })
}

fn detect_notation(span: Span, captures: &Captures, has_currency: bool) -> Option<Notation> {
    let (text, after) = (span.folded(), span.cell_suffix().folded());
    if captures.name("cents").is_some() || captures.name("dash").is_some() {
        if text.contains(',') {
            return Some(Notation::DecimalComma);
        }
        if text.contains(CELL_SEPARATOR) {
            return Some(Notation::LostComma);
        }
        let is_date = !has_currency && (after.starts_with('.') || text.ends_with('-'));
        return (!is_date).then_some(Notation::DecimalPoint);
    }
    let is_last_cell = span.row().folded().ends_with(span.cell().folded())
        && span.cell_prefix().folded().is_empty();
    let min_digit_count = if has_currency { 4 } else { 3 };
    if !span.is_exact()
        && text.len() >= min_digit_count
        && !text.contains('.')
        && (has_currency || (is_last_cell && after.is_empty()))
    {
        return Some(Notation::LostComma);
    }
    has_currency.then_some(Notation::WholeEuros)
}

/// Reads the `1` of `1 234,56` where it cannot be a quantity.
fn parse_thousands(cell_prefix: &str, euros: i64) -> i64 {
    let captures =
        THOUSANDS_BEFORE.find_captures(cell_prefix).next().filter(|_| (100..1000).contains(&euros));
    1000 * i64::from(captures.and_then(|captures| parse_group(&captures, "thousands")).unwrap_or(0))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::layout::Document;

    fn list_cents(text: &str) -> Vec<i64> {
        Document::from_text(text, 1.0)
            .rows()
            .flat_map(find_money)
            .map(|money| money.cents)
            .collect()
    }

    #[test]
    fn reads_every_notation_with_cents() {
        for text in [
            "1.234,56",
            "1234,56 €",
            "1 234,56",
            "Summe: 1 234,56",
            "1,234.56",
            "€1234.56",
            "***1.234,56",
        ] {
            assert_eq!(list_cents(text), [123_456], "{text}");
        }
    }

    #[test]
    fn reads_every_notation_of_whole_euros() {
        for text in ["120,-", "120,– Euro", "120,--", "120 €", "EUR 120"] {
            assert_eq!(list_cents(text), [12_000], "{text}");
        }
    }

    #[test]
    fn ignores_numbers_that_are_not_money() {
        for text in [
            "04.02.26",
            "06.10.",
            "35.2",
            "2,3",
            "2,300",
            "19,00 %",
            "-1,75 dpt",
            "K80.10",
            "§ 4 Nr. 14",
        ] {
            assert!(list_cents(text).is_empty(), "{text}");
        }
    }
}
