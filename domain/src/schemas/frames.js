import { z } from 'zod';
import { LENGTHS } from '../limits.js';
import { id, paragraph } from './fields.js';

export const messageText = paragraph(LENGTHS.message);

const frame = (type, fields) => z.object({ type: z.literal(type), ...fields });

/** Every frame that a client may send on `/ws`. */
export const clientFrame = z.discriminatedUnion('type', [
  frame('auth', { token: z.string().max(2000) }),
  frame('ping'),
  frame('event:watching', { eventId: id.nullable() }),
  frame('message:send', { id, to: id, text: messageText }),
  frame('message:read', { conversationId: id }),
  frame('thread:viewing', { conversationId: id.nullable() }),
  frame('thread:typing', { conversationId: id }),
]);
