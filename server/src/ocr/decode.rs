//! Validates an upload and decodes it to an upright image of bounded size.

use std::io::Cursor;

use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, RgbImage, Rgba, RgbaImage};

const MAX_PIXEL_COUNT: u64 = 25_000_000;
/// Larger photos are reduced to this long side, which still resolves the text of a dense page.
const MAX_WORKING_SIDE: u32 = 2400;

const JPEG_START_OF_IMAGE: [u8; 2] = [0xFF, 0xD8];
const JPEG_END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];
const JPEG_START_OF_SCAN: u8 = 0xDA;

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("image is not a valid JPEG or PNG file: {0}")]
    Invalid(#[from] ImageError),
    #[error("image is a truncated JPEG file")]
    Truncated,
    #[error("image has {0} pixels; the maximum is {MAX_PIXEL_COUNT}")]
    TooManyPixels(u64),
}

pub struct Photo {
    pub image: RgbImage,
    /// Uploaded pixels for each pixel of `image`, along one side.
    pub scale: f32,
}

/// Checks format, completeness and size without decoding any pixel.
pub fn validate_photo(bytes: &[u8]) -> Result<(), DecodeError> {
    create_decoder(bytes).map(drop)
}

pub fn decode_photo(bytes: &[u8]) -> Result<Photo, DecodeError> {
    let mut decoder = create_decoder(bytes)?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    let long_side = image.width().max(image.height());
    if long_side > MAX_WORKING_SIDE {
        image = image.thumbnail(MAX_WORKING_SIDE, MAX_WORKING_SIDE);
    }
    image.apply_orientation(orientation);
    Ok(Photo {
        scale: long_side as f32 / image.width().max(image.height()) as f32,
        image: remove_transparency(image),
    })
}

fn create_decoder(bytes: &[u8]) -> Result<impl ImageDecoder, DecodeError> {
    let format = image::guess_format(bytes)?;
    let decoder = ImageReader::with_format(Cursor::new(bytes), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_PIXEL_COUNT {
        return Err(DecodeError::TooManyPixels(pixel_count));
    }
    if is_truncated_jpeg(bytes) {
        return Err(DecodeError::Truncated);
    }
    Ok(decoder)
}

/// The JPEG decoder fills missing rows with grey instead of failing.
fn is_truncated_jpeg(bytes: &[u8]) -> bool {
    let Some(mut rest) = bytes.strip_prefix(&JPEG_START_OF_IMAGE) else {
        return false;
    };
    // The header segments are skipped because an EXIF thumbnail has its own end marker.
    while let [0xFF, marker, high, low, ..] = *rest
        && !matches!(marker, JPEG_START_OF_SCAN | 0xFF)
    {
        let segment_length = 2 + usize::from(u16::from_be_bytes([high, low]));
        rest = rest.get(segment_length..).unwrap_or_default();
    }
    !rest.windows(2).any(|pair| pair == JPEG_END_OF_IMAGE)
}

fn remove_transparency(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    image::imageops::overlay(&mut canvas, &image.into_rgba8(), 0, 0);
    DynamicImage::from(canvas).into_rgb8()
}

#[cfg(test)]
mod tests {
    use image::codecs::jpeg::JpegEncoder;
    use image::{ImageEncoder, ImageFormat, Rgb};

    use super::*;

    /// A big-endian TIFF header and one entry: orientation 6, a clockwise quarter turn.
    const EXIF_QUARTER_TURN: &[u8] =
        b"MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

    fn encode_jpeg(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
        let image = RgbImage::from_fn(width, height, |x, y| Rgb([(x * y) as u8; 3]));
        let mut bytes = Vec::new();
        let mut encoder = JpegEncoder::new(&mut bytes);
        encoder.set_exif_metadata(exif.to_vec()).unwrap();
        encoder.encode_image(&image).unwrap();
        bytes
    }

    #[test]
    fn applies_the_exif_orientation() {
        let photo = decode_photo(&encode_jpeg(64, 32, EXIF_QUARTER_TURN)).unwrap();
        assert_eq!(photo.image.dimensions(), (32, 64));
    }

    #[test]
    fn reduces_a_large_photo_and_reports_the_scale() {
        let photo = decode_photo(&encode_jpeg(4800, 16, b"")).unwrap();
        assert_eq!((photo.image.width(), photo.scale), (2400, 2.0));
    }

    #[test]
    fn rejects_a_truncated_jpeg_whose_header_has_an_end_marker() {
        let bytes = encode_jpeg(64, 64, &JPEG_END_OF_IMAGE);
        let result = validate_photo(&bytes[..bytes.len() - 100]);
        assert!(matches!(result, Err(DecodeError::Truncated)));
    }

    #[test]
    fn accepts_data_after_the_end_marker() {
        let bytes = [encode_jpeg(64, 64, b""), b"motion photo".to_vec()].concat();
        assert!(decode_photo(&bytes).is_ok());
    }

    #[test]
    fn draws_a_transparent_png_on_white() {
        let mut bytes = Cursor::new(Vec::new());
        RgbaImage::new(2, 2)
            .write_to(&mut bytes, ImageFormat::Png)
            .unwrap();
        let photo = decode_photo(bytes.get_ref()).unwrap();
        assert_eq!(photo.image[(0, 0)], Rgb([255; 3]));
    }
}
