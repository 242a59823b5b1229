//! The service date: the earliest treatment date, or else the invoice date.

mod parse;
mod roles;
#[cfg(test)]
mod tests;

use chrono::{Datelike, NaiveDate};

use self::roles::{Mention, Role, TIME, find_mentions};
use super::money::{has_price, is_line_item};
use super::{Certainty, Finding, PRESCRIPTION_FORM};
use crate::ExtractionContext;
use crate::layout::{Document, Span};
use crate::pattern::Pattern;

/// A date further than this from the invoice's other dates is a birth date or a misreading.
const MAX_DISTANCE_DAYS: i64 = 550;
/// A treatment date with no other date this soon after it is suspicious.
const MAX_USUAL_GAP_DAYS: i64 = 100;
const MIN_OCR_CONFIDENCE: f32 = 0.7;

static SERVICE_DATE_LABEL: Pattern = Pattern::new(
    r"(leistungs|behandlungs|liefer)(datum|tag|zeitraum)|behandlung (am|vom)|termine?:|aufnahme|^(datum|tag)\t.*\t",
);
static SAME_AS_INVOICE_DATE: Pattern = Pattern::new(
    r"(entspricht|gleich|=|\bist).{0,12}(rechnungs|leistungs|liefer|beleg|abgabe)datum",
);

#[derive(Clone, Copy)]
struct Candidate<'a> {
    date: NaiveDate,
    role: Role,
    /// Equal to a known or a printed birth date.
    is_birth_date: bool,
    span: Span<'a>,
}

pub fn find_service_date(
    document: &Document,
    context: &ExtractionContext,
) -> Option<Finding<NaiveDate>> {
    let (candidates, birth_dates): (Vec<_>, Vec<_>) =
        list_candidates(&find_mentions(document), context)
            .into_iter()
            .partition(|candidate| !candidate.is_birth_date);
    let mut finding = choose_date(&candidates, document, context)?;
    // A birth date is never chosen, although a delivery is treated on that day.
    if birth_dates
        .iter()
        .any(|birth| matches!(birth.role, Role::Service | Role::Item) && birth.date < finding.value)
    {
        finding.certainty = Certainty::Ambiguous;
    }
    Some(finding)
}

fn choose_date(
    candidates: &[Candidate],
    document: &Document,
    context: &ExtractionContext,
) -> Option<Finding<NaiveDate>> {
    let select_past = |roles: &'static [Role]| {
        candidates
            .iter()
            .filter(|candidate| roles.contains(&candidate.role) && candidate.date <= context.today)
    };
    let periods =
        select_past(&[Role::Period]).filter(|period| starts_treatment(period, candidates));
    // The date beside the drugs on a prescription is the day that it was written.
    let is_prescription = PRESCRIPTION_FORM.occurs_in(document);
    let items = select_past(&[Role::Item]).filter(|_| !is_prescription);
    let treatments = select_past(&[Role::Service]).chain(items).chain(periods);
    if let Some(earliest) = treatments.min_by_key(|candidate| candidate.date) {
        return Some(Finding {
            value: earliest.date,
            certainty: rate_treatment_date(earliest, candidates),
        });
    }
    let invoice_date = select_past(&[Role::Invoice]).chain(select_past(&[Role::Payment])).next();
    let is_service_day = SAME_AS_INVOICE_DATE.occurs_in(document);
    let other_dates = select_past(&[Role::Invoice, Role::Unknown]).filter(|candidate| {
        invoice_date.is_none()
            || (!is_service_day && candidate.span.confidence() >= MIN_OCR_CONFIDENCE)
    });
    let fallback =
        invoice_date.into_iter().chain(other_dates).min_by_key(|candidate| candidate.date)?;
    Some(Finding {
        value: fallback.date,
        certainty: rate_fallback_date(fallback, candidates, document),
    })
}

