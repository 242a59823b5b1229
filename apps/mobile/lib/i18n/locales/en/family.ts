export const family = {
  title: 'Family',
  add: 'Add family member',
  accountHolder: 'You',
  bornOn: 'Born {{date}}',
  hint: 'Choose the insured person in each contract. We then match their invoices to it.',
  empty: {
    title: 'Submit for your family too',
    message: 'Add your child or partner to manage their contracts and invoices here.',
  },
  missing: {
    title: 'Person not found',
    message: 'They may have been removed on another device.',
    action: 'Go to your family',
  },
  form: {
    title: 'Family member',
    name: 'First and last name',
    nameHint: 'As on the policy. We give this name to the insurer.',
    birthDate: 'Date of birth',
    consent:
      'This person has agreed that Salbei processes their health data and sends it to their insurer, or I agree as their legal guardian.',
    consentRequired: 'We need this consent to add the person.',
    consentRecorded: 'Consent confirmed on {{date}}.',
    privacy: 'Read the privacy notice',
    saved: 'Family member saved',
  },
  remove: {
    action: 'Remove family member',
    title: 'Remove {{name}}?',
    message:
      'We delete their name and date of birth. This works only if no contract or invoice names them.',
    confirm: 'Remove',
    done: 'Family member removed',
  },
};
