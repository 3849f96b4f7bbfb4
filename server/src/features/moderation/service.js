import { randomUUID } from 'node:crypto';
import { QUOTAS } from '@local-chess/domain';

export function createModeration({ transact, clock, quotas, players, events, chat }) {
  const requireTarget = {
    user: players.requireVisible,
    event: events.one,
    message: chat.requireReceived,
  };

  return {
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
        const row = { ...report, id: randomUUID(), reporterId: user.id, createdAt: clock.now() };
        await tx.insertInto('reports').values(row).execute();
      });
    },
  };
}
