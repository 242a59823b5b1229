//! The account's profile and its consent to the processing of health data.

mod changes;
mod repository;
mod routes;

use chrono::{DateTime, NaiveDate, Utc};
pub use repository::{
    NewProfile, assign_referral_code, find_or_create_profile, get_profile, is_account_active,
    require_consent,
};
pub use routes::build_router;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{Language, Role};

/// The version of the consent text that the app shows. Raise it when that text changes.
const CONSENT_VERSION: &str = "1";

#[derive(Serialize, ToSchema)]
pub struct Profile {
    pub id: Uuid,
    pub role: Role,
    pub email: String,
    #[schema(required)]
    pub name: Option<String>,
    #[schema(required)]
    pub birth_date: Option<NaiveDate>,
    #[schema(required)]
    pub iban: Option<String>,
    #[schema(required)]
    pub practice_name: Option<String>,
    #[schema(required)]
    pub referral_code: Option<String>,
    #[schema(required)]
    pub referred_by_code: Option<String>,
    pub biometric_on: bool,
    pub language: Language,
    pub health_data_consent: bool,
    pub onboarding_complete: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub deletion_requested_at: Option<DateTime<Utc>>,
}

impl Profile {
    /// Whether the profile has every field that its role requires.
    fn has_required_fields(&self) -> bool {
        let has_role_fields = match self.role {
            Role::Patient => self.birth_date.is_some() && self.health_data_consent,
            Role::Practice => self.practice_name.is_some(),
            Role::Midwife => self.practice_name.is_some() && self.iban.is_some(),
        };
        self.name.is_some() && has_role_fields
    }
}
