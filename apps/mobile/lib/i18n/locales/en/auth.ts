export const auth = {
  start: {
    headline: 'Scan your invoice.',
    headlineAccent: 'Get money back.',
    message: 'Send invoices to your supplemental insurer and keep track of your budget.',
    question: 'Who are you?',
    patient: { title: 'Patient', subtitle: 'Submit invoices, see your budget' },
    practice: { title: 'Practice', subtitle: 'Alternative medicine or osteopathy' },
    midwife: { title: 'Midwife', subtitle: 'Refer and track commissions' },
    assurance: 'Encrypted. Servers in Germany.',
    privacy: 'Privacy',
    imprint: 'Legal notice',
  },
  signIn: {
    title: 'Welcome',
    message: {
      patient: 'Sign in or create your account.',
      practice: 'Sign in or create an account for your practice.',
      midwife: 'Sign in or create your midwife account.',
    },
    modeLabel: 'Sign in or create an account',
    modes: { signIn: 'Sign in', signUp: 'Create account' },
    email: 'Email',
    password: 'Password',
    forgotPassword: 'Forgot your password?',
    sendLink: 'Email me a sign-in link',
  },
  passwordHint: 'At least {{minLength}} characters.',
  identity: {
    divider: 'or with email',
    failed: {
      apple: 'Signing in with Apple didn’t work',
      google: 'Signing in with Google didn’t work',
      message: 'Try again or use your email address.',
    },
  },
  code: {
    title: 'Check your email',
    message: {
      signIn: 'Open the link we sent to {{email}}, or enter the code from that email.',
      signUp: 'To confirm your address, enter the code we sent to {{email}}.',
      resetPassword: 'Enter the code we sent to {{email}} and choose a new password.',
    },
    label: 'Six-digit code',
    hint: 'Valid for 10 minutes. Nothing there? Check your spam folder.',
    incomplete: 'Enter all six digits.',
    submit: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  reset: {
    title: 'Reset password',
    message: 'Choose a new password. Your other devices will be signed out.',
    password: 'New password',
    submit: 'Save and sign in',
  },
  link: {
    signingIn: 'Signing you in',
    signedInAs: 'Signed in as {{email}}',
    failed: 'We couldn’t sign you in',
    signUp: {
      title: 'Almost there',
      message: 'Enter your password once more to create your account.',
      password: 'Password',
      submit: 'Create account',
    },
    expired: {
      title: 'This link no longer works',
      message: 'A link works once, for 10 minutes. You can ask for a new one.',
      action: 'Back to sign-in',
    },
    alreadySignedIn: {
      title: 'You’re already signed in',
      message:
        'You’re using Salbei as {{email}}. To switch accounts, sign out and open the link again.',
    },
  },
};
