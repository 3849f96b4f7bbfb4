import { z } from 'zod';
import { route } from './routes.js';

const publicSettings = z.object({
  mapboxToken: z.string().nullable(),
  publicUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
  codeDelivery: z.enum(['email', 'terminal', 'stand-in']),
  canSendMail: z.boolean(),
  isDemo: z.boolean(),
});

export default function statusRoutes(app, { config, mailer }) {
  // Never shed: the app would read that as being offline, and a balancer as a dead process.
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server is ready',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    () => ({ ok: true }),
  );
  route(
    app,
    'GET /config',
    { summary: "The app's public settings", gives: publicSettings },
    () => ({
      mapboxToken: config.mapboxToken ?? null,
      publicUrl: config.publicUrl ?? null,
      termsUrl: config.termsUrl ?? null,
      contactEmail: config.contactEmail ?? null,
      codeDelivery: config.standIn ? 'stand-in' : mailer ? 'email' : 'terminal',
      canSendMail: Boolean(mailer),
      isDemo: config.isDemo,
    }),
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
