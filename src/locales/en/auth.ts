import type {authMessages as indonesian} from '../id/auth';

export const authMessages: typeof indonesian = {
  languageName: 'English',
  signIn: {
    title: 'Sign in to Lacinota',
    subtitle: 'Your shop’s till, stock and cash.\nIt keeps working offline.',
    email: 'Email',
    emailPlaceholder: 'name@email.com',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    hint: 'No password: we email you a 6-digit code. New users start here too.',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent a 6-digit code to',
    label: 'Sign-in code',
    hint: 'Valid for 10 minutes. Check your spam folder too.',
    submit: 'Sign in',
    retryIn: 'Try again in {{seconds}} s',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code has been sent.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this account?',
    message:
      'To sign in again you will need the internet and a code from your email.',
    unsentTitle_one: '{{count}} record is not sent yet',
    unsentTitle_other: '{{count}} records are not sent yet',
    unsentMessage:
      'What is not sent exists only on this phone, and goes out when you sign in here again. Do not remove the app before then.',
    confirmAnyway: 'Sign out anyway',
  },
  errors: {
    emailInvalid: 'Enter a full email address, such as name@email.com.',
    codeIncomplete: 'Enter the 6 digits from the email.',
    wrongCode: 'Wrong code. Check the latest email from Lacinota.',
    codeExpired: 'This code has expired. Ask for a new one.',
    tooManyAttempts: 'Too many wrong codes. Ask for a new one.',
    signInWait: 'Wait {{seconds}} s, then try again.',
    resendTooSoon:
      'A code was just sent. Wait {{retryAfterSeconds}} s to ask for another.',
    mailFailed: 'The email could not be sent. Check the address and try again.',
    ownerMustSignOut:
      'The owner must sign out before someone else uses this phone.',
  },
};
