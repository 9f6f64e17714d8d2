import type { Photo } from '@jurat/domain/model/media';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { sortByPhotoNumber } from '../media/photoOrder';

const AREA_RESUME_WINDOW_MS = 30 * 60_000;

function listNewestFirst(photos: Photo[]): Photo[] {
  return sortByPhotoNumber(excludeDeleted(photos)).reverse();
}

export function isSameArea(firstLabel: string, secondLabel: string): boolean {
  return firstLabel.toLowerCase() === secondLabel.toLowerCase();
}

/** Keeps the first spelling of each area, and drops empty labels. */
export function deduplicateAreas(labels: string[]): string[] {
  return [...new Set(labels)].filter(
    (label, index, uniqueLabels) =>
      label !== '' && uniqueLabels.findIndex(other => isSameArea(label, other)) === index,
  );
}

/** Returns the areas of `photos`, most recently used first. */
export function listRecentAreas(photos: Photo[]): string[] {
  return deduplicateAreas(listNewestFirst(photos).map(photo => photo.areaLabel));
}

/** Resumes the member's area after a short interruption, but not on a later visit. */
export function getInitialArea(photos: Photo[], memberId: string, nowMs: number): string {
  const lastPhoto = listNewestFirst(photos).find(photo => photo.authorId === memberId);
  const isRecent = lastPhoto && nowMs - Date.parse(lastPhoto.createdAt) <= AREA_RESUME_WINDOW_MS;
  return isRecent ? lastPhoto.areaLabel : '';
}
