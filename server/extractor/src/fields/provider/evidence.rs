//! The signs that a name is the issuer's, each with a weight.

use std::collections::BTreeSet;

use super::names::{Name, split_words};
use super::roles::Role;
use super::vocabulary::{HEALTH_TERM, LEGAL_FORM, OCCUPATION, WordClass, classify_word};
use crate::fields::PRESCRIPTION_FORM;
use crate::fields::money::is_line_item;
use crate::girocode::GiroCode;
use crate::layout::{Document, Span, fold_text};
use crate::pattern::Pattern;
use crate::statistics::find_median;

/// A name that may be an agency's is chosen only if there is no other.
const MAX_AGENCY_SCORE: f32 = 2.5;
const HEADING_SIZE_RATIO: f32 = 1.25;
/// In font sizes. A dash between a name and its occupation is often not recognized.
const MAX_OCCUPATION_GAP: f32 = 6.0;
const FOOTER_ROW_COUNT: usize = 5;
const LETTERHEAD_ROW_COUNT: usize = 8;

static ADDRESS_AFTER: Pattern = Pattern::new(r"[a-z.] ?\d{1,3} ?[a-z]?\b.{1,6}\d{5} [a-z]");
static POSTCODE_AND_CITY: Pattern = Pattern::new(r"\b\d{5} [a-z]{3}");
static SEPARATOR_BEFORE: Pattern = Pattern::new("[|:*~-] $");
static CONTACT_DETAIL: Pattern =
    Pattern::new(r"\b(tel|telefon|iban|bic|steuer-?n\w+|st\W*nr|ust-id\w*|de\w\w \d{4})\b");
static LAB: Pattern = Pattern::new("labor|patholog");
static SPECIMEN: Pattern =
    Pattern::new(r"\bproben?\b|probeneingang|einsender|eingesandt|untersuchungsmaterial");
static DISPENSER: Pattern =
    Pattern::new(r"apotheke|optik|akustik|sanitatshaus|physio|podolog|logopad|rezept|verordnung");
static OWN_DOCTOR: Pattern = Pattern::new(r"^ihre? \w+arzt.* hat ");
static DOCTOR_LABEL: Pattern = Pattern::new(r"\barzt(in)?\W*$");
static CLOSING: Pattern = Pattern::new(
    r"\bgrus+(en?)?\b|wunsch(en|t)|^herzlich(st)?\W*$|hochachtung|alles (gute|liebe)|regards",
);
static WEB_ADDRESS: Pattern = Pattern::new(r"@|www\.|\.(de|com|net|org|eu|info|example)\b");
static ASSIGNED_CLAIM: Pattern =
    Pattern::new("abgetreten|abtretung|an uns verkauft|(abrechnung|einzug) .*beauftragt");
static AGENCY_TERM: Pattern = Pattern::new(
    r"abgetreten|abtretung|(ab|ver)rechnungs(stelle|gesellschaft|zentrum|dienst|service)|rechenzentrum|factoring|im auftrag|beauftragt|treuhand|anderkonto|leistungserbringer|behandelnde
    |uns gebeten|unseres (mitglied|mandant)|(liquidation|abrechnung) (gmbh|ag|eg)\b",
);

#[derive(Clone, Copy, Debug, Eq, Ord, PartialEq, PartialOrd)]
pub enum Evidence {
    PractitionerLabel,
    OwnerLabel,
    /// Large print at the top of the first page.
    Letterhead,
    FirstRows,
    /// Followed by an address on the same line.
    SenderLine,
    /// Followed by an address on the next lines.
    AddressBlock,
    Signature,
    /// Among the contact and bank details at the foot of a page.
    Footer,
    /// Next to a profession, such as "Heilpraktikerin".
    Profession,
    HealthTerm,
    Title,
    LegalForm,
    WebAddress,
    GiroCodePayee,
}

