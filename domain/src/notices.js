import { DAY_MS } from './limits.js';

/** How long a notice stays in the Activity list. */
export const NOTICE_LIFE_MS = 90 * DAY_MS;

export const DEFAULT_NOTIFICATION_PREFS = {
  nearbyMeetup: true,
  friendRsvp: true,
  newMessage: true,
  friendRequest: false,
  eventChange: false,
  clubNews: false,
};

/**
 * For each type of notice: `pushedBy`, the switch that lets it be pushed (true when the player
 * asked for this very notice, false for never), and `alwaysListed`, set when it touches their
 * own plans and so joins the Activity list whatever the switches say.
 */
export const NOTICE_RULES = {
  nearbyMeetup: { pushedBy: 'nearbyMeetup', alwaysListed: false },
  friendRsvp: { pushedBy: 'friendRsvp', alwaysListed: false },
  newMessage: { pushedBy: 'newMessage', alwaysListed: false },
  clubNews: { pushedBy: 'clubNews', alwaysListed: false },
  friendRequest: { pushedBy: 'friendRequest', alwaysListed: true },
  friendAccepted: { pushedBy: 'friendRequest', alwaysListed: true },
  invitation: { pushedBy: 'friendRequest', alwaysListed: true },
  eventChange: { pushedBy: 'eventChange', alwaysListed: true },
  seatOpened: { pushedBy: true, alwaysListed: true },
  newAttendee: { pushedBy: false, alwaysListed: true },
  seriesEnding: { pushedBy: false, alwaysListed: true },
  clubReview: { pushedBy: 'clubNews', alwaysListed: true },
};

export const NOTICE_TYPES = Object.keys(NOTICE_RULES);

/** What an `eventChange` notice reports, in its `detail.change`. */
export const EVENT_CHANGES = ['moved', 'cancelled', 'note', 'removed', 'unavailable'];

export function isPushed(type, prefs) {
  const { pushedBy } = NOTICE_RULES[type];
  return typeof pushedBy === 'string' ? Boolean(prefs[pushedBy]) : pushedBy;
}
