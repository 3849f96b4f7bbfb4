import { RSVP_REFUSALS, SKILL_LEVELS, eventState } from '@local-chess/domain';
import { toIso } from '../../shapes.js';

const PREVIEW_SIZE = 5;

/** An event that is hidden, or whose club is under review, keeps its time, and none of the host's words. */
const withoutText = (card) => ({
  ...card,
  isHidden: 1,
  title: RSVP_REFUSALS.hidden,
  description: '',
  hostNote: '',
  cancelReason: '',
  place: { ...card.place, name: '', address: '' },
});

/** The attendees that this viewer may see, friends first. */
function attendeesFor(viewer, card) {
  const visible = card.going.filter((attendee) => viewer.seesRsvp(attendee, card));
  const friends = visible.filter(({ id }) => viewer.isFriend(id));
  return friends.length ? [...new Set([...friends, ...visible])] : visible;
}

const shownCard = (viewer, card) => (viewer.seesEvent(card) ? card : withoutText(card));

// Object.assign, because adding fields after a spread is ten times slower in Node 20.
function summarise(viewer, card, attendees, now) {
  const asPlayer = (player) => viewer.asPlayer(player);
  const mine = attendees.find(({ id }) => id === viewer.id);
  return Object.assign({}, card, {
    startAt: toIso(card.startAt),
    endAt: toIso(card.endAt),
    // A player who joined after a change planned with it.
    changedAt: mine?.createdAt > card.changedAt ? null : toIso(card.changedAt),
    state: eventState(card, now),
    host: card.host ? asPlayer(card.host) : null,
    isHost: viewer.hosts(card),
    isGoing: Boolean(mine),
    friendsGoing: attendees.filter(({ id }) => viewer.isFriend(id)).map(asPlayer),
    attendeePreview: attendees.slice(0, PREVIEW_SIZE).map(asPlayer),
  });
}

export const asEvent = (viewer, card, now) =>
  summarise(viewer, shownCard(viewer, card), attendeesFor(viewer, card), now);

function directionsTo({ lat, lng, name }) {
  // In a geo: address the label sits in parentheses, which encodeURIComponent leaves alone.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return {
    apple: `https://maps.apple.com/?daddr=${lat},${lng}`,
    geo: `geo:0,0?q=${lat},${lng}(${label})`,
  };
}

export function asEventInFull(viewer, card, now) {
  const attendees = attendeesFor(viewer, card);
  const event = summarise(viewer, shownCard(viewer, card), attendees, now);
  const count = (test) => card.going.filter(test).length;
  return Object.assign(event, {
    attendees: attendees.map((attendee) =>
      Object.assign(viewer.asPlayer(attendee), {
        bringsSet: attendee.bringsSet,
        bringsClock: attendee.bringsClock,
        note: event.isHost || attendee.id === viewer.id ? attendee.note : null,
      }),
    ),
    boards: { sets: count((a) => a.bringsSet), clocks: count((a) => a.bringsClock) },
    skillSpread: Object.fromEntries(
      SKILL_LEVELS.map((level) => [level, count((a) => a.skillLevel === level)]),
    ),
    myRsvp: card.going.find(({ id }) => id === viewer.id) ?? null,
    wasRemoved: card.removedIds.includes(viewer.id),
    wantsSeatAlert: card.alertIds.includes(viewer.id),
    directions: directionsTo(event.place),
  });
}
