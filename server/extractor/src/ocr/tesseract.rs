//! Recognizes line crops with Tesseract, as the pages of one TIFF per process.

use std::io::Cursor;

use image::GrayImage;
use tiff::encoder::TiffEncoder;
use tiff::encoder::colortype::Gray8;
use tokio::task::spawn_blocking;

use super::crop::LineCrop;
use super::enhance::{Enhancement, enhance_crop};
use super::placement::place_words;
use crate::Error;
use crate::layout::Word;
use crate::tool::Tool;
use crate::tsv::parse_word_record;

pub const GERMAN: &str = "deu";
pub const ENGLISH: &str = "eng";

pub type Request = (LineCrop, Enhancement);

/// Two Tesseract processes, which load their model while the caller prepares the crops.
pub struct Recognizer([Tool; 2]);

impl Recognizer {
    pub fn spawn(language: &str) -> Result<Self, Error> {
        Ok(Self([spawn_tesseract(language)?, spawn_tesseract(language)?]))
    }

    /// Returns the words of each request, in the order of `requests`.
    pub async fn recognize_lines(
        self,
        mut requests: Vec<Request>,
    ) -> Result<Vec<Vec<Word>>, Error> {
        let [first_process, second_process] = self.0;
        let second_half = requests.split_off(find_middle_index(&requests));
        let (mut lines, remaining_lines) = tokio::try_join!(
            recognize_batch(first_process, requests),
            recognize_batch(second_process, second_half),
        )?;
        lines.extend(remaining_lines);
        Ok(lines)
    }
}

fn spawn_tesseract(language: &str) -> Result<Tool, Error> {
    let arguments = [
        ["stdin", "stdout"],
        ["-l", language],
        // Each page is a single line of text.
        ["--psm", "7"],
        ["--dpi", "300"],
        ["-c", "tessedit_do_invert=0"],
        ["-c", "tessedit_create_tsv=1"],
    ];
    Tool::spawn("tesseract", arguments.as_flattened())
}

/// Halves the total width, to which recognition time is proportional.
fn find_middle_index(requests: &[Request]) -> usize {
    let widths = requests.iter().map(|(crop, _)| crop.image.width());
    let half_width = widths.clone().sum::<u32>() / 2;
    let mut running_width = 0;
    widths
        .take_while(|width| {
            running_width += width;
            running_width <= half_width
        })
        .count()
}

async fn recognize_batch(process: Tool, requests: Vec<Request>) -> Result<Vec<Vec<Word>>, Error> {
    if requests.is_empty() {
        return Ok(Vec::new());
    }
    let (crops, tiff) = spawn_blocking(|| {
        let crops: Vec<LineCrop> = requests
            .into_iter()
            .map(|(crop, enhancement)| LineCrop {
                image: enhance_crop(&crop.image, enhancement),
                ..crop
            })
            .collect();
        let tiff = encode_tiff(crops.iter().map(|crop| &crop.image));
        (crops, tiff.expect("encoding non-empty images into memory cannot fail"))
    })
    .await?;
    let tsv = process.read_stdout(&tiff).await?;
    let mut lines = vec![Vec::new(); crops.len()];
    let tsv = String::from_utf8_lossy(&tsv);
    let records: Vec<_> = tsv.lines().filter_map(parse_word_record).collect();
    for line_records in records.chunk_by(|a, b| a.page_index == b.page_index) {
        let index = line_records[0].page_index;
        if let Some(crop) = crops.get(index) {
            lines[index] = place_words(line_records, crop);
        }
    }
    Ok(lines)
}

fn encode_tiff<'a>(images: impl Iterator<Item = &'a GrayImage>) -> tiff::TiffResult<Vec<u8>> {
    let mut buffer = Cursor::new(Vec::new());
    let mut encoder = TiffEncoder::new(&mut buffer)?;
    for image in images {
        encoder.write_image::<Gray8>(image.width(), image.height(), image)?;
    }
    Ok(buffer.into_inner())
}
