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
  return visible.sort((a, b) => viewer.isFriend(b.id) - viewer.isFriend(a.id));
}

export function asEvent(viewer, stored, now) {
  const card = viewer.seesEvent(stored) ? stored : withoutText(stored);
  const attendees = attendeesFor(viewer, card);
  const asPlayer = (player) => viewer.asPlayer(player);
  return {
    ...card,
    startAt: toIso(card.startAt),
    endAt: toIso(card.endAt),
    changedAt: toIso(card.changedAt),
    state: eventState(card, now),
    host: card.host ? asPlayer(card.host) : null,
    isHost: viewer.hosts(card),
    isGoing: attendees.some(({ id }) => id === viewer.id),
    friendsGoing: attendees.filter(({ id }) => viewer.isFriend(id)).map(asPlayer),
    attendeePreview: attendees.slice(0, PREVIEW_SIZE).map(asPlayer),
  };
}

function directionsTo({ lat, lng, name }) {
  // In a geo: address the label sits in parentheses, which encodeURIComponent leaves alone.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return {
    apple: `https://maps.apple.com/?daddr=${lat},${lng}`,
    geo: `geo:0,0?q=${lat},${lng}(${label})`,
  };
}

export function asEventInFull(viewer, card, now) {
  const event = asEvent(viewer, card, now);
  const count = (test) => card.going.filter(test).length;
  return {
    ...event,
    attendees: attendeesFor(viewer, card).map((attendee) => ({
      ...viewer.asPlayer(attendee),
      bringsSet: attendee.bringsSet,
      bringsClock: attendee.bringsClock,
      note: event.isHost || attendee.id === viewer.id ? attendee.note : null,
    })),
    boards: { sets: count((a) => a.bringsSet), clocks: count((a) => a.bringsClock) },
    skillSpread: Object.fromEntries(
      SKILL_LEVELS.map((level) => [level, count((a) => a.skillLevel === level)]),
    ),
    myRsvp: card.going.find(({ id }) => id === viewer.id) ?? null,
    wasRemoved: card.removedIds.includes(viewer.id),
    wantsSeatAlert: card.alertIds.includes(viewer.id),
    directions: directionsTo(event.place),
  };
}
