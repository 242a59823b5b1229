//! Scaling with fast_image_resize, which is about ten times faster than `image::imageops`.

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::{GrayImage, RgbImage};

pub fn resize_to_long_edge(image: &GrayImage, long_edge: u32) -> GrayImage {
    let (width, height) = scale_dimensions(image.dimensions(), long_edge);
    resize_exact(image, width, height)
}

/// Scales one channel at a time, because a second pixel type doubles this crate's compile time.
pub fn resize_rgb_to_long_edge(image: &RgbImage, long_edge: u32) -> RgbImage {
    let (width, height) = scale_dimensions(image.dimensions(), long_edge);
    let mut resized = RgbImage::new(width, height);
    let mut plane = GrayImage::new(image.width(), image.height());
    for channel in 0..3 {
        for (level, pixel) in plane.iter_mut().zip(image.pixels()) {
            *level = pixel[channel];
        }
        for (pixel, &level) in resized.pixels_mut().zip(resize_exact(&plane, width, height).iter())
        {
            pixel[channel] = level;
        }
    }
    resized
}

pub fn resize_exact(image: &GrayImage, width: u32, height: u32) -> GrayImage {
    let mut resized = GrayImage::new(width, height);
    let source = TypedImageRef::<U8>::from_buffer(image.width(), image.height(), image)
        .expect("the source buffer matches its dimensions");
    let mut target = TypedImage::<U8>::from_buffer(width, height, &mut resized)
        .expect("the target buffer matches its dimensions");
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(FilterType::CatmullRom));
    Resizer::new()
        .resize_typed(&source, &mut target, &options)
        .expect("resizing fails only for an invalid crop box");
    resized
}

fn scale_dimensions((width, height): (u32, u32), long_edge: u32) -> (u32, u32) {
    let scale = f64::from(long_edge) / f64::from(width.max(height));
    let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
    (scale_edge(width), scale_edge(height))
}
