use anyhow::{Result, ensure};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Serialize, de::DeserializeOwned};
use sha2::Sha256;

const MIN_SECRET_LENGTH: usize = 32;

/// Signs tokens and hashes short secrets with `SESSION_SECRET`.
pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl Signer {
    pub fn new(secret: &str) -> Result<Self> {
        ensure!(secret.len() >= MIN_SECRET_LENGTH, "expected at least {MIN_SECRET_LENGTH} bytes");
        // Expiry is stored on the session row, because jsonwebtoken reads the system clock.
        let mut validation = Validation::default();
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
            hmac: Hmac::new_from_slice(secret.as_bytes())?,
        })
    }

    pub fn sign_token(&self, claims: &impl Serialize) -> Result<String> {
        Ok(jsonwebtoken::encode(&Header::default(), claims, &self.encoding_key)?)
    }

    pub fn verify_token<T: DeserializeOwned>(&self, token: &str) -> Option<T> {
        let data = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(data.claims)
    }

    /// A keyed hash: a database dump does not suffice to guess a six-digit code from it.
    /// `purpose` keeps the hashes of different uses apart.
    pub fn hash_value(&self, purpose: &str, value: &str) -> Vec<u8> {
        let hmac = self.hmac.clone().chain_update(format!("{purpose}:{value}"));
        hmac.finalize().into_bytes().to_vec()
    }
}
