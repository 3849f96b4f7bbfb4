// `npm run phone`: the server on the local network, with real codes, and Expo pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { ensurePackages } from './lib/install.js';
import { CLI } from './lib/paths.js';
import { main, runExpo } from './lib/run.js';
import { ensureWebBuild } from './lib/web-build.js';

const OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string', default: '3000' },
  data: { type: 'string' },
  'dev-client': { type: 'boolean' },
};

// Home routers first: the other private ranges are often a VPN's or Docker's.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function localAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .map(({ address }) => address);
  const [best] = PRIVATE_RANGES.flatMap((range) => addresses.filter((ip) => range.test(ip)));
  if (best) return best;
  throw new Error('No local network found. Join one, or run: npm run phone -- --host <address>');
}

function startServer({ host, port, data }) {
  const args = [CLI, 'start', '--host', host, '--port', port, ...(data ? ['--data', data] : [])];
  const server = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  process.on('exit', () => server.kill());
  server.stdout.pipe(process.stdout);
  return new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error('The server did not start.')));
    server.stdout.on('data', (text) => {
      const listening = String(text).match(/Listening on http:\/\/\S+:(\d+)/);
      if (listening) resolve(`http://${host}:${listening[1]}`);
    });
  });
}

main(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  const host = values.host ?? localAddress();
  await ensurePackages();
  await ensureWebBuild();
  const url = await startServer({ ...values, host });
  console.log(
    `\nScan the code below with a phone on this network, or open ${url} in its browser.\n`,
  );
  await runExpo(['start', values['dev-client'] ? '--dev-client' : '--go'], {
    env: { EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
  process.exit(0);
});
