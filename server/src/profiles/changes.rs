use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;

use crate::{
    domain::{
        Language, Role,
        input::{FieldErrorCode, MAX_NAME_LENGTH, check_past_date, parse_iban, parse_text},
    },
    http::{ApiResult, FieldErrors},
};

/// An absent field keeps its value. The email address and the role cannot be changed.
#[derive(Deserialize, ToSchema)]
pub struct ProfileChanges {
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub birth_date: Option<NaiveDate>,
    /// Null removes the IBAN, except from a midwife, whose commissions are paid to it.
    #[serde(default, with = "double_option")]
    pub iban: Option<Option<String>>,
    #[schema(nullable = false)]
    pub practice_name: Option<String>,
    #[schema(nullable = false)]
    pub referred_by_code: Option<String>,
    #[schema(nullable = false)]
    pub biometric_on: Option<bool>,
    #[schema(nullable = false)]
    pub language: Option<Language>,
    /// True records consent and false withdraws it.
    #[schema(nullable = false)]
    pub health_data_consent: Option<bool>,
}

impl ProfileChanges {
    pub fn validate(self, role: Role, today: NaiveDate) -> ApiResult<Self> {
        let parse_name = |text: String| parse_text(&text, MAX_NAME_LENGTH);
        let mut errors = FieldErrors::default();
        let name = errors.check_optional("name", self.name.map(parse_name));
        let birth_date = errors
            .check_optional("birth_date", self.birth_date.map(|date| check_past_date(date, today)));
        if role == Role::Midwife && self.iban == Some(None) {
            errors.add("iban", FieldErrorCode::Required);
        }
        let iban =
            self.iban.map(|iban| errors.check_optional("iban", iban.as_deref().map(parse_iban)));
        let practice_name =
            errors.check_optional("practice_name", self.practice_name.map(parse_name));
        errors.into_result(Self { name, birth_date, iban, practice_name, ..self })
    }
}
