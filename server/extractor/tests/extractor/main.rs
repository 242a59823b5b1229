use salbei_extractor::{
    ExtractionContext, check_prerequisites, decode_image, extract_invoice, inspect_file,
    render_pdf_page,
};

const PHOTO: &[u8] = include_bytes!("../fixtures/osteopath-120.jpg");
const PDF: &[u8] = include_bytes!("../fixtures/osteopath-120.pdf");

#[tokio::test]
async fn reads_a_photo_and_a_pdf() {
    check_prerequisites().await.unwrap();
    let context = ExtractionContext {
        today: "2027-01-01".parse().unwrap(),
        known_persons: Vec::new(),
    };
    for file in [PHOTO, PDF] {
        assert_eq!(inspect_file(file).await.unwrap().page_count, 1);
        let fields = extract_invoice(vec![file.to_vec()], &context)
            .await
            .unwrap();
        assert_eq!(fields.amount_eur.unwrap().to_string(), "120.00");
        assert_eq!(fields.service_date.unwrap().to_string(), "2026-02-04");
        assert!(fields.provider_name.unwrap().contains("Tiefenthal"));
    }
}

#[tokio::test]
async fn renders_a_pdf_page_as_a_jpeg() {
    let preview = render_pdf_page(PDF, 1).await.unwrap();
    assert_eq!(decode_image(&preview, 500).unwrap().height(), 500);
}
