//! The Impressum and the privacy notice of the public pages. The app shows its own notice.

use askama::Template;
use axum::{Router, extract::State, http::HeaderMap, response::Response, routing::get};

use super::Operator;
use crate::{
    domain::Language,
    http::ApiResult,
    pages::{get_language, render_page},
    state::AppState,
};

#[derive(Template)]
#[template(path = "legal_notice/de.html")]
struct GermanPage<'a> {
    operator: &'a Operator,
}

#[derive(Template)]
#[template(path = "legal_notice/en.html")]
struct EnglishPage<'a> {
    operator: &'a Operator,
}

pub fn build_page_router() -> Router<AppState> {
    Router::new().route("/legal-notice", get(show_legal_notice))
}

async fn show_legal_notice(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let operator = &state.settings.operator;
    match get_language(&headers) {
        Language::De => render_page(&GermanPage { operator }),
        Language::En => render_page(&EnglishPage { operator }),
    }
}
