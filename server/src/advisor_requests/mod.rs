//! A patient's messages to the independent advisor, who works outside the app.

mod mail;
mod repository;
mod routes;

use chrono::{DateTime, Utc};
pub use repository::list_advisor_requests;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::input::{FieldErrorCode, FieldResult, parse_multiline_text, parse_text},
    http::{ApiResult, FieldErrors},
};

const MAX_MESSAGE_LENGTH: usize = 2000;
const MAX_PHONE_LENGTH: usize = 30;
const MIN_PHONE_DIGIT_COUNT: usize = 6;

#[derive(Serialize, ToSchema)]
pub struct AdvisorRequest {
    pub id: Uuid,
    pub message: String,
    #[schema(required)]
    pub phone: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
struct CreateAdvisorRequest {
    id: Uuid,
    message: String,
    phone: Option<String>,
}

impl CreateAdvisorRequest {
    fn validate(self, created_at: DateTime<Utc>) -> ApiResult<AdvisorRequest> {
        let mut errors = FieldErrors::default();
        let message =
            errors.check("message", parse_multiline_text(&self.message, MAX_MESSAGE_LENGTH));
        let phone = self.phone.filter(|phone| !phone.trim().is_empty());
        let phone = errors.check_optional("phone", phone.as_deref().map(parse_phone));
        errors.into_result(AdvisorRequest { id: self.id, message, phone, created_at })
    }
}

/// Keeps the user's notation, because a person dials the number.
fn parse_phone(text: &str) -> FieldResult<String> {
    let phone = parse_text(text, MAX_PHONE_LENGTH)?;
    let digit_count = phone.chars().filter(char::is_ascii_digit).count();
    if digit_count < MIN_PHONE_DIGIT_COUNT || phone.contains(char::is_alphabetic) {
        return Err(FieldErrorCode::InvalidFormat);
    }
    Ok(phone)
}
