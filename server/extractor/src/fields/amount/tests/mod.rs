mod certainty;
mod selection;

use super::*;

fn find_in_rows(rows: &[&str], confidence: f32) -> Option<Finding<i64>> {
    find_amount(&Document::from_text(&rows.join("\n"), confidence), None)
}

fn read_cents(rows: &[&str]) -> Option<i64> {
    find_in_rows(rows, 1.0).map(|finding| finding.value)
}
