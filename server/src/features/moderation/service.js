import { randomUUID } from 'node:crypto';
import { QUOTAS } from '@local-chess/domain';
import { conflict, forbidden, notFound } from '../../errors.js';
import { toIso } from '../../shapes.js';
import * as queries from './queries.js';

const dated = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

// After these, what was reported has been dealt with.
const SETTLING = ['clubs/reject', 'events/hide', 'users/suspend'];

export function createModeration({ db, transact, clock, quotas, players, events, chat, clubs }) {
  const requireTarget = {
    user: players.requireVisible,
    event: events.one,
    club: clubs.show,
    message: chat.requireReceived,
  };

  const onReport = (change) => async (tx, id) => {
    if (!(await change(tx, id)).length) throw notFound('report');
  };

  const decisions = {
    'clubs/verify': (tx, id) => clubs.review(tx, id, 'verified'),
    'clubs/reject': (tx, id) => clubs.review(tx, id, 'rejected'),
    'claims/approve': (tx, id, userId) => clubs.reviewClaim(tx, id, userId, true),
    'claims/reject': (tx, id, userId) => clubs.reviewClaim(tx, id, userId, false),
    'events/hide': (tx, id) => events.setHidden(tx, id, true),
    'events/unhide': (tx, id) => events.setHidden(tx, id, false),
    'users/suspend': (tx, id) => players.setStatus(tx, id, 'suspended'),
    'users/unsuspend': (tx, id) => players.setStatus(tx, id, 'active'),
    'reports/dismiss': onReport(queries.resolveReports),
    'reports/reopen': onReport(queries.reopenReport),
  };

  return {
    decisionNames: Object.keys(decisions),

    async requireModerator(user) {
      if (!(await players.viewer(user)).isModerator)
        throw forbidden('Only moderators can do that.');
    },

    async report(user, report) {
      await requireTarget[report.targetType](await players.viewer(user), report.targetId);
      await transact(async (tx) => {
        await quotas.spend(
          tx,
          user.id,
          'reports',
          QUOTAS.reports,
          `You can send ${QUOTAS.reports.max} reports a day.`,
        );
        await queries.insertReport(tx, {
          ...report,
          id: randomUUID(),
          reporterId: user.id,
          createdAt: clock.now(),
        });
      });
    },

    decide: (moderator, action, { id, userId }) =>
      transact(async (tx) => {
        if (action === 'users/suspend' && id === moderator.id)
          throw conflict('You cannot suspend yourself.');
        await decisions[action](tx, id, userId);
        if (SETTLING.includes(action)) await queries.resolveReports(tx, id);
        await queries.insertLogEntry(tx, {
          id: randomUUID(),
          moderatorId: moderator.id,
          action,
          targetId: id,
          createdAt: clock.now(),
        });
      }),

    async queue(user) {
      const viewer = await players.viewer(user);
      const waiting = await clubs.awaitingReview(viewer);
      const claims = [];
      for (const club of waiting) {
        for (const { userId, note } of club.people.filter(({ state }) => state === 'claiming')) {
          claims.push({ club, note, player: viewer.asPlayer(...(await players.find([userId]))) });
        }
      }
      return {
        clubs: waiting.filter(({ verification }) => verification === 'pending'),
        claims,
        reports: (await queries.openReports(db)).map(dated),
        log: (await queries.latestLog(db)).map(dated),
      };
    },
  };
}
