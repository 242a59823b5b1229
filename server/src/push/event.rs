use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use crate::{domain::Language, infrastructure::push::PushMessage};

/// What a push message is about. Its JSON form is the data that the app receives with a tap.
#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum PushEvent {
    InvoiceUpdated { invoice_id: Uuid },
    CommissionUpdated,
    FlyerOrderShipped,
}

impl PushEvent {
    /// The text passes through Apple or Google and shows on a lock screen, so it names no provider,
    /// amount or insurer.
    pub(super) fn build_message(self, language: Language) -> PushMessage {
        let body = match (self, language) {
            (Self::InvoiceUpdated { .. }, Language::De) => "Es gibt Neues zu deiner Rechnung.",
            (Self::InvoiceUpdated { .. }, Language::En) => "There is news about your invoice.",
            (Self::CommissionUpdated, Language::De) => "Es gibt Neues zu deiner Provision.",
            (Self::CommissionUpdated, Language::En) => "There is news about your commission.",
            (Self::FlyerOrderShipped, Language::De) => "Deine Flyer sind unterwegs.",
            (Self::FlyerOrderShipped, Language::En) => "Your flyers are on their way.",
        };
        PushMessage { title: "Salbei", body, data: json!(self) }
    }
}
