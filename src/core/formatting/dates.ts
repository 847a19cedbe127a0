import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// The no-break space keeps "pm" on the time's line.
const TIME_PATTERN = 'h:mm\u00a0aaa';
const DAY_NAMES_BY_ELAPSED_DAYS: Partial<Record<number, string>> = { 0: 'today', 1: 'yesterday' };

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "8 Jan 2027", from a YYYY-MM-DD date or a timestamp. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

/** "11:04 am" */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), TIME_PATTERN);
}

/** "8 Jan 2027, 11:04 am" */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "Just now", "2 min ago", "10:42 am", "Yesterday" or "3 Jan". */
export function formatRecency(timestamp: string, now: Date): string {
  const time = parseISO(timestamp);
  const elapsedMinutes = differenceInMinutes(now, time);
  const elapsedDays = differenceInCalendarDays(now, time);
  if (elapsedMinutes === 0) {
    return 'Just now';
  }
  if (elapsedMinutes > 0 && elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (elapsedDays === 0) {
    return formatTime(timestamp);
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  return isSameYear(time, now) ? format(time, 'd MMM') : formatDate(timestamp);
}

/** "today at 7:15 am", "yesterday at 7:15 am" or "3 Jan 2027 at 7:15 am". */
export function formatDayAndTime(timestamp: string, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, parseISO(timestamp));
  const day = DAY_NAMES_BY_ELAPSED_DAYS[elapsedDays] ?? formatDate(timestamp);
  return `${day} at ${formatTime(timestamp)}`;
}
