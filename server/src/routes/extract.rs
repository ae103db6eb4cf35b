//! Request extractors and validation that reject with an [`ApiError`].

use std::collections::HashMap;
use std::str::FromStr;

use axum::Json;
use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::header;
use serde::de::DeserializeOwned;
use strum::VariantNames;

use crate::error::{ApiError, ErrorCode};
use crate::text::normalize_text;

const MAX_TEXT_CODE_POINTS: usize = 500;
const MAX_JSON_BYTES: usize = 16 * 1024;
/// Allowance for a form's boundaries, headers and text fields.
const FORM_OVERHEAD_BYTES: usize = 16 * 1024;

/// A JSON body of at most 16 KiB.
pub struct ApiJson<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for ApiJson<T> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> Result<Self, ApiError> {
        limit_body(&mut request, MAX_JSON_BYTES)?;
        let Json(value) = Json::from_request(request, state).await.map_err(|error| {
            ApiError::new(ErrorCode::from_status(error.status()), error.body_text())
        })?;
        Ok(Self(value))
    }
}

/// A multipart form, held in memory, whose file has at most `MAX_FILE_BYTES`.
pub struct UploadForm<const MAX_FILE_BYTES: usize> {
    fields: HashMap<String, Bytes>,
}

impl<const MAX_FILE_BYTES: usize, S: Send + Sync> FromRequest<S> for UploadForm<MAX_FILE_BYTES> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> Result<Self, ApiError> {
        limit_body(&mut request, MAX_FILE_BYTES + FORM_OVERHEAD_BYTES)?;
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.body_text()))?;
        let mut fields = HashMap::new();
        while let Some(field) = multipart.next_field().await? {
            let name = field.name().unwrap_or_default().to_owned();
            let bytes = field.bytes().await?;
            validate_size("the file", bytes.len(), MAX_FILE_BYTES)?;
            fields.insert(name, bytes);
        }
        Ok(Self { fields })
    }
}

impl<const MAX_FILE_BYTES: usize> UploadForm<MAX_FILE_BYTES> {
    pub fn get_bytes(&self, name: &str) -> Result<Bytes, ApiError> {
        self.fields
            .get(name)
            .cloned()
            .ok_or_else(|| create_field_error(name, "is missing"))
    }

    pub fn get_optional_text(&self, name: &str) -> Result<Option<&str>, ApiError> {
        let text = self.fields.get(name).map(|bytes| str::from_utf8(bytes));
        text.transpose()
            .map_err(|_| create_field_error(name, "is not UTF-8"))
    }

    /// Parses a required field that names an enum variant.
    pub fn parse_variant<T: FromStr + VariantNames>(&self, name: &str) -> Result<T, ApiError> {
        let variant = self
            .get_optional_text(name)?
            .and_then(|text| text.parse().ok());
        variant.ok_or_else(|| {
            create_field_error(name, &format!("must be one of {}", T::VARIANTS.join(", ")))
        })
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        if ErrorCode::from_status(error.status()) == ErrorCode::PayloadTooLarge {
            Self::new(ErrorCode::PayloadTooLarge, error.body_text())
        } else {
            // axum reports an interrupted upload as 500, although the client caused it.
            Self::new(ErrorCode::InvalidRequest, error.body_text())
        }
    }
}

/// Accepts 1 to 500 code points with at least one visible character and no NUL.
pub fn validate_text(text: &str) -> Result<(), ApiError> {
    let code_point_count = text.chars().count();
    if code_point_count > MAX_TEXT_CODE_POINTS {
        let message = format!(
            "text has {code_point_count} code points; the maximum is {MAX_TEXT_CODE_POINTS}"
        );
        return Err(ApiError::new(ErrorCode::TextTooLong, message));
    }
    if text.contains('\0') {
        return Err(ApiError::new(
            ErrorCode::InvalidText,
            "text holds a NUL character",
        ));
    }
    if !text.contains(char::is_alphanumeric) && normalize_text(text).trim().is_empty() {
        return Err(ApiError::new(ErrorCode::EmptyText, "text is empty"));
    }
    Ok(())
}

/// Rejects an excessive declared length before reading, and caps a body that declares none.
fn limit_body(request: &mut Request, max_bytes: usize) -> Result<(), ApiError> {
    DefaultBodyLimit::max(max_bytes).apply(request);
    let declared_bytes = request
        .headers()
        .get(header::CONTENT_LENGTH)
        .and_then(|value| value.to_str().ok()?.parse().ok());
    validate_size("the body", declared_bytes.unwrap_or(0), max_bytes)
}

fn validate_size(subject: &str, byte_count: usize, max_bytes: usize) -> Result<(), ApiError> {
    if byte_count > max_bytes {
        let message = format!("{subject} has {byte_count} bytes; the maximum is {max_bytes}");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    Ok(())
}

fn create_field_error(name: &str, problem: &str) -> ApiError {
    ApiError::new(ErrorCode::InvalidField, format!("field `{name}` {problem}"))
}
