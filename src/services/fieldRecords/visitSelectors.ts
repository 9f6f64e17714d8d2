import type { Visit } from '@jurat/domain/model/fieldRecords';
import type { Photo } from '@jurat/domain/model/media';
import { excludeDeleted, excludeRetracted } from '@jurat/domain/model/rowSet';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const MAX_PLAUSIBLE_DURATION_MS = 8 * millisecondsInHour;
const PHOTO_TIME_TOLERANCE_MS = 5 * millisecondsInMinute;

/** A service attempt is complete once it has an outcome, even without a departure. */
export function isVisitOpen(visit: Visit): boolean {
  return visit.leftAt === null && visit.outcome === null && visit.retractedAt === null;
}

export function findOpenVisit(visits: Visit[], authorId: string): Visit | undefined {
  return visits.find(visit => visit.authorId === authorId && isVisitOpen(visit));
}

/** Whether `visit` has been open for so long that `timeMs` is unlikely to be its departure. */
export function isVisitStale(visit: Visit, timeMs: number): boolean {
  return timeMs - Date.parse(visit.arrivedAt) > MAX_PLAUSIBLE_DURATION_MS;
}

/** Returns the number that the report gives `visit`, or `null` if it is retracted. */
export function getVisitNumber(visitsByArrival: Visit[], visit: Visit): number | null {
  const index = excludeRetracted(visitsByArrival).findIndex(({ id }) => id === visit.id);
  return index === -1 ? null : index + 1;
}

/** Returns a photo that the author of `visit` took during it. */
export function findVisitPhoto(photos: Photo[], visit: Visit): Photo | undefined {
  const startMs = Date.parse(visit.arrivedAt) - PHOTO_TIME_TOLERANCE_MS;
  const endMs = Date.parse(visit.leftAt ?? visit.arrivedAt) + PHOTO_TIME_TOLERANCE_MS;
  return excludeDeleted(photos).find(
    ({ authorId, takenAt }) =>
      authorId === visit.authorId &&
      takenAt !== null &&
      Date.parse(takenAt) >= startMs &&
      Date.parse(takenAt) <= endMs,
  );
}
