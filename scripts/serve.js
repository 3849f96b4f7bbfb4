// `npm start` and `npm run demo`: sets up what is missing, then becomes the server.
import { pathToFileURL } from 'node:url';
import { ensurePackages } from './lib/install.js';
import { CLI } from './lib/paths.js';
import { main } from './lib/run.js';
import { ensureWebBuild } from './lib/web-build.js';

main(async () => {
  await ensurePackages();
  await ensureWebBuild();
  // In this process, so that signals reach the server with nothing in between.
  process.argv[1] = CLI;
  await import(pathToFileURL(CLI));
});
