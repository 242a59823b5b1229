//! The files with which iOS and Android verify that this server's links may open the app.

use axum::{Router, extract::State, routing::get};
use serde_json::{Value, json};

use crate::{
    http::{ApiResult, ErrorCode, Json},
    infrastructure::BUNDLE_ID,
    state::AppState,
};

/// Without its value, a platform opens a link in the browser, whose page then opens the app.
#[derive(Default, clap::Args)]
pub struct AppLinks {
    /// The Apple team that signs the app
    #[arg(long, env = "APP_LINK_APPLE_TEAM_ID")]
    pub ios_team_id: Option<String>,
    /// SHA-256 fingerprints of the Android signing certificates, comma-separated
    #[arg(long, env = "APP_LINK_ANDROID_FINGERPRINTS", value_delimiter = ',')]
    pub android_fingerprints: Vec<String>,
}

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/.well-known/apple-app-site-association", get(get_ios_association))
        .route("/.well-known/assetlinks.json", get(get_android_association))
}

async fn get_ios_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let team_id = state.settings.app_links.ios_team_id.as_ref().ok_or(ErrorCode::NotFound)?;
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{BUNDLE_ID}")],
                "components": [{ "/": "/auth/magic" }, { "/": "/r/*" }],
            }],
        },
    })))
}

/// On Android the paths are listed in the app's intent filter.
async fn get_android_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let fingerprints = &state.settings.app_links.android_fingerprints;
    if fingerprints.is_empty() {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": BUNDLE_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
