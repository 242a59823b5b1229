mod smtp;

use anyhow::Result;
use async_trait::async_trait;
use lettre::{
    Address, Message,
    message::{Mailbox, MessageBuilder, SinglePart},
};
use serde::{Deserialize, Serialize};
pub use smtp::{SmtpMailer, SmtpTimeouts};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum DeliveryOutcome {
    Accepted,
    /// The relay has certainly not taken the message.
    Refused,
    /// The relay received the body but gave no answer, so it may deliver the message.
    Unknown,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, message: &Message) -> DeliveryOutcome;
}

/// A plain-text mail with one recipient.
#[derive(Serialize, Deserialize)]
pub struct Mail {
    pub to: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
}

impl Mail {
    pub fn build_headers(&self, from: &Mailbox, message_id: String) -> Result<MessageBuilder> {
        let builder = Message::builder()
            .message_id(Some(message_id))
            .from(from.clone())
            .to(self.to.parse::<Address>()?.into())
            .subject(&self.subject);
        Ok(match &self.reply_to {
            Some(address) => builder.reply_to(address.parse::<Address>()?.into()),
            None => builder,
        })
    }

    pub fn build_message(&self, from: &Mailbox) -> Result<Message> {
        let headers = self.build_headers(from, format_message_id(Uuid::new_v4(), from))?;
        Ok(headers.singlepart(SinglePart::plain(self.body.clone()))?)
    }
}

pub fn format_message_id(id: Uuid, from: &Mailbox) -> String {
    format!("<{id}@{}>", from.email.domain())
}
