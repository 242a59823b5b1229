//! Reads the fields of an invoice from its files. docs/extraction.md describes the stages.

mod decode;
mod error;
mod extract;
mod fields;
mod file;
mod girocode;
mod layout;
mod model;
mod ocr;
mod pattern;
mod pdf;
mod prerequisites;
mod resize;
mod statistics;
mod tool;
mod tsv;

pub use decode::decode_image;
pub use error::{Error, FileError};
pub use extract::extract_invoice;
pub use file::{
    FileFormat, FileInfo, MAX_IMAGE_BYTES, MAX_PAGE_COUNT, MAX_PDF_BYTES, inspect_file,
};
pub use model::{Category, Confidence, ExtractedFields, ExtractionContext, KnownPerson};
pub use pdf::render_pdf_page;
pub use prerequisites::check_prerequisites;
