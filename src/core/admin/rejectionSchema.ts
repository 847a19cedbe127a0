import { z } from 'zod/v3';

import { formatInteger } from '../formatting/quantities';
import { MAX_REJECTION_REASON_LENGTH } from '../limits';

export const rejectionSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, 'Say what needs to change')
    .max(
      MAX_REJECTION_REASON_LENGTH,
      `Use at most ${formatInteger(MAX_REJECTION_REASON_LENGTH)} characters`,
    ),
});
