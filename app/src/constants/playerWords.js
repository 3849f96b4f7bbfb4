import { FRIEND_RETRY_DAYS, MAX_INVITES_AT_ONCE } from '@local-chess/domain';
import { counted } from './counted';

export const PLAYERS_WORDS = {
  title: 'Players',
  friendsTab: 'Friends',
  requestsTab: 'Requests',
  findTab: 'Find',
  searchIn: (city) => `Search players in ${city}`,
  anyLevel: 'Any level',
  noFriends: 'No friends yet',
  noFriendsHint: 'Search for players in your city, or add the people you meet at the board.',
  findPlayers: 'Search players',
  yourFriends: 'Your friends',
  playedWith: "People you've played with",
  incoming: 'Waiting for your answer',
  outgoing: 'Sent by you',
  noRequests: 'No friend requests',
  noRequestsHint: 'Requests that you send and receive wait here until they are answered.',
  noMatches: 'No players found',
  noMatchesHint: 'Try part of the name or another level. For a friend elsewhere, share your link.',
  firstInCity: (city) => `You are the first player in ${city}`,
  firstInCityHint: 'Send your link to someone you would like to play.',
  openProfile: (name) => `Open ${name}'s profile`,
  friend: 'Friend',
};

/** For each step of a friendship: its button, what a screen reader says, and any question first. */
export const FRIENDSHIP_WORDS = {
  request: { short: 'Add', long: 'Add friend', spoken: (name) => `Add friend: ${name}` },
  accept: { short: 'Accept', long: 'Accept', spoken: (name) => `Accept ${name}'s request` },
  decline: { short: 'Decline', long: 'Decline', spoken: (name) => `Decline ${name}'s request` },
  withdraw: {
    short: 'Sent',
    long: 'Request sent',
    spoken: (name) => `Request sent to ${name}. Withdraw`,
    question: (name) => ({
      title: 'Withdraw your request?',
      message: `${name} will no longer see it. You can ask again at any time.`,
      confirmLabel: 'Withdraw',
    }),
  },
  unfriend: {
    short: 'Friends',
    long: 'Friends',
    spoken: (name) => `Friends with ${name}. Unfriend`,
    question: (name) => ({
      title: `Unfriend ${name}?`,
      message: 'They are not told, and either of you can ask again.',
      confirmLabel: 'Unfriend',
      destructive: true,
    }),
  },
  declineNote: `A player you decline cannot ask again for ${FRIEND_RETRY_DAYS} days.`,
};

export const PROFILE_WORDS = {
  title: 'Player',
  myTitle: 'Profile',
  hosted: (count) => (count ? `Hosted ${counted(count, 'meetup')}` : null),
  mutualEvents: 'Mutual events',
  noMutualEvents: 'Meetups that you both attend or host will show here.',
  mutualFriends: 'Friends in common',
  wantsFriendship: (name) => `${name} sent you a friend request.`,
  unavailable: 'This player is not available',
  unavailableHint: 'The link may be wrong, or the account may be gone.',
  toPlayers: 'Go to Players',
  more: 'More actions',
  shareProfile: 'Share profile',
  shareMine: 'Share my link',
  shareTitle: (name) => `Play chess with ${name}`,
  linkCopied: 'Link copied',
  shareFailed: (url) => `Could not share. The link is ${url}`,
  settings: 'Settings',
  edit: 'Edit profile',
  suspended: 'Your account is suspended. You can browse, but not post, RSVP or message.',
  name: 'Display name',
  nameHint: 'Other players see this name, your level and your city.',
  skill: 'Skill level',
  save: 'Save',
  retry: 'Try again',
  saved: 'Profile saved',
  offline: 'You are offline. Connect to make changes.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    destructive: true,
  },
};

export const INVITE_WORDS = {
  title: 'Invite friends',
  hint: (title) => `Each friend can be invited to “${title}” once.`,
  going: 'Going',
  hosting: 'Host',
  invited: 'Invited',
  send: (count) => (count ? `Invite ${counted(count, 'friend')}` : 'Choose friends'),
  sent: (count) => `${counted(count, 'invitation')} sent`,
  noFriendsHint: 'Anyone with the link can open this meetup and join it.',
  tooMany: `Invite up to ${MAX_INVITES_AT_ONCE} friends at a time.`,
  shareInstead: 'Share the link',
};
