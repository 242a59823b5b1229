export const referrals = {
  title: 'Referral',
  subtitle: '{{amount}} for each referral with a contract',
  subtitleWithoutAmount: 'Your code and your commissions',
  card: {
    qrCode: 'QR code of your referral link',
    label: 'Your code',
    copy: 'Copy code',
    share: 'Share code',
  },
  sharing: {
    invitation:
      'With Salbei, you send invoices to your supplemental insurer by photo. Sign up with my code {{code}}: {{url}}',
    disclosure:
      'So you know: when you add your first contract, I receive a commission of {{amount}}.',
    codeCopied: 'Code copied',
    invitationCopied: 'Invitation copied. Paste it into a message.',
    copyFailed: 'That couldn’t be copied. Please try again.',
  },
  list: {
    title: 'Referrals',
    midwifeSection: 'Your referrals',
    practiceSection: 'Signed up with your code',
    rowTitle: 'Referral {{number}}',
    privacy: 'Names stay hidden to protect your patients.',
    emptyTitle: 'No referrals yet',
    midwifeEmptyMessage: 'Share your code. Everyone who signs up with it appears here.',
    practiceEmptyMessage: 'Everyone who signs up with the code on your flyer appears here.',
    openFlyer: 'View your flyer',
  },
  status: {
    signedUp: 'Signed up',
    contracted: 'Has contract',
  },
  commissionStatus: {
    pending: 'Pending',
    approved: 'Approved',
    paid: 'Paid',
    cancelled: 'Cancelled',
  },
  field: {
    label: 'Referral code (optional)',
    hint: 'Whoever referred you sees an entry without your name, whether you have a contract, and invoice counts.',
    unknown: 'We don’t know this code. Check it for typos, or continue without it.',
    unchecked:
      'We can’t check this code right now. If it is a midwife’s, she receives a commission for your first contract.',
    recommendedBy: 'Recommended by {{practiceName}}',
    valid: 'This code is valid',
    disclosure:
      'When you add your first contract, your midwife receives a commission of {{amount}}.',
  },
  link: {
    saved: 'Code {{code}} is saved for your sign-up.',
    notSaved: 'Please enter the code {{code}} when you sign up.',
    malformed: 'This link has no valid code. You can sign up without one.',
    onlyAtSignUp: 'Referral codes are for patients who are new to Salbei.',
  },
};
