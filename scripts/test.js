// `npm test [-- suite ...]`: sets up what is missing, runs every suite, and names those that failed.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensurePackages } from './lib/install.js';
import { APP, ROOT } from './lib/paths.js';
import { main, runNode, runPackage, step } from './lib/run.js';
import { ensureWebBuild } from './lib/web-build.js';

// Listed here because Node 20 takes no patterns and later versions take no folders.
function runNodeTests(folder) {
  const files = readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));
  if (!files.length) throw new Error(`There are no tests in ${folder}.`);
  return runNode(['--test', '--test-reporter=spec', ...files]);
}

const SUITES = {
  domain: () => runNodeTests('domain/src'),
  server: () => runNodeTests('server/src'),
  app: () => runPackage('jest', [], { cwd: APP }),
  browser: async () => {
    // Imported late: it needs packages that a fresh clone does not have yet.
    const { ensureBrowser } = await import('./lib/browser.js');
    await ensureBrowser();
    await ensureWebBuild();
    await runPackage('playwright', ['test']);
  },
};

main(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !SUITES[name]);
  if (unknown) throw new Error(`No suite "${unknown}". Try: ${Object.keys(SUITES).join(', ')}.`);
  await ensurePackages();

  const failed = [];
  for (const name of asked.length ? asked : Object.keys(SUITES)) {
    await step(`Running the ${name} tests`, SUITES[name]).catch((error) => {
      console.error(error.message);
      failed.push(name);
    });
  }
  if (failed.length) throw new Error(`Failed: the ${failed.join(', ')} tests.`);
  console.log('\nAll tests passed.');
});
