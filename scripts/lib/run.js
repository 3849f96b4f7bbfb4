import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { APP, ROOT } from './paths.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs a program on this terminal, passes stop signals on to it, and throws if it fails. */
export async function run(command, args, { cwd = ROOT, env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    ...options,
  });
  let stoppedBy;
  const forward = (signal) => {
    stoppedBy = signal;
    child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, forward);
  try {
    const [code, signal] = await once(child, 'exit');
    if (stoppedBy) process.exit(0);
    if (code !== 0) throw new Error(`"${command} ${args.join(' ')}" ended with ${code ?? signal}.`);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, forward);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs an installed package's command without npx, which is slow and swallows signals. */
export function runPackage(name, args, options) {
  const require = createRequire(join(APP, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  const script = typeof bin === 'string' ? bin : bin[name];
  return runNode([join(dirname(manifest), script), ...args], options);
}

export const runExpo = (args, { env, ...options } = {}) =>
  runPackage('expo', args, {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

/** Announces a slow step and how long it took. */
export async function step(title, work) {
  const startedAt = Date.now();
  console.log(`\n> ${title}`);
  await work();
  console.log(`> Done in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}

/** Runs a script's body, and reports a failure as one line instead of a stack. */
export function main(body) {
  body().catch((error) => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });
}
