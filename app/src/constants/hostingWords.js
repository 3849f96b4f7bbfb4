import { counted } from './counted';

const whoIsTouched = ({ rsvps, dates }) =>
  dates > 1
    ? `This touches ${counted(rsvps, 'RSVP')} on ${dates} dates.`
    : `${counted(rsvps, 'person is', 'people are')} going.`;

export const formWords = {
  postTitle: 'Post meetup',
  editTitle: 'Edit event',
  post: 'Post meetup',
  postSeries: (weeks) => `Post ${weeks} meetups`,
  save: 'Save changes',
  retry: 'Try again',
  posted: 'Your meetup is live',
  alreadyPosted: 'Your last draft was posted after all.',
  saved: 'Changes saved',
  offline: 'You are offline, so saving is off. Your draft is kept on this device.',
  suspended: 'Your account is suspended, so you cannot post or edit meetups.',
  notSaved: (reason) => `Not saved. ${reason}`,
  checkFields: (labels) => `Check: ${labels.join(', ')}`,
  draftRestored: 'This is your unsaved draft.',
  startOver: 'Start over',
  discardTitle: 'Discard this draft?',
  discardMessage: 'What you typed here will be lost.',
  discard: 'Discard',
  notHost: 'Only the host can edit this event',
  closed: 'This event can no longer be edited',
  openEvent: 'Open the event',

  what: 'What',
  titleExample: 'Thursday blitz at the café',
  tournamentExample: 'Spring rapid open',
  descriptionExample: 'How to find your table, what to bring, who it suits',

  where: 'Where',
  searchMode: 'Search',
  pinMode: 'Drop a pin',
  placeMode: 'Find the place by',
  searchLabel: 'Search for a venue',
  searchExample: 'Café, library or park',
  recentVenues: 'Your recent venues',
  nearbyVenues: (city) => `Near ${city}`,
  otherVenues: 'Search results',
  searching: 'Searching for venues',
  searchFailed: 'The search did not answer.',
  noVenues: 'No venue found by that name.',
  noVenuesYet: (city) => `No venues are listed near ${city} yet.`,
  addVenue: 'Add your own venue',
  searchOffline: 'Search needs a connection.',
  changePlace: 'Change place',
  publicVenue: 'Choose a public venue, never a home: other players see this place.',
  pinHint: 'Tap the map, or paste coordinates or a map link.',
  pinAt: (position) => `Pin set at ${position}.`,
  coordinatesExample: '52.5200, 13.4050',
  needsVenue: 'Choose a venue, or drop a pin.',
  needsPin: 'Tap the map or paste coordinates.',
  badCoordinates: 'No position found here. Use latitude, then longitude: 52.5200, 13.4050.',

  when: 'When',
  venueClock: 'Local time at the venue.',
  otherClock: (city) => `This is the local time in ${city}, which may differ from yours.`,
  repeat: 'Repeat weekly',
  repeatHint: 'Same day and time, each date with its own RSVPs',
  lastDate: (date) => `The last date is ${date}.`,
  seriesTooLong: (days) => `The last date must be within ${days} days. Choose fewer weeks.`,
  scope: 'Apply to',
  scopeOne: 'This date only',
  scopeFollowing: (later) => `This and ${counted(later, 'later date', 'later dates')}`,

  who: 'Who',
  minutes: ({ min, max }) => `${min} to ${max} minutes`,
  seats: ({ min, max }) => `${min} to ${max} players`,
  playing: "I'm playing too",
  playingHint: 'Takes one of the seats',
  boards: 'The venue has boards',
  boardsHint: 'Nobody needs to bring a set',
};

export const fieldLabels = {
  title: 'Title',
  description: 'Description (optional)',
  timeControl: 'Time control',
  venue: 'Place',
  coordinates: 'Coordinates',
  placeName: 'Venue name',
  address: 'Address (optional)',
  startLocal: 'Start',
  durationMin: 'Duration in minutes',
  weeks: 'Number of weeks',
  skillMin: 'Lowest level',
  skillMax: 'Highest level',
  capacity: 'Capacity',
};

export const moveWords = {
  title: ({ time, place }) => {
    if (time && place) return 'Change the time and place?';
    return time ? 'Change the time?' : 'Change the place?';
  },
  message: (reach) =>
    `${whoIsTouched(reach)} They keep their seats and see the change in their Activity.`,
  confirm: 'Change it',
  decline: 'Keep editing',
};

export const panelWords = {
  heading: 'You are hosting',
  edit: 'Edit',
  postAgain: 'Post again',

  addNote: 'Add a note',
  editNote: 'Edit note',

  cancel: 'Cancel event',
  cancelTitle: 'Cancel this event?',
  cancelReason: 'Reason (optional)',
  cancelExample: 'The café is closed that day',
  cancelMessage: (reach) =>
    reach.rsvps > 0
      ? `${whoIsTouched(reach)} They see the cancellation in their Activity. It cannot be undone.`
      : 'Nobody else is going. Cancelling cannot be undone.',
  confirmCancel: (dates) => (dates > 1 ? `Yes, cancel ${dates} dates` : 'Yes, cancel it'),
  keep: 'Keep it',
  cancelled: (dates) => (dates > 1 ? `${dates} dates cancelled` : 'Event cancelled'),

  laterDates: (later) =>
    `Repeats weekly: ${counted(later, 'date follows', 'dates follow')} this one.`,
  lastOfSeries: 'This is the last date of a weekly series.',
  runningOut: 'Your weekly series is about to run out.',
  extend: (weeks) => `Add ${counted(weeks, 'more week', 'more weeks')}`,
  extended: 'Series extended',

  offline: 'You are offline. Reconnect to manage this event.',
  suspended: 'Your account is suspended, so you can only cancel.',

  removeLabel: (name) => `Remove ${name}`,
  removeTitle: (name) => `Remove ${name}?`,
  removeMessage: 'They are told, their seat opens, and they cannot rejoin this event.',
  remove: 'Remove',
  removed: (name) => `${name} was removed`,
  notRemoved: (name, reason) => `${name} was not removed. ${reason}`,
};
