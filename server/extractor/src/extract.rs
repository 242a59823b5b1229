use crate::file::read_file_info;
use crate::tool::Tool;
use crate::{
    Error, ExtractedFields, ExtractionContext, FileFormat, MAX_PAGE_COUNT, decode, fields,
};

/// Reads one invoice from `files`, which are its pages in order.
///
/// Dropping the future kills its child processes.
pub async fn extract_invoice(
    files: Vec<Vec<u8>>,
    context: &ExtractionContext,
) -> Result<ExtractedFields, Error> {
    let mut text = Vec::new();
    let mut page_count = 0;
    for file in files {
        let info = read_file_info(&file).await?;
        page_count += info.page_count;
        if page_count > MAX_PAGE_COUNT {
            return Err(Error::TooManyPages { page_count });
        }
        text.extend(match info.format {
            FileFormat::Pdf => {
                Tool::spawn("pdftotext", &["-layout", "-", "-"])?
                    .read_stdout(&file)
                    .await?
            }
            FileFormat::Jpeg | FileFormat::Png => recognize_page(file).await?,
        });
    }
    Ok(fields::find_fields(
        &String::from_utf8_lossy(&text),
        context,
    ))
}

async fn recognize_page(file: Vec<u8>) -> Result<Vec<u8>, Error> {
    let image =
        tokio::task::spawn_blocking(move || decode::decode_gray_image(&file, 2400)).await??;
    let mut pgm = format!("P5\n{} {}\n255\n", image.width(), image.height()).into_bytes();
    pgm.extend(image.into_raw());
    Tool::spawn("tesseract", &["-", "-", "-l", "deu"])?
        .read_stdout(&pgm)
        .await
}
