import path from 'node:path';
import { commaList, email, fromQuery as setting } from '@local-chess/domain';
import { z } from 'zod';

const address = (protocol, example) =>
  setting(z.url({ protocol, error: `must look like ${example}` }).optional());

const PORT_RULE = 'must be a whole number from 0 to 65535';
const filledIn = z.string().min(1, 'must not be empty');

const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges')
  .refine((range) => !range.endsWith('/0'), 'must not trust every address');

const settings = z.object({
  port: z.coerce
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65535, PORT_RULE)
    .default(3000),
  host: filledIn.default('127.0.0.1'),
  data: filledIn.default('data'),
  standIn: z.boolean().default(false),
  isDemo: z.boolean().default(false),
  DATABASE_URL: setting(
    z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user@host/name')
      .optional(),
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: setting(
    z
      .string()
      .regex(/\S@\S/, 'must look like Local Chess <chess@example.org>')
      .default('Local Chess <local-chess@localhost>'),
  ),
  PUBLIC_URL: address(/^https?$/, 'https://chess.example.org'),
  MAPBOX_TOKEN: setting(
    z.string().startsWith('pk.', 'must be a public token, starting with pk.').optional(),
  ),
  LICHESS_URL: address(/^https?$/, 'https://lichess.org'),
  CHESSCOM_URL: address(/^https?$/, 'https://api.chess.com'),
  TERMS_URL: address(/^https?$/, 'https://chess.example.org/terms'),
  CONTACT_EMAIL: setting(email.optional()),
  MODERATOR_EMAILS: commaList(email),
  TRUSTED_PROXIES: commaList(proxy),
});

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];

/** Every setting, from the command's flags and the environment. A bad one throws one line. */
export function readConfig(flags, env) {
  const { data: given, error } = settings.safeParse({ ...env, ...flags });
  if (error) {
    const [{ path: names, message }] = error.issues;
    const name = names[0].replace(/^[a-z]+$/, '--$&');
    throw new Error(`Bad setting ${name}: ${message}`);
  }
  if (given.standIn && !LOOPBACK.includes(given.host)) {
    throw new Error('--stand-in lets anyone sign in as anyone, so it listens on loopback only.');
  }
  return {
    port: given.port,
    host: given.host,
    dataDir: path.resolve(given.data),
    standIn: given.standIn,
    isDemo: given.isDemo,
    databaseUrl: given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, ''),
    mapboxToken: given.MAPBOX_TOKEN,
    lichessUrl: given.LICHESS_URL ?? 'https://lichess.org',
    chesscomUrl: given.CHESSCOM_URL ?? 'https://api.chess.com',
    termsUrl: given.TERMS_URL,
    contactEmail: given.CONTACT_EMAIL,
    moderatorEmails: given.MODERATOR_EMAILS ?? [],
    trustedProxies: given.TRUSTED_PROXIES,
  };
}
