use anyhow::Result;
use jpeg_encoder::{ColorType, Encoder};
use salbei_extractor::decode_image;

pub struct Jpeg {
    pub bytes: Vec<u8>,
    pub width: u16,
    pub height: u16,
}

/// Encodes a JPEG or PNG anew. That applies the EXIF orientation, converts any colour space to RGB,
/// and drops metadata such as the photo's location. This blocks.
pub fn convert_to_jpeg(file: &[u8], max_long_edge: u32, quality: u8) -> Result<Jpeg> {
    let image = decode_image(file, max_long_edge)?;
    let (width, height) = (image.width().try_into()?, image.height().try_into()?);
    let mut bytes = Vec::new();
    Encoder::new(&mut bytes, quality).encode(&image, width, height, ColorType::Rgb)?;
    Ok(Jpeg { bytes, width, height })
}
