import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

/** Describes the past `timestamp` in a few words, such as "2 hours ago" or "3 Mar". */
export function formatRelativeTime(timestamp: number, now: number): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
  }
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
