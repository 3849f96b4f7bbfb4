const BEAT_MS = 5000;
const SILENCE_MS = 10_000;
const FREE_STALLED_LOCKS = `set idle_in_transaction_session_timeout = ${SILENCE_MS}`;

const cut = (client) => client.connection.stream.destroy();

/**
 * A machine that loses power, or a firewall that forgets a connection, closes nothing, and TCP can
 * take hours to notice. Returns `watch(listener)`, from whose first call each side gives up on a
 * silent other. Only servers listen, so a backup, a restore or a migration may take its time.
 */
export function watchForSilence(pool) {
  const clients = new Set();
  let isServing = false;
  // If this fails the connection is broken, which its next query reports.
  const limitStalls = (client) => client.query(FREE_STALLED_LOCKS).catch(() => {});

  pool.on('remove', (client) => clients.delete(client));
  pool.on('connect', (client) => {
    clients.add(client);
    if (isServing) limitStalls(client);
  });

  return (listener) => {
    if (!isServing) clients.forEach(limitStalls);
    isServing = true;
    // The pool's connections take the listener's path, so they share its fate.
    const giveUp = () => [listener, ...clients].forEach(cut);
    const beat = setInterval(async () => {
      const deadline = setTimeout(giveUp, SILENCE_MS).unref();
      await listener.query('select 1').catch(() => {});
      clearTimeout(deadline);
    }, BEAT_MS).unref();
    listener.once('end', () => clearInterval(beat));
  };
}