impl Evidence {
    fn weight(self) -> f32 {
        match self {
            Self::PractitionerLabel => 8.5,
            Self::Profession => 5.0,
            Self::Letterhead | Self::SenderLine | Self::OwnerLabel => 3.5,
            Self::HealthTerm => 2.5,
            Self::Footer | Self::GiroCodePayee | Self::Signature => 2.0,
            Self::AddressBlock
            | Self::FirstRows
            | Self::Title
            | Self::LegalForm
            | Self::WebAddress => 1.5,
        }
    }

    /// Whether this shows that the name treats patients, and not just that it sent the invoice.
    fn is_medical(self) -> bool {
        matches!(self, Self::PractitionerLabel | Self::Profession | Self::HealthTerm | Self::Title)
    }
}

/// What the whole invoice says about its issuer.
pub struct IssuerFacts {
    pub heading_size: f32,
    mentions_agency: bool,
    is_claim_assigned: bool,
    is_from_lab: bool,
    mentions_prescription: bool,
    is_prescription_form: bool,
    web_addresses: String,
    payee: String,
}

impl IssuerFacts {
    pub fn new(document: &Document, giro_code: Option<&GiroCode>) -> Self {
        let list_words = || document.rows().flat_map(Span::words);
        let body_size =
            find_median(list_words().filter(|word| word.page_index() == 0).map(Span::font_size));
        let web_addresses: String =
            list_words().map(Span::folded).filter(|word| WEB_ADDRESS.is_match(word)).collect();
        Self {
            heading_size: HEADING_SIZE_RATIO * body_size.unwrap_or(f32::INFINITY),
            mentions_agency: AGENCY_TERM.occurs_in(document),
            is_claim_assigned: ASSIGNED_CLAIM.occurs_in(document),
            is_from_lab: SPECIMEN.occurs_in(document) && LAB.occurs_in(document),
            mentions_prescription: document
                .rows()
                .any(|row| DISPENSER.is_match(row.folded()) && !is_line_item(row)),
            is_prescription_form: PRESCRIPTION_FORM.occurs_in(document),
            web_addresses: shorten_umlauts(&web_addresses),
            payee: giro_code.map(|code| fold_text(&code.payee)).unwrap_or_default(),
        }
    }

    pub fn weigh_evidence(&self, evidence: &BTreeSet<Evidence>) -> f32 {
        let score: f32 = evidence.iter().map(|evidence| evidence.weight()).sum();
        let is_assignee = self.is_claim_assigned && evidence.contains(&Evidence::GiroCodePayee);
        if self.is_claim_assigned && evidence.contains(&Evidence::PractitionerLabel) {
            2.0 * score
        } else if is_assignee
            || (self.mentions_agency && !evidence.iter().any(|evidence| evidence.is_medical()))
        {
            score.min(MAX_AGENCY_SCORE)
        } else {
            score
        }
    }

    /// The doctor on a lab's invoice sent the specimen, and the one on a pharmacy's prescribed.
    fn is_referrer(&self, practitioner: &Name) -> bool {
        (self.is_from_lab && !LAB.is_match(&practitioner.folded))
            || (!self.mentions_agency && OWN_DOCTOR.is_match(practitioner.span.cell().folded()))
            || (self.mentions_prescription
                && DOCTOR_LABEL.is_match(practitioner.span.prefix().folded()))
    }

