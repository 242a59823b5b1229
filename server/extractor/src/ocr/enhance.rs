//! Prepares a line crop for recognition.

use image::imageops::replace;
use image::{GrayImage, Luma};
use imageproc::filter::gaussian_blur_f32;
use imageproc::stats::percentile;

use crate::resize::resize_exact;

const SHARPENING_SIGMA: f32 = 1.6;
/// Levels above this share of the way from ink to paper turn white, and most noise with them.
const WHITE_POINT: f32 = 0.92;
/// Tesseract's line finder drops or clips text that comes close to the image's edge.
const BORDER_WIDTH: u32 = 8;

/// Tesseract makes different mistakes on each rendition of the same line.
#[derive(Clone, Copy)]
pub struct Enhancement {
    widening: f32,
    smoothing_sigma: f32,
    sharpening: f32,
    /// Below 1 it thins the strokes, above 1 it thickens them.
    gamma: f32,
}

pub const DEFAULT_ENHANCEMENT: Enhancement =
    Enhancement { widening: 1.0, smoothing_sigma: 1.0, sharpening: 3.0, gamma: 1.0 };

pub const NARROW_ENHANCEMENT: Enhancement =
    Enhancement { widening: 0.88, smoothing_sigma: 0.8, sharpening: 1.0, gamma: 0.9 };

pub const WIDE_ENHANCEMENT: Enhancement =
    Enhancement { widening: 1.25, smoothing_sigma: 1.2, sharpening: 6.0, gamma: 0.8 };

pub fn enhance_crop(crop: &GrayImage, enhancement: Enhancement) -> GrayImage {
    let mut image = gaussian_blur_f32(crop, enhancement.smoothing_sigma);
    sharpen_edges(&mut image, enhancement.sharpening);
    stretch_contrast(&mut image, enhancement.gamma);
    let width = (image.width() as f32 * enhancement.widening) as u32;
    let mut framed = GrayImage::from_pixel(width, image.height() + 2 * BORDER_WIDTH, Luma([255]));
    replace(&mut framed, &resize_exact(&image, width, image.height()), 0, BORDER_WIDTH.into());
    framed
}

/// The levels of the ink and of the paper.
pub fn measure_levels(image: &GrayImage) -> (f32, f32) {
    (percentile(image, 2).into(), percentile(image, 60).into())
}

/// An unsharp mask. The result is compressed so that the overshoot at an edge is not clipped.
fn sharpen_edges(image: &mut GrayImage, amount: f32) {
    let blurred = gaussian_blur_f32(image, SHARPENING_SIGMA);
    for (level, &blurred_level) in image.iter_mut().zip(blurred.iter()) {
        let sharpened = (1.0 + amount) * f32::from(*level) - amount * f32::from(blurred_level);
        *level = (50.0 + 0.7 * sharpened) as u8;
    }
}

fn stretch_contrast(image: &mut GrayImage, gamma: f32) {
    let (ink, paper) = measure_levels(image);
    let range = WHITE_POINT * (paper - ink).max(1.0);
    let levels: [u8; 256] = std::array::from_fn(|level| {
        let brightness = ((level as f32 - ink) / range).clamp(0.0, 1.0);
        (255.0 * brightness.powf(gamma)) as u8
    });
    for level in image.iter_mut() {
        *level = levels[usize::from(*level)];
    }
}
