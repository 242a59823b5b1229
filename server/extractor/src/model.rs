use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;

#[derive(Clone, Debug)]
pub struct ExtractionContext {
    /// No later date is returned as the service date.
    pub today: NaiveDate,
    /// Their names are never the provider, and their birth dates never the service date.
    pub known_persons: Vec<KnownPerson>,
}

#[derive(Clone, Debug)]
pub struct KnownPerson {
    pub name: String,
    pub birth_date: Option<NaiveDate>,
}

/// A field that was not found is `None` and has a confidence of 0.
#[derive(Clone, Debug, Default, PartialEq, Serialize)]
pub struct ExtractedFields {
    pub amount_eur: Option<Decimal>,
    pub provider_name: Option<String>,
    pub service_date: Option<NaiveDate>,
    pub category: Option<Category>,
    pub confidence: Confidence,
}

impl ExtractedFields {
    /// A doubtful provider counts as missing, since the real one may be in a logo or a stamp.
    pub(crate) fn is_complete(&self) -> bool {
        self.amount_eur.is_some()
            && self.service_date.is_some()
            && self.confidence.provider >= Confidence::REVIEW_THRESHOLD
    }

    pub(crate) fn fill_missing(&mut self, other: Self) {
        if self.amount_eur.is_none() {
            self.amount_eur = other.amount_eur;
            self.confidence.amount = other.confidence.amount;
        }
        let is_clearer = self.confidence.provider < Confidence::REVIEW_THRESHOLD
            && other.confidence.provider >= Confidence::REVIEW_THRESHOLD;
        if self.provider_name.is_none() || is_clearer {
            self.provider_name = other.provider_name;
            self.confidence.provider = other.confidence.provider;
        }
        if self.service_date.is_none() {
            self.service_date = other.service_date;
            self.confidence.date = other.confidence.date;
        }
        self.category = self.category.or(other.category);
    }
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Category {
    Outpatient,
    Dental,
    Inpatient,
}

/// Each value is between 0 and 1.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize)]
pub struct Confidence {
    pub amount: f32,
    pub provider: f32,
    pub date: f32,
}

impl Confidence {
    /// The user is asked to check a field whose confidence is below this.
    pub const REVIEW_THRESHOLD: f32 = 0.7;

    pub fn needs_review(&self) -> bool {
        self.amount.min(self.provider).min(self.date) < Self::REVIEW_THRESHOLD
    }
}
