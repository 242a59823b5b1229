export const advisor = {
  title: 'Contact advisor',
  intro: 'An independent advisor helps you find supplemental insurance that suits you.',
  message: 'Your message',
  messagePlaceholder: 'For example: I’m looking for a tariff that covers osteopathy.',
  phone: 'Phone (optional)',
  phoneHint: 'If you would like a call back.',
  sharedData:
    'The advisor receives what you enter here, your name and your email address ({{email}}), but never your invoices.',
  send: 'Send message',
  sent: {
    title: 'Message sent',
    message: 'The advisor will get back to you at {{email}}.',
  },
};
