use super::*;

impl Document {
    /// Lays `text` out in a monospace font. A form feed starts a page, and two spaces a cell.
    pub fn from_text(text: &str, confidence: f32) -> Self {
        Self::from_page_texts(
            &text.split('\x0c').map(|page| (page, confidence)).collect::<Vec<_>>(),
        )
    }

    pub fn from_page_texts(pages: &[(&str, f32)]) -> Self {
        Self::from_pages(
            pages.iter().map(|&(text, confidence)| place_words(text, confidence)).collect(),
        )
    }
}

fn place_words(page_text: &str, confidence: f32) -> Vec<Word> {
    let mut words = Vec::new();
    for (line_index, line) in page_text.lines().enumerate() {
        let mut left = 0.0;
        for text in line.split(' ') {
            let word = Word {
                confidence,
                font_size: 7.5,
                ..create_word(text, left, 10.0 * line_index as f32)
            };
            left = word.right + 6.0;
            words.push(word);
        }
    }
    words
}

fn create_word(text: &str, left: f32, center_y: f32) -> Word {
    let right = left + 6.0 * text.chars().count() as f32;
    Word { text: text.to_owned(), left, right, center_y, font_size: 10.0, confidence: 1.0 }
}

fn arrange_words(words: Vec<Word>) -> Vec<String> {
    Document::from_pages(vec![words]).rows().map(Span::text).collect()
}

#[test]
fn joins_slightly_offset_cells_into_one_row() {
    let words = vec![create_word("12,00", 300.0, 0.0), create_word("Summe", 0.0, 6.0)];
    assert_eq!(arrange_words(words), ["Summe\t12,00"]);
}

#[test]
fn keeps_tightly_stacked_lines_apart() {
    let words = vec![create_word("Praxis", 0.0, 0.0), create_word("Lindner", 0.0, 9.0)];
    assert_eq!(arrange_words(words), ["Praxis", "Lindner"]);
}

#[test]
fn keeps_the_more_confident_of_two_overlapping_readings() {
    let misread = Word { confidence: 0.3, ..create_word("Sunne", 0.0, 0.0) };
    assert_eq!(arrange_words(vec![misread, create_word("Summe", 0.0, 1.0)]), ["Summe"]);
}

#[test]
fn joins_spaced_capitals_into_words() {
    let letters = [("D", 0.0), ("I", 10.0), ("E", 20.0), ("K", 35.0), ("U", 45.0), ("R", 55.0)];
    let words = letters.map(|(letter, left)| create_word(letter, left, 0.0));
    assert_eq!(arrange_words(words.to_vec()), ["DIE KUR"]);
}

#[test]
fn expands_ligatures() {
    assert_eq!(arrange_words(vec![create_word("Ho\u{fb00}mann", 0.0, 0.0)]), ["Hoffmann"]);
}

#[test]
fn drops_a_footnote_mark_after_an_amount() {
    assert_eq!(arrange_words(vec![create_word("12,00¹", 0.0, 0.0)]), ["12,00"]);
}

#[test]
fn joins_a_letter_spaced_word_that_kerning_breaks() {
    let words = vec![
        Word { right: 25.0, ..create_word("KR", 0.0, 0.0) },
        Word { right: 95.0, ..create_word("ANICH", 28.0, 0.0) },
    ];
    assert_eq!(arrange_words(words), ["KRANICH"]);
}

#[test]
fn joins_small_capitals_to_their_initial() {
    let words =
        vec![create_word("L", 0.0, 0.0), Word { font_size: 7.0, ..create_word("enz", 8.5, 0.0) }];
    assert_eq!(arrange_words(words), ["Lenz"]);
}
