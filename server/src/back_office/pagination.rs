use serde::Deserialize;

const PAGE_SIZE: usize = 25;

#[derive(Clone, Copy, Deserialize)]
pub struct PageQuery {
    /// Counted from 0.
    #[serde(default)]
    page: u16,
}

pub struct Page<T> {
    pub rows: Vec<T>,
    pub index: u32,
    pub has_next: bool,
}

impl PageQuery {
    /// One row more than a page, which tells whether another page follows.
    pub const LIMIT: i64 = PAGE_SIZE as i64 + 1;

    pub fn offset(self) -> i64 {
        i64::from(self.page) * PAGE_SIZE as i64
    }

    pub fn build_page<T>(self, mut rows: Vec<T>) -> Page<T> {
        let has_next = rows.len() > PAGE_SIZE;
        rows.truncate(PAGE_SIZE);
        Page { rows, index: self.page.into(), has_next }
    }
}
