use axum::{
    http::header::CONTENT_TYPE,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{ErrorCode, FieldError};
use crate::{domain::input::FieldErrorCode, infrastructure::database};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("request refused with code {0:?}")]
    Refused(ErrorCode),
    #[error("invalid fields: {0:?}")]
    InvalidFields(Vec<FieldError>),
    #[error("database: {0}")]
    Database(#[from] sqlx::Error),
    #[error("storage: {0}")]
    Storage(#[from] object_store::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

/// An error response as defined by RFC 9457.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    title: &'static str,
    status: u16,
    code: ErrorCode,
    /// Empty unless `code` is `validation_failed`.
    errors: Vec<FieldError>,
}

impl ApiError {
    pub fn from_field(field: &str, code: FieldErrorCode) -> Self {
        Self::InvalidFields(vec![FieldError { field: field.to_owned(), code }])
    }

    pub fn log_server_error(&self) {
        if self.code().status().is_server_error() {
            tracing::error!(error = %self, "request failed");
        }
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::Refused(code) => *code,
            Self::InvalidFields(_) => ErrorCode::ValidationFailed,
            Self::Database(error) if database::is_outage(error) => ErrorCode::ServiceUnavailable,
            Self::Storage(_) => ErrorCode::ServiceUnavailable,
            Self::Database(_) | Self::Internal(_) => ErrorCode::InternalError,
        }
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self::Refused(code)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let code = self.code();
        let status = code.status();
        self.log_server_error();
        let problem = Problem {
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            errors: match self {
                Self::InvalidFields(errors) => errors,
                _ => Vec::new(),
            },
        };
        (status, [(CONTENT_TYPE, "application/problem+json")], axum::Json(problem)).into_response()
    }
}
