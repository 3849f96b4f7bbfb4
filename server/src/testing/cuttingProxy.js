import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to a test's own server. It cuts mid-chunk whenever `shouldCut()` says so. */
export async function startCuttingProxy(t, origin, shouldCut) {
  const open = new Set();
  let cuts = 0;

  function relay(from, to) {
    open.add(from);
    from.setNoDelay();
    from.on('data', (chunk) => {
      if (!shouldCut()) return to.write(chunk);
      cuts++;
      to.write(chunk.subarray(0, chunk.length >> 1));
      from.destroy();
    });
    // A close always follows an error.
    from.on('error', () => {});
    from.on('close', () => {
      open.delete(from);
      to.destroy();
    });
  }

  const proxy = createServer((client) => {
    const server = connect(new URL(origin).port, '127.0.0.1');
    relay(client, server);
    relay(server, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    for (const socket of open) socket.destroy();
    proxy.close();
  });
  return { origin: `http://127.0.0.1:${proxy.address().port}`, cuts: () => cuts };
}
