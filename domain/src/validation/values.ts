import { z } from 'zod';

/** PostgreSQL has no year 0, and a year past 9999 would break the ordering of ISO strings. */
function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '9999';
}

export const idSchema = z.guid().toLowerCase();

export const sha256Schema = z.hash('sha256').toLowerCase();

export const calendarDateSchema = z.iso.date('invalidDate').refine(hasSupportedYear, 'invalidDate');

/** ISO 8601 with the sender's UTC offset, which is kept. */
export const localTimestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, 'invalidDate');

/** ISO 8601 with any offset, converted to UTC. */
export const timestampSchema = localTimestampSchema.transform(text => new Date(text).toISOString());

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, 'invalidTimeZone');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'invalidCurrency');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().min(0);

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema,
});
