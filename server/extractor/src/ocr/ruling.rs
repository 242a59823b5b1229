//! Finds table borders and underlines, which would join the glyphs that touch them.

use std::collections::HashMap;

use image::{GrayImage, Luma};

use super::component::{Component, INK, find_components};
use super::geometry::{Bounds, Point, Rotation, find_principal_angle};

const MAX_THICKNESS: usize = 5;
const MIN_LENGTH: f32 = 36.0;
/// Taller than the stem of a letter in a heading.
const MIN_VERTICAL_LENGTH: f32 = 60.0;
/// About the width of a small letter.
const SPARED_MARGIN: i32 = 7;
const MIN_CELL_BORDER_PIXEL_COUNT: usize = 18;
const MAX_JOINT_GAP: u32 = 3;
/// Covers the blurred edge of a stroke too.
const ERASE_RADIUS: f32 = 1.6;
const PAPER: Luma<u8> = Luma([245]);

/// Removes long, thin strokes from `mask`, and short ones that connect them, and returns both.
pub fn remove_rulings(mask: &mut GrayImage) -> Vec<Component> {
    let strides = [mask.width() as usize, 1];
    let strokes =
        strides.into_iter().flat_map(|stride| find_components(keep_thin_runs(mask, stride)));
    let (mut rulings, short_strokes): (Vec<_>, Vec<_>) = strokes.partition(is_ruling);
    rulings.iter_mut().for_each(spare_touching_letters);
    let mut ruling_mask = GrayImage::new(mask.width(), mask.height());
    paint_strokes(&mut ruling_mask, &rulings, INK);
    rulings.extend(short_strokes.into_iter().filter(|stroke| is_cell_border(stroke, &ruling_mask)));
    paint_strokes(mask, &rulings, 0);
    rulings
}

fn paint_strokes(mask: &mut GrayImage, strokes: &[Component], level: u8) {
    for &pixel in strokes.iter().flat_map(|stroke| &stroke.0) {
        mask[pixel] = Luma([level]);
    }
}

/// Paints `rulings` white in `image`, which is `scale` times as large as their mask.
pub fn erase_rulings(image: &mut GrayImage, rulings: &[Component], scale: f32) {
    let scale_range = |position: u32, limit: u32| {
        let center = position as f32 + 0.5;
        ((center - ERASE_RADIUS) * scale).round() as u32
            ..(((center + ERASE_RADIUS) * scale).round() as u32).min(limit)
    };
    for &(mask_x, mask_y) in rulings.iter().flat_map(|ruling| &ruling.0) {
        for y in scale_range(mask_y, image.height()) {
            for x in scale_range(mask_x, image.width()) {
                image.put_pixel(x, y, PAPER);
            }
        }
    }
}

/// Keeps the runs of at most `MAX_THICKNESS` ink pixels that are `stride` apart in the buffer.
fn keep_thin_runs(mask: &GrayImage, stride: usize) -> GrayImage {
    let mut thin_mask = GrayImage::new(mask.width(), mask.height());
    let (source, target): (&[u8], &mut [u8]) = (mask, &mut thin_mask);
    for start in 0..source.len() {
        if source[start] != INK || (start >= stride && source[start - stride] == INK) {
            continue;
        }
        let run = (start..source.len()).step_by(stride).take_while(|&index| source[index] == INK);
        if run.clone().count() <= MAX_THICKNESS {
            run.for_each(|index| target[index] = INK);
        }
    }
    thin_mask
}

/// A blurred word in small print is long and thin too, but it is not straight.
fn is_ruling(stroke: &Component) -> bool {
    let bounds = Bounds::from_pixels(stroke.to_upright(Rotation::new(0.0)));
    let length = bounds.width().max(bounds.height());
    if bounds.width() < MIN_LENGTH && bounds.height() < MIN_VERTICAL_LENGTH {
        return false;
    }
    let aligned = Bounds::from_pixels(align_points(stroke));
    let mean_thickness = stroke.0.len() as f32 / length;
    length > 3.0 * MIN_LENGTH || aligned.height() < mean_thickness + 3.0
}

/// Small letters are thin too, and a descender joins them to their underline. Where that makes
/// `ruling` wide, it is left in the image.
fn spare_touching_letters(ruling: &mut Component) {
    let points = align_points(ruling);
    let mut extents: HashMap<i32, (f32, f32)> = HashMap::new();
    for point in &points {
        let (top, bottom) = extents.entry(point.x as i32).or_insert((point.y, point.y));
        (*top, *bottom) = (top.min(point.y), bottom.max(point.y));
    }
    let is_thin = |point: &Point| {
        let columns = point.x as i32 - SPARED_MARGIN..=point.x as i32 + SPARED_MARGIN;
        let nearby = columns.filter_map(|column| extents.get(&column).copied());
        let (top, bottom) = nearby.fold((point.y, point.y), |a, b| (a.0.min(b.0), a.1.max(b.1)));
        bottom - top < MAX_THICKNESS as f32 + 1.0
    };
    ruling.0 = ruling
        .0
        .iter()
        .zip(&points)
        .filter(|(_, point)| is_thin(point))
        .map(|(&pixel, _)| pixel)
        .collect();
}

/// The pixels of `stroke`, turned so that it runs along the x axis.
fn align_points(stroke: &Component) -> Vec<Point> {
    let points: Vec<Point> = stroke.to_upright(Rotation::new(0.0)).collect();
    stroke.to_upright(Rotation::new(find_principal_angle(&points))).collect()
}

/// Whether `stroke` leads from one ruling to another, as no part of an underlined letter does.
fn is_cell_border(stroke: &Component, ruling_mask: &GrayImage) -> bool {
    let touches_ruling = |&(x, y): &(u32, u32)| {
        let mut columns = x.saturating_sub(MAX_JOINT_GAP)..=x + MAX_JOINT_GAP;
        columns.any(|x| {
            (y.saturating_sub(MAX_JOINT_GAP)..=y + MAX_JOINT_GAP)
                .any(|y| ruling_mask.get_pixel_checked(x, y) == Some(&Luma([INK])))
        })
    };
    let mut pixels = stroke.0.clone();
    pixels.sort_by_key(|(x, y)| x + y);
    pixels.len() >= MIN_CELL_BORDER_PIXEL_COUNT
        && touches_ruling(&pixels[0])
        && !touches_ruling(&pixels[pixels.len() / 2])
        && touches_ruling(&pixels[pixels.len() - 1])
}
