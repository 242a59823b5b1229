//! Removes shadows and tinted fills by dividing the photo by its background.

use image::GrayImage;
use imageproc::morphology::{Mask, grayscale_close};

use crate::resize::{resize_exact, resize_to_long_edge};

const BACKGROUND_LONG_EDGE: u32 = 600;
/// The closing removes every stroke that is narrower than twice this radius.
const CLOSING_RADIUS: u8 = 4;

/// Returns a small image of the paper's brightness without the ink.
pub fn estimate_background(photo: &GrayImage) -> GrayImage {
    let small = resize_to_long_edge(photo, BACKGROUND_LONG_EDGE);
    grayscale_close(&small, &Mask::square(CLOSING_RADIUS))
}

pub fn divide_by_background(photo: &GrayImage, background: &GrayImage) -> GrayImage {
    let mut quotient = resize_exact(background, photo.width(), photo.height());
    for (level, &photo_level) in quotient.iter_mut().zip(photo.iter()) {
        *level = (255.0 * f32::from(photo_level) / f32::from((*level).max(1))) as u8;
    }
    quotient
}
