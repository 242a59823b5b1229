use super::AdvisorRequest;
use crate::{infrastructure::mail::Mail, profiles::Profile};

const NOT_GIVEN: &str = "nicht angegeben";

/// The advisor receives the message and contact details, never contracts or invoices.
pub(super) fn build_advisor_mail(
    advisor_email: &str,
    sender: Profile,
    request: &AdvisorRequest,
) -> Mail {
    let body = format!(
        "Guten Tag,\n\n\
        über Salbei ist eine Beratungsanfrage eingegangen.\n\n\
        Name: {name}\n\
        E-Mail: {email}\n\
        Telefon: {phone}\n\n\
        Nachricht:\n{message}\n",
        name = sender.name.as_deref().unwrap_or(NOT_GIVEN),
        email = sender.email,
        phone = request.phone.as_deref().unwrap_or(NOT_GIVEN),
        message = request.message,
    );
    Mail {
        to: advisor_email.to_owned(),
        reply_to: Some(sender.email),
        subject: "Beratungsanfrage über Salbei".to_owned(),
        body,
    }
}
