use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Europe::Berlin;
use iban::Iban;

use crate::{
    commissions::CommissionStatus,
    domain::{Actor, InvoiceStatus, Money, Role, SubmissionOutcome},
    flyers::FlyerOrderStatus,
};

/// The German text for a value on a page.
pub trait ToLabel {
    fn to_label(&self) -> String;
}

impl<T: ToLabel> ToLabel for Option<T> {
    fn to_label(&self) -> String {
        self.as_ref().map_or_else(|| "–".to_owned(), T::to_label)
    }
}

impl ToLabel for String {
    fn to_label(&self) -> String {
        self.clone()
    }
}

impl ToLabel for Money {
    fn to_label(&self) -> String {
        self.format_german()
    }
}

impl ToLabel for NaiveDate {
    fn to_label(&self) -> String {
        self.format("%d.%m.%Y").to_string()
    }
}

impl ToLabel for DateTime<Utc> {
    fn to_label(&self) -> String {
        self.with_timezone(&Berlin).format("%d.%m.%Y, %H:%M").to_string()
    }
}

impl ToLabel for InvoiceStatus {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Draft => "Entwurf",
            Self::Extracting => "Wird gelesen",
            Self::Review => "Zu prüfen",
            Self::Submitted => "Eingereicht",
            Self::Approved => "Genehmigt",
            Self::Rejected => "Abgelehnt",
            Self::Paid => "Ausgezahlt",
        })
    }
}

impl ToLabel for SubmissionOutcome {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Sending => "Wird gesendet",
            Self::Accepted => "Gesendet",
            Self::Refused => "Nicht gesendet",
            Self::Unknown => "Versand unklar",
        })
    }
}

impl ToLabel for CommissionStatus {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Pending => "Ausstehend",
            Self::Approved => "Bestätigt",
            Self::Paid => "Ausgezahlt",
            Self::Cancelled => "Storniert",
        })
    }
}

impl ToLabel for FlyerOrderStatus {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Requested => "Bestellt",
            Self::Shipped => "Versendet",
            Self::Cancelled => "Storniert",
        })
    }
}

impl ToLabel for Role {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Patient => "Patient/in",
            Self::Practice => "Praxis",
            Self::Midwife => "Hebamme",
        })
    }
}

impl ToLabel for Actor {
    fn to_label(&self) -> String {
        String::from(match self {
            Self::Patient => "Patient/in",
            Self::Staff => "Team",
            Self::System => "Salbei",
        })
    }
}

/// Returns the API name of an enum value, for a form value or a CSS class.
pub fn get_api_name(value: &impl serde::Serialize) -> String {
    serde_json::json!(value).as_str().unwrap_or_default().to_owned()
}

/// Groups `iban` in fours.
pub fn format_iban(iban: Option<&str>) -> String {
    iban.and_then(|text| text.parse::<Iban>().ok()).map(|iban| iban.to_string()).to_label()
}
