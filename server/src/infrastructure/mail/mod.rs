mod smtp;

use anyhow::Result;
use async_trait::async_trait;
use futures_util::future::BoxFuture;
use lettre::{
    Address, Message,
    message::{Mailbox, MessageBuilder, SinglePart},
};
use serde::{Deserialize, Serialize};
pub use smtp::{SmtpMailer, SmtpTimeouts};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum DeliveryOutcome {
    Accepted,
    /// The relay has certainly not taken the message.
    Refused,
    /// The relay received the body but gave no answer, so it may deliver the message.
    Unknown,
}

pub type Precondition<'a> = BoxFuture<'a, bool>;

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Awaits `precondition` just before the message body, and sends nothing unless it is true.
    async fn send(&self, message: &Message, precondition: Precondition<'_>) -> DeliveryOutcome;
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
