import { main } from './lib/run.js';
import { ensureWebBuild } from './lib/web-build.js';

main(ensureWebBuild);
