export async function befriend(one, other) {
  await one.post(`/friends/${other.id}`);
  await other.post(`/friends/${one.id}/accept`);
}

export async function attend(event, ...players) {
  for (const player of players) {
    const { status, body } = await player.post(`/events/${event.id}/rsvp`);
    if (status >= 300) throw new Error(`The RSVP failed: ${JSON.stringify(body)}`);
  }
}

export const namesOf = (players) => players.map(({ displayName }) => displayName);

/** Resolves once every frame that the server sent before now has arrived. */
export async function settle(socket) {
  const count = socket.ofType('pong').length + 1;
  socket.send({ type: 'ping' });
  await socket.received('pong', count);
}
