import { REPORT_TARGETS, id, newReport } from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { club, idParams, isoInstant, player } from '../../shapes.js';

const text = z.string().nullable();
const entry = z.object({
  id: z.string(),
  targetId: z.string(),
  targetText: text,
  authorId: text,
  authorName: text,
  authorStatus: text,
  createdAt: isoInstant,
});

const queue = z.object({
  clubs: z.array(club),
  claims: z.array(z.object({ club, player, note: z.string() })),
  reports: z.array(
    entry.extend({
      targetType: z.enum(REPORT_TARGETS),
      targetDetail: text,
      reason: z.string(),
    }),
  ),
  log: z.array(
    entry.extend({ action: z.string(), moderatorName: text, claimantId: text, claimantName: text }),
  ),
});

export default function moderationRoutes(app, { moderation }) {
  action(
    app,
    'POST /reports',
    { summary: 'Report a player, an event, a club or a message', body: newReport },
    ({ user, body }) => moderation.report(user, body),
  );

  app.register(async (staff) => {
    staff.addHook('onRequest', ({ user }) => moderation.requireModerator(user));
    route(
      staff,
      'GET /moderation/queue',
      { summary: 'What awaits a moderator, and the latest decisions', gives: queue },
      ({ user }) => moderation.queue(user),
    );

    for (const name of moderation.decisionNames) {
      const [things, verb] = name.split('/');
      const isClaim = things === 'claims';
      const target = isClaim ? 'clubs/:id/claims/:userId' : `${things}/:id`;
      const schema = {
        summary: `Moderate ${things}: ${verb}`,
        params: isClaim ? idParams.extend({ userId: id }) : idParams,
      };
      action(staff, `POST /moderation/${target}/${verb}`, schema, ({ user, params }) =>
        moderation.decide(user, name, params),
      );
    }
  });
}
