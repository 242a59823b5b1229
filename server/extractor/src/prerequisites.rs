use crate::Error;
use crate::tool::Tool;

const TESSERACT: &str = "Tesseract (package tesseract-ocr)";
const GERMAN_DATA: &str = "Tesseract's German data (package tesseract-ocr-deu)";
const ENGLISH_DATA: &str = "Tesseract's English data (package tesseract-ocr-eng)";
const POPPLER: &str = "Poppler 22.05 or newer (package poppler-utils)";

/// Checks that the external programs are installed. The error names every missing one.
pub async fn check_prerequisites() -> Result<(), Error> {
    let (languages, pdftotext_help) =
        tokio::join!(read_message("tesseract", "--list-langs"), read_message("pdftotext", "-h"),);
    let missing = list_missing(languages.as_deref(), pdftotext_help.as_deref());
    if !missing.is_empty() {
        return Err(Error::MissingPrerequisites(missing));
    }
    Ok(())
}

/// Returns stdout followed by stderr, or `None` if `program` cannot be run.
async fn read_message(program: &'static str, argument: &str) -> Option<String> {
    let tool = Tool::spawn(program, &[argument]).ok()?;
    let output = tool.read_output(&[]).await.ok()?;
    Some(String::from_utf8_lossy(&[output.stdout, output.stderr].concat()).into_owned())
}

fn list_missing(languages: Option<&str>, pdftotext_help: Option<&str>) -> Vec<&'static str> {
    let mut missing = Vec::new();
    if languages.is_none() {
        missing.push(TESSERACT);
    }
    let has_language =
        |code: &str| languages.is_some_and(|list| list.lines().any(|language| language == code));
    if !has_language("deu") {
        missing.push(GERMAN_DATA);
    }
    // Tesseract's own package brings the English data along.
    if languages.is_some() && !has_language("eng") {
        missing.push(ENGLISH_DATA);
    }
    if !pdftotext_help.is_some_and(|help| help.contains("-tsv")) {
        missing.push(POPPLER);
    }
    missing
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn names_every_missing_program() {
        assert_eq!(list_missing(None, None), [TESSERACT, GERMAN_DATA, POPPLER]);
    }

    #[test]
    fn names_missing_german_data() {
        assert_eq!(list_missing(Some("eng\nosd\n"), Some("-tsv")), [GERMAN_DATA]);
    }

    #[test]
    fn names_missing_english_data() {
        assert_eq!(list_missing(Some("deu\n"), Some("-tsv")), [ENGLISH_DATA]);
    }

    #[test]
    fn names_a_poppler_without_tsv_output() {
        assert_eq!(list_missing(Some("deu\neng\n"), Some("-bbox")), [POPPLER]);
    }
}
