/** Close codes of `/ws`. After `unauthorized` a client refreshes its token; else it just retries. */
export const SOCKET_CLOSE = {
  restarting: 1012,
  tooSlow: 1013,
  unauthorized: 4401,
  tooMany: 4429,
};

/** How often a client sends `ping`, and the server checks that a socket is alive. */
export const HEARTBEAT_MS = 20_000;
