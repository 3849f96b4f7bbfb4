import { z } from 'zod';
import { LENGTHS } from '../limits.js';
import { id, paragraph } from './fields.js';

export const newReport = z.object({
  targetType: z.enum(['user', 'event', 'message']),
  targetId: id,
  reason: paragraph(LENGTHS.reportReason),
});
