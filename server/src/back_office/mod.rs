//! Server-rendered pages for staff, in German. Each page has one file with its handlers and SQL;
//! the rules stay in the feature that the page calls.

mod accounts;
mod advisor_requests;
mod audit_log;
mod commissions;
mod error;
mod flyer_orders;
mod invoice_detail;
mod invoice_queue;
mod labels;
mod pagination;
mod session;
mod sign_in;
pub mod staff_users;

use axum::{
    Router,
    response::Redirect,
    routing::{get, post},
};
pub use session::delete_expired_sessions;
use tower_http::csrf::CsrfLayer;

use crate::{pages::serve_asset, state::AppState};

const ROOT_PATH: &str = "/back-office";

pub fn build_router() -> Router<AppState> {
    let pages = Router::new()
        .route("/", get(async || redirect_to_page("/invoices")))
        .route("/style.css", get(async || serve_asset("text/css", include_bytes!("style.css"))))
        .route("/sign-in", get(sign_in::show_password_form).post(sign_in::verify_credentials))
        .route("/code", get(sign_in::show_code_form).post(sign_in::verify_code))
        .route("/sign-out", post(sign_in::sign_out))
        .route("/invoices", get(invoice_queue::show_queue))
        .route(
            "/invoices/{id}",
            get(invoice_detail::show_invoice).post(invoice_detail::submit_outcome),
        )
        .route("/commissions", get(commissions::show_commissions))
        .route("/commissions/{id}", post(commissions::change_status))
        .route("/flyer-orders", get(flyer_orders::show_orders))
        .route("/flyer-orders/{id}", post(flyer_orders::mark_shipped))
        .route("/flyers/{practice_id}", get(flyer_orders::show_flyer))
        .route("/flyers/{practice_id}/flyer.svg", get(flyer_orders::get_flyer_image))
        .route("/advisor-requests", get(advisor_requests::show_requests))
        .route("/advisor-requests/{id}", post(advisor_requests::mark_handled))
        .route("/accounts", get(accounts::show_account))
        .route("/accounts/{id}", post(accounts::change_role))
        .route("/audit-log", get(audit_log::show_entries))
        // Refuses cross-origin form posts by Sec-Fetch-Site and Origin, so forms need no token.
        .layer(CsrfLayer::new());
    Router::new().nest(ROOT_PATH, pages).route("/back-office/", get(async || redirect_to_page("")))
}

fn redirect_to_page(path: &str) -> Redirect {
    Redirect::to(&format!("{ROOT_PATH}{path}"))
}
