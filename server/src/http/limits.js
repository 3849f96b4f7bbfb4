import { MINUTE_MS } from '@local-chess/domain';

const KIB = 1024;

/** The deepest that any route or frame needs is three. */
export const MAX_NESTING = 16;

export const REQUEST_LIMITS = {
  bodyBytes: 64 * KIB,
  queryLength: 8 * KIB,
  headerBytes: 16 * KIB,
  headersMs: 10_000,
  wholeMs: 20_000,
  stalledMs: 60_000,
  stopMs: 10_000,
};

/** What one process takes on before it answers 503. */
export const LOAD_LIMITS = {
  atWork: 2000,
  atWorkWhenStrained: 250,
  lagMs: 500,
  lagSeconds: 3,
  heapShare: 0.8,
  largeBodies: 500,
  largeBodyBytes: 4 * KIB,
  retryAfterSeconds: 2,
};

/** Requests from one IP address. A club night shares one address, so they are roomy. */
export const RATES = {
  signIn: { max: 120, windowMs: MINUTE_MS, syncEvery: 1 },
  general: { max: 6000, windowMs: MINUTE_MS, syncEvery: 100 },
};

/** Each guards the memory or time of one process, so each process counts for itself. */
export const SOCKET_LIMITS = {
  frameBytes: 16 * KIB,
  frames: { max: 500, windowMs: 10_000 },
  waitingFrames: 200,
  unsentBytes: 1024 * KIB,
  aPlayer: 20,
  silent: 10_000,
  silentMs: 10_000,
  closeMs: 2000,
};

export function isTooDeep(value, levelsLeft = MAX_NESTING) {
  if (typeof value !== 'object' || value === null) return false;
  return levelsLeft === 0 || Object.values(value).some((inner) => isTooDeep(inner, levelsLeft - 1));
}
