import { MESSAGE_REFUSALS, pageQuery, searchText } from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { idParams, isoInstant, nextCursor, player } from '../../shapes.js';

const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int().describe('Its place in the conversation: 1, 2, 3, with no gaps'),
  senderId: z.string(),
  text: z.string(),
  sentAt: isoInstant,
  readAt: isoInstant.nullable(),
});

const conversation = z.object({
  id: z.string(),
  with: player,
  lastMessage: message,
  unread: z.int(),
  isMuted: z.boolean(),
  hasWritten: z.boolean(),
});

const thread = z.object({
  with: player,
  conversation: conversation.nullable(),
  refusal: z.enum(Object.keys(MESSAGE_REFUSALS)).nullable(),
});

export default function chatRoutes(app, { chat }) {
  route(
    app,
    'GET /conversations',
    {
      summary: 'My conversations, by last message',
      querystring: pageQuery.extend({ q: searchText.optional() }),
      gives: z.object({ conversations: z.array(conversation), nextCursor, unread: z.int() }),
    },
    ({ user, query }) => chat.list(user, query),
  );
  route(
    app,
    'GET /conversations/:id/messages',
    {
      summary: 'Messages, newest first',
      params: idParams,
      querystring: pageQuery,
      gives: z.object({ messages: z.array(message), nextCursor }),
    },
    ({ user, params, query }) => chat.messages(user, params.id, query),
  );
  action(
    app,
    'PATCH /conversations/:id',
    {
      summary: 'Mute or unmute a conversation',
      params: idParams,
      body: z.object({ isMuted: z.boolean() }),
    },
    ({ user, params, body }) => chat.setMuted(user, params.id, body.isMuted),
  );
  route(
    app,
    'GET /users/:id/thread',
    {
      summary: 'My conversation with a player, and whether I may write',
      params: idParams,
      gives: thread,
    },
    ({ user, params }) => chat.threadWith(user, params.id),
  );
}

export const chatFrames = ({ chat }) => ({
  async 'message:send'(userId, frame, client) {
    const answer = await chat.send({ senderId: userId, ...frame });
    if (answer) client.send(answer);
  },
  'message:read': (userId, { conversationId }) => chat.markRead(userId, conversationId),
  'thread:typing': (userId, { conversationId }) => chat.typing(userId, conversationId),
  'thread:viewing': (userId, { conversationId }, client) =>
    client.hold(
      conversationId && {
        renew: () => chat.view(client.id, userId, conversationId),
        release: () => chat.endView(client.id),
      },
    ),
});
