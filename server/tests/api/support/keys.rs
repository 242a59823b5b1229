//! Private keys in PKCS #8 PEM, generated once per test run.

use std::sync::LazyLock;

use aws_lc_rs::{
    encoding::AsDer,
    rsa::KeySize,
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, RsaKeyPair},
};
use base64::{Engine, prelude::BASE64_STANDARD};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, TokenData, Validation, jwk::Jwk};
use serde_json::Value;

pub static RSA_KEY: LazyLock<TestKey> = LazyLock::new(TestKey::generate_rsa);
pub static P256_KEY: LazyLock<TestKey> = LazyLock::new(TestKey::generate_p256);

pub struct TestKey {
    pub pem: String,
    algorithm: Algorithm,
    encoding_key: EncodingKey,
}

impl TestKey {
    pub fn generate_rsa() -> Self {
        let key_pair = RsaKeyPair::generate(KeySize::Rsa2048).unwrap();
        let pem = encode_pem(key_pair.as_der().unwrap().as_ref());
        let encoding_key = EncodingKey::from_rsa_pem(pem.as_bytes()).unwrap();
        Self { pem, algorithm: Algorithm::RS256, encoding_key }
    }

    fn generate_p256() -> Self {
        let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let pem = encode_pem(key_pair.to_pkcs8v1().unwrap().as_ref());
        let encoding_key = EncodingKey::from_ec_pem(pem.as_bytes()).unwrap();
        Self { pem, algorithm: Algorithm::ES256, encoding_key }
    }

    pub fn build_public_jwk(&self, key_id: &str) -> Jwk {
        let mut jwk = Jwk::from_encoding_key(&self.encoding_key, self.algorithm).unwrap();
        jwk.common.key_id = Some(key_id.to_owned());
        jwk
    }

    pub fn sign_token(&self, key_id: &str, claims: &Value) -> String {
        let mut header = Header::new(self.algorithm);
        header.kid = Some(key_id.to_owned());
        jsonwebtoken::encode(&header, claims, &self.encoding_key).unwrap()
    }

    /// Returns the header and claims of `token`. Panics unless this key signed it.
    pub fn verify_token(&self, token: &str) -> TokenData<Value> {
        let key = DecodingKey::from_jwk(&self.build_public_jwk("")).unwrap();
        let mut validation = Validation::new(self.algorithm);
        validation.required_spec_claims.clear();
        validation.validate_exp = false;
        validation.validate_aud = false;
        jsonwebtoken::decode(token, &key, &validation).unwrap()
    }
}

fn encode_pem(der: &[u8]) -> String {
    let label = "PRIVATE KEY";
    format!("-----BEGIN {label}-----\n{}\n-----END {label}-----\n", BASE64_STANDARD.encode(der))
}
