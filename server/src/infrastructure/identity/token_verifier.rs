use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, Validation, errors::ErrorKind};
use serde::Deserialize;
use serde_json::Value;
use sha2::{Digest, Sha256};

use super::{IdentityError, IdentityError::InvalidToken, key_cache::KeyCache};

#[derive(Deserialize)]
pub struct Claims {
    pub sub: String,
    pub email: Option<String>,
    /// The Google Workspace domain that manages the account.
    pub hd: Option<String>,
    exp: i64,
    nonce: Option<String>,
    #[serde(default)]
    email_verified: Value,
}

impl Claims {
    /// Apple sends the claim as a boolean or as a string.
    pub fn is_email_verified(&self) -> bool {
        self.email_verified.as_bool() == Some(true) || self.email_verified.as_str() == Some("true")
    }
}

/// Verifies the OpenID Connect identity tokens of one provider.
pub struct TokenVerifier {
    key_cache: KeyCache,
    validation: Validation,
}

impl TokenVerifier {
    pub fn new(key_cache: KeyCache, issuers: &[&str], audiences: &[impl ToString]) -> Self {
        let mut validation = Validation::new(Algorithm::RS256);
        // jsonwebtoken checks a claim only when it is present.
        validation.set_required_spec_claims(&["iss", "aud", "sub", "exp"]);
        validation.set_issuer(issuers);
        validation.set_audience(audiences);
        // jsonwebtoken would read the system clock, so verify_token compares the expiry.
        validation.validate_exp = false;
        Self { key_cache, validation }
    }

    pub async fn verify_token(
        &self,
        token: &str,
        nonce: &str,
        now: DateTime<Utc>,
    ) -> Result<Claims, IdentityError> {
        let header = jsonwebtoken::decode_header(token).map_err(convert_error)?;
        let key_id = header.kid.ok_or(InvalidToken("no key id"))?;
        let key = self.key_cache.get_key(&key_id, now).await?;
        let claims: Claims =
            jsonwebtoken::decode(token, &key, &self.validation).map_err(convert_error)?.claims;
        if claims.exp <= now.timestamp() {
            return Err(InvalidToken("expired"));
        }
        if claims.nonce != Some(hex::encode(Sha256::digest(nonce))) {
            return Err(InvalidToken("nonce mismatch"));
        }
        Ok(claims)
    }
}

/// Drops the library's message, which can quote a claim and would put it into the log.
fn convert_error(error: jsonwebtoken::errors::Error) -> IdentityError {
    InvalidToken(match error.kind() {
        ErrorKind::InvalidAudience => "audience mismatch",
        ErrorKind::InvalidIssuer => "issuer mismatch",
        ErrorKind::InvalidSignature => "signature mismatch",
        _ => "malformed",
    })
}
