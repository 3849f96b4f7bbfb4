export const connectionWords = {
  offline: 'No connection to the server. Check your network and try again.',
  failed: 'Something went wrong. Try again.',
  signedOut: 'You were signed out. Sign in again to carry on.',
  offlineBar: (when) => (when ? `Offline – last updated ${when}` : 'Offline'),
  noAddress: 'This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.',
  plainHttp: 'A release build needs an HTTPS address in EXPO_PUBLIC_API_URL.',
};
