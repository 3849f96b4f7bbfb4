import { randomUUID } from 'node:crypto';
import {
  cellOf,
  cellsAround,
  distanceBand,
  distanceKm,
  suitsTimeControls,
} from '@local-chess/domain';
import { conflict, forbidden, notFound } from '../../errors.js';
import { topics } from '../../realtime/bus.js';
import { requireActive } from '../players/service.js';
import * as queries from './queries.js';

const CLAIM_CHANGES = {
  active: 'claimApproved',
  rejected: 'claimRejected',
  claiming: 'claimReopened',
};

const organiserIds = (club) =>
  club.people.filter(({ state }) => state === 'active').map(({ userId }) => userId);

const asClub = (viewer, club) => ({
  ...club,
  isOrganiser: viewer.organises(club.id),
  hasClaimed: club.people.some(({ userId, state }) => userId === viewer.id && state === 'claiming'),
});

/** A rule keeps its id, and so its dates' RSVPs, when it is named or stays on its weekday. */
function withIds(rules, earlier) {
  const unnamed = earlier.filter(({ id }) => !rules.some((rule) => rule.id === id));
  const free = new Set(earlier.map(({ id }) => id));
  return rules.map((rule) => {
    const sameDay = unnamed.find(({ id, weekday }) => weekday === rule.weekday && free.has(id));
    const id = [rule.id, sameDay?.id].find((candidate) => free.delete(candidate));
    return { ...rule, id: id ?? randomUUID() };
  });
}

