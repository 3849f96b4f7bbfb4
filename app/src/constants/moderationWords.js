export const moderationWords = {
  title: 'Moderation',
  hint: 'Pending clubs, claims and reports',
  moderatorsOnly: 'Only moderators can open this',
  tabs: { clubs: 'Clubs', claims: 'Claims', reports: 'Reports', log: 'Log' },
  empty: {
    clubs: 'No clubs are waiting',
    claims: 'No claims are waiting',
    reports: 'No open reports',
    log: 'No decisions yet',
  },
  emptyHint: 'New items show here as they arrive.',
  targets: { user: 'Player', event: 'Event', club: 'Club', message: 'Message' },
  open: 'View',
  undo: 'Undo',
  removed: 'No longer there',
  author: ({ authorName, authorStatus }) =>
    `Written by ${authorName}${authorStatus === 'suspended' ? ' (suspended)' : ''}`,
  decidedBy: (name) => `Decided by ${name}`,
  thisMessage: 'this message',
  reason: (text) => `Reason: ${text}`,
  claim: (name, club) => `${name} asks to organise ${club}`,
};

/**
 * Each decision by the name that the server logs. `undoneBy` names its opposite, and `warning`
 * makes it ask first.
 */
export const DECISIONS = {
  'clubs/verify': {
    label: 'Verify',
    done: 'Club verified',
    variant: 'success',
    undoneBy: 'clubs/reopen',
  },
  'clubs/reject': {
    label: 'Reject',
    done: 'Club rejected',
    warning: 'Players will not see the club, its sessions or its tournaments.',
    undoneBy: 'clubs/reopen',
  },
  'clubs/reopen': { label: 'Reopen', done: 'Club back in review', variant: 'neutral' },
  'claims/approve': {
    label: 'Approve',
    done: 'Claim approved',
    variant: 'success',
    warning: 'The player will be able to edit the club.',
    undoneBy: 'claims/reopen',
  },
  'claims/reject': { label: 'Reject', done: 'Claim rejected', undoneBy: 'claims/reopen' },
  'claims/reopen': { label: 'Reopen', done: 'Claim back in review', variant: 'neutral' },
  'events/hide': {
    label: 'Hide',
    done: 'Event hidden',
    warning: 'Players will no longer see this event.',
    undoneBy: 'events/unhide',
  },
  'events/unhide': { label: 'Show again', done: 'Event shown again', variant: 'neutral' },
  'messages/hide': {
    label: 'Hide',
    done: 'Message hidden',
    warning: 'Both players will see that a moderator hid it.',
    undoneBy: 'messages/unhide',
  },
  'messages/unhide': { label: 'Show again', done: 'Message shown again', variant: 'neutral' },
  'users/suspend': {
    label: 'Suspend',
    done: 'Player suspended',
    warning: 'The player can still browse, but cannot post, RSVP or message.',
    undoneBy: 'users/unsuspend',
  },
  'users/unsuspend': { label: 'Lift suspension', done: 'Suspension lifted', variant: 'neutral' },
  'reports/dismiss': {
    label: 'Dismiss',
    done: 'Report dismissed',
    variant: 'neutral',
    undoneBy: 'reports/reopen',
  },
  'reports/reopen': { label: 'Reopen', done: 'Report reopened', variant: 'neutral' },
};
