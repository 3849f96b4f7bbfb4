import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A loopback relay in front of a scenario's own service. Its `mode` is what a new connection meets:
 * `up`, `down` (reset at once), `hanging` (silence) or `dripping` (a greeting that never ends).
 */
export async function startLink(run, address) {
  const target = new URL(address);
  const open = new Set();
  const keep = (socket) => {
    open.add(socket);
    return socket.on('error', () => {}).on('close', () => open.delete(socket));
  };

  const MODES = {
    up(client) {
      const server = keep(connect(target.port, '127.0.0.1'));
      for (const [from, to] of [
        [client, server],
        [server, client],
      ]) {
        from.setNoDelay().pipe(to);
        from.on('close', () => from.isSilenced || to.end());
      }
    },
    down: (client) => client.resetAndDestroy(),
    hanging: (client) => client.resume(),
    dripping(client) {
      const drip = setInterval(() => client.write('220-One moment\r\n'), 1000);
      client.resume().on('close', () => clearInterval(drip));
    },
  };

  const link = {
    mode: 'up',
    /** How many connections have met each mode. */
    met: { up: 0, down: 0, hanging: 0, dripping: 0 },
    /** Open connections carry nothing more, not even their end, as when a firewall forgets them. */
    silence() {
      for (const socket of open) Object.assign(socket.unpipe().resume(), { isSilenced: true });
    },
  };
  const relay = createServer({ allowHalfOpen: true }, (client) => {
    link.met[link.mode]++;
    MODES[link.mode](keep(client));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  run.after(() => {
    for (const socket of open) socket.destroy();
    relay.close();
  });
  return Object.assign(link, {
    url: Object.assign(new URL(address), { port: relay.address().port }).href,
  });
}
