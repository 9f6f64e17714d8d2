import type { Photo } from '@jurat/domain/model/media';
import { isMediaInFinalReport } from '@jurat/domain/reports/reportSelectors';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { showToast } from '../../../context/toast';
import { listPhotosInGridOrder } from '../../../services/capture/photoOrder';
import type { CaseContents } from '../../caseDetail/caseSection';
import { Screen, StackHeader } from '../../common';
import { DeleteMediaDialog } from '../DeleteMediaDialog';
import { getUploadState } from '../uploadState';
import { usePhotoTexts } from '../usePhotoTexts';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { PhotoEditSheet } from './PhotoEditSheet';
import { PhotoPager } from './PhotoPager';
import { PhotoSummary } from './PhotoSummary';
import { PhotoToolbar } from './PhotoToolbar';

interface PhotoViewerProps extends Pick<CaseContents, 'caseRow' | 'rows' | 'queueStates'> {
  /** One of `rows.photos`, not deleted. */
  photo: Photo;
  onSelectPhoto: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  caseRow,
  rows,
  queueStates,
  photo,
  onSelectPhoto,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation(['media', 'errors']);
  const { formatPhotoName } = usePhotoTexts();
  const pagerRef = useRef<GalleryRefType>(null);
  const [overlay, setOverlay] = useState<{
    type: 'details' | 'edit' | 'delete';
    photoId: string;
  }>();

  const photos = listPhotosInGridOrder(rows.photos);
  const index = photos.indexOf(photo);
  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];
  const name = formatPhotoName(photo);
  const uploadState = getUploadState(photo, queueStates);
  const isEditable = caseRow.status !== 'archived';
  // A swipe can end after an overlay has opened, which must not then act on the next photo.
  if (overlay && overlay.photoId !== photo.id) {
    setOverlay(undefined);
  }
  const closeOverlay = () => setOverlay(undefined);

  function selectPhoto(selectedPhoto: Photo | undefined) {
    if (selectedPhoto) {
      onSelectPhoto(selectedPhoto.id);
    } else {
      onClose();
    }
  }

  function requestDeletion() {
    if (isMediaInFinalReport(rows.reports, photo.id)) {
      showToast({ type: 'info', message: t('errors:media_in_final_report') });
    } else {
      setOverlay({ type: 'delete', photoId: photo.id });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          backVariant="close"
          title={name}
          subtitle={t('viewer.position', { ordinalNumber: index + 1, totalCount: photos.length })}
          onBack={onClose}
        />
      }
      footer={
        <PhotoToolbar
          photo={photo}
          shareTitle={caseRow.reference ? `${caseRow.reference} ${name}` : name}
          onShowDetails={() => setOverlay({ type: 'details', photoId: photo.id })}
          onDelete={isEditable ? requestDeletion : undefined}
          onPrevious={previousPhoto && (() => pagerRef.current?.setIndex(index - 1))}
          onNext={nextPhoto && (() => pagerRef.current?.setIndex(index + 1))}
        />
      }
    >
      <PhotoPager
        key={photos.map(({ id }) => id).join()}
        ref={pagerRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={pageIndex => selectPhoto(photos[pageIndex])}
      />
      <PhotoSummary
        photo={photo}
        uploadState={uploadState}
        onEdit={isEditable ? () => setOverlay({ type: 'edit', photoId: photo.id }) : undefined}
      />
      {overlay?.type === 'details' && (
        <PhotoDetailsSheet photo={photo} uploadState={uploadState} onClose={closeOverlay} />
      )}
      {overlay?.type === 'edit' && (
        <PhotoEditSheet photo={photo} rows={rows} onClose={closeOverlay} />
      )}
      {overlay?.type === 'delete' && (
        <DeleteMediaDialog
          kind="photo"
          media={photo}
          name={name}
          onDeleted={() => selectPhoto(nextPhoto ?? previousPhoto)}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
