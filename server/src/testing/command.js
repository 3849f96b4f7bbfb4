import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { NOWHERE } from './nowhere.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/**
 * Runs the real command to its end, and gives `{code, stdout, stderr}`. Of `settings`, `data` becomes
 * the flag and the rest the environment. A server that starts is stopped again.
 */
export function runCommand(args, { data, ...settings } = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: undefined,
    SMTP_URL: undefined,
    LICHESS_URL: NOWHERE,
    CHESSCOM_URL: NOWHERE,
    ...settings,
  };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [CLI, ...args, ...(data ? ['--data', data] : [])],
      { env },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdout.on('data', (text) => text.includes('Listening on') && child.kill());
  });
}
