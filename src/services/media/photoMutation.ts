import type { Photo } from '@jurat/domain/model/media';
import { getNextPhotoNumber } from '@jurat/domain/mutations/mediaHandlers';
import type { PayloadInput } from '@jurat/domain/mutations/schemas';
import { listPhotos } from '../../database/photos';
import type { NewUpload } from '../../database/uploads';
import type { LocationFix } from '../../platform/capture';
import type { SqlExecutor } from '../../platform/sqlite';
import { isFreshLocationFix } from '../location/locationFreshness';

export type Provenance = Pick<Photo, 'captureSource' | 'takenAt' | 'lat' | 'lng' | 'accuracyM'>;

const NO_COORDINATES = { lat: null, lng: null, accuracyM: null };

/** For a photo whose time and coordinates the app cannot attest. */
export const IMPORTED_PROVENANCE: Provenance = {
  captureSource: 'gallery',
  takenAt: null,
  ...NO_COORDINATES,
};

export function getFreshCoordinates(
  takenAt: Date,
  locationFix: LocationFix | null,
): Pick<Photo, 'lat' | 'lng' | 'accuracyM'> {
  const isFresh = isFreshLocationFix(locationFix, takenAt.getTime());
  const { lat, lng, accuracyM } = isFresh ? locationFix : NO_COORDINATES;
  return { lat, lng, accuracyM };
}

/** Returns the `photo.create` payload of `upload`, with the next number in its case. */
export async function buildPhotoPayload(
  transaction: SqlExecutor,
  { id, caseId, sizeBytes, sha256 }: NewUpload,
  provenance: Provenance,
): Promise<PayloadInput<'photo.create'>> {
  const photoNumber = getNextPhotoNumber(await listPhotos(transaction, [caseId]));
  return { id, caseId, sizeBytes, sha256, photoNumber, caption: '', ...provenance };
}
