import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { STAND_IN_CODE } from '@local-chess/domain';
import { buildApp } from '../app.js';
import { causeOf } from '../causeOf.js';
import { readConfig } from '../config.js';
import { SAMPLE_EMAIL, seedDemo } from '../demo/seed.js';
import { openGazetteer } from '../gazetteer/index.js';
import { logCrashes } from '../logger.js';
import { createMailer } from '../mailer.js';

const print = (line) => console.log(line);

function whyNotListening(error, { host, port }) {
  const notOurs = `${host} is not an address of this machine. Choose another with --host.`;
  return (
    {
      EADDRINUSE: `Port ${port} on ${host} is already in use. Choose another with --port.`,
      EACCES: `This user may not listen on port ${port}. Choose another with --port.`,
      EADDRNOTAVAIL: notOurs,
      ENOTFOUND: notOurs,
    }[error.code] ?? `Could not listen on port ${port} of ${host}: ${causeOf(error)}`
  );
}

async function serve(config, prepare) {
  const gazetteer = await openGazetteer({ onProgress: print });
  const app = await buildApp({
    config,
    gazetteer,
    print,
    clock: Date,
    mailer: createMailer(config),
  });
  logCrashes(app.log);

  // npm may pass a signal on that the terminal has delivered already.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= app.close().then(() => process.exit(0))));
  }

  await prepare?.(app.services);
  await app.services.jobs.start();
  await app.ready();
  const address = await app.listen({ port: config.port, host: config.host }).catch((error) => {
    throw new Error(whyNotListening(error, config));
  });
  print(`Listening on ${address}`);
}

export const start = (flags) => serve(readConfig(flags, process.env));

export function demo(flags) {
  mkdirSync(flags.data, { recursive: true });
  const data = mkdtempSync(path.join(flags.data, 'local-chess-demo-'));
  process.on('exit', () => rmSync(data, { recursive: true, force: true }));
  const { MAPBOX_TOKEN } = process.env;
  const config = readConfig({ ...flags, data, standIn: true, isDemo: true }, { MAPBOX_TOKEN });
  return serve(config, async (services) => {
    await seedDemo(services);
    print(
      `Sample city: Berlin. Sign in as ${SAMPLE_EMAIL}, or any address, with ${STAND_IN_CODE}.`,
    );
  });
}
