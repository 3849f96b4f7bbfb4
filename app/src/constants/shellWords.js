export const shellWords = {
  appName: 'Local Chess',
  starting: 'Starting',
  tabs: { Map: 'Map', Players: 'Players', Messages: 'Messages', Profile: 'Profile' },
  tabWithRequests: (label, count) => `${label}, ${count} friend request${count === 1 ? '' : 's'}`,
  crashed: 'Something went wrong',
  crashedHint: 'Your meetups and RSVPs are safe on the server.',
  restart: 'Start again',
};
