export const RATING_SITES = {
  lichess: { name: 'Lichess', handle: 'Lichess username' },
  chesscom: { name: 'Chess.com', handle: 'Chess.com username' },
  fide: { name: 'FIDE', handle: 'FIDE ID', isSelfDeclared: true },
};

export const ratingWords = {
  title: 'Rating links',
  rowHint: 'Lichess, Chess.com and FIDE',
  intro: 'Linking is optional. It helps others find an even game with you.',
  ratings: 'Ratings',
  usernameHint: 'Or paste the address of your profile.',
  fideWarning: 'Anyone can look up your real name from a FIDE ID. Keep it private to hide it.',
  fideRating: (speed) => `${speed} rating (optional)`,
  keepPrivate: (site) => `Keep ${site} private`,
  privateHint: 'Only you see the account and its ratings',
  private: 'Private',
  link: (site) => `Link ${site}`,
  unlink: (site) => `Unlink ${site}`,
  edit: (site) => `Edit ${site}`,
  save: 'Save',
  cancel: 'Cancel',
  selfDeclared: 'Self-declared',
  fetched: (day) => `Fetched ${day}`,
  notFetched: (site) => `${site} did not answer. We will try again later.`,
  noRatings: 'No ratings yet',
  provisional: '? means provisional',
};
