import type { Schemas } from '@/lib/api/schemas';

const unexpected = 'Etwas ist schiefgelaufen. Bitte versuche es noch einmal.';
const outdatedApp = 'Das hat nicht geklappt. Bitte aktualisiere die App und versuche es erneut.';

export const errors = {
  connection: 'Dafür brauchst du eine Verbindung. Prüfe dein Internet und versuche es erneut.',
  unexpected,
  codes: {
    account_deleted: 'Dieses Konto wurde gelöscht.',
    concurrent_modification:
      'Das wurde gerade an anderer Stelle geändert. Bitte prüfe es noch einmal.',
    consent_required: 'Wir brauchen zuerst deine Einwilligung für Gesundheitsdaten.',
    contract_choice_required: 'Mehrere Verträge decken dieses Datum ab. Bitte wähle einen aus.',
    contract_has_invoices:
      'Zu diesem Vertrag gibt es Rechnungen. Du kannst ihn beenden, aber nicht löschen.',
    email_sign_in_required: 'Bitte melde dich mit deiner E-Mail-Adresse an.',
    extraction_in_progress: 'Wir lesen diese Rechnung noch. Versuche es gleich noch einmal.',
    file_empty: 'Diese Datei ist leer. Bitte wähle eine andere.',
    file_too_large:
      'Diese Datei ist zu groß. Ein Foto darf höchstens 10 MB groß sein, ein PDF 7 MB.',
    flyer_order_open:
      'Du hast schon eine offene Bestellung. Nach dem Versand kannst du neu bestellen.',
    forbidden: 'Das ist für dein Konto nicht verfügbar.',
    heif_not_supported: 'Dieses Fotoformat können wir nicht lesen. Bitte mache ein neues Foto.',
    iban_required: 'Trage deine IBAN ein, damit deine Versicherung dir das Geld überweisen kann.',
    illegal_transition: 'Der Status hat sich geändert, deshalb geht das nicht mehr.',
    image_too_many_pixels: 'Die Auflösung dieses Fotos ist zu hoch. Bitte wähle ein kleineres.',
    image_undecodable: 'Dieses Foto ist beschädigt. Bitte mache ein neues.',
    insured_person_in_use:
      'Diese Person steht in einem Vertrag oder einer Rechnung und kann nicht entfernt werden.',
    internal_error: unexpected,
    invalid_code: 'Dieser Code ist falsch oder abgelaufen.',
    invalid_credentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
    invalid_identity_token: 'Wir konnten die Anmeldung nicht bestätigen. Bitte versuche es erneut.',
    invoice_not_editable: 'Diese Rechnung wurde gesendet und lässt sich nicht mehr ändern.',
    mail_refused:
      'Die E-Mail konnte nicht gesendet werden. Prüfe die E-Mail-Adresse in deinem Vertrag und versuche es erneut.',
    mail_timeout:
      'Das Senden dauert länger als sonst. Wir sagen dir Bescheid, sobald es erledigt ist.',
    malformed_request: outdatedApp,
    method_not_allowed: outdatedApp,
    no_matching_contract: 'Kein Vertrag deckt dieses Datum ab',
    not_found: 'Das gibt es nicht mehr.',
    pages_missing: 'Es sind noch nicht alle Seiten hochgeladen.',
    pdf_damaged: 'Dieses PDF ist beschädigt. Bitte wähle eine andere Datei.',
    pdf_locked: 'Dieses PDF hat ein Passwort. Speichere es ohne Passwort oder mache ein Foto.',
    pdf_too_many_pages:
      'Dieses PDF hat mehr als 5 Seiten. Speichere nur die Rechnung oder fotografiere sie.',
    pdf_with_other_pages: 'Ein PDF lässt sich nicht mit weiteren Seiten kombinieren.',
    profile_incomplete: 'Bitte vervollständige zuerst dein Profil.',
    rate_limited: 'Zu viele Versuche. Bitte versuche es später noch einmal.',
    request_too_large: 'Das ist zu groß zum Senden.',
    service_unavailable:
      'Salbei ist gerade nicht erreichbar. Bitte versuche es in ein paar Minuten erneut.',
    submission_in_progress: 'Diese Rechnung wird gerade gesendet.',
    submission_limit_reached:
      'Du kannst bis zu 30 Rechnungen am Tag einreichen. Bitte mache morgen weiter.',
    submission_outcome_unknown:
      'Wir wissen nicht, ob diese Rechnung gesendet wurde. Frage deine Versicherung, bevor du sie erneut sendest.',
    too_many_pages: 'Eine Rechnung darf höchstens 5 Seiten haben.',
    unauthenticated: 'Du wurdest abgemeldet. Bitte melde dich erneut an.',
    unsupported_file_type: 'Wir können nur Fotos und PDFs lesen.',
    upload_incomplete: 'Der Upload wurde unterbrochen. Bitte versuche es erneut.',
    validation_failed: 'Einige Angaben stimmen nicht. Bitte prüfe sie.',
  } satisfies Record<Schemas['ErrorCode'], string>,
};
