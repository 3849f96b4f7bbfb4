import { MINUTE_MS, RATED_TIME_CONTROLS } from '@local-chess/domain';
import PQueue from 'p-queue';
import { version } from '../../version.js';

const TIMEOUT_MS = 5000;
const BACK_OFF_MS = 2 * MINUTE_MS;
const MAX_WAITING = 20;

/** Calls one origin, one request at a time, and leaves it alone for a while after a 429. */
function politeClient(origin, { config, clock }) {
  const queue = new PQueue({ concurrency: 1 });
  // Chess.com answers 403 to a User-Agent without contact details.
  const contact = config.contactEmail ?? config.publicUrl ?? 'none given';
  const headers = {
    accept: 'application/json',
    'user-agent': `LocalChess/${version} (contact: ${contact})`,
  };
  let quietUntil = 0;

  async function call(path, body, signal) {
    if (clock.now() < quietUntil) throw new Error('Backing off');
    const response = await fetch(new URL(path, origin), {
      method: body ? 'POST' : 'GET',
      headers,
      body,
      signal,
    });
    if (response.status === 429) quietUntil = clock.now() + BACK_OFF_MS;
    if (!response.ok && response.status !== 404) throw new Error(`Status ${response.status}`);
    // An error page is not JSON, so it throws here and never reads as an unknown name.
    return { isFound: response.ok, json: await response.json() };
  }

  return async (path, body) => {
    if (queue.size >= MAX_WAITING) throw new Error('Busy');
    // The wait in line counts too, or a hanging provider would cost the last in it every timeout.
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    return queue.add(() => call(path, body, signal));
  };
}

const ratingsBy = (ratingOf) =>
  Object.fromEntries(
    RATED_TIME_CONTROLS.map((speed) => [speed, ratingOf(speed)]).filter(([, rating]) =>
      Number.isInteger(rating),
    ),
  );

function fromLichess(user) {
  if (!user || user.disabled) return null;
  // Lichess lists unplayed speeds as 1500.
  const ratings = ratingsBy((speed) => user.perfs?.[speed]?.games > 0 && user.perfs[speed].rating);
  return { ratings, provisional: Object.keys(ratings).filter((speed) => user.perfs[speed].prov) };
}

/**
 * For each source, `one(handle)` and `many(handles)` give `{ratings, provisional}`, or null for an
 * unknown or closed account, and throw on any other failure.
 */
export function createProviders(parts) {
  const lichess = politeClient(parts.config.lichessUrl, parts);
  const chesscom = politeClient(parts.config.chesscomUrl, parts);

  async function fromChesscom(handle) {
    const path = `/pub/player/${handle.toLowerCase()}`;
    const profile = await chesscom(path);
    // Chess.com reports its own faults as 404 too.
    if (profile.json.message?.startsWith('An internal error')) throw new Error('Provider fault');
    if (!profile.isFound || profile.json.status?.startsWith('closed')) return null;
    const stats = await chesscom(`${path}/stats`);
    if (!stats.isFound) throw new Error('Provider fault');
    return {
      ratings: ratingsBy((speed) => stats.json[`chess_${speed}`]?.last?.rating),
      provisional: [],
    };
  }

  return {
    lichess: {
      batchSize: 300,
      async one(handle) {
        const { isFound, json } = await lichess(`/api/user/${handle}?profile=false`);
        return fromLichess(isFound && json);
      },
      async many(handles) {
        const { json: users } = await lichess('/api/users', handles.join(','));
        return handles.map((handle) =>
          fromLichess(users.find(({ id }) => id === handle.toLowerCase())),
        );
      },
    },
    chesscom: {
      batchSize: 1,
      one: fromChesscom,
      many: async ([handle]) => [await fromChesscom(handle)],
    },
  };
}
