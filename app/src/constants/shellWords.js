export const shellWords = {
  appName: 'Local Chess',
  pageTitle: (title) => [title, shellWords.appName].filter(Boolean).join(' · '),
  starting: 'Starting',
  tabs: { Map: 'Map', Players: 'Players', Messages: 'Messages', Profile: 'Profile' },
  tabWithRequests: (label, count) => `${label}, ${count} friend request${count === 1 ? '' : 's'}`,
  crashed: 'Something went wrong',
  crashedHint: 'Your meetups and RSVPs are safe on the server.',
  restart: 'Start again',
};
