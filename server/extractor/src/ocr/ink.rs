//! Separates ink from paper and groups it into connected components.

use image::{GrayImage, Luma};
use imageproc::morphology::{Mask, grayscale_open};

use super::geometry::{Bounds, Point, Rotation};
use crate::resize::{resize_exact, resize_to_long_edge};

pub const INK: u8 = 255;

const LOCAL_MEAN_LONG_EDGE: u32 = 150;
const FILL_LONG_EDGE: u32 = 600;
const FILL_OPENING_RADIUS: u8 = 3;
const MIN_INK_CONTRAST: Contrast = Contrast { normalized: 16, raw: 6 };
const MIN_PRINT_CONTRAST: Contrast = Contrast { normalized: 45, raw: 18 };
const GLYPH_HEIGHTS: std::ops::RangeInclusive<f32> = 5.0..=160.0;
const MIN_GLYPH_PIXEL_COUNT: usize = 8;
const MIN_GLYPH_FILL: f32 = 0.14;
/// Several times a dense page. It bounds the work that a textured photo causes.
const MAX_GLYPH_COUNT: usize = 20_000;

/// The image coordinates of connected ink pixels.
pub struct Component(pub Vec<(u32, u32)>);

impl Component {
    pub fn to_upright(&self, rotation: Rotation) -> impl Iterator<Item = Point> {
        self.0.iter().map(move |&(x, y)| rotation.to_upright(Point { x: x as f32, y: y as f32 }))
    }

    fn find_max_level(&self, image: &GrayImage) -> f32 {
        f32::from(self.0.iter().fold(0, |max, &pixel| image[pixel][0].max(max)))
    }
}

/// The normalized photo and its background, at the size of the mask.
pub struct DarkInk {
    normalized: GrayImage,
    background: GrayImage,
}

impl DarkInk {
    pub fn new(normalized: GrayImage, background: &GrayImage) -> Self {
        let background = resize_exact(background, normalized.width(), normalized.height());
        Self { normalized, background }
    }

    pub fn create_mask(&self) -> GrayImage {
        let (width, height) = self.normalized.dimensions();
        let local_mean = resize_to_long_edge(&self.normalized, LOCAL_MEAN_LONG_EDGE);
        let mut mask = resize_exact(&local_mean, width, height);
        let pixels = self.normalized.iter().zip(self.background.iter());
        for (mean, (&level, &background)) in mask.iter_mut().zip(pixels) {
            *mean = INK
                * u8::from(MIN_INK_CONTRAST.is_exceeded(mean.saturating_sub(level), background));
        }
        mask
    }

    /// Whether the darkest pixel of `component` is too dark for noise or paper texture.
    pub fn is_printed(&self, component: &Component) -> bool {
        component.0.iter().any(|&pixel| {
            MIN_PRINT_CONTRAST
                .is_exceeded(255 - self.normalized[pixel][0], self.background[pixel][0])
        })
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
        component.find_max_level(&thresholds) < 0.87 * component.find_max_level(photo)
    });
    components
}

/// A flood fill visits only the ink, which makes it several times faster on these sparse masks
/// than imageproc's labelling of every pixel.
pub fn find_components(mut mask: GrayImage) -> Vec<Component> {
    let width = mask.width() as usize;
    let mut components = Vec::new();
    let mut index = 0;
    while let Some(offset) = mask.as_raw()[index..].iter().position(|&level| level == INK) {
        index += offset;
        let component =
            remove_component(&mut mask, ((index % width) as u32, (index / width) as u32));
        if component.0.len() >= MIN_GLYPH_PIXEL_COUNT {
            components.push(component);
        }
    }
    components
}

fn remove_component(mask: &mut GrayImage, start: (u32, u32)) -> Component {
    mask[start] = Luma([0]);
    let mut pixels = vec![start];
    let mut visited_count = 0;
    while let Some(&(center_x, center_y)) = pixels.get(visited_count) {
        visited_count += 1;
        for y in center_y.saturating_sub(1)..mask.height().min(center_y + 2) {
            for x in center_x.saturating_sub(1)..mask.width().min(center_x + 2) {
                if mask[(x, y)][0] == INK {
                    mask[(x, y)] = Luma([0]);
                    pixels.push((x, y));
                }
            }
        }
    }
    Component(pixels)
}

/// A letter, or several that touch.
#[derive(Clone, Copy)]
pub struct Glyph {
    /// Upright bounds, measured along `slope` and placed at the glyph's center.
    pub bounds: Bounds,
    pub slope: f32,
}

/// Selects the components that are shaped like a glyph. `get_slope` gives the local text slope.
pub fn select_glyphs(
    components: &[Component],
    rotation: Rotation,
    get_slope: impl Fn(Point) -> f32,
) -> Vec<Glyph> {
    components
        .iter()
        .take(MAX_GLYPH_COUNT)
        .filter_map(|component| {
            let center = Bounds::from_pixels(component.to_upright(rotation)).center();
            let slope = get_slope(center);
            let level_point = |Point { x, y }| Point { x, y: y - slope * (x - center.x) };
            let bounds = Bounds::from_pixels(component.to_upright(rotation).map(level_point));
            let fill = component.0.len() as f32 / (bounds.width() * bounds.height());
            (GLYPH_HEIGHTS.contains(&bounds.height()) && fill > MIN_GLYPH_FILL)
                .then_some(Glyph { bounds, slope })
        })
        .collect()
}
