import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A local date-time is `YYYY-MM-DDTHH:mm` in the device's time zone. Two of them compare as text.

export function getLocalDateTime(instant: Date | string = new Date()): string {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

export function getTimestamp(localDateTime: string): string {
  return parseISO(localDateTime).toISOString();
}
