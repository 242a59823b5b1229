use serde::Serialize;
use utoipa::ToSchema;

use super::{ApiError, ApiResult};
use crate::domain::input::{FieldErrorCode, FieldResult};

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct FieldError {
    /// The path in the request, such as `iban` or `sub_limits.0.cap_eur`.
    pub field: String,
    pub code: FieldErrorCode,
}

/// Collects the errors of all fields, so that one response names them together.
#[derive(Default)]
#[must_use]
pub struct FieldErrors(Vec<FieldError>);

impl FieldErrors {
    pub fn add(&mut self, field: &str, code: FieldErrorCode) {
        self.0.push(FieldError { field: field.to_owned(), code });
    }

    /// Returns the parsed value. After an error it returns a default, which
    /// [`Self::into_result`] discards.
    pub fn check<T: Default>(&mut self, field: &str, result: FieldResult<T>) -> T {
        self.check_optional(field, Some(result)).unwrap_or_default()
    }

    /// Like [`Self::check`], for a field that may be absent.
    pub fn check_optional<T>(&mut self, field: &str, result: Option<FieldResult<T>>) -> Option<T> {
        result?.inspect_err(|&code| self.add(field, code)).ok()
    }

    /// Returns `value` when no field has an error.
    pub fn into_result<T>(self, value: T) -> ApiResult<T> {
        if self.0.is_empty() { Ok(value) } else { Err(ApiError::InvalidFields(self.0)) }
    }
}
