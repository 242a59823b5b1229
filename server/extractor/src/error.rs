use std::io;

/// Why a file is refused. The same file is always refused for the same reason.
#[derive(Clone, Copy, Debug, Eq, PartialEq, thiserror::Error)]
pub enum FileError {
    #[error("the file is empty")]
    Empty,
    #[error("the file exceeds the size limit of its format")]
    TooLarge,
    #[error("the image exceeds 50 megapixels, or 30,000 pixels along an edge")]
    TooManyPixels,
    #[error("HEIF images are not supported; convert the file to JPEG")]
    Heif,
    #[error("the file is not a JPEG, PNG or PDF")]
    UnsupportedFormat,
    #[error("the image data is truncated or corrupt")]
    UndecodableImage,
    #[error("the PDF requires a password")]
    PdfLocked,
    #[error("the PDF is truncated or corrupt")]
    PdfDamaged,
    #[error("the PDF has more than 5 pages")]
    PdfTooManyPages,
}

/// No variant carries a tool's output, because that can quote the invoice.
#[derive(Debug, thiserror::Error)]
pub enum Error {
    #[error(transparent)]
    File(#[from] FileError),
    #[error("an invoice has at most 5 pages, got {page_count}")]
    TooManyPages { page_count: u32 },
    #[error("missing prerequisites: {}", .0.join(", "))]
    MissingPrerequisites(Vec<&'static str>),
    #[error("cannot run {program}: {source}")]
    ToolIo { program: &'static str, source: io::Error },
    #[error("{program} failed with {status}")]
    ToolFailed { program: &'static str, status: std::process::ExitStatus },
    #[error("a blocking task failed: {0}")]
    Task(#[from] tokio::task::JoinError),
}
