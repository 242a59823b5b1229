//! The operator's details, for the app and for the public pages.

mod page;

use axum::extract::State;
pub use page::build_page_router;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{http::Json, state::AppState};

/// Who runs this server, for the Impressum and the privacy notice.
#[derive(Clone, Default, Serialize, ToSchema, clap::Args)]
pub struct Operator {
    #[arg(long = "operator-name", env = "OPERATOR_NAME", value_name = "OPERATOR_NAME")]
    pub name: String,
    #[arg(long = "operator-address", env = "OPERATOR_ADDRESS", value_name = "OPERATOR_ADDRESS")]
    pub address: String,
    #[arg(long = "operator-email", env = "OPERATOR_EMAIL", value_name = "OPERATOR_EMAIL")]
    pub email: String,
    #[arg(long = "operator-phone", env = "OPERATOR_PHONE")]
    #[schema(required)]
    pub phone: Option<String>,
    /// The managing director or other legal representative
    #[arg(long = "operator-representative", env = "OPERATOR_REPRESENTATIVE")]
    #[schema(required)]
    pub representative: Option<String>,
    /// Register court and number
    #[arg(long = "operator-register", env = "OPERATOR_REGISTER")]
    #[schema(required)]
    pub register: Option<String>,
    #[arg(long = "operator-vat-id", env = "OPERATOR_VAT_ID")]
    #[schema(required)]
    pub vat_id: Option<String>,
    /// How to reach the data protection officer
    #[arg(long = "operator-privacy-contact", env = "OPERATOR_PRIVACY_CONTACT")]
    #[schema(required)]
    pub privacy_contact: Option<String>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_operator))
}

#[utoipa::path(get, path = "/legal", security(()), responses((status = OK, body = Operator)))]
async fn get_operator(State(state): State<AppState>) -> Json<Operator> {
    Json(state.settings.operator.clone())
}
