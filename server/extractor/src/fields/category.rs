//! The category: dental, inpatient, or else outpatient.

use super::rules::RuleTable;
use crate::Category;
use crate::layout::{Document, Span};

/// One passing mention, such as a referral by a dentist, stays below this.
const MIN_SCORE: u32 = 3;

/// Every matching rule adds its weight to its category, once.
#[rustfmt::skip]
static RULES: RuleTable<(Category, u32)> = RuleTable::new(&[
    ((Category::Dental, 3), r"\bgoz\b|\bbema\b|festzuschuss|heil- und kostenplan", "nach GOZ"),
    ((Category::Dental, 3), r"zahn(reinigung|ersatz)|wurzelkanal|parodont|bracket|komposit|aligner|bleaching", "Professionelle Zahnreinigung"),
    ((Category::Dental, 2), r"zahn(arzt|medizin|heilkunde|klinik|zentrum)|kieferorthopad|oralchirurg|\bkfo\b", "Zahnarztpraxis"),
    ((Category::Dental, 1), r"\bdent\b|dental|zahntechn", "Dr. med. dent."),
    ((Category::Dental, 1), r"\bzahne?\b|\bregion?\b|krone|fullung|prophylaxe|implantat|\bpzr\b", "Vollkrone"),
    ((Category::Inpatient, 3), r"wahlleistung|wahlarzt|bett-?zimmer|familienzimmer|\bdrg\b|fallpauschale|pflegesatz|belegarzt", "Zweibettzimmer"),
    ((Category::Inpatient, 3), r"stationar|krankenhausaufenthalt", "stationärer Aufenthalt"),
    ((Category::Inpatient, 2), r"\b6 ?a (abs\S* \d )?goa|entlass|verweildauer", "Minderung nach § 6a GOÄ"),
    ((Category::Inpatient, 1), r"\bvisite|\bstation\b|\baufnahme", "Visite"),
    ((Category::Outpatient, 4), r"\bambulant", "ambulante Operation"),
    ((Category::Outpatient, 4), r"heilprakt|\bgebuh\b|osteopath|physiotherap|krankengymnastik|logopad|hebamme|\bpzn\b", "Heilpraktikerin"),
]);

pub fn find_category(document: &Document) -> Category {
    let text = document.rows().map(Span::folded).collect::<Vec<_>>().join("\n");
    let matches: Vec<(Category, u32)> = RULES.find_all(&text).collect();
    let compute_score = |category: &Category| -> u32 {
        matches.iter().filter(|(matched, _)| matched == category).map(|(_, weight)| weight).sum()
    };
    [Category::Outpatient, Category::Inpatient, Category::Dental]
        .into_iter()
        .filter(|category| compute_score(category) >= MIN_SCORE)
        .max_by_key(compute_score)
        .unwrap_or(Category::Outpatient)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn categorize_text(text: &str) -> Category {
        find_category(&Document::from_text(text, 1.0))
    }

    #[test]
    fn each_rule_matches_its_example() {
        for (expected, example) in RULES.list_examples() {
            assert_eq!(RULES.find_first(&example), Some(expected), "{example}");
        }
    }

    #[test]
    fn a_dental_fee_schedule_is_dental() {
        assert_eq!(categorize_text("Leistungen nach GOZ"), Category::Dental);
    }

    #[test]
    fn a_hospital_stay_is_inpatient() {
        assert_eq!(categorize_text("Wahlleistung Unterkunft"), Category::Inpatient);
    }

    #[test]
    fn a_referral_by_a_dentist_stays_outpatient() {
        assert_eq!(
            categorize_text("Physiotherapie Lenz\nVerordnung: Zahnarzt Dr. med. dent. Abel"),
            Category::Outpatient
        );
    }
}
