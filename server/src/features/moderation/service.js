import { randomUUID } from 'node:crypto';
import { QUOTAS } from '@local-chess/domain';
import { conflict, forbidden, notFound } from '../../errors.js';
import { toIso } from '../../shapes.js';
import * as queries from './queries.js';

const dated = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

// These deal with what was reported, so they close the reports on their target.
const SETTLING = ['clubs/reject', 'events/hide', 'messages/hide', 'users/suspend'];

// Each of these undoes the decision beside it, and opens the reports that it closed.
const UNDOES = {
  'clubs/reopen': 'clubs/reject',
  'events/unhide': 'events/hide',
  'messages/unhide': 'messages/hide',
  'users/unsuspend': 'users/suspend',
};

export function createModeration({ db, transact, clock, quotas, players, events, chat, clubs }) {
  const requireTarget = {
    user: players.requireVisible,
    event: events.one,
    club: clubs.show,
    message: chat.requireReceived,
  };

  const onReport = (change) => async (tx, id) => {
    if (!(await change(tx, { id }, 'reports/dismiss')).length) throw notFound('report');
  };

  async function setMessageHidden(tx, id, isHidden) {
    // The log quotes its targets, and a moderator may read only a message that was reported.
    if (!(await queries.anyReportOn(tx, id))) throw notFound('message');
    await chat.setHidden(tx, id, isHidden);
  }

  const decisions = {
    'clubs/verify': (tx, id) => clubs.review(tx, id, 'verified'),
    'clubs/reject': (tx, id) => clubs.review(tx, id, 'rejected'),
    'clubs/reopen': (tx, id) => clubs.review(tx, id, 'pending'),
    'claims/approve': (tx, id, userId) => clubs.reviewClaim(tx, id, userId, 'active'),
    'claims/reject': (tx, id, userId) => clubs.reviewClaim(tx, id, userId, 'rejected'),
    'claims/reopen': (tx, id, userId) => clubs.reviewClaim(tx, id, userId, 'claiming'),
    'events/hide': (tx, id) => events.setHidden(tx, id, true),
    'events/unhide': (tx, id) => events.setHidden(tx, id, false),
    'messages/hide': (tx, id) => setMessageHidden(tx, id, true),
    'messages/unhide': (tx, id) => setMessageHidden(tx, id, false),
    'users/suspend': (tx, id) => players.setStatus(tx, id, 'suspended'),
    'users/unsuspend': (tx, id) => players.setStatus(tx, id, 'active'),
    'reports/dismiss': onReport(queries.resolveReports),
    'reports/reopen': onReport(queries.reopenReports),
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
        await players.lock(tx, [user.id]);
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
        if (SETTLING.includes(action)) await queries.resolveReports(tx, { targetId: id }, action);
        if (UNDOES[action])
          await queries.reopenReports(tx, { targetId: id, resolvedBy: UNDOES[action] });
        await queries.insertLogEntry(tx, {
          id: randomUUID(),
          moderatorId: moderator.id,
          action,
          targetId: id,
          claimantId: userId ?? null,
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
