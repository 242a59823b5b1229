//! Finds the text direction from the shapes of the glyphs, without recognizing them.

use std::f32::consts::{FRAC_PI_2, PI};

use super::chain::{Chain, estimate_slope, link_glyphs};
use super::geometry::{Bounds, Rotation};
use super::ink::{Component, select_glyphs};
use crate::statistics::find_median;

const MAX_LETTER_GAP: f32 = 0.7;
const MIN_WORD_GLYPH_COUNT: usize = 5;
const MIN_WORD_ASPECT_RATIO: f32 = 2.5;

/// Returns the reading direction in radians, or `None` if the components form no words.
pub fn find_text_angle(components: &[Component]) -> Option<f32> {
    let (axis, words) = [FRAC_PI_2, 0.0]
        .into_iter()
        .map(|axis| (axis, find_words(components, axis)))
        .max_by_key(|(_, words)| words.iter().map(Vec::len).sum::<usize>())?;
    let skew = find_median(words.iter().filter_map(|word| estimate_slope(word)))?.atan();
    let angle = axis + skew;
    Some(if is_upside_down(&find_words(components, angle)) { angle + PI } else { angle })
}

fn find_words(components: &[Component], angle: f32) -> Vec<Chain> {
    let mut words =
        link_glyphs(select_glyphs(components, Rotation::new(angle), |_| 0.0), MAX_LETTER_GAP);
    words.retain(|word| {
        let bounds = Bounds::from_parts(word.iter().copied());
        word.len() >= MIN_WORD_GLYPH_COUNT
            && bounds.width() > MIN_WORD_ASPECT_RATIO * bounds.height()
    });
    words
}

/// German has many more ascenders than descenders, so the baseline is the straighter edge.
fn is_upside_down(words: &[Chain]) -> bool {
    let count_steps = |get_edge: fn(&Bounds) -> f32| {
        words
            .iter()
            .flat_map(|word| word.windows(2))
            .filter(|pair| {
                (get_edge(&pair[0]) - get_edge(&pair[1])).abs()
                    > 0.18 * pair[0].height().max(pair[1].height())
            })
            .count()
    };
    count_steps(|glyph| glyph.bottom) > count_steps(|glyph| glyph.top)
}
