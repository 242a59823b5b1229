//! What every handler uses: errors, extractors and field validation.

mod error;
mod error_code;
mod extract;
mod field_errors;
pub mod openapi;

pub use error::{ApiError, ApiResult, Problem};
pub use error_code::ErrorCode;
pub use extract::{Json, Path, Query};
pub use field_errors::{FieldError, FieldErrors};
