import { toIso } from '../../shapes.js';

export const asNotice = ({ id, type, eventId, detail = {}, createdAt, readAt }, actor) => ({
  id,
  type,
  eventId: eventId ?? undefined,
  actor,
  detail,
  createdAt: toIso(createdAt),
  readAt: toIso(readAt),
});
