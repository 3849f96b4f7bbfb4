export const MESSAGE_REFUSALS = {
  suspended: 'Your account is suspended, so you cannot send messages.',
  unavailable: 'This player is not available.',
  friendsOnly: 'This player takes messages from friends only.',
  otherCity: 'You can message players in your own city, and friends anywhere.',
};

/** The key in `MESSAGE_REFUSALS` that stops a message, or null. */
export function messageRefusal(sender, recipient, { areFriends, isBlocked }) {
  if (sender.status === 'suspended') return 'suspended';
  if (!sender.cityId || !recipient?.cityId || isBlocked || recipient.id === sender.id) {
    return 'unavailable';
  }
  if (areFriends) return null;
  if (recipient.whoCanMessage === 'friends') return 'friendsOnly';
  return sender.cityId === recipient.cityId ? null : 'otherCity';
}
