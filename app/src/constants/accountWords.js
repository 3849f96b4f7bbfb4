import { LENGTHS, MINUTE_MS, SIGN_IN_CODE, STAND_IN_CODE } from '@local-chess/domain';

const CODE_LIFE = `It works for ${SIGN_IN_CODE.lifeMs / MINUTE_MS} minutes.`;

export const signInWords = {
  tagline: 'Real games at real boards, in your city.',
  email: 'E-mail address',
  emailHint: 'Other players never see it.',
  newHere: 'New here? The same code creates your account.',
  sendCode: 'Send me a code',
  usePassword: 'Use a password',
  useCode: 'Use a code instead',
  password: 'Password',
  signIn: 'Sign in',
  forgot: 'Forgot your password?',
  resetIntro: 'Get a code first, then choose a new password.',
  codeTitle: 'Enter your code',
  resetTitle: 'Choose a new password',
  code: 'Code',
  newPassword: 'New password',
  passwordHint: `At least ${LENGTHS.password.min} characters.`,
  saveAndSignIn: 'Save and sign in',
  resend: 'Send a new code',
  resendIn: (seconds) => `Send a new code in ${seconds} s`,
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
  passwordSaved: 'Password saved.',
  passwordNotSaved: 'You are signed in, but the password was not saved. Set it in Settings.',
  /** By the server's `codeDelivery`. */
  codeWent: {
    email: (email) => `We sent a code to ${email}. ${CODE_LIFE}`,
    terminal: (email) =>
      `This server sends no mail, so the code for ${email} is printed in the terminal where it runs. ${CODE_LIFE}`,
    'stand-in': (email) => `This is a test server. The code for ${email} is ${STAND_IN_CODE}.`,
    unknown: (email) => `Enter the code for ${email}. ${CODE_LIFE}`,
  },
};

export const onboardingWords = {
  title: 'Set up your profile',
  intro: 'Other players see your name, level and city. Never your e-mail or where you are.',
  name: 'Display name',
  skill: 'Skill level',
  city: 'Your city',
  changeCity: 'Change city',
  finish: 'Find chess near me',
};

export const settingsWords = {
  title: 'Settings',
  account: 'Account',
  emailHint: 'Only you see this address',
  city: 'City',
  cityTitle: 'Change your city',
  cityHint: 'Your city decides which meetups and players you see first.',
  citySaved: (name) => `Your city is now ${name}.`,
  setPassword: 'Set a password',
  changePassword: 'Change password',
  passwordHint: 'A code by e-mail always works too',
  savePassword: 'Save password',
  confirmFirst: 'First confirm that it is you',
  preferences: 'Preferences',
  notifications: 'Notifications',
  privacy: 'Privacy',
  blocked: 'Blocked players',
  about: 'About',
  contact: 'Contact',
  terms: 'Terms of use',
  cannotOpen: 'No app on this device can open that.',
  credits: 'Data credits',
  version: 'Version',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Saved meetups, drafts and reminders are removed from this device.',
  saving: 'Saving',
  retry: 'Try again',
};

const DELETE_WORD = 'DELETE';

export const myDataWords = {
  title: 'Your data',
  download: 'Download my data',
  downloadHint: 'All that you supplied, as a JSON file',
  downloadFailed: 'The download failed. Try again.',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteWarning:
    'Your profile, rating links, RSVPs, friendships and messages are removed, and your coming meetups are cancelled. This cannot be undone.',
  deleteWord: DELETE_WORD,
  typeToConfirm: `Type ${DELETE_WORD} to confirm`,
  deleteForGood: 'Delete my account',
  deleted: 'Your account was deleted.',
};
