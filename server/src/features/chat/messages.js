import { messageRefusal } from '@local-chess/domain';
import { toIso } from '../../shapes.js';

export const asMessage = ({ id, conversationId, seq, senderId, text, sentAt, readAt }) => ({
  id,
  conversationId,
  seq,
  senderId,
  text,
  sentAt: toIso(sentAt),
  readAt: toIso(readAt),
});

export const refusalTo = (sender, recipient) =>
  messageRefusal(sender.user, recipient, {
    areFriends: sender.isFriend(recipient?.id),
    isBlocked: !sender.seesPlayer(recipient?.id),
  });
