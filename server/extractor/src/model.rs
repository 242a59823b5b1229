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

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Category {
    Outpatient,
    Dental,
    Inpatient,
}

/// Each value is between 0 and 1. Below 0.7, the user should check the field.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize)]
pub struct Confidence {
    pub amount: f32,
    pub provider: f32,
    pub date: f32,
}
