use image::{ColorType, DynamicImage, GrayImage, Luma, Rgb, RgbImage};
use salbei_extractor::{
    Error, FileError, FileFormat, FileInfo, MAX_IMAGE_BYTES, MAX_PDF_BYTES, check_prerequisites,
    decode_image, extract_invoice, inspect_file,
};

use crate::support::*;

async fn get_refusal(bytes: &[u8]) -> FileError {
    match inspect_file(bytes).await {
        Err(Error::File(error)) => error,
        other => panic!("expected a file error, got {other:?}"),
    }
}

fn pad_file(bytes: &[u8], length: usize) -> Vec<u8> {
    let mut padded = bytes.to_vec();
    padded.resize(length, b' ');
    padded
}

#[tokio::test]
async fn finds_the_installed_prerequisites() {
    assert!(check_prerequisites().await.is_ok());
}

#[tokio::test]
async fn counts_the_pages_of_a_pdf() {
    let info = inspect_file(&build_blank_pdf(5)).await.unwrap();
    assert_eq!(info, FileInfo { format: FileFormat::Pdf, page_count: 5 });
}

#[tokio::test]
async fn accepts_a_png_of_any_color_type() {
    for color_type in
        [ColorType::L8, ColorType::La8, ColorType::Rgb8, ColorType::Rgba8, ColorType::Rgba16]
    {
        let png = encode_png(&DynamicImage::new(9, 7, color_type));
        assert_eq!(inspect_file(&png).await.unwrap().format, FileFormat::Png);
    }
}

#[tokio::test]
async fn accepts_a_grayscale_jpeg() {
    let jpeg = encode_jpeg(&DynamicImage::new_luma8(9, 7), None);
    assert_eq!(inspect_file(&jpeg).await.unwrap().format, FileFormat::Jpeg);
}

#[tokio::test]
async fn accepts_an_image_at_the_size_limit() {
    assert!(inspect_file(&pad_file(OSTEOPATH_PHOTO, MAX_IMAGE_BYTES)).await.is_ok());
}

#[tokio::test]
async fn refuses_an_image_above_the_size_limit() {
    assert_eq!(
        get_refusal(&pad_file(OSTEOPATH_PHOTO, MAX_IMAGE_BYTES + 1)).await,
        FileError::TooLarge
    );
}

#[tokio::test]
async fn refuses_a_pdf_above_the_size_limit() {
    assert_eq!(get_refusal(&pad_file(OSTEOPATH_PDF, MAX_PDF_BYTES + 1)).await, FileError::TooLarge);
}

#[tokio::test]
async fn refuses_an_empty_file() {
    assert_eq!(get_refusal(b"").await, FileError::Empty);
}

#[tokio::test]
async fn refuses_heif() {
    assert_eq!(get_refusal(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic").await, FileError::Heif);
}

#[tokio::test]
async fn refuses_other_formats() {
    assert_eq!(get_refusal(b"GIF89a\x01\0\x01\0").await, FileError::UnsupportedFormat);
}

#[tokio::test]
async fn refuses_a_truncated_image() {
    for image in [OSTEOPATH_PHOTO, &encode_png(&DynamicImage::new_rgb8(300, 300))] {
        assert_eq!(get_refusal(&image[..image.len() / 2]).await, FileError::UndecodableImage);
    }
}

#[tokio::test]
async fn refuses_a_header_that_claims_a_billion_pixels() {
    let mut jpeg = encode_jpeg(&DynamicImage::new_rgb8(8, 8), None);
    let frame_header = jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap();
    jpeg[frame_header + 5..][..4].copy_from_slice([32_000u16.to_be_bytes(); 2].as_flattened());
    assert_eq!(get_refusal(&jpeg).await, FileError::TooManyPixels);
}

#[tokio::test]
async fn refuses_a_png_with_an_overlong_edge() {
    let png = encode_png(&DynamicImage::new_luma8(30_001, 1));
    assert_eq!(get_refusal(&png).await, FileError::TooManyPixels);
}

#[tokio::test]
async fn refuses_a_locked_pdf() {
    let hash = "ab".repeat(32);
    let pdf = format!(
        "%PDF-1.4\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n2 0 obj <</Type/Pages/Kids[]/Count 0>> endobj\n\
         trailer <</Root 1 0 R/Size 3/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<{hash}>/U<{hash}>>>>>\n%%EOF"
    );
    assert_eq!(get_refusal(pdf.as_bytes()).await, FileError::PdfLocked);
}

#[tokio::test]
async fn refuses_a_damaged_pdf() {
    assert_eq!(get_refusal(&OSTEOPATH_PDF[..OSTEOPATH_PDF.len() / 2]).await, FileError::PdfDamaged);
}

#[tokio::test]
async fn refuses_a_pdf_of_six_pages() {
    assert_eq!(get_refusal(&build_blank_pdf(6)).await, FileError::PdfTooManyPages);
}

#[tokio::test]
async fn refuses_to_extract_more_than_five_pages() {
    let result = extract_invoice(vec![OSTEOPATH_PHOTO.to_vec(); 6], &create_context()).await;
    assert!(matches!(result, Err(Error::TooManyPages { page_count: 6 })));
}

#[test]
fn decoding_flattens_transparency_on_white() {
    let image = decode_image(&encode_png(&DynamicImage::new_rgba8(2, 2)), 10).unwrap();
    assert_eq!(image[(0, 0)], Rgb([255; 3]));
}

#[test]
fn decoding_scales_down_and_keeps_the_colors() {
    let color = Rgb([200, 100, 50]);
    let png = encode_png(&RgbImage::from_pixel(40, 20, color).into());
    assert_eq!(decode_image(&png, 10).unwrap(), RgbImage::from_pixel(10, 5, color));
}

#[test]
fn decoding_applies_every_exif_orientation() {
    let white_top_left =
        GrayImage::from_fn(32, 16, |x, y| Luma([if x < 8 && y < 8 { 255 } else { 0 }])).into();
    let expected_corners = [(0, 0), (31, 0), (31, 15), (0, 15), (0, 0), (15, 0), (15, 31), (0, 31)];
    for (orientation, corner) in (1..).zip(expected_corners) {
        let image = decode_image(&encode_jpeg(&white_top_left, Some(orientation)), 100).unwrap();
        assert!(image[corner][0] > 200, "orientation {orientation}");
    }
}
