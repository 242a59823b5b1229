//! What every handler uses: errors, extractors, field validation and the request log.

mod error;
mod error_code;
mod extract;
mod field_errors;
pub mod openapi;
mod request_log;

pub use error::{ApiError, ApiResult, Problem};
pub use error_code::ErrorCode;
pub use extract::{Json, Path, Query};
pub use field_errors::{FieldError, FieldErrors};
pub use request_log::log_request;
