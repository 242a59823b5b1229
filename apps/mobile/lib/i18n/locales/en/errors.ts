import type { Schemas } from '@/lib/api/schemas';

const unexpected = 'Something went wrong. Please try again.';
const outdatedApp = 'That didn’t work. Please update the app and try again.';

export const errors = {
  connection: 'This needs a connection. Check your internet and try again.',
  unexpected,
  codes: {
    account_deleted: 'This account has been deleted.',
    concurrent_modification: 'This has just been changed elsewhere. Check it and try again.',
    consent_required: 'We need your consent to process health data first.',
    contract_choice_required: 'Several contracts cover this date. Please choose one.',
    contract_has_invoices: 'This contract has invoices, so it can be ended but not deleted.',
    email_sign_in_required: 'Please sign in with your email address.',
    extraction_in_progress: 'We are still reading this invoice. Try again in a moment.',
    file_empty: 'This file is empty. Please choose another.',
    file_too_large: 'This file is too large. A photo can be up to 10 MB, a PDF up to 7 MB.',
    flyer_order_open: 'You already have an open order. You can order again once it has shipped.',
    forbidden: 'This isn’t available for your account.',
    heif_not_supported: 'We can’t read this photo format. Please take a new photo.',
    iban_required: 'Add your IBAN so that your insurer can pay you.',
    illegal_transition: 'The status has changed, so this is no longer possible.',
    image_too_many_pixels: 'This photo’s resolution is too high. Please choose a smaller one.',
    image_undecodable: 'This photo is damaged. Please take a new one.',
    insured_person_in_use: 'This person is named on a contract or an invoice and can’t be removed.',
    internal_error: unexpected,
    invalid_code: 'This code is wrong or has expired.',
    invalid_credentials: 'The email address or the password is wrong.',
    invalid_identity_token: 'We couldn’t confirm this sign-in. Please try again.',
    invoice_not_editable: 'This invoice has been sent and can no longer be changed.',
    mail_refused:
      'The email could not be sent. Check the email address in your contract and try again.',
    mail_timeout: 'Sending is taking longer than usual. We’ll let you know when it is done.',
    malformed_request: outdatedApp,
    method_not_allowed: outdatedApp,
    no_matching_contract: 'No contract covers this date',
    not_found: 'This no longer exists.',
    pages_missing: 'Not all pages have been uploaded yet.',
    pdf_damaged: 'This PDF is damaged. Please choose another file.',
    pdf_locked: 'This PDF has a password. Save it without one, or take a photo.',
    pdf_too_many_pages:
      'This PDF has more than 5 pages. Save only the invoice, or take photos of it.',
    pdf_with_other_pages: 'A PDF can’t be combined with other pages.',
    profile_incomplete: 'Please complete your profile first.',
    rate_limited: 'Too many attempts. Please try again later.',
    request_too_large: 'This is too large to send.',
    service_unavailable: 'Salbei is unavailable right now. Please try again in a few minutes.',
    submission_in_progress: 'This invoice is being sent right now.',
    submission_limit_reached: 'You can submit up to 30 invoices a day. Please continue tomorrow.',
    submission_outcome_unknown:
      'We don’t know whether this invoice was sent. Ask your insurer before you send it again.',
    too_many_pages: 'An invoice can have up to 5 pages.',
    unauthenticated: 'You have been signed out. Please sign in again.',
    unsupported_file_type: 'We can read photos and PDFs only.',
    upload_incomplete: 'The upload was interrupted. Please try again.',
    validation_failed: 'Some details aren’t right. Please check them.',
  } satisfies Record<Schemas['ErrorCode'], string>,
};
