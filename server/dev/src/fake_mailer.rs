use std::sync::Mutex;

use async_trait::async_trait;
use mail_parser::{Address, MessageParser};
use salbei_server::infrastructure::mail::{DeliveryOutcome, Mailer, Precondition};
use serde::Serialize;

/// A mail as its recipient reads it.
#[derive(Clone, Debug, Serialize)]
pub struct RecordedMail {
    pub to: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
    #[serde(skip)]
    pub attachments: Vec<Vec<u8>>,
}

impl RecordedMail {
    pub fn parse(raw_message: &[u8]) -> Self {
        let message = MessageParser::new().parse(raw_message).expect("a well-formed message");
        let get_address = |header: Option<&Address>| Some(header?.first()?.address()?.to_owned());
        Self {
            to: get_address(message.to()).expect("a To header"),
            reply_to: get_address(message.reply_to()),
            subject: message.subject().expect("a Subject header").to_owned(),
            body: message.body_text(0).expect("a text part").replace("\r\n", "\n"),
            attachments: message.attachments().map(|part| part.contents().to_vec()).collect(),
        }
    }
}

/// Records mail in memory. A recipient named `refused@…` or `unknown@…` gives that outcome.
#[derive(Default)]
pub struct FakeMailer(Mutex<Vec<RecordedMail>>);

impl FakeMailer {
    /// Returns the recorded mails, oldest first.
    pub fn get_mails(&self) -> Vec<RecordedMail> {
        self.0.lock().unwrap().clone()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(
        &self,
        message: &lettre::Message,
        precondition: Precondition<'_>,
    ) -> DeliveryOutcome {
        if !precondition.await {
            return DeliveryOutcome::Refused;
        }
        let mail = RecordedMail::parse(&message.formatted());
        let outcome = match mail.to.split_once('@') {
            Some(("refused", _)) => return DeliveryOutcome::Refused,
            Some(("unknown", _)) => DeliveryOutcome::Unknown,
            _ => DeliveryOutcome::Accepted,
        };
        tracing::info!("mail to {}: {}\n{}", mail.to, mail.subject, mail.body);
        self.0.lock().unwrap().push(mail);
        outcome
    }
}
