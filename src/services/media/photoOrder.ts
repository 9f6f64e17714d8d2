import type { Photo } from '@jurat/domain/model/media';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { groupPhotosByArea } from '@jurat/domain/reports/photoGroups';
import { getCalendarDate } from '../calendar';

export interface PhotoGridGroup {
  groupedBy: 'area' | 'day';
  /** An area's label, empty for the photos without one, or a local date as `YYYY-MM-DD`. */
  value: string;
  photos: Photo[];
}

export function sortByPhotoNumber(photos: Photo[]): Photo[] {
  return [...photos].sort((first, second) => first.photoNumber - second.photoNumber);
}

function groupPhotosByDay(photos: Photo[]): PhotoGridGroup[] {
  const groups = new Map<string, PhotoGridGroup>();
  for (const photo of photos) {
    const value = getCalendarDate(photo.takenAt ?? photo.createdAt);
    const group = groups.get(value) ?? { groupedBy: 'day', value, photos: [] };
    group.photos.push(photo);
    groups.set(value, group);
  }
  return [...groups.values()].sort((first, second) => first.value.localeCompare(second.value));
}

/** Groups the photos that are not deleted by area if any has one, and otherwise by day. */
export function groupPhotosForGrid(photos: Photo[]): PhotoGridGroup[] {
  const areaGroups = groupPhotosByArea(excludeDeleted(photos));
  if (areaGroups.every(group => group.areaLabel === '')) {
    return groupPhotosByDay(areaGroups.flatMap(group => group.photos));
  }
  return areaGroups.map(group => ({
    groupedBy: 'area',
    value: group.areaLabel,
    photos: group.photos,
  }));
}

export function listPhotosInGridOrder(photos: Photo[]): Photo[] {
  return groupPhotosForGrid(photos).flatMap(group => group.photos);
}
