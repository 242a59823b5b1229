//! Tests of the public interface, on the real Tesseract and Poppler.

mod files;
mod pdfs;
mod photos;
mod support;
