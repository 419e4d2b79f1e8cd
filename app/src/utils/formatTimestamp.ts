import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format(getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm A');
}

export function formatDay(timestamp: string): string {
  const day = dayjs(timestamp).startOf('day');
  const today = dayjs().startOf('day');
  const ageInDays = today.diff(day, 'day');
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < 7) return day.format('dddd');
  return day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns the time for today's timestamps, and the day for older ones. */
export function formatRecentTimestamp(timestamp: string): string {
  return dayjs().isSame(timestamp, 'day') ? formatTime(timestamp) : formatDay(timestamp);
}
