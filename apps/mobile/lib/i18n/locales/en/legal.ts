export const legal = {
  imprint: {
    title: 'Legal notice',
    subtitle: 'Who provides Salbei',
    provider: 'Provider under § 5 DDG',
    contact: 'Contact',
    company: 'Company',
    email: 'Email',
    phone: 'Phone',
    representative: 'Represented by',
    register: 'Register entry',
    vat_id: 'VAT ID',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your data is yours',
    summary:
      'Salbei runs on servers in Germany. It shows no advertising, tracks nobody and sells no data.',
    controller: 'Who is responsible',
    privacyContact: 'Data protection officer: {{contact}}',
    sections: {
      account: {
        title: 'Your account',
        body: 'We store your email address, role, name, language and settings, and your password as a hash. If you sign in with Apple or Google, we receive an identifier, your email address and possibly your name from them, and they learn that you use Salbei.\n\nWe need this to provide the app (Art. 6(1)(b) GDPR). Without it, you can’t have an account.',
      },
      healthData: {
        title: 'Invoices and health data',
        body: 'For patients we store date of birth, IBAN, statutory insurer and member number, contracts, the people insured with you, and invoices with their images and status. Invoices reveal something about health, so we process them only with your explicit consent (Art. 9(2)(a) and Art. 6(1)(b) GDPR).\n\nAdd other people only if they agree or you are their legal guardian.',
      },
      extraction: {
        title: 'Reading your invoices',
        body: 'Text recognition on our own servers reads the amount, the provider and the date. No outside AI service sees your invoices. You check every result, and only your insurer decides on a reimbursement. We make no automated decisions within the meaning of Art. 22 GDPR.',
      },
      recipients: {
        title: 'Who receives data',
        body: 'When you submit an invoice, we email it to the address in your contract, with names, date of birth, policy number, IBAN and your email address for replies.\n\nIf you ask for advice, the independent advisor receives your message and contact details, but never an invoice.\n\nOur staff see invoice details in order to update their status, but no images. The companies that run our servers and deliver our email act only on our instructions (Art. 28 GDPR).',
      },
      referrals: {
        title: 'Referrals and flyers',
        body: 'If you enter a referral code, the practice or midwife sees an entry without your name, whether you have a contract, and numbers of invoices. A midwife receives €50 for a referral that leads to a contract.\n\nFor practices and midwives we store the practice name, the address for flyers, and for commissions an IBAN (Art. 6(1)(b) GDPR).',
      },
      notifications: {
        title: 'Notifications',
        body: 'If you allow notifications, we store a token for your device (Art. 6(1)(a) GDPR). Apple or Google deliver the messages and may process them in the USA, under the EU-US Data Privacy Framework or standard contractual clauses. A message never names a provider, an amount or an insurer. You can turn notifications off in your phone’s settings.',
      },
      device: {
        title: 'On your phone',
        body: 'The app keeps your sign-in, the data last loaded and scans that wait for upload on your phone, encrypted. It needs them to work (§ 25(2) no. 2 TDDDG), and removes them when you sign out. It uses the camera and your photos only when you scan. Your face and fingerprint never leave your phone.',
      },
      security: {
        title: 'Security',
        body: 'Data travels encrypted between the app and our servers and is stored encrypted. Our servers process your IP address to answer requests, and count failed sign-ins per email address. Our legitimate interest is to protect your account (Art. 6(1)(f) GDPR).',
      },
      retention: {
        title: 'How long we keep data',
        body: 'We delete an invoice’s images 24 hours after its reimbursement is recorded. Everything else stays as long as you have an account.\n\n“Delete my data” removes your images at once and the rest within 30 days. We keep only paid commissions and their payee, for eight years from the end of the year (Art. 6(1)(c) GDPR, § 147 AO), without any link to a patient.',
      },
      rights: {
        title: 'Your rights',
        body: 'You have the right to access, rectification, erasure, restriction and portability of your data (Art. 15 to 20 GDPR), and you can object to processing that rests on our legitimate interest (Art. 21 GDPR). You can export, correct and delete your data in Settings.\n\nYou can withdraw your consent at any time by deleting your data or writing to us. What we did before then remains lawful.\n\nYou can also complain to a data protection authority, for example the one where you live (Art. 77 GDPR).',
      },
    },
  },
};
