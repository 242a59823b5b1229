//! Links glyphs from left to right into chains.

use super::component::Glyph;
use super::geometry::Bounds;
use crate::statistics::{find_median, find_quantile};

const MIN_OVERLAP: f32 = 0.55;
const MAX_HEIGHT_RATIO: f32 = 2.8;
/// A capital over a small letter. A taller shape, such as a table border, bridges no wider gap.
const MAX_LETTER_HEIGHT_RATIO: f32 = 1.35;
/// A chain follows a bent line because only its last glyphs decide what joins it.
const TAIL_GLYPH_COUNT: usize = 4;
/// Bounds the quadratic number of pairs in a slope estimate.
const MAX_PAIR_DISTANCE: usize = 30;

/// Glyphs in reading order. Never empty.
pub type Chain = Vec<Bounds>;

/// `max_gap` is the widest space inside a chain, in glyph heights.
pub fn link_glyphs(mut glyphs: Vec<Glyph>, max_gap: f32) -> Vec<Chain> {
    glyphs.sort_by(|a, b| a.bounds.left.total_cmp(&b.bounds.left));
    let mut chains: Vec<Chain> = Vec::new();
    let mut open_tails: Vec<(usize, Bounds)> = Vec::new();
    for Glyph { bounds, slope } in glyphs {
        open_tails.retain(|(_, tail)| {
            bounds.left - tail.right < max_gap * MAX_HEIGHT_RATIO * tail.height()
        });
        let best_link = open_tails
            .iter_mut()
            .filter_map(|entry| {
                let tail = align_with(&entry.1, &bounds, slope);
                Some((rate_link(&tail, &bounds, max_gap)?, entry))
            })
            .max_by(|a, b| a.0.total_cmp(&b.0));
        if let Some((_, (index, tail))) = best_link {
            *tail = measure_tail(&chains[*index], bounds, slope);
            chains[*index].push(bounds);
        } else {
            open_tails.push((chains.len(), bounds));
            chains.push(vec![bounds]);
        }
    }
    chains
}

/// Moves `bounds` up or down to where a line with `slope` carries it at `target`.
fn align_with(bounds: &Bounds, target: &Bounds, slope: f32) -> Bounds {
    let offset = slope * (target.center().x - bounds.center().x);
    Bounds { top: bounds.top + offset, bottom: bounds.bottom + offset, ..*bounds }
}

/// The band of `last` and the glyphs before it, less one outlier such as a vertical bar.
fn measure_tail(chain: &[Bounds], last: Bounds, slope: f32) -> Bounds {
    let previous = chain.iter().rev().take(TAIL_GLYPH_COUNT - 1);
    let glyphs = previous.map(|glyph| align_with(glyph, &last, slope)).chain([last]);
    Bounds {
        top: find_quantile(glyphs.clone().map(|glyph| glyph.top), 0.24).unwrap_or(last.top),
        bottom: find_quantile(glyphs.map(|glyph| glyph.bottom), 0.76).unwrap_or(last.bottom),
        ..last
    }
}

/// Returns how well `glyph` continues `tail`, or `None` if it does not.
fn rate_link(tail: &Bounds, glyph: &Bounds, max_gap: f32) -> Option<f32> {
    let overlap = tail.bottom.min(glyph.bottom) - tail.top.max(glyph.top);
    let min_height = tail.height().min(glyph.height());
    let max_height = tail.height().max(glyph.height());
    let gap = (glyph.left - tail.right).max(0.0);
    let is_linked = overlap > MIN_OVERLAP * min_height
        && max_height < MAX_HEIGHT_RATIO * min_height
        && gap < max_gap * max_height.min(MAX_LETTER_HEIGHT_RATIO * min_height);
    is_linked.then_some((overlap - 0.2 * gap) / max_height)
}

/// The median slope between distant glyphs of equal height (a Theil-Sen estimate).
pub fn estimate_slope(glyphs: &[Bounds]) -> Option<f32> {
    let mut slopes = Vec::new();
    for (index, first) in glyphs.iter().enumerate() {
        for second in glyphs[index + 1..].iter().take(MAX_PAIR_DISTANCE) {
            let (start, end) = (first.center(), second.center());
            let has_equal_height = (first.height() - second.height()).abs() < 0.15 * first.height();
            if has_equal_height && end.x - start.x > 1.5 * first.height() {
                slopes.push((end.y - start.y) / (end.x - start.x));
            }
        }
    }
    if slopes.len() < 3 {
        return None;
    }
    find_median(slopes)
}