export function createClubs(parts) {
  const { db, transact, bus, clock, jobs, visibility, players, places, notifications, events } =
    parts;

  const lockClub = async (tx, id) =>
    (await queries.loadClubs(tx, (query) => queries.withId(id)(query).forNoKeyUpdate()))[0];

  async function generate(tx, club) {
    const runAt = await events.generateSessions(tx, club);
    if (runAt)
      await jobs.add(
        tx,
        'clubSessions',
        { clubId: club.id },
        { runAt, id: `sessions ${club.id} ${runAt}` },
      );
  }

  jobs.handle('clubSessions', ({ clubId }) =>
    transact(async (tx) => {
      const club = await lockClub(tx, clubId);
      if (club) await generate(tx, club);
    }),
  );

  async function lockAs(tx, user, id) {
    const viewer = (await players.lock(tx, [user.id])).get(user.id);
    requireActive(viewer.user);
    return { viewer, club: await lockClub(tx, id) };
  }

  function requireSeen(viewer, club) {
    if (!club || !viewer.seesClub(club.id, club.verification === 'verified'))
      throw notFound('club');
  }

  const asOrganiser = (change) => (user, id, input) =>
    transact(async (tx) => {
      const { viewer, club } = await lockAs(tx, user, id);
      requireSeen(viewer, club);
      if (!viewer.organises(id)) throw forbidden("Only the club's organisers can do that.");
      return change(tx, viewer, club, input);
    });

  const columnsOf = ({ name, place, hours, contactPhone = null, contactWebsite = null }) => ({
    name,
    placeId: place.id,
    cell: cellOf(place),
    hours: JSON.stringify(hours),
    contactPhone,
    contactWebsite,
  });

  async function setOrganiser(tx, row) {
    await queries.saveOrganiser(tx, row);
    await visibility.tiesChanged(tx, [row.userId]);
  }

  const tell = (tx, club, userIds, change) => {
    bus.send(tx, userIds.map(topics.user), { type: 'club:changed', clubId: club.id });
    return notifications.send(
      tx,
      userIds.map((userId) => ({
        userId,
        type: 'clubReview',
        detail: { title: club.name, clubId: club.id, change },
      })),
    );
  };

  const listOf = async (viewer, narrow) =>
    (await queries.loadClubs(db, narrow)).map((club) => asClub(viewer, club));

  return {
    async nearby(viewer, query) {
      if (query.type?.length && !query.type.includes('club')) return [];
      const hasTimeControl = ({ sessionRules }) =>
        !query.timeControl?.length ||
        sessionRules.some((rule) => suitsTimeControls(rule.timeControl, query.timeControl));
      return (await listOf(viewer, queries.verifiedIn(cellsAround(query, query.radius))))
        .map((club) => ({ ...club, km: distanceKm(query, club.place) }))
        .filter((club) => club.km <= query.radius && hasTimeControl(club))
        .map((club) => ({ ...club, distanceBand: distanceBand(club.km) }));
    },

    mine: async (viewer) =>
      (await listOf(viewer, queries.involving(viewer.id))).filter((club) => club.isOrganiser),
    awaitingReview: (viewer) => listOf(viewer, queries.awaitingReview),

    async show(viewer, id) {
      const [club] = await listOf(viewer, queries.withId(id));
      requireSeen(viewer, club);
      const upcoming = await events.ofClub(viewer, id);
      const ofType = (wanted) => upcoming.filter(({ type }) => type === wanted);
      return { ...club, sessions: ofType('session'), tournaments: ofType('tournament') };
    },

    submit: (user, { id = randomUUID(), sessionRules = [], ...input }) =>
      transact(async (tx) => {
        const { viewer, club: earlier } = await lockAs(tx, user, id);
        if (earlier && !viewer.organises(id)) throw conflict('This id is taken.');
        if (earlier) return id;
        await events.spendPost(tx, user.id);
        const place = await places.resolve(tx, user.id, input.place);
        await queries.insertClub(tx, {
          id,
          ...columnsOf({ ...input, place }),
          verification: 'pending',
          createdAt: clock.now(),
        });
        await queries.replaceRules(tx, id, withIds(sessionRules, []));
        await setOrganiser(tx, { clubId: id, userId: user.id, state: 'active' });
        await generate(tx, await lockClub(tx, id));
        return id;
      }),

    edit: asOrganiser(async (tx, viewer, club, input) => {
      const keepsPlace = !input.place || input.place.id === club.place.id;
      const place = keepsPlace ? club.place : await places.resolve(tx, viewer.id, input.place);
      const columns = columnsOf({ ...club, ...input, place });
      const needsReview =
        columns.name !== club.name ||
        place.id !== club.place.id ||
        club.verification === 'rejected';
      await queries.updateClub(tx, club.id, {
        ...columns,
        ...(needsReview && { verification: 'pending' }),
      });
      if (input.sessionRules)
        await queries.replaceRules(tx, club.id, withIds(input.sessionRules, club.sessionRules));
      const edited = await lockClub(tx, club.id);
      await events.followRules(tx, edited);
      await generate(tx, edited);
      if (needsReview) await events.setClubListed(tx, club.id, false);
    }),

    postTournament: asOrganiser(async (tx, viewer, club, input) => {
      const isListed = club.verification === 'verified';
      const keepsPlace = input.place.id === club.place.id;
      const eventId = await events.postIn(tx, viewer, input, {
        type: 'tournament',
        clubId: club.id,
        isUnlisted: +!isListed,
        place: keepsPlace && club.place,
      });
      const notice = {
        type: 'clubNews',
        from: viewer,
        eventId,
        detail: { title: input.title, clubId: club.id },
        onceKey: `news ${eventId}`,
      };
      const visitors = isListed ? await events.clubVisitors(tx, club.id) : [];
      await notifications.send(
        tx,
        visitors.map((userId) => ({ ...notice, userId })),
      );
      return eventId;
    }),

    claim: (user, id, note = '') =>
      transact(async (tx) => {
        const { viewer, club } = await lockAs(tx, user, id);
        requireSeen(viewer, club);
        if (viewer.organises(id)) throw conflict('You organise this club already.');
        await events.spendPost(tx, user.id);
        await queries.saveOrganiser(tx, { clubId: id, userId: user.id, state: 'claiming', note });
      }),

    async review(tx, id, verification) {
      const club = await lockClub(tx, id);
      if (!club) throw notFound('club');
      if (club.verification === verification) return;
      await queries.updateClub(tx, id, { verification });
      await events.setClubListed(tx, id, verification === 'verified');
      await tell(tx, club, organiserIds(club), verification);
    },

    /** Answers a waiting claim, or with the state `claiming`, takes an answer back. */
    async reviewClaim(tx, clubId, userId, state) {
      await players.lock(tx, [userId]);
      const club = await lockClub(tx, clubId);
      const claim = club?.people.find((one) => one.userId === userId);
      if (!claim || (claim.state === 'claiming') === (state === 'claiming'))
        throw notFound('claim');
      await setOrganiser(tx, { clubId, userId, state });
      await tell(tx, club, [userId], CLAIM_CHANGES[state]);
    },

    /** Stops the sessions of clubs that a leaving player ran alone. Returns the ids of the others. */
    async dropOrganiser(tx, userId) {
      const continuingIds = [];
      for (const { id } of await queries.loadClubs(tx, queries.involving(userId))) {
        const club = await lockClub(tx, id);
        if (organiserIds(club).some((otherId) => otherId !== userId)) {
          continuingIds.push(id);
        } else if (organiserIds(club).length) {
          await queries.replaceRules(tx, id, []);
          await events.followRules(tx, { ...club, sessionRules: [] });
          await queries.updateClub(tx, id, { contactPhone: null });
        }
      }
      return continuingIds;
    },
  };
}