/// Resolves the mentions, and drops the dates far from all others.
fn list_candidates<'a>(
    mentions: &[Mention<'a>],
    context: &ExtractionContext,
) -> Vec<Candidate<'a>> {
    let mut birth_dates: Vec<NaiveDate> =
        context.known_persons.iter().filter_map(|person| person.birth_date).collect();
    let mut full_dates = Vec::new();
    for mention in mentions.iter().filter(|mention| mention.date.has_year()) {
        let dates = if mention.role == Role::Birth { &mut birth_dates } else { &mut full_dates };
        dates.extend(mention.date.resolve_near(context.today));
    }
    full_dates.retain(|date| {
        !birth_dates.contains(date) && (*date - context.today).num_days() < MAX_USUAL_GAP_DAYS
    });
    // The date with the most others near it stands for the time of the invoice.
    let count_near = |date: NaiveDate| {
        full_dates
            .iter()
            .filter(|&&other| (other - date).num_days().abs() < MAX_USUAL_GAP_DAYS)
            .count()
    };
    let Some(reference) = full_dates.iter().copied().max_by_key(|&date| (count_near(date), date))
    else {
        return Vec::new();
    };
    mentions
        .iter()
        .filter_map(|&Mention { date, role }| {
            let (span, date) = (date.span, date.resolve_near(reference)?);
            Some(Candidate { date, role, is_birth_date: birth_dates.contains(&date), span })
        })
        .filter(|candidate| (candidate.date - reference).num_days().abs() < MAX_DISTANCE_DAYS)
        .collect()
}

/// A calendar month or quarter, or a course that began long ago, gives way to a dated treatment.
fn starts_treatment(period: &Candidate, candidates: &[Candidate]) -> bool {
    let treatments =
        candidates.iter().filter(|other| matches!(other.role, Role::Service | Role::Item));
    let first_date = treatments.map(|treatment| treatment.date).min();
    first_date.is_none_or(|date| {
        period.date.day() != 1 && (date - period.date).num_days() < MAX_USUAL_GAP_DAYS
    })
}

fn rate_treatment_date(earliest: &Candidate, candidates: &[Candidate]) -> Certainty {
    let first_item = candidates.iter().find(|other| other.role == Role::Item);
    // A date in a row of its own may head the priced rows below it.
    let is_priced = |date: Span| {
        is_line_item(date)
            || date.rows_below().take(1).chain(date.rows_above().take(1)).any(is_line_item)
    };
    let items = candidates
        .iter()
        .filter(|other| matches!(other.role, Role::Item | Role::Service) && is_priced(other.span));
    let precedes_items = items.map(|item| item.date).min().is_some_and(|date| date > earliest.date);
    let has_earlier_date = candidates.iter().any(|other| {
        matches!(other.role, Role::Unknown | Role::Invoice) && other.date < earliest.date
    });
    if precedes_items || has_earlier_date {
        return Certainty::Ambiguous;
    }
    let is_labelled =
        candidates.iter().any(|other| other.role == Role::Service && other.date == earliest.date);
    // Line items are listed by date, so the first one should carry the earliest.
    let breaks_item_order = first_item
        .is_some_and(|first| first.date != earliest.date || follows_undated_item(first.span));
    if !earliest.span.is_exact() && !is_labelled && breaks_item_order {
        return Certainty::PossiblyMisread;
    }
    rate_reading(earliest, candidates)
}

fn follows_undated_item(date: Span) -> bool {
    let is_table_header = |row: &Span| row.cells().count() >= 3 && !has_price(*row);
    date.rows_above().take(3).take_while(|row| !is_table_header(row)).any(is_line_item)
}

fn rate_fallback_date(
    fallback: &Candidate,
    candidates: &[Candidate],
    document: &Document,
) -> Certainty {
    let has_alternative = candidates.iter().any(|other| match other.role {
        Role::Unrelated | Role::Payment => other.date < fallback.date,
        _ => other.date != fallback.date,
    });
    // Only a till receipt, which prints the time, is known to have no other date.
    let may_have_unread_date = !fallback.span.is_exact() && !TIME.occurs_in(document);
    let may_have_other_date =
        has_alternative || may_have_unread_date || SERVICE_DATE_LABEL.occurs_in(document);
    if may_have_other_date && !SAME_AS_INVOICE_DATE.occurs_in(document) {
        return Certainty::Ambiguous;
    }
    rate_reading(fallback, candidates)
}

fn rate_reading(chosen: &Candidate, candidates: &[Candidate]) -> Certainty {
    let is_repeated = candidates.iter().filter(|other| other.date == chosen.date).count() >= 2;
    if chosen.span.is_exact() || is_repeated {
        return Certainty::Confirmed;
    }
    let gap_days = candidates
        .iter()
        .map(|other| (other.date - chosen.date).num_days())
        .filter(|&days| days > 0)
        .min();
    let is_isolated = gap_days.is_some_and(|days| days > MAX_USUAL_GAP_DAYS);
    if is_isolated || chosen.span.confidence() < MIN_OCR_CONFIDENCE {
        Certainty::PossiblyMisread
    } else {
        Certainty::Likely
    }
}