    pub fn collect_evidence(&self, name: &Name, role: Option<Role>) -> Vec<Evidence> {
        if role == Some(Role::Practitioner) && self.is_referrer(name) {
            return Vec::new();
        }
        let is_pharmacy = self.is_prescription_form && name.folded.contains("apotheke");
        if self.is_prescription_form && !is_pharmacy {
            return Vec::new();
        }
        let span = name.span;
        let starts_cell = span.cell_prefix().folded().len() <= 6;
        let is_in_sentence =
            span.cell().words().filter(|word| word.text().chars().all(char::is_lowercase)).count()
                >= 4;
        let is_standalone = starts_cell && !is_in_sentence;
        let starts_phrase = is_standalone || SEPARATOR_BEFORE.is_match(span.cell_prefix().folded());
        let starts_with_occupation = OCCUPATION.is_match(&name.folded);
        let has_profession = is_next_to_profession(span)
            || (!is_in_sentence && starts_phrase && starts_with_occupation);
        // In a sentence, "Hebamme Jana Lenz" is as much evidence as "Dr. Jana Lenz".
        let has_occupation_as_title =
            is_in_sentence && name.proper_words.len() >= 2 && starts_with_occupation;
        let mut cells_below =
            std::iter::successors(span.cell_below(), |cell| cell.cell_below()).take(3);
        let checks = [
            (Evidence::PractitionerLabel, role == Some(Role::Practitioner) || is_pharmacy),
            (Evidence::OwnerLabel, role == Some(Role::Owner)),
            (
                Evidence::Letterhead,
                is_standalone && is_above_body(span) && span.font_size() >= self.heading_size,
            ),
            (Evidence::FirstRows, is_standalone && span.row_index < 2),
            (Evidence::SenderLine, ADDRESS_AFTER.is_match(span.cell_suffix().folded())),
            (
                Evidence::AddressBlock,
                is_standalone && cells_below.any(|cell| POSTCODE_AND_CITY.is_match(cell.folded())),
            ),
            (
                Evidence::Signature,
                is_standalone
                    && span.rows_above().take(2).any(|row| CLOSING.is_match(row.folded())),
            ),
            (
                Evidence::Profession,
                (!is_in_sentence || (self.mentions_agency && name.has_title))
                    && name.word_count >= 2
                    && has_profession,
            ),
            (Evidence::Footer, starts_phrase && name.word_count >= 2 && is_in_footer(span)),
            (Evidence::HealthTerm, name.has_health_term),
            (Evidence::Title, name.has_title || has_occupation_as_title),
            (Evidence::LegalForm, LEGAL_FORM.is_match(&name.folded)),
            (
                Evidence::WebAddress,
                name.proper_words.iter().any(|word| {
                    word.len() >= 5 && self.web_addresses.contains(&shorten_umlauts(word))
                }),
            ),
            (
                Evidence::GiroCodePayee,
                name.is_covered_by(&split_words(&self.payee).collect::<Vec<_>>()),
            ),
        ];
        checks.into_iter().filter_map(|(evidence, applies)| applies.then_some(evidence)).collect()
    }
}

fn is_above_body(name: Span) -> bool {
    name.row_index < LETTERHEAD_ROW_COUNT && !name.rows_above().any(is_line_item)
}

fn is_in_footer(name: Span) -> bool {
    let mut remaining_rows = std::iter::once(name.row()).chain(name.rows_below());
    name.rows_below().count() < FOOTER_ROW_COUNT
        && !name.rows_below().any(is_line_item)
        && remaining_rows.any(|row| {
            CONTACT_DETAIL.is_match(row.folded()) || POSTCODE_AND_CITY.is_match(row.folded())
        })
}

/// A web address spells "ü" as "ue", and folded text as "u".
fn shorten_umlauts(text: &str) -> String {
    text.replace("ae", "a").replace("oe", "o").replace("ue", "u").replace("ss", "s")
}

fn is_next_to_profession(name: Span) -> bool {
    let is_occupation =
        |text: Span| OCCUPATION.is_match(text.folded()) && !text.folded().contains(':');
    let is_followed_by_occupation = name.suffix().cells().next().is_some_and(|next| {
        is_occupation(next)
            && (name.cell_suffix().folded().len() > 1 || next.leading_gap() < MAX_OCCUPATION_GAP)
    });
    if is_followed_by_occupation || name.cell_below().is_some_and(is_occupation) {
        return true;
    }
    [Some(name.cell_suffix()), Some(name.cell_prefix()), name.cell_below(), name.cell_above()]
        .into_iter()
        .flatten()
        .any(|text| {
            let first_words = || split_words(text.folded()).take(2);
            first_words().any(|word| HEALTH_TERM.is_match(word))
                && first_words().all(|word| {
                    matches!(
                        classify_word(word),
                        WordClass::Generic | WordClass::Connector | WordClass::Title
                    )
                })
        })
}
