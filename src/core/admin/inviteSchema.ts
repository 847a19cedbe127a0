import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import type { InviteCreate, Role } from '../../api/types';
import { MAX_INVITE_USES } from '../limits';
import { parseNumberInput } from '../surveys/numberInput';

const MAX_USES_MESSAGE = `Enter a whole number from 1 to ${MAX_INVITE_USES}`;

interface InviteValues {
  role: Role;
  maxUses: string;
  /** The last day on which the code works, as YYYY-MM-DD. */
  lastDay: string;
}

/** `today` is YYYY-MM-DD. The invite expires at the end of `lastDay` in the phone's time zone. */
export function createInviteSchema(
  today: string,
): z.ZodType<InviteCreate, z.ZodTypeDef, InviteValues> {
  return z
    .object({
      role: z.enum(['surveyor', 'admin']),
      maxUses: z
        .string()
        .transform(parseNumberInput)
        .pipe(
          z
            .number({ message: MAX_USES_MESSAGE })
            .int(MAX_USES_MESSAGE)
            .min(1, MAX_USES_MESSAGE)
            .max(MAX_INVITE_USES, MAX_USES_MESSAGE),
        ),
      lastDay: z.string().refine((day) => day >= today, 'Choose today or a later day'),
    })
    .transform(({ lastDay, ...values }) => ({
      ...values,
      expiresAt: endOfDay(parseISO(lastDay)).toISOString(),
    }));
}
