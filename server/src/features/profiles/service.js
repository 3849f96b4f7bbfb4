const MAX_SUGGESTIONS = 20;

export function createProfiles({ transact, players, ratings, events }) {
  return {
    update: (user, changes) =>
      transact(async (tx) => {
        const current = (await players.lock(tx, [user.id])).get(user.id).user;
        const updated = await players.update(tx, current, changes);
        await events.playerChanged(tx, user.id);
        return players.asMe(updated);
      }),

    async show(user, id) {
      const viewer = await players.viewer(user);
      const other = await players.requireVisible(viewer, id);
      const isMe = id === user.id;
      const theirFriendIds = isMe ? [] : (await players.viewer(other)).idsOf('friends');
      const mutualFriends = await players.find(theirFriendIds.filter(viewer.isFriend));
      return {
        ...viewer.asPlayer(other),
        ...(await events.countHosted(id)),
        ratings: await ratings.shownTo(user.id, id),
        mutualFriends: mutualFriends.map((friend) => viewer.asPlayer(friend)),
        mutualEvents: isMe ? [] : await events.mutual(viewer, id),
      };
    },

    /** Those already asked stay listed, so that a row does not vanish under the finger. */
    async suggestions(user) {
      const viewer = await players.viewer(user);
      return (await events.playedWith(viewer))
        .filter(({ id }) => id !== user.id && !viewer.isFriend(id))
        .slice(0, MAX_SUGGESTIONS)
        .map((other) => viewer.asPlayer(other));
    },
  };
}
