//! SMTP on one new connection per message.
//!
//! lettre's transport reports the same error before and after the message body. Only a failure
//! before it is safe to retry, so this module issues the commands itself.

use std::time::Duration;

use anyhow::{Context, Result, bail};
use async_trait::async_trait;
use lettre::{
    Message,
    address::Envelope,
    transport::smtp::{
        self,
        authentication::{Credentials, DEFAULT_MECHANISMS},
        client::{AsyncSmtpConnection, TlsParameters},
        commands,
        extension::ClientId,
    },
};
use percent_encoding::percent_decode_str;
use tokio::time::timeout;
use url::Url;

use super::{DeliveryOutcome, Mailer, Precondition};
use crate::infrastructure::is_loopback;

const QUIT_TIMEOUT: Duration = Duration::from_secs(1);

#[derive(Clone, Copy)]
pub struct SmtpTimeouts {
    /// From the TCP connect to the answer to DATA.
    pub envelope: Duration,
    /// For the body and its answer. RFC 5321, 4.5.3.2.6, allows a relay ten minutes.
    pub body: Duration,
}

impl SmtpTimeouts {
    pub const DEFAULT: Self =
        Self { envelope: Duration::from_secs(30), body: Duration::from_mins(10) };
}

enum Security {
    Plaintext,
    StartTls(TlsParameters),
    ImplicitTls(TlsParameters),
}

pub struct SmtpMailer {
    host: String,
    port: u16,
    security: Security,
    credentials: Option<Credentials>,
    timeouts: SmtpTimeouts,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, timeouts: SmtpTimeouts) -> Result<Self> {
        let url = Url::parse(smtp_url)?;
        let host =
            url.host_str().context("the host is missing")?.trim_matches(['[', ']']).to_owned();
        let (security, default_port) = match (url.scheme(), url.query()) {
            ("smtps", _) => {
                (Security::ImplicitTls(TlsParameters::new(host.clone())?), smtp::SUBMISSIONS_PORT)
            }
            ("smtp", Some("tls=required")) => {
                (Security::StartTls(TlsParameters::new(host.clone())?), smtp::SUBMISSION_PORT)
            }
            ("smtp", None) if is_loopback(&url) => (Security::Plaintext, smtp::SMTP_PORT),
            _ => bail!("expected smtps:// or smtp://…?tls=required unless the host is loopback"),
        };
        let credentials = match url.password() {
            Some(password) => Some(Credentials::new(
                percent_decode_str(url.username()).decode_utf8()?.into_owned(),
                percent_decode_str(password).decode_utf8()?.into_owned(),
            )),
            None => None,
        };
        Ok(Self { host, port: url.port().unwrap_or(default_port), security, credentials, timeouts })
    }

    /// Returns a connection on which the relay waits for the message body.
    async fn send_envelope(&self, envelope: &Envelope) -> Result<AsyncSmtpConnection, smtp::Error> {
        // Relays refuse an EHLO name that is not fully qualified, such as a container's host name.
        let client_id = envelope
            .from()
            .map(|sender| ClientId::Domain(sender.domain().to_owned()))
            .unwrap_or_default();
        let implicit_tls = match &self.security {
            Security::ImplicitTls(parameters) => Some(parameters.clone()),
            _ => None,
        };
        let address = (self.host.as_str(), self.port);
        let mut connection =
            AsyncSmtpConnection::connect_tokio1(address, None, &client_id, implicit_tls, None)
                .await?;
        if let Security::StartTls(parameters) = &self.security {
            connection.starttls(parameters.clone(), &client_id).await?;
        }
        if let Some(credentials) = &self.credentials {
            connection.auth(DEFAULT_MECHANISMS, credentials).await?;
        }
        connection.command(commands::Mail::new(envelope.from().cloned(), Vec::new())).await?;
        for recipient in envelope.to() {
            connection.command(commands::Rcpt::new(recipient.clone(), Vec::new())).await?;
        }
        connection.command(commands::Data).await?;
        Ok(connection)
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, message: &Message, precondition: Precondition<'_>) -> DeliveryOutcome {
        let mut connection =
            match timeout(self.timeouts.envelope, self.send_envelope(message.envelope())).await {
                Ok(Ok(connection)) => connection,
                Ok(Err(error)) => {
                    log_failure(&error);
                    return DeliveryOutcome::Refused;
                }
                Err(_) => {
                    tracing::warn!("SMTP timeout before the message body");
                    return DeliveryOutcome::Refused;
                }
            };
        if !precondition.await {
            return DeliveryOutcome::Refused;
        }
        match timeout(self.timeouts.body, connection.message(&message.formatted())).await {
            Ok(Ok(_)) => {
                // The message is accepted whatever happens to QUIT.
                let _ = timeout(QUIT_TIMEOUT, connection.quit()).await;
                DeliveryOutcome::Accepted
            }
            Ok(Err(error)) => {
                log_failure(&error);
                match error.status() {
                    Some(_) => DeliveryOutcome::Refused,
                    None => DeliveryOutcome::Unknown,
                }
            }
            Err(_) => {
                tracing::warn!("SMTP timeout after the message body");
                DeliveryOutcome::Unknown
            }
        }
    }
}

fn log_failure(error: &smtp::Error) {
    match error.status() {
        // The text of a reply often repeats an address, which must stay out of the log.
        Some(status) => tracing::warn!(%status, "SMTP relay refused the message"),
        None => tracing::warn!(%error, "SMTP connection failed"),
    }
}
