import { isCaseEditable } from '@jurat/domain/cases/transitions';
import type { Photo } from '@jurat/domain/model/media';
import { isMediaInFinalReport } from '@jurat/domain/reports/reportSelectors';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { listPhotosInGridOrder } from '../../../services/media/photoOrder';
import type { CaseContents } from '../../caseDetail/caseSectionTypes';
import { Screen, StackHeader } from '../../common';
import { DeleteMediaDialog } from '../DeleteMediaDialog';
import { getUploadState } from '../uploadState';
import { usePhotoTexts } from '../usePhotoTexts';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { PhotoEditSheet } from './PhotoEditSheet';
import { PhotoPager } from './PhotoPager';
import { PhotoSummary } from './PhotoSummary';
import { PhotoToolbar } from './PhotoToolbar';

type OverlayType = 'details' | 'edit' | 'delete';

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
  const { t } = useTranslation('media');
  const { formatPhotoName } = usePhotoTexts();
  const pagerRef = useRef<GalleryRefType>(null);
  const [overlay, setOverlay] = useState<{ type: OverlayType; photoId: string }>();

  const photos = listPhotosInGridOrder(rows.photos);
  const index = photos.indexOf(photo);
  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];
  const name = formatPhotoName(photo);
  const uploadState = getUploadState(photo, queueStates);
  const isEditable = isCaseEditable(caseRow);
  const isInFinalReport = isMediaInFinalReport(rows.reports, photo.id);
  // A swipe can end after an overlay has opened, which must not then act on the next photo.
  if (overlay && overlay.photoId !== photo.id) {
    setOverlay(undefined);
  }
  const openOverlay = (type: OverlayType) => setOverlay({ type, photoId: photo.id });
  const closeOverlay = () => setOverlay(undefined);

  function selectPhoto(selectedPhoto: Photo | undefined) {
    if (selectedPhoto) {
      onSelectPhoto(selectedPhoto.id);
    } else {
      onClose();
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
          onShowDetails={() => openOverlay('details')}
          onDelete={isEditable && !isInFinalReport ? () => openOverlay('delete') : undefined}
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
        isInFinalReport={isInFinalReport}
        onEdit={isEditable ? () => openOverlay('edit') : undefined}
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
