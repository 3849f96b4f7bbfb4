import { messageRefusal } from '@local-chess/domain';
import { toIso } from '../../shapes.js';

export const asMessage = (row) => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  senderId: row.senderId,
  text: row.isHidden ? 'A moderator hid this message.' : row.text,
  sentAt: toIso(row.sentAt),
  readAt: toIso(row.readAt),
});

export const refusalTo = (sender, recipient) =>
  messageRefusal(sender.user, recipient, {
    areFriends: sender.isFriend(recipient?.id),
    isBlocked: !sender.seesPlayer(recipient?.id),
  });
