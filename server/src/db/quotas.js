import { rateLimited } from '../errors.js';

/** Sliding-window limits, counted in the database so that they hold across processes. */
export function createQuotas({ clock }) {
  /** Spends one use for each subject that has one left, and returns those subjects. */
  async function spendEach(tx, subjects, kind, { max, windowMs }) {
    if (!subjects.length) return [];
    const now = clock.now();
    const spent = await tx
      .selectFrom('quotaUses')
      .select('subject')
      .where('subject', 'in', subjects)
      .where('kind', '=', kind)
      .where('expiresAt', '>', now)
      .groupBy('subject')
      .having(({ fn }) => fn.countAll(), '>=', max)
      .execute();
    const exhausted = new Set(spent.map(({ subject }) => subject));
    const allowed = subjects.filter((subject) => !exhausted.has(subject));
    const uses = allowed.map((subject) => ({ subject, kind, expiresAt: now + windowMs }));
    if (uses.length) await tx.insertInto('quotaUses').values(uses).execute();
    return allowed;
  }

  return {
    spendEach,
    async spend(tx, subject, kind, quota, refusal) {
      const allowed = await spendEach(tx, [subject], kind, quota);
      if (!allowed.length) throw rateLimited(refusal);
    },
    reset: (tx, subject, kind) =>
      tx.deleteFrom('quotaUses').where('subject', '=', subject).where('kind', '=', kind).execute(),
  };
}
