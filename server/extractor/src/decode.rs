//! JPEG and PNG decoding. Dimensions are checked before pixels are allocated.

use std::io::Cursor;

use image::codecs::png::PngDecoder;
use image::metadata::Orientation;
use image::{DynamicImage, GrayImage, ImageDecoder, Limits, Rgb, RgbImage};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

use crate::file::detect_format;
use crate::resize::{resize_rgb_to_long_edge, resize_to_long_edge};
use crate::{FileError, FileFormat};

const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// Scaling takes memory in proportion to the longer edge.
const MAX_EDGE: u32 = 30_000;
/// Bounds what the decoder allocates beside the pixels, such as an inflated color profile.
const MAX_PNG_BUFFER_BYTES: u64 = 16 * 1024 * 1024;

/// Decodes a JPEG or PNG: EXIF orientation applied, transparency flattened on white, and scaled
/// down to `max_long_edge`. This blocks, so async callers use `spawn_blocking`.
pub fn decode_image(bytes: &[u8], max_long_edge: u32) -> Result<RgbImage, FileError> {
    let (mut image, orientation) = decode_pixels(bytes, ColorSpace::RGB)?;
    if image.width().max(image.height()) > max_long_edge {
        image = resize_rgb_to_long_edge(&image.into_rgb8(), max_long_edge).into();
    }
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
}

/// Like [`decode_image`], in a third of the memory.
pub fn decode_gray_image(bytes: &[u8], max_long_edge: u32) -> Result<GrayImage, FileError> {
    let (mut image, orientation) = decode_pixels(bytes, ColorSpace::Luma)?;
    if image.width().max(image.height()) > max_long_edge {
        image = resize_to_long_edge(&image.into_luma8(), max_long_edge).into();
    }
    image.apply_orientation(orientation);
    Ok(image.into_luma8())
}

pub fn validate_image(bytes: &[u8]) -> Result<(), FileError> {
    decode_pixels(bytes, ColorSpace::Luma).map(drop)
}

fn decode_pixels(
    bytes: &[u8],
    preferred_color_space: ColorSpace,
) -> Result<(DynamicImage, Orientation), FileError> {
    match detect_format(bytes)? {
        FileFormat::Jpeg => decode_jpeg(bytes, preferred_color_space),
        FileFormat::Png => decode_png(bytes),
        FileFormat::Pdf => Err(FileError::UnsupportedFormat),
    }
}

/// Uses zune-jpeg directly, because `image` turns off the strict mode that detects truncation.
fn decode_jpeg(
    bytes: &[u8],
    preferred_color_space: ColorSpace,
) -> Result<(DynamicImage, Orientation), FileError> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
    decoder.decode_headers().or(Err(FileError::UndecodableImage))?;
    let info = decoder.info().ok_or(FileError::UndecodableImage)?;
    let (width, height) = (u32::from(info.width), u32::from(info.height));
    check_dimensions(width, height)?;

    // zune-jpeg converts the other color spaces, such as CMYK, only to RGB.
    let color_space = match decoder.input_colorspace() {
        Some(ColorSpace::Luma) => ColorSpace::Luma,
        Some(ColorSpace::YCbCr) => preferred_color_space,
        _ => ColorSpace::RGB,
    };
    decoder.set_options(options.jpeg_set_out_colorspace(color_space));
    let pixels = decoder.decode().or(Err(FileError::UndecodableImage))?;
    let image = match color_space {
        ColorSpace::Luma => GrayImage::from_raw(width, height, pixels).map(DynamicImage::from),
        _ => RgbImage::from_raw(width, height, pixels).map(DynamicImage::from),
    };
    let orientation = decoder
        .exif()
        .and_then(|exif| Orientation::from_exif_chunk(exif))
        .unwrap_or(Orientation::NoTransforms);
    Ok((image.ok_or(FileError::UndecodableImage)?, orientation))
}

fn decode_png(bytes: &[u8]) -> Result<(DynamicImage, Orientation), FileError> {
    let mut limits = Limits::no_limits();
    limits.max_alloc = Some(MAX_PNG_BUFFER_BYTES);
    let mut decoder =
        PngDecoder::with_limits(Cursor::new(bytes), limits).or(Err(FileError::UndecodableImage))?;
    let (width, height) = decoder.dimensions();
    check_dimensions(width, height)?;
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let image = DynamicImage::from_decoder(decoder).or(Err(FileError::UndecodableImage))?;
    Ok((flatten_on_white(image), orientation))
}

fn check_dimensions(width: u32, height: u32) -> Result<(), FileError> {
    match u64::from(width) * u64::from(height) {
        0 => Err(FileError::UndecodableImage),
        1..=MAX_PIXEL_COUNT if width.max(height) <= MAX_EDGE => Ok(()),
        _ => Err(FileError::TooManyPixels),
    }
}

fn flatten_on_white(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image;
    }
    let image = image.into_rgba8();
    let flattened = RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (255 - (255 - channel) * alpha / 255) as u8))
    });
    flattened.into()
}
