import type { Photo } from '../model/media';

type GroupedPhoto = Pick<Photo, 'photoNumber' | 'areaLabel'>;

export interface PhotoGroup<Row> {
  /** Empty for the photos that have no area. */
  areaLabel: string;
  photos: Row[];
}

/**
 * Groups `photos` by area, ignoring letter case. Photos without an area come first, then each
 * area in the order of its lowest photo number.
 */
export function groupPhotosByArea<Row extends GroupedPhoto>(photos: Row[]): PhotoGroup<Row>[] {
  const groups = new Map<string, PhotoGroup<Row>>([['', { areaLabel: '', photos: [] }]]);
  for (const photo of [...photos].sort((first, second) => first.photoNumber - second.photoNumber)) {
    const areaKey = photo.areaLabel.toLowerCase();
    const group = groups.get(areaKey) ?? { areaLabel: photo.areaLabel, photos: [] };
    group.photos.push(photo);
    groups.set(areaKey, group);
  }
  return [...groups.values()].filter(group => group.photos.length > 0);
}
