//! Scaling with fast_image_resize, which is about ten times faster than `image::imageops`.

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::{U8, U8x3};
use fast_image_resize::{FilterType, PixelTrait, ResizeAlg, ResizeOptions, Resizer};
use image::{ImageBuffer, Luma, Pixel, Rgb};

type Image<P> = ImageBuffer<P, Vec<u8>>;

/// Maps a pixel type of `image` to its equivalent in fast_image_resize.
pub trait ResizablePixel: Pixel<Subpixel = u8> {
    type Packed: PixelTrait;
}

impl ResizablePixel for Luma<u8> {
    type Packed = U8;
}

impl ResizablePixel for Rgb<u8> {
    type Packed = U8x3;
}

/// Scales `image` down to `max_long_edge`. A smaller image is returned unchanged.
pub fn limit_long_edge<P: ResizablePixel>(image: Image<P>, max_long_edge: u32) -> Image<P> {
    if image.width().max(image.height()) <= max_long_edge {
        return image;
    }
    resize_to_long_edge(&image, max_long_edge)
}

pub fn resize_to_long_edge<P: ResizablePixel>(image: &Image<P>, long_edge: u32) -> Image<P> {
    let scale = f64::from(long_edge) / f64::from(image.width().max(image.height()));
    let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
    resize_exact(image, scale_edge(image.width()), scale_edge(image.height()))
}

pub fn resize_exact<P: ResizablePixel>(image: &Image<P>, width: u32, height: u32) -> Image<P> {
    let mut resized = Image::<P>::new(width, height);
    let source = TypedImageRef::<P::Packed>::from_buffer(image.width(), image.height(), image)
        .expect("the source buffer matches its dimensions");
    let mut target = TypedImage::<P::Packed>::from_buffer(width, height, &mut resized)
        .expect("the target buffer matches its dimensions");
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(FilterType::CatmullRom));
    Resizer::new()
        .resize_typed(&source, &mut target, &options)
        .expect("resizing fails only for an invalid crop box");
    resized
}
