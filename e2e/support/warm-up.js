import { startServer } from './server.js';

/** A first start builds the gazetteer, which should not eat into a test's time. */
export default async function warmUp() {
  const server = await startServer();
  await server.stop();
}
