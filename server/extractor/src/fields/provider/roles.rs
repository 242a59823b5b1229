//! Decides from its label and its own words whose name a name is.

use super::names::{Name, split_words};
use super::vocabulary::{HEALTH_TERM, WordClass, classify_word};
use crate::fields::label::{has_words, read_label, read_wrapped_label};
use crate::fields::rules::RuleTable;
use crate::pattern::Pattern;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Role {
    /// Labelled as the one who treated.
    Practitioner,
    /// The owner of the business or of its bank account.
    Owner,
    /// The patient or the addressee.
    Patient,
    /// A company that bills on the provider's behalf.
    Agency,
    /// A bank, an insurer, a referring doctor, a clerk.
    ThirdParty,
}

// In font sizes. Text further to the left belongs to another block, such as the address field.
const MAX_LABEL_GAP: f32 = 16.0;
const MAX_FORM_OF_ADDRESS_GAP: f32 = 10.0;

/// For the words of the name itself. The first matching rule wins.
#[rustfmt::skip]
static NAME_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::Agency, r"rechnungs|rechenzentrum|factoring|inkasso|treuhand|privatarztliche$|arzte-?service|honorar(kontor|service|buro|stelle|management|zentrum|dienst)|finanz(dienst|service)|finance|\b(pvs|dzr|bfs|zab?)\b .*(gmbh|ag)$|\bpvs\b", "Ärztliche Verrechnungsstelle Süd"),
    (Role::ThirdParty, r"bank\b|bankhaus|kasse\b|kredit|\beg$", "Volksbank Mittelhessen"),
    (Role::ThirdParty, r"versicherung|\b(aok|bkk|ikk|dak|barmer)\b|gericht|finanzamt|gesundheitsamt|kammer\b|verband|^ag ", "Amtsgericht Köln"),
    (Role::ThirdParty, r"^(hauszahnarzt|fremdlabor)", "Hauszahnarzt Dr. Appel"),
    (Role::ThirdParty, r"software|payments", "Terminfix Software GmbH"),
    (Role::ThirdParty, r"(zahn|dental)-?(techni|labor)", "Dentallabor Krause"),
]);

