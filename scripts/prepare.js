// npm runs this before it packs the project or installs it from git. Both need the browser app.
import { join, resolve } from 'node:path';
import { ROOT } from './lib/paths.js';
import { main, runNode } from './lib/run.js';

const { npm_command, npm_config_local_prefix = '/', npm_config_global } = process.env;

// It also runs it after filling this folder's own node_modules. That needs no build: `npm start`
// makes one when the sources have changed.
const isOwnInstall =
  ['ci', 'install'].includes(npm_command) &&
  resolve(npm_config_local_prefix) === resolve(ROOT) &&
  npm_config_global !== 'true';

// The flags of the npm that called us are not meant for the one that installs the build tools.
const env = Object.fromEntries(
  ['global', 'dry_run', 'json', 'omit', 'install_links'].map((flag) => [
    `npm_config_${flag}`,
    undefined,
  ]),
);

// Scripts read the output of `npm pack --json` or `--silent`, so the build keeps out of it.
const stdio = ['ignore', process.stderr.fd, process.stderr.fd];

if (!isOwnInstall) main(() => runNode([join(ROOT, 'scripts/build-web.js')], { env, stdio }));
