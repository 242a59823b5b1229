//! Patterns and rule tables. All of them match folded text (see `layout::fold_text`).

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

/// An outcome, the pattern that selects it, and an example as printed. Tests check each example.
pub type Rule<T> = (T, &'static str, &'static str);

pub struct RuleTable<T: 'static> {
    rules: &'static [Rule<T>],
    regexes: OnceLock<Vec<Regex>>,
}

impl<T: Copy> RuleTable<T> {
    pub const fn new(rules: &'static [Rule<T>]) -> Self {
        Self { rules, regexes: OnceLock::new() }
    }

    /// The outcomes of all matching rules, in table order.
    pub fn find_all(&self, text: &str) -> impl Iterator<Item = T> {
        self.entries()
            .filter(|(_, regex)| regex.is_match(text.as_bytes()))
            .map(|(outcome, _)| outcome)
    }

    pub fn find_first(&self, text: &str) -> Option<T> {
        self.find_all(text).next()
    }

    /// The outcome of the match that ends last, with the text after it. Table order breaks ties.
    pub fn find_last<'a>(&self, text: &'a str) -> Option<(T, &'a str)> {
        self.entries()
            .filter_map(|(outcome, regex)| {
                Some((outcome, &text[regex.find_iter(text.as_bytes()).last()?.end()..]))
            })
            .min_by_key(|(_, rest)| rest.len())
    }

    /// Each rule's outcome and folded example. Panics if a pattern misses its own example.
    #[cfg(test)]
    pub fn list_examples(&self) -> impl Iterator<Item = (T, String)> {
        self.rules.iter().map(|&(outcome, source, example)| {
            let folded = crate::layout::fold_text(example);
            assert!(
                compile_regex(source).is_match(folded.as_bytes()),
                "{source} does not match {example}"
            );
            (outcome, folded)
        })
    }

    fn entries(&self) -> impl Iterator<Item = (T, &Regex)> {
        let regexes = self.regexes.get_or_init(|| {
            self.rules.iter().map(|(_, source, _)| compile_regex(source)).collect()
        });
        self.rules.iter().map(|&(outcome, _, _)| outcome).zip(regexes)
    }
}

/// A long pattern may span lines. ASCII mode compiles many times faster than Unicode mode.
fn compile_regex(source: &str) -> Regex {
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
