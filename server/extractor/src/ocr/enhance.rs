//! Prepares a line crop for recognition.

use image::GrayImage;
use imageproc::filter::box_filter;
use imageproc::stats::percentile;

use crate::resize::resize_exact;

const SHARPENING_RADIUS: u32 = 3;
/// Running text has a dictionary to lean on, and widening it would only cost time.
const MAX_WIDENED_ASPECT_RATIO: u32 = 9;

/// Tesseract makes different mistakes on each rendition of the same line.
#[derive(Clone, Copy)]
pub struct Enhancement {
    widening: f32,
    smoothing_radius: u32,
    sharpening: f32,
    /// Below 1 it thins the strokes, above 1 it thickens them.
    gamma: f32,
}

pub const DEFAULT_ENHANCEMENT: Enhancement =
    Enhancement { widening: 1.0, smoothing_radius: 0, sharpening: 1.0, gamma: 0.8 };

pub const RETRY_ENHANCEMENTS: [Enhancement; 2] = [
    Enhancement { widening: 0.88, smoothing_radius: 0, sharpening: 0.5, gamma: 0.9 },
    Enhancement { widening: 1.4, smoothing_radius: 1, sharpening: 1.5, gamma: 1.0 },
];

pub fn enhance_crop(crop: &GrayImage, enhancement: Enhancement) -> GrayImage {
    let mut image = match enhancement.smoothing_radius {
        0 => crop.clone(),
        radius => box_filter(crop, radius, radius),
    };
    sharpen_edges(&mut image, enhancement.sharpening);
    stretch_contrast(&mut image, enhancement.gamma);
    if image.width() > MAX_WIDENED_ASPECT_RATIO * image.height() {
        return image;
    }
    resize_exact(&image, (image.width() as f32 * enhancement.widening) as u32, image.height())
}

/// The levels of the ink and of the paper.
pub fn measure_levels(image: &GrayImage) -> (f32, f32) {
    (percentile(image, 2).into(), percentile(image, 60).into())
}

/// An unsharp mask. The result is compressed so that the overshoot at an edge is not clipped.
fn sharpen_edges(image: &mut GrayImage, amount: f32) {
    let blurred = box_filter(image, SHARPENING_RADIUS, SHARPENING_RADIUS);
    for (level, &blurred_level) in image.iter_mut().zip(blurred.iter()) {
        let sharpened = (1.0 + amount) * f32::from(*level) - amount * f32::from(blurred_level);
        *level = (50.0 + 0.7 * sharpened) as u8;
    }
}

fn stretch_contrast(image: &mut GrayImage, gamma: f32) {
    let (ink, paper) = measure_levels(image);
    let levels: [u8; 256] = std::array::from_fn(|level| {
        let brightness = ((level as f32 - ink) / (paper - ink).max(1.0)).clamp(0.0, 1.0);
        (255.0 * brightness.powf(gamma)) as u8
    });
    for level in image.iter_mut() {
        *level = levels[usize::from(*level)];
    }
}
