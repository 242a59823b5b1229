use url::Url;

use super::code_sign_in::{CODE_LIFETIME, SignInMailRequest, SignInSecret};
use crate::{domain::Language, infrastructure::mail::Mail};

pub(super) fn build_sign_in_mail(
    request: &SignInMailRequest,
    secret: &SignInSecret,
    public_url: &Url,
) -> Mail {
    let mut link = public_url.clone();
    link.set_path("/auth/magic");
    link.query_pairs_mut().append_pair("token", &secret.token);
    let code = &secret.code;
    let minutes = CODE_LIFETIME.num_minutes();

    let (subject, body) = match request.language {
        Language::De => (
            "Dein Code für Salbei",
            format!(
                "Dein Code für Salbei lautet: {code}\n\n\
                Gib ihn in der App ein oder öffne diesen Link auf deinem Handy:\n{link}\n\n\
                Code und Link gelten {minutes} Minuten und nur einmal. Gib sie an niemanden \
                weiter. Wenn du sie nicht angefordert hast, kannst du diese E-Mail ignorieren.\n"
            ),
        ),
        Language::En => (
            "Your Salbei code",
            format!(
                "Your Salbei code is: {code}\n\n\
                Enter it in the app, or open this link on your phone:\n{link}\n\n\
                The code and the link work once, for {minutes} minutes. Don't share them with \
                anyone. If you didn't ask for them, you can ignore this email.\n"
            ),
        ),
    };
    Mail { to: request.email.clone(), reply_to: None, subject: subject.to_owned(), body }
}
