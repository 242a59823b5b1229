//! Rule tables. Their patterns match folded text (see `layout::fold_text`).

use std::sync::OnceLock;

use regex::bytes::Regex;

use crate::pattern::compile_regex;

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
