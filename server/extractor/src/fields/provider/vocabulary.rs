//! Classifies single words by the part they can play in a name.

use crate::fields::rules::RuleTable;
use crate::pattern::Pattern;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum WordClass {
    /// Never part of a name.
    Stop,
    Title,
    /// Joins the parts of a name, but neither starts nor ends it.
    Connector,
    /// Describes a provider without identifying one.
    Generic,
    /// Any other word: a surname, a place, a brand.
    Proper,
}

/// Matches a whole word without its outer punctuation. The first matching rule wins.
#[rustfmt::skip]
static WORD_RULES: RuleTable<WordClass> = RuleTable::new(&[
    (WordClass::Stop, r"\d.*\d.|^.{0,4}\d.*\d|^\d|@|^www|\.(de|com|net|org|eu|info|example)\b", "www.praxis.de"),
    (WordClass::Title, r"^((dr|dres|prof|med|dent|rer|nat|phil|habil|univ|priv|doz|pd|za|hp|mudr)\b\W*)+$|^dipl\b", "Dr.med."),
    (WordClass::Connector, r"^(a[mn]|i[mn]|de[rnms]?|fue?r|und|u|v[ao][nm]|zu[mr]?|beim?|auf|vor|te[nr]|d[aiu]|el|al)$", "für"),
    (WordClass::Stop, r"rechnung(en)?$|^rechnungs|liquidation|quittung|honorarnote|beleg|^(kassen)?bon$|^(barverkauf|invoice|duplikat|kopie|original|zweitschrift|muster|bezahlt|mahnung|anlage|seite|blatt)$|aufstellung|ubersicht|nachweis|urkunde|brillenpass|erklarung|erinnerung|bescheinigung|bestatigung", "Privatrechnung"),
    (WordClass::Stop, r"^(tel|telefon|fon|fax|telefax|mobil|e-?mail|mail|web|internet|iban|bic|blz|ik|postfach|abs|absender|anschrift|adresse|durchwahl|konto|bankverbindung|ust\b.*|hr[ab])$|(\bnr|snr|nummer|datum|zeiten|zeitraum)$", "Telefon"),
    (WordClass::Stop, r"^(herrn?|herm|frau|hr|fr|familie|eheleute|inh|(konto|praxis)?inhaber\S*|patient\S*|kund(e|in)|name|beh|behandler\S*|(behandeln|uberweisen|verordnen|einweisen|untersuchen)de.?|\w*arztes|leistungserbringer\S*|diagnosen?|\w*stempel|unterschrift|gez)$", "Inhaberin"),
    (WordClass::Stop, r"^(ich|wem|wir|sie|uns|mir|ihnen|(ihr|unser|mein|dein|ein)(e[mnrs]?)?|eure?|mit|durch|nach|seit|bis|aus|ist|sind|hat|wurde|bitte|sehr|geehrte.?|liebe.?|hallo|gute.?|vielen|danke?|grus+en?|(freundlich|herzlich)\w*)$", "Ihre"),
    (WordClass::Stop, r"(betrag|summe|preis|kosten|analysen|leistung|leistungen)$|^(eur|euro|gesamt|netto|brutto|mwst|pos|menge|anzahl|faktor|ziffer|bezeichnung|beschreibung|artikel|sgb|goz|goa|gebuh|uber)$", "Einzelpreis"),
    (WordClass::Stop, r"(rezept|verordnung|empfehlung|uberweisung|auftrag|forderung|ordnung|verzeichnis|register)$|^(geb|namen|versicherte[rn]?|geschaftsfuhr\w+|vorstand|sekretariat|leitung|einsender|ansprechpartner\w*|anbieter|provider|bt|firma|auftraggeber|personlich|vertraulich)$", "Privatrezept"),
    (WordClass::Stop, r"^(behandelte?|verordnet|empfohlen|uberwiesen|untersucht|betreut|erbracht|verkauft|person|empfanger\w*|arztl)$|/-?in$", "Behandelt"),
    (WordClass::Stop, r"^(januar|februar|marz|april|juni|juli|september|oktober|november|dezember|quartal|sitzung(en)?|termine?|zahlung|zahlbar|betreff)$", "Sitzungen"),
    (WordClass::Stop, r"^([mb]\.?sc|[mb]\.a|d\.[o0]|bao)\b", "M.Sc."),
    (WordClass::Generic, r"^(g?gmbh|mbh|mbb|ag|kg|ohg|gbr|ug|co|partg\w*|e\.? ?(k|kfr|kfm|v)|mvz|bag|tcm|hno|kfo|mkg|[a-z])$", "GmbH"),
    (WordClass::Generic, r"(praxis|praxen|zentrum|centrum|institut|gemeinschaft|partnerschaft|gesellschaft|betrieb|geschaft|studio|team|schwerpunkte?|sprechstunde|abteilung|ambulanz)$
        |^((privat|fach|tages|zahn|augen|lehr|kreis|universitats)?(klinik(um|en)?|krankenhaus)|hospital|apotheke|labor|sanitatshaus|partner|kollegen|raum|haus|filiale|die|das)$", "Gemeinschaftspraxis"),
    (WordClass::Generic, r"(ae?rzte?|praktiker|therapeut|opath|olog|ologe|opad|opae?de|optiker|akustiker|meister|apotheker|praktor|chirurg|masseur|anasthesist|direktor|leiter|berater|hebammen?)(in|innen|en)?$", "Heilpraktikerin"),
    (WordClass::Generic, r"(therapien?|pathie|medizin|heilkunde|logie|padie|chirurgie|praktik|iatrie|asthesie|verfahren|gymnastik|massagen?|drainage|pflege|diagnostik|behandlung(en)?|beratung|sorge|hilfe|metrie|punktur)$
        |^((augen)?optik|(hor)?akustik|prophylaxe|brillen|kontaktlinsen|horgerate|horsysteme|physio|wochenbett|zahnersatz|kinder|erwachsene|sauglinge|gesundheit|training|reha|pravention|coaching|hypnose)$", "Physiotherapie"),
    (WordClass::Generic, r"(ische|liche|elle|ierte|ative|sektorale|mobile|innere|allgemein|anerkannte|geprufte|sa[ck]rale?|viszerale?|parietale?)[rsn]?$|^staatl|^(gepr|anerk|exam)$", "Ganzheitliche"),
]);

pub static HEALTH_TERM: Pattern = Pattern::new(
    r"praxis|arzt|zahn|dental|kiefer(ortho|chir)|heil(prakt|kund|verf|raum)|therap|osteo|opath|physio|medizin|anasthes|chirurg|olog(ie|e|in|ikum)|opad|chiroprakt
    |opti[kc]|brille|augen|akustik|\bhor(gerat|system|stu|zentr|haus|werk|welt|manufaktur)|apothe|klinik|krankenhaus|spital|hebamme|geburtshaus|\blabor|sanitats
    |\bmvz\b|\breha|gesundheit|akupunktur|\b(tcm|hno|kfo|mkg)\b|gymnastik|massage|fus+pflege|masseur|ernahrungsberat|diatassist",
);

/// Matches a text that starts with an occupation, after any abbreviations such as "staatl. gepr.".
pub static OCCUPATION: Pattern = Pattern::new(
    r"^\W*([a-z.-]+\.,? ){0,3}\w*(arzt|praktiker|therapeut|opath|olog|opae?d|optiker|akustiker|meister|berater|direktor|hebamme)(e|in)?($|[^.\w])|^(hp|za)\b",
);

pub static LEGAL_FORM: Pattern =
    Pattern::new(r"\b(g?gmbh|kg|ohg|gbr|ug|partg\w*|e\. ?k(fr|fm)?)\W*$");

pub fn classify_word(folded_word: &str) -> WordClass {
    match folded_word.trim_matches(|character: char| !character.is_ascii_alphanumeric()) {
        "" if folded_word == "&" => WordClass::Connector,
        "" => WordClass::Stop,
        word => match WORD_RULES.find_first(word) {
            Some(WordClass::Generic) if has_proper_part(word) => WordClass::Proper,
            class => class.unwrap_or(WordClass::Proper),
        },
    }
}

/// Whether `word` is a compound such as "Linden-Praxis".
fn has_proper_part(word: &str) -> bool {
    word.split('-').any(|part| WORD_RULES.find_first(part).is_none())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_word_rule_classifies_its_example() {
        for (expected, example) in WORD_RULES.list_examples() {
            assert_eq!(classify_word(&example), expected, "{example}");
        }
    }
}
