export const auth = {
  tagline: "Know what you're owed",
  welcome: 'Welcome',
  explanation: "We'll send you a 6-digit code. No password.",
  channel: 'Get the code by',
  channels: { phone: 'Phone', email: 'E-mail' },
  contactLabels: { phone: 'Your mobile number', email: 'Your e-mail address' },
  sendCode: 'Send code',
  codeSentTo: 'We sent a code to {{contact}}. It works for 10 minutes.',
  codeLabel: '6-digit code',
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changePhone: 'Change number',
  changeEmail: 'Change address',
  reasons: {
    sessionExpired: 'Please sign in again. Your shifts are safe.',
    deleted: 'Your data was deleted from this phone and from our server.',
    deletionPending:
      "Your data is gone from this phone. We'll delete it from our server once the app is open and online, so keep it installed until then.",
    deletionNeedsSignIn: 'Sign in once more to finish deleting your data from our server.',
  },
};
