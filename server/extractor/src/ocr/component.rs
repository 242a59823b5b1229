//! Connected components of a mask, and those among them that are shaped like glyphs.

use image::{GrayImage, Luma};

use super::geometry::{Bounds, Point, Rotation};

pub const INK: u8 = 255;

const GLYPH_HEIGHTS: std::ops::RangeInclusive<f32> = 5.0..=160.0;
const MIN_GLYPH_PIXEL_COUNT: usize = 8;
const MIN_GLYPH_FILL: f32 = 0.14;
/// Several times a dense page. It bounds the work that a textured photo causes.
const MAX_GLYPH_COUNT: usize = 20_000;

/// The image coordinates of connected ink pixels.
#[derive(Clone)]
pub struct Component(pub Vec<(u32, u32)>);

impl Component {
    pub fn to_upright(&self, rotation: Rotation) -> impl Iterator<Item = Point> {
        self.0.iter().map(move |&(x, y)| rotation.to_upright(Point { x: x as f32, y: y as f32 }))
    }

    pub fn find_max_level(&self, image: &GrayImage) -> f32 {
        f32::from(self.0.iter().fold(0, |max, &pixel| image[pixel][0].max(max)))
    }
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
