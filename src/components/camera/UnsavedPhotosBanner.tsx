import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsavedPhoto } from '../../services/capture/cameraImporter';
import { getFailureCode } from '../../services/failureCode';
import { Banner } from '../common';
import { UnsavedPhotosSheet } from './UnsavedPhotosSheet';
import { useUnsavedPhotos } from './useUnsavedPhotos';

function BannerWithSheet({ photos }: { photos: UnsavedPhoto[] }) {
  const { t } = useTranslation('camera', { keyPrefix: 'unsaved' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStorageFull = photos.some(
    photo => getFailureCode(photo.saveError) === 'device_storage_full',
  );
  return (
    <>
      <Banner
        colorVariant="red"
        title={t('photoCount', { count: photos.length })}
        message={t(isStorageFull ? 'storageFull' : 'retrying')}
        action={{ label: t('view'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <UnsavedPhotosSheet photos={photos} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Renders nothing unless a camera photo waits to be saved, in case `caseId` or in any. */
export function UnsavedPhotosBanner({ caseId }: { caseId?: string }) {
  const photos = useUnsavedPhotos(caseId);
  return photos.length > 0 ? <BannerWithSheet photos={photos} /> : null;
}
