//! Finds the text direction from the shapes of the glyphs, without recognizing them.

use std::f32::consts::{FRAC_PI_2, PI};

use super::chain::{Chain, estimate_slope, link_glyphs};
use super::component::{Component, select_glyphs};
use super::geometry::{Bounds, Rotation};
use crate::statistics::find_median;

const MAX_LETTER_GAP: f32 = 0.7;
const MIN_WORD_GLYPH_COUNT: usize = 5;
const MIN_WORD_ASPECT_RATIO: f32 = 2.5;
/// Most photos are upright, so it takes clear evidence to turn one over.
const MIN_UPSIDE_DOWN_RATIO: f32 = 1.3;

/// Returns the reading direction in radians, or `None` if the components form no words.
pub fn find_text_angle(components: &[Component]) -> Option<f32> {
    let (axis, words) = [FRAC_PI_2, 0.0]
        .into_iter()
        .map(|axis| (axis, find_words(components, axis)))
        .max_by_key(|(_, words)| words.iter().map(Vec::len).sum::<usize>())?;
    let skew = find_median(words.iter().filter_map(|word| estimate_slope(word)))?.atan();
    let angle = axis + skew;
    let min_inversion = if axis == 0.0 { MIN_UPSIDE_DOWN_RATIO } else { 1.0 };
    Some(if measure_inversion(&find_words(components, angle)) > min_inversion {
        angle + PI
    } else {
        angle
    })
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
/// The result is above 1 if that edge is on top.
fn measure_inversion(words: &[Chain]) -> f32 {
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
    count_steps(|glyph| glyph.bottom) as f32 / count_steps(|glyph| glyph.top).max(1) as f32
}
