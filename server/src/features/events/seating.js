import { randomUUID } from 'node:crypto';
import { RSVP_REFUSALS, eventState, isOpenState, isPushed, rsvpRefusal } from '@local-chess/domain';
import { WRITE_LANES, batched, distinct } from '../../db/batched.js';
import { conflict, forbidden, notFound, suspended } from '../../errors.js';
import { requireOnboarded } from '../players/service.js';
import { withAttendee } from './cards.js';
import { asEventInFull } from './present.js';
import * as queries from './queries.js';
import { NO_DETAILS, rsvpFeed, saveRsvps } from './rsvpQueries.js';

export function refuse(reason) {
  const message = RSVP_REFUSALS[reason];
  if (reason === 'suspended') return suspended(message);
  if (reason === 'removed') return forbidden(message);
  return conflict(message, reason === 'full' ? 'event_full' : 'event_closed');
}

/** Returns `join(user, eventId)`, which takes a seat and gives the event as it then stands. */
export function createSeating(parts) {
  const { transact, clock, visibility, players, notifications, announcements, cards } = parts;
  notifications.addFeed(rsvpFeed);

  /** Decides in order of arrival. It puts each changed card in `events`, and adds to `seated`. */
  function decide({ viewer, eventId }, events, seated, now) {
    const card = events.get(eventId);
    if (!card || !viewer?.seesEvent(card)) return notFound('event');
    const state = eventState(card, now);
    if (isOpenState(state) && card.going.some(({ id }) => id === viewer.id)) return null;
    const reason = rsvpRefusal({
      state,
      wasRemoved: card.removedIds.includes(viewer.id),
      isSuspended: viewer.user.status === 'suspended',
    });
    if (reason) return refuse(reason);
    events.set(eventId, withAttendee(card, viewer.user, { createdAt: now, ...NO_DETAILS }));
    seated.push({ viewer, card, noticeId: randomUUID() });
    return null;
  }

  /** Stores the seats. The host and friends hear of each player's first RSVP to an event. */
  async function store(tx, seated, now) {
    const rows = seated.map(({ viewer, card, noticeId }) => ({
      eventId: card.id,
      userId: viewer.id,
      state: 'going',
      createdAt: now,
      noticeId,
      noticeAt: now,
      ...NO_DETAILS,
    }));
    const friendIds = seated.map(({ viewer, card }) =>
      card.isUnlisted ? [] : viewer.idsOf('friends'),
    );
    const eventIds = distinct(rows.map(({ eventId }) => eventId));
    const [saved, , sees, prefsOf] = await Promise.all([
      saveRsvps(tx, rows),
      queries.recountSeats(tx, eventIds),
      visibility.whoSees(tx, distinct(seated.map(({ card }) => card.hostId))),
      notifications.prefsOf(tx, distinct(friendIds.flat())),
    ]);
    for (const id of eventIds) announcements.changed(tx, { id });

    const firstIds = new Set(saved.map(({ noticeId }) => noticeId));
    const hostIds = seated.flatMap(({ viewer, card, noticeId }, index) => {
      if (!firstIds.has(noticeId)) return [];
      // A friend who has a block with the host must not hear of the event.
      const friends = friendIds[index].filter(
        (id) => isPushed('friendRsvp', prefsOf(id)) && sees(card.hostId, id),
      );
      notifications.push(tx, friends, {
        id: noticeId,
        type: 'friendRsvp',
        from: viewer,
        eventId: card.id,
        detail: { title: card.title, startLocal: card.startLocal },
        createdAt: now,
      });
      return card.hostId === viewer.id || friends.includes(card.hostId) ? [] : [card.hostId];
    });
    notifications.announce(tx, distinct(hostIds));
  }

  /** RSVPs that arrive together share one set of locks and one commit. */
  async function seat(tx, wishes) {
    const [viewers, revisions] = await Promise.all([
      players.lock(
        tx,
        wishes.map(({ userId }) => userId),
      ),
      queries.lockRevisions(tx, distinct(wishes.map(({ eventId }) => eventId))),
    ]);
    const before = await cards.at(tx, revisions);
    const events = new Map(before);
    const now = clock.now();
    const seated = [];
    const asks = wishes.map(({ userId, eventId }) => ({ viewer: viewers.get(userId), eventId }));
    const refusals = asks.map((ask) => decide(ask, events, seated, now));
    if (seated.length) await store(tx, seated, now);

    return {
      changed: revisions.filter(({ id }) => events.get(id) !== before.get(id)),
      events,
      answers: asks.map(
        ({ viewer, eventId }, index) => refusals[index] ?? { viewer, card: events.get(eventId) },
      ),
    };
  }

  const takeSeat = batched(async (wishes) => {
    const { changed, events, answers } = await transact((tx) => seat(tx, wishes));
    for (const { id, revision } of changed) cards.keep(id, revision + 1, events.get(id));
    return answers;
  }, WRITE_LANES);

  return async (user, eventId) => {
    requireOnboarded(user);
    const { viewer, card } = await takeSeat({ userId: user.id, eventId });
    return asEventInFull(viewer, card, clock.now());
  };
}
