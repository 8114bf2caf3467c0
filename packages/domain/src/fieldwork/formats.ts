import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// The month is a word, because teams mix people who read 03/04 both ways.

/** A calendar day, or the local day of a time: "6 Jan 2027". */
export function formatDay(dayOrTime: string): string {
  return format(parseISO(dayOrTime), 'd MMM yyyy');
}

/** In the device's zone: "6 Jan 2027, 14:05". */
export function formatTime(time: string): string {
  return format(parseISO(time), 'd MMM yyyy, HH:mm');
}

/** The calendar day on which a moment falls in the device's zone, as YYYY-MM-DD. */
export function localDay(moment: number | Date): string {
  return format(moment, 'yyyy-MM-dd');
}

export function formatBytes(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
