//! Fits a practice name of any length beside the QR code. Lengths are in the flyer's units.

use anyhow::Result;
use askama::Template;
use textwrap::core::display_width;
use usvg::{GlyphId, Node};

use super::outlines::convert_to_outlines;

const MAX_WIDTH: f32 = 304.0;
const MAX_HEIGHT: f32 = 112.0;
const MAX_FONT_SIZE: f32 = 27.0;
const LINE_SPACING: f32 = 1.25;
const MIN_COLUMN_COUNT: usize = 20;
const MAX_COLUMN_COUNT: usize = 32;
const PREFERRED_MAX_LINE_COUNT: usize = 3;
const MISSING_GLYPH: GlyphId = GlyphId(0);
const CHARACTERS_INVALID_IN_XML: [char; 2] = ['\u{FFFE}', '\u{FFFF}'];

/// Renders as the name alone, in the same markup that the flyer includes.
#[derive(Template)]
#[template(
    ext = "svg",
    source = r#"<svg xmlns="http://www.w3.org/2000/svg">{% include "flyer/name.svg" %}</svg>"#
)]
struct NameTemplate<'a> {
    name: &'a NameLayout,
}

pub(super) struct NameLayout {
    pub lines: Vec<String>,
    pub font_size: f32,
}

impl NameLayout {
    pub fn fit_name(practice_name: &str) -> Result<Self> {
        let lines = wrap_name(&remove_unprintable_characters(practice_name)?);
        let mut layout = Self { lines, font_size: MAX_FONT_SIZE };
        let scale = (MAX_WIDTH / layout.measure_width()?).min(MAX_HEIGHT / layout.height());
        layout.font_size *= scale.min(1.0);
        Ok(layout)
    }

    pub fn height(&self) -> f32 {
        self.lines.len() as f32 * self.font_size * LINE_SPACING
    }

    /// Returns each line with the distance of its baseline from the top of the name.
    pub fn position_lines(&self) -> impl Iterator<Item = (&String, f32)> {
        let lines = self.lines.iter().enumerate();
        lines.map(|(index, line)| (line, (index as f32 * LINE_SPACING + 1.0) * self.font_size))
    }

    fn measure_width(&self) -> Result<f32> {
        let tree = convert_to_outlines(&NameTemplate { name: self })?;
        Ok(tree.root().bounding_box().map_or(0.0, |bounds| bounds.width()))
    }
}

/// Breaks inside a word only when the word exceeds `MAX_COLUMN_COUNT`.
fn wrap_name(name: &str) -> Vec<String> {
    let longest_word = name.split_inclusive([' ', '-']).map(display_width).max().unwrap_or(0);
    let column_count = display_width(name)
        .div_ceil(PREFERRED_MAX_LINE_COUNT)
        .max(longest_word)
        .clamp(MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
    textwrap::wrap(name, column_count).into_iter().map(String::from).collect()
}

/// Removes what no available font can draw, such as an emoji, which would print as a box.
fn remove_unprintable_characters(name: &str) -> Result<String> {
    let mut name = name.replace(CHARACTERS_INVALID_IN_XML, "");
    // One at a time, because usvg stops its font fallback at the first missing glyph.
    while let Some(unprintable) = find_unprintable_text(&name)? {
        name = name.replace(&unprintable, "");
    }
    Ok(name)
}

fn find_unprintable_text(name: &str) -> Result<Option<String>> {
    let single_line = NameLayout { lines: vec![name.to_owned()], font_size: MAX_FONT_SIZE };
    let tree = convert_to_outlines(&NameTemplate { name: &single_line })?;
    let [Node::Text(text)] = tree.root().children() else { return Ok(None) };
    let glyphs = text.layouted().iter().flat_map(|span| &span.positioned_glyphs);
    Ok(glyphs
        .filter(|glyph| glyph.id == MISSING_GLYPH)
        .map(|glyph| glyph.text.clone())
        .find(|glyph_text| !glyph_text.is_empty() && name.contains(glyph_text)))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn short_name_has_the_full_font_size() {
        assert_eq!(NameLayout::fit_name("Praxis Morgenrot").unwrap().font_size, MAX_FONT_SIZE);
    }

    #[test]
    fn long_word_stays_on_one_line() {
        let layout = NameLayout::fit_name("Hebammengemeinschaftspraxis Nord").unwrap();
        assert_eq!(layout.lines, ["Hebammengemeinschaftspraxis", "Nord"]);
    }

    #[test]
    fn markup_characters_stay_text() {
        let layout = NameLayout::fit_name("Müller & Söhne <Osteopathie>").unwrap();
        assert_eq!(layout.lines, ["Müller & Söhne", "<Osteopathie>"]);
    }

    #[test]
    fn long_names_fit_the_available_area() {
        for name in
            ["W".repeat(120), "Naturheilpraxis ".repeat(5), "Osteopathiezentrum a ".repeat(5)]
        {
            let layout = NameLayout::fit_name(&name).unwrap();
            assert!(layout.measure_width().unwrap().round() <= MAX_WIDTH, "{name}");
            assert!(layout.height().round() <= MAX_HEIGHT, "{name}");
        }
    }

    #[test]
    fn accents_and_cyrillic_are_kept() {
        assert_eq!(NameLayout::fit_name("Ayşe Nguyễn Ольга").unwrap().lines, ["Ayşe Nguyễn Ольга"]);
    }

    #[test]
    fn characters_without_a_glyph_are_removed() {
        assert_eq!(NameLayout::fit_name("Praxis\u{50000}\u{FFFF}").unwrap().lines, ["Praxis"]);
    }

    #[test]
    fn name_without_any_glyph_is_blank() {
        assert_eq!(NameLayout::fit_name("\u{50000}").unwrap().lines, [""]);
    }
}
