//! The provider: the practice or the practitioner who treated.

mod evidence;
mod names;
mod roles;
mod runs;
#[cfg(test)]
mod tests;
mod vocabulary;

use std::collections::BTreeSet;

use self::evidence::{Evidence, IssuerFacts};
use self::names::{Name, find_names, split_words};
use self::roles::{Role, find_role};
use super::{Certainty, Finding, sum_weights};
use crate::KnownPerson;
use crate::girocode::GiroCode;
use crate::layout::{Document, fold_text};

/// Far more than five pages hold. It bounds the quadratic comparison of names.
const MAX_NAME_COUNT: usize = 1000;
const MIN_SCORE: f32 = 2.5;
const MIN_CONFIDENT_SCORE: f32 = 5.0;
const CERTAIN_SCORE: f32 = 10.0;
const MIN_OCR_CONFIDENCE: f32 = 0.7;

/// One mention of a name.
struct Candidate<'a> {
    name: &'a Name<'a>,
    evidence: Vec<Evidence>,
}

pub fn find_provider(
    document: &Document,
    giro_code: Option<&GiroCode>,
    known_persons: &[KnownPerson],
) -> Option<Finding<String>> {
    let facts = IssuerFacts::new(document, giro_code);
    let names = find_names(document, facts.heading_size);
    let mentions: Vec<(&Name, Option<Role>)> =
        names.iter().take(MAX_NAME_COUNT).map(|name| (name, find_role(name))).collect();
    let candidates: Vec<Candidate> = mentions
        .iter()
        .filter(|(_, role)| matches!(role, None | Some(Role::Practitioner | Role::Owner)))
        .map(|&(name, role)| Candidate { name, evidence: facts.collect_evidence(name, role) })
        .filter(|Candidate { name, evidence }| {
            !evidence.is_empty()
                && !is_known_person(name, known_persons)
                && !is_excluded_elsewhere(name, &mentions)
        })
        .collect();

    let (_, score, best) = candidates
        .iter()
        .rev()
        .map(|candidate| {
            let score = candidate.compute_score(&candidates, &facts);
            (dampen_score(score) + candidate.rate_spelling(&candidates), score, candidate)
        })
        .filter(|(_, score, candidate)| {
            *score > MIN_SCORE || (*score == MIN_SCORE && candidate.is_complete())
        })
        .max_by(|a, b| a.0.total_cmp(&b.0))?;
    Some(Finding {
        value: best.name.shorten_titles(),
        certainty: best.rate_certainty(score, &candidates),
    })
}

impl Candidate<'_> {
    /// Adds up the evidence of every mention of the same person or business, each kind once.
    fn compute_score(&self, candidates: &[Self], facts: &IssuerFacts) -> f32 {
        let evidence: BTreeSet<Evidence> = candidates
            .iter()
            .filter(|other| {
                self.name.shares_last_word(other.name)
                    || other.name.is_covered_by(&self.name.proper_words)
            })
            .flat_map(|other| other.evidence.iter().copied())
            .collect();
        facts.weigh_evidence(&evidence)
    }

    /// Ranks the mentions of one person or business by how complete and how legible the name is there.
    fn rate_spelling(&self, candidates: &[Self]) -> f32 {
        let text = &self.name.text;
        let has_mixed_case = text.contains(char::is_uppercase) && text.contains(char::is_lowercase);
        let qualities = [
            (3.0, self.is_complete()),
            (2.0, !self.is_complete() && self.is_brand()),
            (1.2, self.is_practice_name()),
            (1.0, has_mixed_case),
            (-3.0, self.has_stray_character()),
            (1.6, self.is_read_twice(candidates)),
        ];
        0.45 * self.evidence.len() as f32
            + 9.0 * self.name.confidence.min(0.92)
            + sum_weights(qualities)
    }

    fn rate_certainty(&self, score: f32, candidates: &[Self]) -> Certainty {
        // One word is a whole name only as a brand that recurs.
        let is_whole_name =
            self.is_complete() || (self.is_read_twice(candidates) && score >= CERTAIN_SCORE);
        let names_other_doctor = candidates.iter().any(|other| {
            other.evidence == [Evidence::Title] && !self.name.shares_last_word(other.name)
        });
        let may_bill_for_doctor =
            names_other_doctor && !self.name.has_title && !self.name.has_health_term;
        if score < MIN_CONFIDENT_SCORE || !is_whole_name || may_bill_for_doctor {
            Certainty::Ambiguous
        } else if self.name.span.is_exact() || self.is_read_twice(candidates) {
            Certainty::Confirmed
        } else if self.name.confidence >= MIN_OCR_CONFIDENCE && !self.has_stray_character() {
            Certainty::Likely
        } else {
            Certainty::PossiblyMisread
        }
    }

    /// A first and a last name, or a name with the kind of practice.
    fn is_complete(&self) -> bool {
        let name = self.name;
        let has_two_parts = name.proper_words.iter().filter(|word| word.len() > 2).count() >= 2
            || (name.has_health_term && split_words(&name.folded).count() >= 2);
        has_two_parts && !name.is_slogan
    }

    /// It is less likely than a person's name to have a letter that Tesseract's German data lacks.
    fn is_practice_name(&self) -> bool {
        self.is_complete()
            && self.name.has_health_term
            && !self.name.has_title
            && self.evidence.len() >= 3
    }

    /// A logo of one word that the web address repeats.
    fn is_brand(&self) -> bool {
        self.name.span.cell().words().count() == 1
            && [Evidence::Letterhead, Evidence::WebAddress]
                .iter()
                .all(|evidence| self.evidence.contains(evidence))
    }

    /// Tesseract writes a symbol where its German data lacks a letter, as in "Wi$niewski".
    fn has_stray_character(&self) -> bool {
        self.name.text.contains(|character: char| {
            !character.is_alphanumeric() && !" .,-&'’/+".contains(character)
        })
    }

    fn is_read_twice(&self, candidates: &[Self]) -> bool {
        candidates.iter().filter(|other| other.name.proper_words == self.name.proper_words).count()
            >= 2
    }
}

/// A practice and its practitioner can both be certain. The more legible name then wins.
fn dampen_score(score: f32) -> f32 {
    score.min(CERTAIN_SCORE) + 0.15 * (score - CERTAIN_SCORE).max(0.0)
}

/// A practice that merely shares the patient's surname stays a candidate.
fn is_known_person(name: &Name, known_persons: &[KnownPerson]) -> bool {
    let is_named_after_surname = name.has_health_term && name.proper_words.len() == 1;
    !is_named_after_surname
        && known_persons.iter().any(|person| {
            let folded = fold_text(&person.name);
            let words: Vec<&str> = split_words(&folded).collect();
            // The invoice may print a middle name that the account lacks.
            let has_all_words =
                words.len() >= 2 && words.iter().all(|word| name.proper_words.contains(word));
            name.is_covered_by(&words) || has_all_words
        })
}

/// Whether another mention shows `name` to be the patient's or the agency's.
fn is_excluded_elsewhere(name: &Name, mentions: &[(&Name, Option<Role>)]) -> bool {
    mentions.iter().any(|(other, role)| {
        let is_excluded = match role {
            Some(Role::Patient) => !name.has_health_term && (other.has_title || !name.has_title),
            Some(Role::Agency) => {
                !name.has_title && (name.word_count == 1 || !name.has_health_term)
            }
            _ => false,
        };
        is_excluded && name.is_covered_by(&other.proper_words)
    })
}
