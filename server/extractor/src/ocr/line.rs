//! Fits a baseline and a text height to each chain of glyphs.

use super::chain::{Chain, estimate_slope};
use super::geometry::{Bounds, Point};
use super::slope_field::SlopeField;
use crate::statistics::find_quantile;

/// The distance between two points of a baseline, in glyph heights.
const KNOT_SPACING: f32 = 4.0;
/// Narrower lines are single characters, such as a quantity, or noise.
const MIN_ASPECT_RATIO: f32 = 1.7;
/// Glyphs cover more of their line's width than a row of table borders does.
const MIN_COVERAGE: f32 = 0.3;
/// As a share of the height of the line's taller glyphs.
const MIN_LETTER_HEIGHT: f32 = 0.6;
const MIN_ASCENT: f32 = 5.5;

/// A line of text in upright coordinates.
pub struct Line {
    pub left: f32,
    pub right: f32,
    /// The height of a capital letter.
    pub ascent: f32,
    /// The baseline's y at two or more evenly spaced positions from `left` to `right`.
    knots: Vec<f32>,
}

impl Line {
    /// The baseline takes its shape from `slopes`, and its position from the nearby glyphs.
    fn fit(glyphs: &[Bounds], slopes: &SlopeField) -> Option<Self> {
        let Bounds { left, right, .. } = Bounds::from_parts(glyphs.iter().copied());
        let height = find_quantile(glyphs.iter().map(Bounds::height), 0.75)?;
        let covered_width: f32 = glyphs.iter().map(Bounds::width).sum();
        if right - left < MIN_ASPECT_RATIO * height || covered_width < MIN_COVERAGE * (right - left)
        {
            return None;
        }
        let step_count = ((right - left) / (KNOT_SPACING * height)).ceil();
        let step = (right - left) / step_count;
        // Asterisks, quotes and dashes do not stand on the baseline.
        let letters: Vec<Bounds> = glyphs
            .iter()
            .copied()
            .filter(|glyph| glyph.height() > MIN_LETTER_HEIGHT * height)
            .collect();
        let knots = (0..=step_count as u32)
            .map(|index| fit_baseline_y(&letters, left + index as f32 * step, height, slopes))
            .collect::<Option<_>>()?;
        let mut line = Self { left, right, ascent: height, knots };
        let ascents =
            glyphs.iter().map(|glyph| line.interpolate_baseline(glyph.center().x) - glyph.top);
        line.ascent = find_quantile(ascents, 0.85)?;
        (line.ascent >= MIN_ASCENT).then_some(line)
    }

    pub fn width(&self) -> f32 {
        self.right - self.left
    }

    pub fn interpolate_baseline(&self, x: f32) -> f32 {
        let position = (x - self.left) / self.width() * (self.knots.len() - 1) as f32;
        let index = (position as usize).min(self.knots.len() - 2);
        self.knots[index] + (position - index as f32) * (self.knots[index + 1] - self.knots[index])
    }

    /// `next` starts no further left than this line.
    fn is_continued_by(&self, next: &Self) -> bool {
        let (min_ascent, max_ascent) = (self.ascent.min(next.ascent), self.ascent.max(next.ascent));
        let offset = self.interpolate_baseline(next.left) - next.interpolate_baseline(next.left);
        next.left - self.right < min_ascent
            && max_ascent < 1.8 * min_ascent
            && offset.abs() < 0.5 * min_ascent
    }

    /// Whether `other` is a fragment of this line, such as its umlaut dots or commas.
    fn covers(&self, other: &Self) -> bool {
        let x = other.left.midpoint(other.right);
        let middle_y = other.interpolate_baseline(x) - other.ascent / 2.0;
        let height_above_baseline = (self.interpolate_baseline(x) - middle_y) / self.ascent;
        self.left < other.left
            && other.right < self.right
            && self.ascent < 2.5 * other.ascent
            && other.width() < 4.0 * other.ascent
            && (-0.2..1.1).contains(&height_above_baseline)
    }
}

pub fn fit_lines(chains: &[Chain], slopes: &SlopeField) -> Vec<Line> {
    let mut candidates = join_broken_chains(chains, slopes);
    candidates.sort_by(|a, b| b.width().total_cmp(&a.width()));
    let mut lines: Vec<Line> = Vec::new();
    for candidate in candidates {
        if !lines.iter().any(|line| line.covers(&candidate)) {
            lines.push(candidate);
        }
    }
    lines
}

/// An underline, a fold or a flourish can break a chain in the middle of a word.
fn join_broken_chains(chains: &[Chain], slopes: &SlopeField) -> Vec<Line> {
    let mut lines: Vec<(Line, Chain)> = Vec::new();
    for chain in chains {
        let Some(next) = Line::fit(chain, slopes) else {
            continue;
        };
        if let Some((line, glyphs)) = lines.iter_mut().find(|(line, _)| line.is_continued_by(&next))
            && let joined_glyphs = [&glyphs[..], chain].concat()
            && let Some(joined) = Line::fit(&joined_glyphs, slopes)
        {
            (*line, *glyphs) = (joined, joined_glyphs);
        } else {
            lines.push((next, chain.clone()));
        }
    }
    lines.into_iter().map(|(line, _)| line).collect()
}

fn fit_baseline_y(glyphs: &[Bounds], x: f32, height: f32, slopes: &SlopeField) -> Option<f32> {
    let measure_distance = |glyph: &Bounds| (glyph.left - x).max(x - glyph.right);
    let nearest =
        glyphs.iter().min_by(|a, b| measure_distance(a).total_cmp(&measure_distance(b)))?;
    let max_distance = measure_distance(nearest).max(0.0) + 1.5 * KNOT_SPACING * height;
    let nearby: Vec<Bounds> =
        glyphs.iter().copied().filter(|glyph| measure_distance(glyph) <= max_distance).collect();
    let field_slope = slopes.interpolate_slope(Point { x, y: nearest.center().y });
    // A stamp is tilted against the text around it.
    let slope = estimate_slope(&nearby)
        .filter(|slope| nearby.len() >= 7 && (slope - field_slope).abs() > 0.04)
        .unwrap_or(field_slope);
    // Below the median, because descenders only ever lower a glyph's bottom.
    find_quantile(nearby.iter().map(|glyph| glyph.bottom + slope * (x - glyph.center().x)), 0.35)
}
