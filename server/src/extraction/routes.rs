use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::run_extraction;
use crate::{
    http::{ApiResult, Json, Path},
    invoices::Invoice,
    sessions::Patient,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(extract_invoice))
}

/// Fills the fields that the patient has not edited, and moves the invoice to review.
///
/// A failure or a timeout changes no field. The values of an earlier extraction get confidence 0.
#[utoipa::path(
    post,
    path = "/invoices/{id}/extract",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Invoice)),
)]
async fn extract_invoice(
    State(state): State<AppState>,
    Patient(user): Patient,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let extraction = run_extraction(state.clone(), user.id, id);
    Ok(Json(state.instance.run_to_completion(extraction).await?))
}
