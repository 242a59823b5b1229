use std::time::Instant;

use axum::{
    extract::{MatchedPath, Request},
    middleware::Next,
    response::Response,
};
use tracing::{Instrument, Span};

/// Runs the request in a span and logs its end.
pub async fn log_request(request: Request, next: Next) -> Response {
    let span = create_request_span(&request);
    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;

    let _guard = span.enter();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis() as u64;
    tracing::info!(status, duration_ms, "request ended");
    response
}

/// Names the route pattern, not the URL, which can hold a sign-in token or an email address.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let request_id = request.headers().get("x-request-id").and_then(|id| id.to_str().ok());
    tracing::info_span!("request", method = %request.method(), route, request_id)
}
