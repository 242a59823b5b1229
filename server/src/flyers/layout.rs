//! The one layout of the flyer, for the app's preview, its PDF and the back office.

use anyhow::{Context, Result};
use askama::Template;
use qrcode::{Color, EcLevel, QrCode};
use usvg::{Indent, WriteOptions};

use super::{name_layout::NameLayout, outlines::convert_to_outlines};
use crate::domain::Money;

/// usvg writes the size in user units and no viewBox, without which an SVG does not scale.
const USVG_ROOT_START: &str = r#"<svg width="592" height="840""#;
/// In a viewport that is slightly too short, the page fills the width and loses bottom margin.
const A5_ROOT_START: &str = r#"<svg width="148mm" height="210mm" viewBox="0 0 592 840" preserveAspectRatio="xMidYMin slice""#;

pub(super) struct FlyerContent {
    pub practice_name: String,
    pub code: String,
    pub url: String,
    pub commission: Option<Money>,
}

#[derive(Template)]
#[template(path = "flyer/flyer.svg")]
struct FlyerTemplate<'a> {
    content: &'a FlyerContent,
    name: NameLayout,
    qr_module_count: usize,
    qr_path: String,
}

impl<'a> FlyerTemplate<'a> {
    fn new(content: &'a FlyerContent) -> Result<Self> {
        // Level Q still decodes with a quarter of the code creased or stained.
        let qr_code = QrCode::with_error_correction_level(&content.url, EcLevel::Q)?;
        Ok(Self {
            content,
            name: NameLayout::fit_name(&content.practice_name)?,
            qr_module_count: qr_code.width(),
            qr_path: build_qr_path(&qr_code),
        })
    }
}

pub(super) fn render_svg(content: &FlyerContent) -> Result<String> {
    let options =
        WriteOptions { coordinates_precision: 2, indent: Indent::None, ..WriteOptions::default() };
    let svg = convert_to_outlines(&FlyerTemplate::new(content)?)?.to_string(&options);
    let remainder = svg.strip_prefix(USVG_ROOT_START).context("unexpected SVG root element")?;
    Ok(format!("{A5_ROOT_START}{remainder}"))
}

/// Returns one path for all dark modules, because separate shapes print with seams between them.
fn build_qr_path(qr_code: &QrCode) -> String {
    let width = qr_code.width();
    let modules = qr_code.to_colors().into_iter().enumerate();
    modules
        .filter(|&(_, color)| color == Color::Dark)
        .map(|(index, _)| format!("M{} {}h1v1h-1z", index % width, index / width))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_content(commission: Option<Money>) -> FlyerContent {
        FlyerContent {
            practice_name: "Müller & Söhne <Osteopathie>".to_owned(),
            code: "K7M4QX".to_owned(),
            url: "https://salbei.example/r/K7M4QX".to_owned(),
            commission,
        }
    }

    fn read_text(content: &FlyerContent) -> String {
        let markup = FlyerTemplate::new(content).unwrap().render().unwrap();
        let document = usvg::roxmltree::Document::parse(&markup).unwrap();
        let text_nodes = document.descendants().filter(|node| node.is_text());
        let words = text_nodes.flat_map(|node| node.text().unwrap().split_whitespace());
        words.collect::<Vec<_>>().join(" ")
    }

    #[test]
    fn names_the_practice_and_its_code() {
        let text = read_text(&create_content(None));
        assert!(text.contains("Müller & Söhne <Osteopathie> Code K7M4QX"), "{text}");
    }

    #[test]
    fn discloses_a_commission() {
        let text = read_text(&create_content(Some(Money::from_euros(50))));
        assert!(text.contains("50,00 € Provision"), "{text}");
    }

    #[test]
    fn has_no_disclosure_without_a_commission() {
        assert!(!read_text(&create_content(None)).contains("Provision"));
    }

    #[test]
    fn consists_only_of_groups_and_paths() {
        let svg = render_svg(&create_content(None)).unwrap();
        let document = usvg::roxmltree::Document::parse(&svg).unwrap();
        for node in document.root_element().descendants().skip(1) {
            assert!(["g", "path"].contains(&node.tag_name().name()), "{:?}", node.tag_name());
        }
    }
}
