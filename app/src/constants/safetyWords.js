export const BLOCK_WORDS = {
  block: 'Block',
  effect:
    "You will not see each other's profiles or meetups. Any friendship ends, and your RSVPs to each other's meetups are cancelled. They are not told.",
  question: (name) => `Block ${name}?`,
  done: (name) => `${name} is blocked`,
  title: 'Blocked players',
  none: 'Nobody is blocked',
  noneHint: 'To block a player, open their profile and choose Block from the menu.',
  unblock: 'Unblock',
  unblockSpoken: (name) => `Unblock ${name}`,
  unblockQuestion: (name) => ({
    title: `Unblock ${name}?`,
    message: 'You will see each other again. A friendship or RSVP does not come back.',
    confirmLabel: 'Unblock',
  }),
};

const OTHER_REASON = 'Something else';

export const REPORT_WORDS = {
  title: 'Report',
  heading: (name) => `Report ${name}`,
  message: 'message',
  reason: 'What is wrong?',
  chooseReason: 'Choose a reason.',
  otherReason: OTHER_REASON,
  details: 'Details',
  explain: 'Say what happened.',
  alsoBlock: (targetType, name) =>
    ({
      user: `Also block ${name}`,
      event: 'Also block the host',
      message: 'Also block the sender',
    })[targetType],
  next: 'A moderator reviews your report. Nobody else is told who sent it.',
  quote: (text) => `“${text}”`,
  onlyThisMessage: 'The moderator sees this message, and no others.',
  send: 'Send report',
  retry: 'Try again',
  sent: 'Report sent',
  sentAndBlocked: 'Report sent and player blocked',
  blockFailed: (why) => `Your report was sent, but the block failed. ${why}`,
};

export const REPORT_REASONS = {
  user: [
    'Harassment or threats',
    'Unsafe behaviour at a meetup',
    'Offensive name',
    'Spam or a fake account',
    OTHER_REASON,
  ],
  event: [
    'Not a real chess event',
    'Unsafe or private place',
    'Offensive wording',
    'Spam or a scam',
    OTHER_REASON,
  ],
  message: ['Harassment or threats', 'Offensive wording', 'Spam or a scam', OTHER_REASON],
  club: ['Not a real club', 'Wrong hours or address', 'Offensive wording', OTHER_REASON],
};

export const PRIVACY_WORDS = {
  title: 'Privacy',
  whoSeesRsvps: 'Who sees my RSVPs',
  audiences: {
    everyone: { label: 'Everyone', hint: 'Any signed-in player sees you in the attendee list.' },
    friends: {
      label: 'Friends and the host',
      hint: 'Other players see only that a seat is taken.',
    },
  },
  always: 'Always private',
  promises: [
    { icon: 'mail-outline', label: 'E-mail address', hint: 'Never shown to other players.' },
    {
      icon: 'location-outline',
      label: 'Position',
      hint: 'Never stored. Others see only your city.',
    },
    {
      icon: 'calendar-outline',
      label: 'Your full schedule',
      hint: 'On your profile, a player sees only the events you share with them.',
    },
  ],
};
