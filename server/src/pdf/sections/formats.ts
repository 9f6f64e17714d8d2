import type { Photo } from '@jurat/domain/model/media';
import { formatReportDate, formatReportTime } from '@jurat/domain/reports/reportFormats';
import type { RenderContext } from './renderContext';

export const NO_VALUE = '—';

export function formatDateAndTime({ snapshot, labels }: RenderContext, timestamp: string): string {
  return labels.dateAndTime(
    formatReportDate(timestamp, snapshot.letterhead),
    formatReportTime(timestamp, snapshot.letterhead),
  );
}

/** Uses signed decimal degrees in both languages, the form that maps accept when pasted. */
export function formatCoordinates(
  { labels }: RenderContext,
  coordinates: Pick<Photo, 'lat' | 'lng' | 'accuracyM'> | null,
): string {
  if (!coordinates || coordinates.lat === null || coordinates.lng === null) {
    return labels.noLocation;
  }
  const { lat, lng, accuracyM } = coordinates;
  const accuracy = accuracyM === null ? '' : ` (±${Math.ceil(accuracyM)}\u00A0m)`;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`;
}
