//! The patient's statutory insurer and participation in its bonus program.

mod repository;
mod routes;

use chrono::{DateTime, Utc};
pub use repository::find_bonus_program;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    domain::{
        Money,
        input::{FieldErrorCode, MAX_NAME_LENGTH, normalize_code, parse_text},
    },
    http::{ApiResult, FieldErrors},
};

const MAX_MEMBER_NO_LENGTH: usize = 30;
const MAX_START_BONUS: Money = Money::from_euros(10_000);

#[derive(Serialize, ToSchema)]
pub struct BonusProgram {
    insurer_name: String,
    #[schema(required)]
    member_no: Option<String>,
    active: bool,
    #[schema(required)]
    start_bonus_eur: Option<Money>,
    #[schema(required)]
    activated_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
struct BonusProgramRequest {
    insurer_name: String,
    /// Required when `active` is true.
    member_no: Option<String>,
    active: bool,
    start_bonus_eur: Option<Money>,
}

impl BonusProgramRequest {
    fn validate(self) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        let insurer_name =
            errors.check("insurer_name", parse_text(&self.insurer_name, MAX_NAME_LENGTH));
        let member_no = normalize_code(&self.member_no.unwrap_or_default());
        let member_no = (self.active || !member_no.is_empty())
            .then(|| errors.check("member_no", parse_text(&member_no, MAX_MEMBER_NO_LENGTH)));
        if self
            .start_bonus_eur
            .is_some_and(|amount| amount < Money::ZERO || amount > MAX_START_BONUS)
        {
            errors.add("start_bonus_eur", FieldErrorCode::AmountOutOfRange);
        }
        errors.into_result(Self { insurer_name, member_no, ..self })
    }
}
