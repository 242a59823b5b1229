//! The page behind a magic link. It only hands the token to the app, so a mail scanner that opens
//! the link consumes nothing.

use askama::Template;
use axum::{Router, http::HeaderMap, response::Response, routing::get};
use serde::Deserialize;

use crate::{
    domain::Language,
    http::{ApiResult, Query},
    pages::{get_language, render_page},
    state::AppState,
};

#[derive(Deserialize)]
struct LinkQuery {
    token: Option<String>,
}

#[derive(Template)]
#[template(path = "magic_link/de.html")]
struct GermanPage {
    token: Option<String>,
}

#[derive(Template)]
#[template(path = "magic_link/en.html")]
struct EnglishPage {
    token: Option<String>,
}

pub fn build_page_router() -> Router<AppState> {
    Router::new().route("/auth/magic", get(show_link_page))
}

async fn show_link_page(
    Query(LinkQuery { token }): Query<LinkQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    match get_language(&headers) {
        Language::De => render_page(&GermanPage { token }),
        Language::En => render_page(&EnglishPage { token }),
    }
}
