export const onboarding = {
  finish: 'Get started',
  person: {
    title: 'What’s your name?',
    message: 'Your insurer needs your name and date of birth to match your invoices.',
  },
  consent: {
    title: 'Your data, your say',
    message: 'Invoices reveal something about your health, so we need your consent.',
    // A change of this text needs a new CONSENT_VERSION on the server.
    statement:
      'I consent to Salbei processing my health data to read and store my invoices and to send them to my insurer. I can withdraw this at any time by deleting my data in Settings.',
    required: 'Without your consent we can’t process any invoices.',
    privacyNotice: 'Read the privacy notice',
  },
  partner: {
    overline: 'Almost there',
    title: 'Tell us about your practice',
    message: {
      practice: 'Then you can order free flyers and see how many people join through them.',
      midwife: 'Then you get your referral code and can track your commissions.',
    },
  },
};
