import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

/** Calendar days in the phone's time zone, as YYYY-MM-DD. Both ends are inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

interface SubmissionBounds {
  submittedFrom?: string;
  submittedBefore?: string;
}

/** Returns the API's filter on `submittedAt`. A null `dayRange` means all time. */
export function getSubmissionBounds(dayRange: DayRange | null): SubmissionBounds {
  if (dayRange === null) {
    return {};
  }
  return {
    submittedFrom: parseISO(dayRange.firstDay).toISOString(),
    submittedBefore: addDays(parseISO(dayRange.lastDay), 1).toISOString(),
  };
}

/** Sets one end of `dayRange` to `day`. The other end follows when `day` passes it. */
export function moveRangeEnd(dayRange: DayRange, end: keyof DayRange, day: string): DayRange {
  const movedRange = { ...dayRange, [end]: day };
  return movedRange.firstDay <= movedRange.lastDay ? movedRange : { firstDay: day, lastDay: day };
}
