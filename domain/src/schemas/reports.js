import { z } from 'zod';
import { REPORT_TARGETS } from '../enums.js';
import { LENGTHS } from '../limits.js';
import { id, paragraph } from './fields.js';

export const newReport = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: paragraph(LENGTHS.reportReason),
});
