// Scenarios in which a service outside fails. Each returns a line on what it saw.
import assert from 'node:assert/strict';
import { startFakeProviders } from '../server/src/testing/fakeProviders.js';
import { startSmtp } from '../server/src/testing/smtp.js';
import { REQUEST_MS, request } from './device.js';
import { startLink } from './faultyLink.js';
import { scratchFolder, startServer } from './rig.js';
import { secondsSince, until } from './waiting.js';

const READERS = 3;

/** A server whose mail passes through a link, and a host's note that must reach a few by mail. */
async function stageMail(run, database) {
  const smtp = await startSmtp(run);
  const link = await startLink(run, smtp.url);
  const { load, servers } = await run.stage(database, { env: { SMTP_URL: link.url } });
  const [{ id, host, told }] = load.meetups;
  const readers = load.players.filter((player) => told.get(player.id) === 'going').slice(-READERS);
  for (const reader of readers)
    await reader.call('PATCH', `/events/${id}/rsvp`, { emailChanges: true });
  const delivered = () => smtp.mails.filter(({ subject }) => subject.includes('note'));
  let notes = 0;
  run.lastCheck(() => assert.equal(delivered().length, notes * READERS, 'A mail went twice'));

  return {
    link,
    load,
    server: servers[0],
    async mailInto(mode) {
      const met = link.met[mode];
      link.mode = mode;
      await host.call('PUT', `/events/${id}/note`, { note: `Note ${++notes}` });
      await until(`mail meets a server that is ${mode}`, () => link.met[mode] > met);
    },
    recover() {
      link.mode = 'up';
      return until('every mail has arrived', () => delivered().length >= notes * READERS, 120_000);
    },
  };
}

export async function breakMail(run, database) {
  const { link, load, mailInto, recover } = await stageMail(run, database);
  // A stand-in server mails no codes.
  const real = await startServer(run, {
    data: scratchFolder(run),
    standIn: false,
    SMTP_URL: link.url,
  });
  const askForCode = async () =>
    (await request(real.url, 'POST', '/auth/code', { body: { email: 'ann@example.org' } })).status;
  const [refusals, recoveries] = [[], []];
  for (const mode of ['down', 'hanging', 'dripping']) {
    await mailInto(mode);
    const from = performance.now();
    assert.equal(await askForCode(), 503, `No refusal of a code while mail is ${mode}`);
    refusals.push(secondsSince(from));
    await load.flowing();
    recoveries.push(await recover());
    assert.equal(await askForCode(), 204);
  }
  return `a code is refused within ${Math.max(...refusals)} s; each mail arrives once, within ${Math.max(...recoveries)} s of recovery`;
}

export async function stopWhileMailHangs(run, database) {
  const { server, mailInto, recover } = await stageMail(run, database);
  await mailInto('dripping');
  const { code, seconds } = await server.stop('SIGTERM');
  assert.equal(code, 0);
  const [waited] = await Promise.all([recover(), server.start()]);
  return `exit code 0 in ${seconds} s; each mail arrives once, within ${waited} s`;
}

export async function breakRatings(run, database) {
  const fake = await startFakeProviders();
  run.after(fake.close);
  const link = await startLink(run, fake.settings.LICHESS_URL);
  const env = { LICHESS_URL: link.url, CHESSCOM_URL: link.url };
  const {
    load,
    servers: [server],
  } = await run.stage(database, { env });
  let turn = 0;
  const nextPlayer = () => load.players[turn++ % load.players.length];
  const linkTo = (source, handle) =>
    request(server.url, 'PUT', `/me/ratings/${source}`, { ...nextPlayer(), body: { handle } });
  const handles = Object.entries({ lichess: 'fixture_rook42', chesscom: 'fixture_knight42' });

  let slowest = 0;
  for (const mode of ['down', 'hanging']) {
    link.mode = mode;
    const from = performance.now();
    const tries = handles.flatMap(([source]) =>
      Array.from({ length: 30 }, () => linkTo(source, mode)),
    );
    await load.flowing();
    for (const { status, body } of await Promise.all(tries)) {
      assert.equal(
        status,
        200,
        `A link is not saved within ${REQUEST_MS} ms while the provider is ${mode}`,
      );
      assert.equal(body.fetchedAt, null);
    }
    slowest = Math.max(slowest, secondsSince(from));
  }
  link.mode = 'up';
  const hasFigures = async (handle) => (await linkTo(...handle)).body?.fetchedAt;
  const waits = await Promise.all(
    handles.map((handle) => until('ratings return', () => hasFigures(handle), 30_000)),
  );
  return `60 links at once are saved, without figures, within ${slowest} s; figures return within ${Math.max(...waits)} s`;
}
