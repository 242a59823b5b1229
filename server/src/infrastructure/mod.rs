//! Adapters for the systems around the server. Nothing here imports a feature.

pub mod cipher;
pub mod clock;
pub mod concurrency_limit;
pub mod database;
pub mod identity;
pub mod mail;
pub mod push;
pub mod signer;
pub mod storage;

use std::{net::IpAddr, time::Duration};

use url::Url;

/// The app's identifier at Apple and Google.
pub const BUNDLE_ID: &str = "de.salbei.app";

/// For each request to an identity provider or a push service.
const HTTP_TIMEOUT: Duration = Duration::from_secs(10);

/// Whether `url` names this machine, the only peer that may be reached without TLS.
pub fn is_loopback(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse().is_ok_and(|address: IpAddr| address.is_loopback())
}
