const uncork = (stream) => stream.uncork();

/** Holds a stream's writes until the running callbacks end, so that they share a system call. */
export function corkForThisTurn(stream) {
  stream.cork();
  process.nextTick(uncork, stream);
}
