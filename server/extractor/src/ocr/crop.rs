//! Cuts a line out of the photo as a straight image of a fixed height.

use image::GrayImage;
use imageproc::geometric_transformations::{Border, Interpolation, warp_into_with};
use imageproc::stats::percentile;

use super::geometry::{Point, Rotation};
use super::line::Line;
use super::slope_field::SlopeField;

const CROP_HEIGHT: u32 = 36;
/// The height of a capital letter as a share of the font size.
const ASCENT_PER_EM: f32 = 0.75;

// The extent of a crop, in ascents.
const ABOVE_BASELINE: f32 = 1.27;
const BELOW_BASELINE: f32 = 0.36;
/// Takes in a sign or a dash, which is too flat to count as a glyph.
const SIDE_MARGIN: f32 = 0.9;

#[derive(Clone, Copy, PartialEq)]
pub enum Polarity {
    DarkOnLight,
    LightOnDark,
}

/// An image that lines are cut from.
pub struct CropSource<'a> {
    pub image: &'a GrayImage,
    pub polarity: Polarity,
    /// Pixels of `image` per unit of a line's coordinates.
    pub scale: f32,
    pub rotation: Rotation,
}

/// A line's image, dark on light, and its position on the flattened page.
#[derive(Clone)]
pub struct LineCrop {
    pub image: GrayImage,
    pub left: f32,
    pub width: f32,
    pub center_y: f32,
    pub font_size: f32,
}

pub fn crop_line(source: &CropSource, line: &Line, slopes: &SlopeField) -> LineCrop {
    let pixel_size = line.ascent * (ABOVE_BASELINE + BELOW_BASELINE) / CROP_HEIGHT as f32;
    let left = line.left - SIDE_MARGIN * line.ascent;
    let width = line.width() + 2.0 * SIDE_MARGIN * line.ascent;

    let mut image = GrayImage::new((width / pixel_size).ceil() as u32, CROP_HEIGHT);
    let map_to_source = |column: f32, row: f32| {
        let x = left + column * pixel_size;
        let y = line.interpolate_baseline(x) - ABOVE_BASELINE * line.ascent + row * pixel_size;
        let point = source.rotation.to_image(Point { x, y });
        (point.x * source.scale, point.y * source.scale)
    };
    warp_into_with(
        source.image,
        map_to_source,
        Interpolation::Bilinear,
        Border::Replicate,
        &mut image,
    );
    if source.polarity == Polarity::LightOnDark {
        invert_to_full_range(&mut image);
    }

    let x = slopes.center_x().clamp(line.left, line.right);
    let y = line.interpolate_baseline(x) - line.ascent / 2.0;
    LineCrop {
        image,
        left,
        width,
        center_y: slopes.trace_to_center(Point { x, y }),
        font_size: line.ascent / ASCENT_PER_EM,
    }
}

/// Turns light text dark, with a contrast that does not depend on the shadow it lies in.
fn invert_to_full_range(image: &mut GrayImage) {
    let text_level = f32::from(percentile(image, 99).max(1));
    for level in image.iter_mut() {
        *level = 255 - (255.0 * f32::from(*level) / text_level) as u8;
    }
}
