//! Runs the imaging stages that turn a photo into line crops.

use image::GrayImage;
use imageproc::stats::percentile;

use super::chain::link_glyphs;
use super::component::{Component, find_components, select_glyphs};
use super::crop::{CropSource, LineCrop, Polarity, crop_line};
use super::enhance::measure_levels;
use super::geometry::{Bounds, Rotation};
use super::illumination::{divide_by_background, estimate_background};
use super::ink::{DarkInk, find_light_components};
use super::line::{Line, fit_lines};
use super::orientation::find_text_angle;
use super::ruling::{erase_rulings, remove_rulings};
use super::slope_field::SlopeField;
use crate::resize::resize_to_long_edge;
use crate::statistics::find_quantile;

/// Ink is detected at this size, and the pixel constants of all stages refer to it.
const MASK_LONG_EDGE: u32 = 1600;
const MIN_SIGNAL_TO_NOISE_RATIO: f32 = 3.2;
const MAX_WORD_GAP: f32 = 2.3;
/// The summed width of the lines of one polarity, in ascents: about twice a page of small print.
const MAX_TOTAL_LINE_LENGTH: f32 = 10_000.0;

/// A photo with its dark ink located.
pub struct PreparedPage {
    pub photo: GrayImage,
    /// `None` if the photo shows no words.
    pub text_angle: Option<f32>,
    components: Vec<Component>,
    light_components: Vec<Component>,
    normalized: GrayImage,
    rulings: Vec<Component>,
    scale: f32,
}

impl PreparedPage {
    pub fn new(photo: GrayImage) -> Self {
        let scale = photo.width().max(photo.height()) as f32 / MASK_LONG_EDGE as f32;
        let background = estimate_background(&photo);
        let mut normalized = divide_by_background(&photo, &background);
        let ink = DarkInk::new(&resize_to_long_edge(&normalized, MASK_LONG_EDGE), &background);
        let mut mask = ink.create_mask();
        let rulings = remove_rulings(&mut mask);
        erase_rulings(&mut normalized, &rulings, scale);
        let mut components = find_components(mask);
        components.retain(|component| ink.is_printed(component));
        let light_components = find_light_components(&resize_to_long_edge(&photo, MASK_LONG_EDGE));
        Self {
            photo,
            text_angle: find_text_angle(&ink.select_darkest(&components)),
            components,
            light_components,
            normalized,
            rulings,
            scale,
        }
    }

    /// Crops every line of text that runs in the direction `text_angle`.
    pub fn crop_lines(&self, text_angle: f32) -> Vec<LineCrop> {
        let rotation = Rotation::new(text_angle);
        // Until the local slope is known, only narrow gaps can be bridged without changing lines.
        let level_glyphs = select_glyphs(&self.components, rotation, |_| 0.0);
        let slopes = SlopeField::new(
            &link_glyphs(level_glyphs, MAX_WORD_GAP / 2.0),
            &self.rulings,
            rotation,
        );
        let link_components = |components| {
            let glyphs =
                select_glyphs(components, rotation, |point| slopes.interpolate_slope(point));
            link_glyphs(glyphs, MAX_WORD_GAP)
        };
        let dark_chains = link_components(&self.components);
        let mut light_chains = link_components(&self.light_components);
        light_chains.retain(|chain| is_light_text(chain));
        let passes = [
            (&self.normalized, Polarity::DarkOnLight, fit_lines(&dark_chains, &slopes)),
            (&self.photo, Polarity::LightOnDark, fit_lines(&light_chains, &slopes)),
        ];
        let mut crops = Vec::new();
        for (image, polarity, lines) in passes {
            let source = CropSource { image, polarity, scale: self.scale, rotation };
            crops.extend(limit_total_length(&lines).map(|line| crop_line(&source, line, &slopes)));
        }
        crops.retain(has_sufficient_contrast);
        remove_faint_crops(&mut crops);
        crops
    }
}

/// The counters of bold, dark letters are light too, but they cover little of their line.
fn is_light_text(chain: &[Bounds]) -> bool {
    let bounds = Bounds::from_parts(chain.iter().copied());
    let covered_width: f32 = chain.iter().map(Bounds::width).sum();
    covered_width > 0.6 * bounds.width() && covered_width > 2.5 * chain[0].height()
}

fn limit_total_length(lines: &[Line]) -> impl Iterator<Item = &Line> {
    let mut total_length = 0.0;
    lines.iter().take_while(move |line| {
        total_length += line.width() / line.ascent;
        total_length <= MAX_TOTAL_LINE_LENGTH
    })
}

/// Print is far darker than its paper varies, which is not true of a carpet or of wood grain.
fn has_sufficient_contrast(crop: &LineCrop) -> bool {
    let (ink, paper) = measure_levels(&crop.image);
    paper - ink > MIN_SIGNAL_TO_NOISE_RATIO * (f32::from(percentile(&crop.image, 95)) - paper)
}

/// Drops the texture of a table and the shade of a fold, which are much fainter than the print.
fn remove_faint_crops(crops: &mut Vec<LineCrop>) {
    let measure_contrast = |crop: &LineCrop| {
        let (ink, paper) = measure_levels(&crop.image);
        paper - ink
    };
    let is_long = |crop: &LineCrop| crop.image.width() > 5 * crop.image.height();
    let long_crops = crops.iter().filter(|crop| is_long(crop));
    let print_contrast = find_quantile(long_crops.map(measure_contrast), 0.7).unwrap_or(0.0);
    crops.retain(|crop| {
        let min_share = if is_long(crop) { 0.25 } else { 0.4 };
        measure_contrast(crop) >= min_share * print_contrast
    });
}
