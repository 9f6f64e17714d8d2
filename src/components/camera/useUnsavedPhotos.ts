import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import type { UnsavedPhoto } from '../../services/capture/cameraImporter';

/** Returns the camera photos whose save has failed, in one case or in all. */
export function useUnsavedPhotos(caseId?: string): UnsavedPhoto[] {
  const { photos } = useStore(useSession().mediaImporter.unsavedPhotos);
  return photos
    .filter(photo => photo.saveError !== null)
    .filter(photo => caseId === undefined || photo.metadata.caseId === caseId);
}
