//! Converts the text of an SVG to outlines, so that every renderer draws the same shapes.

use std::sync::{Arc, LazyLock};

use anyhow::Result;
use askama::Template;
use usvg::{FontdbResolver, Options, Resolvers, Tree, fontdb};

const FONT_FAMILY: &str = "Inter Variable";

/// Inter covers Latin, Greek and Cyrillic. Other scripts fall back to the system's fonts.
static FONTS: LazyLock<FontdbResolver> = LazyLock::new(|| {
    FontdbResolver::new(|| {
        let mut database = fontdb::Database::new();
        let inter = Arc::new(damascene_fonts_inter::INTER_VARIABLE);
        database.load_font_source(fontdb::Source::Binary(inter));
        database.load_system_fonts();
        database
    })
});

pub(super) fn convert_to_outlines(svg_template: &impl Template) -> Result<Tree> {
    let options = Options { font_family: FONT_FAMILY.to_owned(), ..Options::default() };
    let resolvers = Resolvers { font: &*FONTS, ..Resolvers::default() };
    Ok(Tree::from_str(&svg_template.render()?, &options, &resolvers)?)
}
