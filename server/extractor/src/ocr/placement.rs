//! Places recognized words on the page.

use std::ops::Range;

use image::GrayImage;

use super::crop::LineCrop;
use crate::layout::Word;
use crate::tsv::WordRecord;

/// A confidence of 1 is reserved for text layers.
const MAX_WORD_CONFIDENCE: f32 = 0.99;
const MAX_INK_LEVEL: u8 = 110;
/// A column with no more ink pixels than this holds only noise.
const MAX_BLANK_INK_COUNT: usize = 1;

/// Tesseract's word boxes often reach into a neighbor, so the gaps are measured in the image.
pub fn place_words(records: &[WordRecord], crop: &LineCrop) -> Vec<Word> {
    let to_page_x = |column: f32| crop.left + column * crop.width / crop.image.width() as f32;
    let mut words: Vec<Word> = records
        .iter()
        .map(|record| Word {
            text: record.text.to_owned(),
            left: to_page_x(record.left),
            right: to_page_x(record.left + record.width),
            center_y: crop.center_y,
            font_size: crop.font_size,
            confidence: record.confidence.min(MAX_WORD_CONFIDENCE),
        })
        .collect();
    let gaps = find_gaps(&crop.image);
    for (index, pair) in records.array_windows().enumerate() {
        let [start, end] = pair.each_ref().map(|record| record.left + record.width / 2.0);
        let candidates =
            gaps.iter().filter(|gap| start < gap.end as f32 && (gap.start as f32) < end);
        if let Some(gap) = candidates.max_by_key(|gap| gap.len()) {
            words[index].right = to_page_x(gap.start as f32).max(words[index].left);
            words[index + 1].left = to_page_x(gap.end as f32).min(words[index + 1].right);
        }
    }
    words
}

/// Returns the runs of blank columns.
fn find_gaps(image: &GrayImage) -> Vec<Range<u32>> {
    let count_ink =
        |x: u32| (0..image.height()).filter(|&y| image[(x, y)][0] <= MAX_INK_LEVEL).count();
    let blank_columns: Vec<u32> =
        (0..image.width()).filter(|&x| count_ink(x) <= MAX_BLANK_INK_COUNT).collect();
    blank_columns.chunk_by(|a, b| a + 1 == *b).map(|run| run[0]..run[run.len() - 1] + 1).collect()
}

#[cfg(test)]
mod tests {
    use image::Luma;

    use super::*;

    #[test]
    fn a_word_box_that_reaches_into_a_gap_ends_at_the_ink() {
        let image =
            GrayImage::from_fn(100, 10, |x, _| Luma([if (30..70).contains(&x) { 255 } else { 0 }]));
        let crop = LineCrop { image, left: 0.0, width: 100.0, center_y: 0.0, font_size: 10.0 };
        let create_record = |left, width| WordRecord {
            page_index: 0,
            left,
            top: 0.0,
            width,
            height: 10.0,
            confidence: 0.9,
            text: "Wort",
        };

        let words = place_words(&[create_record(0.0, 55.0), create_record(60.0, 40.0)], &crop);

        assert_eq!((words[0].right, words[1].left), (30.0, 70.0));
    }
}
