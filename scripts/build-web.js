import { ensurePackages } from './lib/install.js';
import { main } from './lib/run.js';
import { ensureWebBuild } from './lib/web-build.js';

main(async () => {
  await ensurePackages();
  await ensureWebBuild();
});
