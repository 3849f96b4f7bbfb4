import { RADIUS_KM } from '@local-chess/domain';

const events = (count) => (count === 1 ? '1 event' : `${count} events`);

export const findWords = {
  nearYou: 'Near you',
  changeArea: (name) => `${name}, look somewhere else`,
  within: (count) => `${count ? events(count) : 'No events'} within ${RADIUS_KM} km`,
  reach: `Chess within ${RADIUS_KM} km`,
  locating: 'Finding your location…',
  list: 'List',
  map: 'Map',

  areaTitle: 'Look somewhere else',
  areaHint: (home) => `Your home city stays ${home}.`,
  useLocation: 'Use my location',
  useLocationHint: 'Approximate, and never stored',
  backTo: (home) => `Back to ${home}`,
  noLocation: 'Your location is not available.',
  locationExplained: (city) =>
    `Without your location, results are measured from the centre of ${city ?? 'the last place found'}. You can allow location in your device’s settings.`,

  thisWeekUntil: (date) => `This week · to ${date}`,
  skill: 'Skill',
  skillTitle: 'Skill level',
  timeControl: 'Time control',
  type: 'Type',
  friendsGoing: 'Friends going',
  chosen: (name, labels) => `${name}: ${labels.join(', ')}`,
  andMore: (label, count) => `${label} +${count}`,
  any: 'Show all',
  done: 'Done',
  clear: 'Clear',
  clearFilters: 'Clear filters',

  empty: 'No chess near you yet – post a meetup.',
  emptyHint: 'Pick a café, a park or a library, and players nearby will hear about it.',
  emptyAction: 'Post the first one',
  hiddenByFilters: (count) => `Your filters hide ${events(count)}.`,
  loading: 'Loading events',
  loadFailed: 'Events could not be loaded.',
  notSaved: 'Events here will load when you are back online.',
  retry: 'Try again',
  onNow: 'On now',

  post: 'Post meetup',
  postOffline: 'You’re offline. Posting is disabled until you reconnect.',
  postSuspended: 'Your account is suspended, so you cannot post.',
};
