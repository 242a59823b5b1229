//! What the server-rendered pages share: the stylesheet, the logo and the security headers.

use anyhow::Context;
use askama::Template;
use axum::{
    Router,
    http::{
        HeaderMap,
        header::{
            ACCEPT_LANGUAGE, CACHE_CONTROL, CONTENT_SECURITY_POLICY, CONTENT_TYPE, REFERRER_POLICY,
        },
    },
    response::{Html, IntoResponse, Response},
    routing::get,
};
use damascene_fonts_inter::INTER_VARIABLE;

use crate::{domain::Language, http::ApiResult, state::AppState};

const SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; \
    form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/assets/inter.ttf", get(async || serve_asset("font/ttf", INTER_VARIABLE)))
        .route(
            "/assets/base.css",
            get(async || serve_asset("text/css", include_bytes!("base.css"))),
        )
        .route(
            "/assets/logo.svg",
            get(async || serve_asset("image/svg+xml", include_bytes!("logo.svg"))),
        )
}

pub fn serve_asset(content_type: &'static str, content: &'static [u8]) -> Response {
    ([(CONTENT_TYPE, content_type), (CACHE_CONTROL, "max-age=3600")], content).into_response()
}

/// Returns English when it is the browser's first language, and German otherwise.
pub fn get_language(headers: &HeaderMap) -> Language {
    match headers.get(ACCEPT_LANGUAGE) {
        Some(value) if value.as_bytes().starts_with(b"en") => Language::En,
        _ => Language::De,
    }
}

pub fn render_page(template: &impl Template) -> ApiResult<Response> {
    let html = template.render().context("cannot render the template")?;
    let headers = [(CONTENT_SECURITY_POLICY, SECURITY_POLICY), (REFERRER_POLICY, "same-origin")];
    Ok((headers, Html(html)).into_response())
}
