//! Regular expressions over ASCII text.

use std::ops::Range;
use std::sync::OnceLock;

use regex::bytes::{Captures, Regex, RegexBuilder};

use crate::layout::Document;

/// A regular expression that is compiled on first use.
pub struct Pattern {
    source: &'static str,
    regex: OnceLock<Regex>,
}

impl Pattern {
    pub const fn new(source: &'static str) -> Self {
        Self { source, regex: OnceLock::new() }
    }

    pub fn is_match(&self, text: &str) -> bool {
        self.regex().is_match(text.as_bytes())
    }

    pub fn occurs_in(&self, document: &Document) -> bool {
        document.rows().any(|row| self.is_match(row.folded()))
    }

    pub fn find_ranges(&self, text: &str) -> impl Iterator<Item = Range<usize>> {
        self.regex().find_iter(text.as_bytes()).map(|found| found.range())
    }

    pub fn find_captures<'a>(&self, text: &'a str) -> impl Iterator<Item = Captures<'a>> {
        self.regex().captures_iter(text.as_bytes())
    }

    pub fn remove_matches(&self, text: &str) -> String {
        String::from_utf8_lossy(&self.regex().replace_all(text.as_bytes(), b" ")).into_owned()
    }

    fn regex(&self) -> &Regex {
        self.regex.get_or_init(|| compile_regex(self.source))
    }
}

/// A long pattern may span lines. ASCII mode compiles many times faster than Unicode mode.
pub fn compile_regex(source: &str) -> Regex {
    let mut lines = source.lines();
    let joined: String = lines.next().into_iter().chain(lines.map(str::trim_start)).collect();
    RegexBuilder::new(&joined)
        .unicode(false)
        .build()
        .expect("the pattern is a valid regular expression")
}

/// The number that the digits of the group `name` spell, if the group matched any.
pub fn parse_group(captures: &Captures, name: &str) -> Option<u32> {
    let digits = captures.name(name)?.as_bytes().iter().copied().filter(u8::is_ascii_digit);
    digits.map(char::from).collect::<String>().parse().ok()
}
