//! Random codes and tokens.

/// Digits and capitals without the look-alikes 0, O, 1, I, L, 2, Z, 5, S, 8, B, U and V.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPQRTWXY";

pub fn generate_code(length: usize) -> String {
    (0..length).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
}

pub fn generate_six_digit_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

/// Returns 256 random bits in hexadecimal.
pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}
