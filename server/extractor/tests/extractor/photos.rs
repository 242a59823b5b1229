use image::{DynamicImage, GrayImage, Luma};
use imageproc::geometric_transformations::{Border, Interpolation, rotate_about_center};
use pdf_writer::Content;
use qrcode::{Color, QrCode};
use salbei_extractor::{ExtractedFields, extract_invoice, render_pdf_page};

use crate::support::*;

async fn extract_image(image: impl Into<DynamicImage>) -> ExtractedFields {
    extract_file(&encode_jpeg(&image.into(), None)).await
}

async fn extract_rendered_page(page: Content) -> ExtractedFields {
    extract_file(&render_pdf_page(&build_pdf([page]), 1).await.unwrap()).await
}

#[tokio::test]
async fn reads_a_clean_photo_without_asking_for_review() {
    let fields = extract_file(OSTEOPATH_PHOTO).await;
    assert_osteopath_fields(&fields);
    assert!(!fields.confidence.needs_review(), "{fields:?}");
}

#[tokio::test]
async fn reads_a_name_in_small_underlined_print() {
    let name = extract_file(OSTEOPATH_PHOTO).await.provider_name;
    assert_eq!(name.as_deref(), Some("Osteopathie Katarzyna Tiefenthal"));
}

#[tokio::test]
async fn reads_an_invoice_of_two_images() {
    let pages = vec![
        render_pdf_page(DENTIST_PDF, 1).await.unwrap(),
        render_pdf_page(DENTIST_PDF, 2).await.unwrap(),
    ];
    assert_dentist_fields(&extract_invoice(pages, &create_context()).await.unwrap());
}

#[tokio::test]
async fn reads_a_photo_that_exif_mirrors_and_turns_upright() {
    let transposed = load_photo().rotate90().fliph();
    assert_osteopath_fields(&extract_file(&encode_jpeg(&transposed, Some(5))).await);
}

#[tokio::test]
async fn reads_a_page_turned_right_without_exif() {
    assert_osteopath_fields(&extract_image(load_photo().rotate90()).await);
}

#[tokio::test]
async fn reads_a_page_turned_left_without_exif() {
    assert_osteopath_fields(&extract_image(load_photo().rotate270()).await);
}

#[tokio::test]
async fn reads_an_upside_down_page() {
    assert_osteopath_fields(&extract_image(load_photo().rotate180()).await);
}

#[tokio::test]
async fn reads_a_skewed_page() {
    let photo = load_photo().into_luma8();
    let skewed = rotate_about_center(
        &photo,
        -12f32.to_radians(),
        Interpolation::Bilinear,
        Border::Replicate,
    );
    assert_osteopath_fields(&extract_image(skewed).await);
}

#[tokio::test]
async fn reads_a_page_that_is_half_in_shadow() {
    let mut photo = load_photo().into_luma8();
    for (x, _, pixel) in photo.enumerate_pixels_mut() {
        let shade = ((x as f32 - 900.0) / 60.0).clamp(0.0, 1.0);
        pixel[0] = (f32::from(pixel[0]) * (1.0 - 0.65 * shade)) as u8;
    }
    assert_osteopath_fields(&extract_image(photo).await);
}

#[tokio::test]
async fn reads_a_total_in_light_text_on_a_dark_fill() {
    let mut page = draw_letter();
    page.set_fill_gray(0.2).rect(60.0, 552.0, 470.0, 26.0).fill_nonzero().set_fill_gray(1.0);
    draw_text(&mut page, 560.0, "Rechnungsbetrag 83,20 EUR");
    assert_eq!(extract_rendered_page(page).await.amount_eur, "83.20".parse().ok());
}

#[tokio::test]
async fn reads_light_text_in_a_deep_shadow() {
    let mut page = draw_letter();
    page.set_fill_gray(0.08).rect(0.0, 400.0, 595.0, 190.0).fill_nonzero().set_fill_gray(0.25);
    draw_text(&mut page, 500.0, "Rechnungsbetrag 83,20 EUR");
    assert_eq!(extract_rendered_page(page).await.amount_eur, "83.20".parse().ok());
}

#[tokio::test]
async fn reads_a_total_between_the_borders_of_a_table() {
    let mut page = draw_letter();
    page.rect(64.0, 553.0, 200.0, 22.0)
        .rect(264.0, 553.0, 40.0, 22.0)
        .rect(304.0, 553.0, 40.0, 22.0)
        .stroke();
    draw_text(&mut page, 560.0, "Summe                                83,20");
    assert_eq!(extract_rendered_page(page).await.amount_eur, "83.20".parse().ok());
}

#[tokio::test]
async fn reads_the_amount_of_a_giro_code() {
    let code = QrCode::new(
        "BCD\n002\n1\nSCT\n\nNaturheilpraxis Lindenhof\nDE02120300000000202051\nEUR83.20",
    )
    .unwrap();
    let mut page = draw_letter();
    for (index, color) in code.to_colors().into_iter().enumerate() {
        if color == Color::Dark {
            let (column, row) = ((index % code.width()) as f32, (index / code.width()) as f32);
            page.rect(400.0 + 2.0 * column, 500.0 - 2.0 * row, 2.0, 2.0);
        }
    }
    page.fill_nonzero();
    assert_eq!(extract_rendered_page(page).await.amount_eur, "83.20".parse().ok());
}

#[tokio::test]
async fn a_blank_page_has_no_fields() {
    assert_eq!(
        extract_image(GrayImage::from_pixel(900, 1200, Luma([240]))).await,
        ExtractedFields::default()
    );
}

#[tokio::test]
async fn a_landscape_photo_has_no_fields() {
    let sky_above_waves = GrayImage::from_fn(1200, 900, |x, y| {
        let (x, y) = (x as f32, y as f32);
        let wave = (x / 3.0 + 4.0 * (y / 23.0).sin()).sin() * (y / 5.0 + (x / 90.0).cos()).sin();
        Luma([if y < 600.0 { 230.0 - y / 10.0 } else { 120.0 + 80.0 * wave } as u8])
    });
    assert_eq!(extract_image(sky_above_waves).await, ExtractedFields::default());
}

#[tokio::test]
async fn an_image_of_extreme_proportions_has_no_fields() {
    for (width, height) in [(1, 1), (5000, 1), (1, 5000)] {
        assert_eq!(extract_image(GrayImage::new(width, height)).await, ExtractedFields::default());
    }
}
