//! Hashes that identify content and name cached files.

use serde::Serialize;
use sha2::{Digest, Sha256};

/// Returns the SHA-256 of `bytes` in lower-case hexadecimal.
pub fn hash_bytes(bytes: impl AsRef<[u8]>) -> String {
    hex::encode(Sha256::digest(bytes))
}

/// Hashes the JSON form of `value`, which must not hold a map with unspecified order.
pub fn hash_value(value: &impl Serialize) -> String {
    hash_bytes(serde_json::to_vec(value).expect("the value has a JSON form"))
}
