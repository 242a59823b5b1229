//! axum's extractors, with rejections in the problem format.

use axum::{
    extract::{
        FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};
use serde_json::{Map, Value};
use serde_path_to_error::Segment;

use super::{ApiError, ErrorCode};
use crate::domain::input::FieldErrorCode;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// A JSON body. A missing field or a value of the wrong type is an error of that field.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let axum::Json(object) = axum::Json::<Map<_, _>>::from_request(request, state).await?;
        serde_path_to_error::deserialize(Value::Object(object))
            .map(Self)
            .map_err(convert_to_field_error)
    }
}

fn convert_to_field_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let mut segments: Vec<String> = error
        .path()
        .iter()
        .map(|segment| match segment {
            Segment::Seq { index } => index.to_string(),
            other => other.to_string(),
        })
        .collect();
    // serde names a missing field only in its message.
    let code = match error.inner().to_string().strip_prefix("missing field ") {
        Some(quoted_name) => {
            segments.push(quoted_name.trim_matches('`').to_owned());
            FieldErrorCode::Required
        }
        None => FieldErrorCode::InvalidFormat,
    };
    ApiError::from_field(&segments.join("."), code)
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::RequestTooLarge.into(),
            _ => ErrorCode::MalformedRequest.into(),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        ErrorCode::NotFound.into()
    }
}

impl From<QueryRejection> for ApiError {
    fn from(_: QueryRejection) -> Self {
        ErrorCode::MalformedRequest.into()
    }
}
