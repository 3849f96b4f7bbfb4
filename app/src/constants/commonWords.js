export const commonWords = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  dismiss: 'Dismiss',
  loading: 'Loading',
  retry: 'Try again',
  loadFailed: 'That did not load',
  loadFailedHint: 'Something went wrong on the way. Please try again.',
  moreFailed: 'The rest of the list did not load.',
  offline: 'You are offline',
  offlineHint: 'This will load when you are connected again.',
  notFound: 'No longer available',
  notFoundHint: 'It may have been removed.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  withCount: (label, count) => `${label}, ${count} new`,
};

export const timeWords = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  minutes: (count) => `${count} min`,
  hours: (count) => `${count} h`,
  ago: (span) => `${span} ago`,
};
