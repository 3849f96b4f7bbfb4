import { ratingLinks } from '@local-chess/domain';
import { action, route } from '../../http/routes.js';
import { ratingLink } from '../../shapes.js';

export default function ratingRoutes(app, { ratings }) {
  for (const [source, body] of Object.entries(ratingLinks)) {
    route(
      app,
      `PUT /me/ratings/${source}`,
      { summary: 'Link a profile, or change its privacy', body, gives: ratingLink },
      (request) => ratings.link(request.user.id, source, request.body),
    );
    action(app, `DELETE /me/ratings/${source}`, { summary: 'Unlink a profile' }, ({ user }) =>
      ratings.unlink(user.id, source),
    );
  }
}