/// For the words before a name. The keyword nearest to the name wins.
#[rustfmt::skip]
static LABEL_RULES: RuleTable<Role> = RuleTable::new(&[
    (Role::ThirdParty, r"(verordn|uberweisende|uberweiser|zuweis|einsend|einweis|veranlass|anforder)\w*( \w*arzt\w*| praxis)?:?|rezept\w*|empfehlung|empfohlen|anraten|uberwiesen|haus(zahn)?arzt\w*:?
        |uberweisung (von|durch)", "auf Verordnung von"),
    (Role::ThirdParty, r"geschaftsfuhr\w*|\bgf\b|vorstand|vorsitz\w*|\w+srat\b|(sach)?bearb\w*|sekretariat|\bi\. ?a\.|bedient\w*|beriet|kassierer\w*|fremdlabor|(erstellt|gebucht) (mit|uber)|software|powered by|\bsitz\b", "Geschäftsführung:"),
    (Role::Patient, r"\b(patient(in)?|pat\.|versicherte[rn]?|kund(e|in)|kind|mutter|betreute|klient(in)?|teilnehmer(in)?|mitglied|kaufer)(:| |\b|$)|(behandelte|versicherte) person|behandelt wurde
        |(rechnungs|leistungs)(empfanger\w*|adresse|anschrift)|zahlungspflichtig\w*|rechnung an|geehrte[rs]?|\bliebe[r]? (frau|herr|familie)|guten tag", "Behandelte Person:"),
    (Role::Practitioner, r"\b(im|in) (auftrage?|namen)|\bnamens\b|rechnen ab fur|(fur|auf) rechnung (von|de[rs])|(forderung|leistungen|honorar|liquidation|rechnung) (de[rs]|von|ihre[rs])\b", "im Auftrag von"),
    (Role::Practitioner, r"leistungserbringer\w*|rechnungs(aus)?steller\w*|behandler\w*|^beh\.|behandelnde\w*|behandelt hat|es behandelte|glaubiger:|verkaufer|veranstalter:|mandant(en|in)|liquidationsberechtigt\w*|erbrachte|leistende\w* \w+|untersuchende\w*
        |behandlung (durch|bei)|(behandelt|betreut|untersucht|befundet|verkauft|erbracht|durchgefuhrt|leistung(en)?)( am [\d.]+)? (durch|bei|von)|\b(therapeut|(zahn|wahl)?arzt|praxis|hebamme|anasthesist)(in)?:|\b(ihr|dein)e? (\w*arzt|therapeut|heilpraktiker|hebamme|praxis)(in)?\b", "Behandlung durch"),
    (Role::Owner, r"\binh\b|inhaber\S*|kontoname|anbieter|aussteller|firma:|(firmen|handels)name|arztl(\.|iche) leitung|zahlungsempfanger|^abs\b|absender|(^|\t)(von|bei)[:\t]|einkauf bei", "Inh."),
]);

static AGENCY_TAGLINE: Pattern = Pattern::new(
    r"(ab|ver)rechnungs(gesellschaft|zentrum|dienst|service)|verrechnung(sstelle|\b)|arztliche abrechnung |rechenzentrum|factoring|(liquidation|abrechnung) fur ((zahn)?arzte|heil|hebammen|therapeuten)",
);
static FORM_OF_ADDRESS: Pattern =
    Pattern::new(r"^\W*((an|fur|herrn?|herm|frau|familie|eheleute|und)\W*)+$");
/// The sender of a printed mail, as in "Terminfix <belege@…>", is mostly a booking service.
static MAILBOX_AFTER: Pattern = Pattern::new(r"^ <(no-?reply|belege?|buchung\w*|receipts?)@");
static BIRTH_DATE_AFTER: Pattern = Pattern::new(r"^[ ,(]*(geb\b|geboren|\* ?\d\d?\.)");

pub fn find_role(name: &Name) -> Option<Role> {
    if BIRTH_DATE_AFTER.is_match(name.span.cell_suffix().folded()) {
        return Some(Role::Patient);
    }
    if MAILBOX_AFTER.is_match(name.span.cell_suffix().folded()) && !name.has_health_term {
        return Some(Role::Agency);
    }
    NAME_RULES
        .find_first(&name.folded)
        .or_else(|| is_introduced_as_own(name).then_some(Role::Practitioner))
        .or_else(|| classify_label(&read_label(name.span.prefix()), name))
        .or_else(|| classify_label(&read_wrapped_label(name.span)?, name))
        .or_else(|| has_agency_tagline(name).then_some(Role::Agency))
        .or_else(|| is_addressee(name).then_some(Role::Patient))
}

/// A label reaches past other names only to one that is evidently a provider's.
fn classify_label(label: &str, name: &Name) -> Option<Role> {
    let (role, rest) = LABEL_RULES.find_last(label)?;
    let skipped_word_count =
        split_words(rest).filter(|word| classify_word(word) == WordClass::Proper).count();
    let is_provider_name = name.has_title || name.has_health_term;
    let applies = match role {
        Role::Patient | Role::ThirdParty
            if rest.contains('\t') && name.span.leading_gap() > MAX_LABEL_GAP =>
        {
            false
        }
        Role::Practitioner | Role::ThirdParty if is_provider_name => {
            skipped_word_count == 0 || (skipped_word_count <= 2 && !rest.contains('\t'))
        }
        Role::Practitioner => skipped_word_count == 0 && name.word_count >= 2,
        Role::Patient => skipped_word_count == 0 && !name.has_health_term,
        _ => skipped_word_count == 0,
    };
    applies.then_some(role)
}

/// Recognizes "Ihre Hebamme Jana Lenz", where the label's noun has become part of the name.
fn is_introduced_as_own(name: &Name) -> bool {
    name.has_health_term
        && name.proper_words.len() >= 2
        && !name.folded.starts_with(name.proper_words[0])
        && matches!(name.span.cell_prefix().folded(), "ihr " | "ihre ")
}

fn has_agency_tagline(name: &Name) -> bool {
    !name.has_title
        && name.span.cell_below().into_iter().chain([name.span.cell()]).any(|tagline| {
            tagline.words().count() <= 6 && AGENCY_TAGLINE.is_match(tagline.folded())
        })
}

/// Only the first page counts, because an attached lab invoice is addressed to the dentist.
fn is_addressee(name: &Name) -> bool {
    let prefix = name.span.cell_prefix();
    let introductions = [
        Some(name.span.prefix()).filter(|_| name.span.leading_gap() <= MAX_FORM_OF_ADDRESS_GAP),
        Some(prefix),
        name.span.cell_above().filter(|_| prefix.folded().is_empty()),
    ];
    let suffix = name.span.cell_suffix().folded();
    let is_professional = name.has_health_term
        || HEALTH_TERM.is_match(suffix)
        || (name.has_title && has_words(suffix));
    name.span.page_index() == 0
        && !is_professional
        && introductions.into_iter().flatten().any(|text| FORM_OF_ADDRESS.is_match(text.folded()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_name_rule_classifies_its_example() {
        for (expected, example) in NAME_RULES.list_examples() {
            assert_eq!(NAME_RULES.find_first(&example), Some(expected), "{example}");
        }
    }

    #[test]
    fn each_label_rule_classifies_its_example() {
        for (expected, example) in LABEL_RULES.list_examples() {
            assert_eq!(
                LABEL_RULES.find_last(&example).map(|(role, _)| role),
                Some(expected),
                "{example}"
            );
        }
    }
}
