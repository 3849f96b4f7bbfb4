import { getHeapStatistics } from 'node:v8';
import underPressure from '@fastify/under-pressure';
import { unavailable } from '../errors.js';
import { LOAD_LIMITS } from './limits.js';

const SAMPLE_MS = 1000;

// Made once: taking a stack for each refusal is work that an overloaded process cannot spare.
const BUSY = unavailable('The server is busy. Try again shortly.', LOAD_LIMITS.retryAfterSeconds);
const STOPPING = unavailable('The server is restarting. Try again shortly.', BUSY.retryAfter);

const hasLargeBody = ({ headers }) =>
  headers['content-length'] > LOAD_LIMITS.largeBodyBytes || 'transfer-encoding' in headers;

/**
 * Sheds by the number of requests at work, which a slow database and a slow processor both raise.
 * Strain only lowers that number, so a few players on a slow machine are never refused.
 */
export function createLoad() {
  const largeBodies = new Set();
  let atWork = 0;
  let lateSamples = 0;
  let isShortOfMemory = false;
  let isStrained = false;
  let hasShed = false;
  let isStopping = false;

  return {
    /** Brackets, with `end`, time in which a request waits on the server and not on its client. */
    begin() {
      if (atWork >= (isStrained ? LOAD_LIMITS.atWorkWhenStrained : LOAD_LIMITS.atWork)) {
        hasShed = true;
        throw BUSY;
      }
      atWork++;
    },

    end() {
      atWork--;
    },

    /** Why a request that has just arrived cannot be taken, if it cannot. */
    refusalOf(request, reply) {
      if (isStopping) return STOPPING;
      if (isShortOfMemory && request.ws) return BUSY;
      if (!hasLargeBody(request)) return undefined;
      if (largeBodies.size >= LOAD_LIMITS.largeBodies) return BUSY;
      largeBodies.add(request);
      // Neither end alone reports every way in which a request can be cut short.
      for (const end of [request.raw, reply.raw])
        end.on('close', () => largeBodies.delete(request));
      return undefined;
    },

    sample({ lagMs, heapShare }) {
      lateSamples = lagMs > LOAD_LIMITS.lagMs ? lateSamples + 1 : 0;
      isShortOfMemory = heapShare > LOAD_LIMITS.heapShare;
      // Shedding cures the lag, so strain lasts until a second passes with nothing shed.
      isStrained =
        isShortOfMemory || lateSamples >= LOAD_LIMITS.lagSeconds || (isStrained && hasShed);
      hasShed = false;
    },

    stop() {
      isStopping = true;
    },
  };
}

/** Gives the server its `load`, and tells that each second how the process is doing. */
export async function watchLoad(app) {
  const load = createLoad();
  app.decorate('load', load);
  // Given no thresholds it only measures. Its own would refuse everyone after a single pause.
  await app.register(underPressure, { sampleInterval: SAMPLE_MS });
  const heapLimit = getHeapStatistics().heap_size_limit;
  const timer = setInterval(() => {
    const { eventLoopDelay, heapUsed } = app.memoryUsage();
    load.sample({ lagMs: eventLoopDelay, heapShare: heapUsed / heapLimit });
  }, SAMPLE_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(timer);
    load.stop();
  });
}
