import { formatIsoDate } from '../../../core/formatting/dates';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

/** Returns the phone's calendar day as YYYY-MM-DD. It changes at midnight. */
export function useToday(): string {
  return formatIsoDate(useCurrentTime());
}
