//! Separates ink from paper, and light text from a dark fill.

use image::imageops::invert;
use image::{GrayImage, Luma};
use imageproc::filter::separable_filter_equal;
use imageproc::morphology::{Mask, grayscale_dilate, grayscale_open};

use super::component::{Component, INK, find_components};
use crate::resize::{resize_exact, resize_to_long_edge};
use crate::statistics::{find_median, find_quantile};

const PEAK_LONG_EDGE: u32 = 800;
/// Each stroke is cut at this share of its own darkness, so that blurred letters stay apart.
const MIN_PEAK_SHARE: f32 = 0.6;
const LOCAL_MEAN_LONG_EDGE: u32 = 150;
const SMOOTHING_KERNEL: [f32; 3] = [0.08, 0.84, 0.08];
/// Even a short receipt has this many glyphs.
const TEXT_SAMPLE_SIZE: usize = 150;
const FILL_LONG_EDGE: u32 = 600;
const FILL_OPENING_RADIUS: u8 = 3;
const MIN_INK_CONTRAST: Contrast = Contrast { normalized: 14, raw: 6 };
const MIN_PRINT_CONTRAST: Contrast = Contrast { normalized: 42, raw: 19 };

/// How much darker than the paper each pixel is, at the size of the mask.
pub struct DarkInk {
    darkness: GrayImage,
    background: GrayImage,
}

impl DarkInk {
    pub fn new(normalized: &GrayImage, background: &GrayImage) -> Self {
        let mut darkness = separable_filter_equal(normalized, &SMOOTHING_KERNEL);
        invert(&mut darkness);
        Self { background: resize_exact(background, darkness.width(), darkness.height()), darkness }
    }

    pub fn create_mask(&self) -> GrayImage {
        let (width, height) = self.darkness.dimensions();
        let means =
            resize_exact(&resize_to_long_edge(&self.darkness, LOCAL_MEAN_LONG_EDGE), width, height);
        let peaks = grayscale_dilate(
            &resize_to_long_edge(&self.darkness, PEAK_LONG_EDGE),
            &Mask::square(1),
        );
        let peaks = resize_exact(&peaks, width, height);
        GrayImage::from_fn(width, height, |x, y| {
            let darkness = self.darkness[(x, y)][0];
            let contrast = darkness.saturating_sub(means[(x, y)][0]);
            let is_ink = MIN_INK_CONTRAST.is_exceeded(contrast, self.background[(x, y)][0])
                && f32::from(darkness) > MIN_PEAK_SHARE * f32::from(peaks[(x, y)][0]);
            Luma([INK * u8::from(is_ink)])
        })
    }

    /// Whether the darkest pixel of `component` is too dark for noise or paper texture.
    pub fn is_printed(&self, component: &Component) -> bool {
        component.0.iter().any(|&pixel| {
            MIN_PRINT_CONTRAST.is_exceeded(self.darkness[pixel][0], self.background[pixel][0])
        })
    }

    /// Selects the components that are about as dark as the main text, which wood grain is not.
    pub fn select_darkest(&self, components: &[Component]) -> Vec<Component> {
        let measure_darkness = |component: &Component| component.find_max_level(&self.darkness);
        let mut levels: Vec<f32> = components.iter().map(measure_darkness).collect();
        levels.sort_by(|a, b| b.total_cmp(a));
        let text_level = find_median(levels.into_iter().take(TEXT_SAMPLE_SIZE)).unwrap_or(0.0);
        let is_dark = |component: &&Component| measure_darkness(component) > 0.7 * text_level;
        components.iter().filter(is_dark).cloned().collect()
    }
}

/// A difference in level, after and before the division by the background. Ink needs both,
/// since the division amplifies the sensor noise in a shadow.
struct Contrast {
    normalized: u8,
    raw: u8,
}

impl Contrast {
    fn is_exceeded(&self, normalized_difference: u8, background: u8) -> bool {
        normalized_difference > self.normalized
            && u16::from(normalized_difference) * u16::from(background) > 255 * u16::from(self.raw)
    }
}

/// Finds light glyphs on a dark fill: strokes that are clearly brighter than all around them.
pub fn find_light_components(photo: &GrayImage) -> Vec<Component> {
    let small = resize_to_long_edge(photo, FILL_LONG_EDGE);
    let mut fill = grayscale_open(&small, &Mask::square(FILL_OPENING_RADIUS));
    for level in fill.iter_mut() {
        *level = level.saturating_add(*level / 6 + 6);
    }
    let thresholds = resize_exact(&fill, photo.width(), photo.height());
    let mut mask = photo.clone();
    for (level, threshold) in mask.iter_mut().zip(thresholds.iter()) {
        *level = INK * u8::from(*level > *threshold);
    }
    let mut components = find_components(mask);
    // The paper between dark letters ends where the threshold rises, not where the photo darkens.
    components.retain(|component| {
        let levels = component.0.iter().map(|&pixel| f32::from(thresholds[pixel][0]));
        find_quantile(levels, 0.9)
            .is_some_and(|threshold| threshold < 0.83 * component.find_max_level(photo))
    });
    components
}
