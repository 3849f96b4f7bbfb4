import { formatClock, formatLocal, formatStart } from '../utils/eventTime';
import { counted } from './counted';

function supplies({ goingCount, sets, needed }) {
  const verdict =
    needed === 0 ? 'enough for everyone' : `${needed === 1 ? 'one' : needed} more needed`;
  return `${goingCount} going, ${counted(sets, 'set')}: ${verdict}`;
}

function friendsGoing([first, second, ...others]) {
  if (!second) return `${first.displayName} is going`;
  if (others.length === 0) return `${first.displayName} and ${second.displayName} are going`;
  return `${first.displayName} and ${others.length + 1} other friends are going`;
}

export const eventWords = {
  status: {
    live: 'Live',
    full: 'Full',
    cancelled: 'Cancelled',
    ended: 'Ended',
    hidden: 'No longer available',
    onNow: 'On now',
    changed: 'Changed',
    going: 'Going',
    weekly: 'Weekly',
  },
  card: {
    noHost: 'No host',
    youHost: 'You are hosting',
    host: 'Host',
    details: 'Details',
    manage: 'Manage',
    seatsLeft: (seats) => `${counted(seats, 'seat')} left`,
    going: ({ goingCount, capacity }) => `${goingCount}/${capacity} going`,
    friendsGoing,
  },
  rsvp: {
    join: 'RSVP',
    leave: 'Cancel RSVP',
    going: 'You’re going',
    offline: 'You are offline. RSVP works again when you reconnect.',
    leaveTitle: 'Give up your seat?',
    leaveMessage: ({ title, state }) =>
      `Another player can then take your place${state === 'hidden' ? '' : ` at “${title}”`}.`,
    leaveConfirm: 'Give up seat',
    leaveDecline: 'Keep seat',
    seatAlert: 'Tell me if a seat opens',
    seatAlertHint: 'The seat goes to whoever RSVPs first.',
    overlapTitle: 'Overlaps your plans',
    overlap: (others) =>
      `You are going to ${others.map(({ title }) => `“${title}”`).join(' and ')} at the same time.`,
    view: 'View',
  },
  detail: {
    title: 'Event',
    when: 'When',
    timeControl: 'Time control',
    skill: 'Skill',
    seats: 'Seats',
    hostedBy: 'Hosted by',
    about: 'About',
    more: 'Show more',
    less: 'Show less',
    where: 'Where',
    nextDate: 'Next date',
    nextDateHint: 'Each week has its own RSVPs',
    gettingThere: 'Getting there',
    directions: 'Directions',
    hostNote: 'Note from the host',
    moved: 'The time or place has changed',
    movedTo: (event) => `${formatStart(event)} at ${event.place.name}`,
    gone: 'No longer available',
    goneWithSeat:
      'This event is off the map, so do not travel to it. Your seat is kept in case it comes back.',
    goneHint: 'This event was removed, or the link is wrong.',
  },
  attendees: {
    title: 'Who’s going',
    none: 'Nobody has RSVP’d yet.',
    unlisted: (number) => `${counted(number, 'player')} not shown`,
    showAll: (number) => `Show all ${number}`,
    set: 'Brings a set',
    clock: 'Brings a clock',
    note: (text) => `“${text}”`,
    level: (label, number) => `${label} ${number}`,
  },
  boards: {
    title: 'Boards',
    atVenue: 'The venue has boards',
    nobodyYet: 'Players bring their own sets',
    supplies,
    clocks: (number) => (number ? counted(number, 'clock') : 'No clocks yet'),
  },
  mine: {
    title: 'Your RSVP',
    bringsSet: 'I’ll bring a set',
    bringsClock: 'I’ll bring a clock',
    emailChanges: 'E-mail me if this changes',
    emailHint: 'It reaches you even when the app is closed.',
  },
  reminder: {
    label: 'Remind me',
    hint: 'An hour before, or 10 minutes before if it starts sooner.',
    body: ({ startLocal, place }) => `Starts at ${formatClock(startLocal)}, ${place.name}`,
    refused: 'Allow notifications in your phone’s settings to get reminders.',
    failed: 'The reminder could not be changed. Try again.',
  },
  actions: {
    share: 'Share',
    invite: 'Invite friends',
    calendar: 'Add to calendar',
    report: 'Report',
    shareText: (event) => `${event.title}: ${formatLocal(event.startLocal)}, ${event.place.name}`,
    calendarFailed: 'The calendar file could not be made. Try again.',
    positionCopied: (position) => `Copied ${position}. Paste it into any map.`,
    noMapsApp: (position) => `No maps app was found. The venue is at ${position}.`,
  },
  myEvents: {
    title: 'My events',
    next: 'Next',
    tabs: { going: 'Going', hosting: 'Hosting', past: 'Past' },
    count: (number, hasMore) => `${number}${hasMore ? '+' : ''}`,
    unknownCount: '–',
    find: 'Find chess nearby',
    post: 'Post a meetup',
    empty: {
      going: { title: 'No games planned', hint: 'RSVP to an event and it shows here.' },
      hosting: { title: 'You are not hosting yet', hint: 'Pick a café or a park, and a time.' },
      past: { title: 'No past events', hint: 'Events that you went to or hosted end up here.' },
    },
  },
};

export const noteWords = {
  toHost: {
    title: 'Note to the host',
    label: 'Your note',
    hint: 'Only the host sees it.',
    example: '20 minutes late',
    save: 'Save note',
    saved: 'Note saved',
  },
  fromHost: {
    title: 'Note to everyone going',
    label: 'Note',
    hint: 'It shows on the event and in the Activity of everyone going.',
    example: 'We’re upstairs',
    save: 'Send note',
    saved: 'Note sent',
  },
  remove: 'Remove note',
  removed: 'Note removed',
  retry: 'Try again',
  discard: {
    title: 'Discard your note?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep writing',
    destructive: true,
  },
};
