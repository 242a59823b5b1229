//! Reads a photographed page: finds its lines of text and has Tesseract recognize each one.

mod chain;
mod component;
mod crop;
mod enhance;
mod geometry;
mod illumination;
mod ink;
mod line;
mod orientation;
mod placement;
mod reading;
mod retry;
mod ruling;
mod segment;
mod slope_field;
mod tesseract;

use std::f32::consts::PI;
use std::sync::Arc;

use tokio::task::spawn_blocking;

use self::reading::{Reading, has_legible_text, rate_readings, read_crops};
use self::retry::reread_unclear_lines;
use self::segment::PreparedPage;
use self::tesseract::{GERMAN, Recognizer};
use crate::Error;
use crate::decode::decode_gray_image;
use crate::girocode::{GiroCode, find_giro_code};
use crate::layout::Word;

/// A larger image is scaled down to this before any other stage.
pub const MAX_LONG_EDGE: u32 = 2400;
/// Upside-down text is recognized with a mean confidence of about 0.3, upright text with 0.85.
const MIN_UPRIGHT_CONFIDENCE: f32 = 0.55;

#[derive(Default)]
pub struct ScannedPage {
    pub giro_code: Option<GiroCode>,
    readings: Vec<Reading>,
}

impl ScannedPage {
    pub fn list_words(&self) -> Vec<Word> {
        self.readings
            .iter()
            .filter(|reading| reading.is_text())
            .flat_map(|reading| reading.words.clone())
            .collect()
    }
}

/// Each stage is a short blocking task of its own, so dropping the future stops the work.
pub async fn scan_page(image_file: Vec<u8>) -> Result<ScannedPage, Error> {
    let recognizer = Recognizer::spawn(GERMAN)?;
    let photo = spawn_blocking(move || decode_gray_image(&image_file, MAX_LONG_EDGE)).await??;
    let page = Arc::new(spawn_blocking(|| PreparedPage::new(photo)).await?);
    let Some(text_angle) = page.text_angle else {
        return Ok(ScannedPage::default());
    };
    let giro_code = spawn_blocking({
        let page = Arc::clone(&page);
        move || find_giro_code(&page.photo)
    });
    let mut readings = read_lines(recognizer, Arc::clone(&page), text_angle).await?;
    // Capitals, digits and blurred print do not show which way is up.
    if rate_readings(&readings) < MIN_UPRIGHT_CONFIDENCE {
        let flipped = read_lines(Recognizer::spawn(GERMAN)?, page, text_angle + PI).await?;
        if rate_readings(&flipped) > rate_readings(&readings) {
            readings = flipped;
        }
    }
    if !has_legible_text(&readings) {
        readings.clear();
    }
    // A GiroCode only confirms, so a decoder that panics does not cost the page.
    Ok(ScannedPage { giro_code: giro_code.await.ok().flatten(), readings })
}

/// Recognizes the unclear lines of `pages` again in other renditions, and keeps the best reading.
pub async fn refine_pages(pages: Vec<&mut ScannedPage>) -> Result<(), Error> {
    let readings = pages.into_iter().flat_map(|page| &mut page.readings).collect();
    reread_unclear_lines(readings).await
}

async fn read_lines(
    recognizer: Recognizer,
    page: Arc<PreparedPage>,
    text_angle: f32,
) -> Result<Vec<Reading>, Error> {
    let crops = spawn_blocking(move || page.crop_lines(text_angle)).await?;
    read_crops(recognizer, crops).await
}
