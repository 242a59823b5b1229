use salbei_extractor::{ExtractedFields, FileFormat, inspect_file, render_pdf_page};
use serde_json::{Value, json};

use crate::support::*;

#[tokio::test]
async fn reads_a_text_layer() {
    assert_osteopath_fields(&extract_file(OSTEOPATH_PDF).await);
}

#[tokio::test]
async fn reads_a_total_on_the_second_page() {
    assert_dentist_fields(&extract_file(DENTIST_PDF).await);
}

#[tokio::test]
async fn reads_a_scan_without_a_text_layer() {
    assert_osteopath_fields(&extract_file(&build_pdf([draw_scan()])).await);
}

#[tokio::test]
async fn reads_the_picture_when_the_text_layer_lacks_the_fields() {
    let mut page = draw_scan();
    draw_text(&mut page, 815.0, "dieses Dokument wurde am 12.03.2026 mit einer App gescannt");
    assert_osteopath_fields(&extract_file(&build_pdf([page])).await);
}

#[tokio::test]
async fn a_blank_pdf_has_no_fields() {
    assert_eq!(extract_file(&build_blank_pdf(1)).await, ExtractedFields::default());
}

#[tokio::test]
async fn fields_serialize_with_the_amount_as_a_string() {
    let json = serde_json::to_string(&extract_file(OSTEOPATH_PDF).await).unwrap();
    let expected = json!({
        "amount_eur": "120.00",
        "provider_name": "Osteopathie Katarzyna Tiefenthal",
        "service_date": "2026-02-04",
        "category": "outpatient",
        "confidence": { "amount": 0.98, "provider": 0.98, "date": 0.98 },
    });
    assert_eq!(serde_json::from_str::<Value>(&json).unwrap(), expected);
}

#[tokio::test]
async fn renders_a_page_as_a_jpeg() {
    let preview = render_pdf_page(DENTIST_PDF, 2).await.unwrap();
    assert_eq!(inspect_file(&preview).await.unwrap().format, FileFormat::Jpeg);
}

#[tokio::test]
async fn rendering_a_missing_page_fails() {
    assert!(render_pdf_page(DENTIST_PDF, 3).await.is_err());
}
