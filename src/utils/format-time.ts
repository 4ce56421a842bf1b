import { differenceInHours, differenceInMinutes, format, isToday } from 'date-fns';

/** For example "Just now", "25 min ago", "3 h ago" or "5 Jan". */
export function formatTimeAgo(time: string | number): string {
  const minuteCount = differenceInMinutes(new Date(), time);
  const hourCount = differenceInHours(new Date(), time);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  return format(time, 'd MMM');
}

/** For example "4:20 PM", or "4:20 PM, 5 Jan" for another day. */
export function formatClockTime(time: string | number): string {
  return format(time, isToday(time) ? 'h:mm a' : 'h:mm a, d MMM');
}
