//! The local slope of the text. Perspective and folds make it vary over a page.

use std::collections::BTreeMap;

use super::chain::{Chain, estimate_slope};
use super::component::Component;
use super::geometry::{Bounds, Point, Rotation, find_principal_angle};

const SAMPLE_GLYPH_COUNT: usize = 16;
const RULING_SAMPLE_WIDTH: f32 = 80.0;
const MAX_SLOPE: f32 = 0.4;
/// Samples within about this distance count equally.
const SMOOTHING_RADIUS: f32 = 70.0;
const TRACE_STEP: f32 = 40.0;

struct Sample {
    bounds: Bounds,
    slope: f32,
}

pub struct SlopeField {
    samples: Vec<Sample>,
    center_x: f32,
}

impl SlopeField {
    pub fn new(chains: &[Chain], rulings: &[Component], rotation: Rotation) -> Self {
        let mut samples: Vec<Sample> =
            chains.iter().flat_map(|chain| sample_chain(chain)).collect();
        let text_bounds = Bounds::from_parts(samples.iter().map(|sample| sample.bounds));
        // Rulings span the gaps between table columns, where no text gives a slope.
        let ruling_samples = rulings.iter().flat_map(|ruling| sample_ruling(ruling, rotation));
        samples
            .extend(ruling_samples.filter(|sample| text_bounds.contains(sample.bounds.center())));
        samples.retain(|sample| sample.slope.abs() < MAX_SLOPE);
        Self { samples, center_x: text_bounds.center().x }
    }

    pub fn center_x(&self) -> f32 {
        self.center_x
    }

    /// Averages the samples by inverse distance. A wider sample is more precise and counts more.
    pub fn interpolate_slope(&self, point: Point) -> f32 {
        let (mut weighted_sum, mut total_weight) = (0.0, f32::MIN_POSITIVE);
        for Sample { bounds, slope } in &self.samples {
            let center = bounds.center();
            let squared_distance = (center.x - point.x).powi(2) + (center.y - point.y).powi(2);
            let falloff = 1.0 + squared_distance / SMOOTHING_RADIUS.powi(2);
            let weight = bounds.width().min(120.0).powi(2) / falloff.powi(3);
            weighted_sum += weight * slope;
            total_weight += weight;
        }
        weighted_sum / total_weight
    }

    /// Follows the slope from `start` to the middle of the page, and returns the y there.
    /// All points of one printed row arrive at the same y.
    pub fn trace_to_center(&self, start: Point) -> f32 {
        let step_count = ((self.center_x - start.x).abs() / TRACE_STEP).ceil();
        let step = (self.center_x - start.x) / step_count;
        (0..step_count as u32).fold(start.y, |y, index| {
            let x = start.x + (index as f32 + 0.5) * step;
            y + step * self.interpolate_slope(Point { x, y })
        })
    }
}

fn sample_chain(chain: &[Bounds]) -> impl Iterator<Item = Sample> {
    let sample_count = chain.len().div_ceil(SAMPLE_GLYPH_COUNT);
    chain.chunks(chain.len().div_ceil(sample_count)).filter_map(|glyphs| {
        Some(Sample {
            slope: estimate_slope(glyphs)?,
            bounds: Bounds::from_parts(glyphs.iter().copied()),
        })
    })
}

fn sample_ruling(ruling: &Component, rotation: Rotation) -> impl Iterator<Item = Sample> {
    let mut sections: BTreeMap<i32, Vec<Point>> = BTreeMap::new();
    for point in ruling.to_upright(rotation) {
        sections.entry((point.x / RULING_SAMPLE_WIDTH).floor() as i32).or_default().push(point);
    }
    sections
        .into_values()
        .map(|points| Sample {
            slope: find_principal_angle(&points).tan(),
            bounds: Bounds::from_pixels(points),
        })
        .filter(|sample| sample.bounds.width() > RULING_SAMPLE_WIDTH / 2.0)
}
