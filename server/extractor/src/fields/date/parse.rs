//! Finds dates in a row.

use chrono::{Datelike, NaiveDate};
use regex::bytes::Captures;

use crate::layout::Span;
use crate::pattern::{Pattern, parse_group};

const MONTH_NAMES: [&str; 12] = [
    "januar",
    "februar",
    "marz",
    "april",
    "mai",
    "juni",
    "juli",
    "august",
    "september",
    "oktober",
    "november",
    "dezember",
];
const OTHER_MONTH_PREFIXES: [(u32, &str); 5] =
    [(3, "mae"), (3, "mrz"), (5, "may"), (10, "oct"), (12, "dec")];

/// Where two notations match the same text, the earlier one wins.
static NOTATIONS: [Pattern; 13] = [
    Pattern::new(r"\b(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)"),
    // OCR turns dots into commas, and loses them.
    Pattern::new(r"(?<day>\d\d?) ?[.,]{1,2} ?(?<month>\d\d?) ?[.,:]{0,2} ?(?<year>(19|20)\d\d)\b"),
    Pattern::new(r"\b(?<day>\d\d)[ :]?(?<month>\d\d)[.,](?<year>(19|20)\d\d)\b"),
    Pattern::new(r"(?<day>\d\d?)[.,]{1,2}(?<month>\d\d?)[.,]{1,2}(?<year>\d\d)\b"),
    Pattern::new(r"^(?<day>\d\d)(?<month>\d\d)(?<year>20\d\d)\b"),
    Pattern::new(r"^(?<day>\d\d)(?<month>\d\d)[.,](?<year>[23]\d)\b"),
    Pattern::new(r"^(?<day>\d\d)[.,](?<month>\d\d) ?(?<year>[23]\d)\b"),
    Pattern::new(r"\b(?<day>\d\d?)\. (?<month>\d\d?)\. ?(?<year>\d\d)\b"),
    Pattern::new(r"\b(?<day>\d\d) ?[/|17-] ?(?<month>\d\d) ?[/|-] ?(?<year>(19|20)\d\d)\b"),
    Pattern::new(
        r"\b(?<day>\d\d?)[.,]?[ -]?(?<month_name>jan(uary?)?|feb(r|ruary?)?|mar(z|ch)?|maerz|mrz|apr(il)?|ma[iy]|jun[ie]?|jul[iy]?
        |aug(ust)?|sep(t|tember)?|o[kc]t(ober)?|nov(ember)?|de[zc](ember)?)(\.?[ -]?(?<year>(19|20)\d\d|2[4-9]|3\d))?\b",
    ),
    Pattern::new(r"\b(?<day>\d\d?)[.,] ?(?<month_name>[a-z]{4,10}) (?<year>20\d\d)\b"),
    Pattern::new(r"\b(?<month_name>[a-z]{3,9})\.? (?<day>\d\d?), (?<year>20\d\d)\b"),
    Pattern::new(r"\b(?<day>\d\d?)\.(?<month>\d\d?)\.\B"),
];
/// The days that share a later date's month, as in "3., 10. und 17. März" or "23.-26.03.2026".
static LEADING_DAYS: Pattern =
    Pattern::new(r"(^|[^\d.,])(?<day>\d\d?)\.(, ?\d\d?\.)* ?(-|/|,|bis( zum)?|und|u\.) ?$");
static CODE_BEFORE: Pattern = Pattern::new(r"\d$|\d[.,]$|\b(nr|nummer|ziffer|gebuh)\.?:? ?$");

#[derive(Clone, Copy)]
pub struct PrintedDate<'a> {
    pub span: Span<'a>,
    day: u32,
    month: u32,
    year: Option<u32>,
}

impl PrintedDate<'_> {
    pub fn has_year(&self) -> bool {
        self.year.is_some()
    }

    /// A missing year or century is the last one that does not put the date long after `reference`.
    pub fn resolve_near(&self, reference: NaiveDate) -> Option<NaiveDate> {
        let create_date = |year: i32| NaiveDate::from_ymd_opt(year, self.month, self.day);
        let (years, max_days_ahead) = match self.year.map(u32::cast_signed) {
            Some(year @ 100..) => return create_date(year),
            Some(year) => (vec![2000 + year, 1900 + year], 730),
            None => (vec![reference.year() + 1, reference.year(), reference.year() - 1], 90),
        };
        years
            .into_iter()
            .filter_map(create_date)
            .find(|&date| (date - reference).num_days() <= max_days_ahead)
    }
}

/// Returns the dates of `row` from left to right.
pub fn find_dates(row: Span<'_>) -> Vec<PrintedDate<'_>> {
    let mut is_taken = vec![false; row.folded().len()];
    let mut dates = Vec::new();
    for captures in NOTATIONS.iter().flat_map(|notation| notation.find_captures(row.folded())) {
        let range = captures.get_match().range();
        if is_taken[range.clone()].contains(&true) {
            continue;
        }
        if let Some(date) = parse_date(row.slice(range.clone()), &captures) {
            dates.push((range.start, date));
            is_taken[range].fill(true);
        }
    }
    dates.sort_by_key(|(start, _)| *start);
    dates.into_iter().map(|(_, date)| extend_to_first_day(date)).collect()
}

fn parse_date<'a>(span: Span<'a>, captures: &Captures) -> Option<PrintedDate<'a>> {
    let day = parse_group(captures, "day")?;
    let month = parse_group(captures, "month")
        .or_else(|| parse_month_name(captures.name("month_name")?.as_bytes()))?;
    let is_valid = (1..=31).contains(&day)
        && (1..=12).contains(&month)
        && !CODE_BEFORE.is_match(span.cell_prefix().folded());
    is_valid.then_some(PrintedDate { span, day, month, year: parse_group(captures, "year") })
}

/// Accepts an abbreviation, or a misread letter that leaves only one month possible.
fn parse_month_name(name: &[u8]) -> Option<u32> {
    let name = str::from_utf8(name).ok()?;
    let months = (1..).zip(MONTH_NAMES);
    let mut spellings = months.clone().chain(OTHER_MONTH_PREFIXES);
    if let Some((month, _)) = spellings.find(|(_, spelling)| name.starts_with(&spelling[..3])) {
        return Some(month);
    }
    let mut similar = months.filter(|(_, month_name)| strsim::levenshtein(name, month_name) == 1);
    let (month, _) = similar.next()?;
    similar.next().is_none().then_some(month)
}

fn extend_to_first_day(date: PrintedDate<'_>) -> PrintedDate<'_> {
    let prefix = date.span.cell_prefix();
    let first_day = LEADING_DAYS.find_captures(prefix.folded()).next().and_then(|captures| {
        let day = parse_group(&captures, "day").filter(|day| (1..date.day).contains(day))?;
        let span = prefix.slice(captures.name("day")?.range()).extend_to(date.span);
        Some(PrintedDate { span, day, ..date })
    });
    first_day.unwrap_or(date)
}
