use askama::Template;
use axum::{
    extract::{FromRequest, rejection::FormRejection},
    response::{IntoResponse, Response},
};

use super::redirect_to_page;
use crate::{
    http::{ApiError, ErrorCode},
    pages::render_page,
};

pub type PageResult<T = Response> = Result<T, PageError>;

/// An error that is shown as a page.
pub struct PageError(ApiError);

#[derive(FromRequest)]
#[from_request(via(axum::Form), rejection(PageError))]
pub struct Form<T>(pub T);

#[derive(Template)]
#[template(path = "back_office/error.html")]
struct ErrorPage {
    message: &'static str,
}

impl<E: Into<ApiError>> From<E> for PageError {
    fn from(error: E) -> Self {
        Self(error.into())
    }
}

impl From<FormRejection> for ApiError {
    fn from(_: FormRejection) -> Self {
        ErrorCode::MalformedRequest.into()
    }
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        let code = self.0.code();
        if code == ErrorCode::Unauthenticated {
            return redirect_to_page("/sign-in").into_response();
        }
        self.0.log_server_error();
        render_failure(code, &ErrorPage { message: describe_error(code) })
    }
}

/// Renders `page` with the HTTP status of `code`.
pub fn render_failure(code: ErrorCode, page: &impl Template) -> Response {
    (code.status(), render_page(page)).into_response()
}

pub fn describe_error(code: ErrorCode) -> &'static str {
    use ErrorCode::*;
    match code {
        InvalidCredentials => "E-Mail-Adresse oder Passwort stimmt nicht.",
        InvalidCode => "Der Code stimmt nicht.",
        RateLimited => "Zu viele Versuche. Bitte warte zehn Minuten.",
        NotFound | AccountDeleted => "Diesen Eintrag gibt es nicht mehr.",
        ValidationFailed | MalformedRequest => "Bitte prüfe deine Eingabe. Nichts wurde geändert.",
        ConcurrentModification => {
            "Jemand hat diesen Eintrag inzwischen geändert. Nichts wurde gespeichert; bitte prüfe \
            den aktuellen Stand."
        }
        IllegalTransition => {
            "Dieser Schritt ist im aktuellen Status nicht möglich. Nichts wurde geändert; \
            vielleicht war jemand schneller."
        }
        SubmissionInProgress | ExtractionInProgress => {
            "Die Rechnung wird gerade verarbeitet. Bitte versuche es gleich noch einmal."
        }
        NoMatchingContract | ContractChoiceRequired => {
            "Die Rechnung wurde bearbeitet und ist keinem Vertrag mehr zugeordnet."
        }
        IbanRequired | ProfileIncomplete => {
            "Im Profil fehlen dafür noch Angaben, etwa Name oder IBAN."
        }
        _ => "Das hat nicht geklappt. Bitte versuche es noch einmal.",
    }
}
