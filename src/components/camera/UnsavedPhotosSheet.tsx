import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { UnsavedPhoto } from '../../services/capture/cameraImporter';
import { Button, ConfirmDialog, ListGroup, Sheet } from '../common';
import { UnsavedPhotoRow } from './UnsavedPhotoRow';

interface UnsavedPhotosSheetProps {
  photos: UnsavedPhoto[];
  onClose: () => void;
}

export function UnsavedPhotosSheet({ photos, onClose }: UnsavedPhotosSheetProps) {
  const { t } = useTranslation(['camera', 'common']);
  const { mediaImporter } = useSession();
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const selectedPhoto = photos.find(photo => photo.metadata.id === selectedPhotoId);
  const retryAction = useAction(mediaImporter.retryUnsavedPhotos);
  const discardAction = useAction(mediaImporter.discardUnsavedPhoto);

  return (
    <>
      <Sheet
        visible
        largeTitle
        title={t('unsaved.title')}
        subtitle={t('unsaved.explanation')}
        footer={
          <Button
            icon="refresh"
            label={t('common:actions.retry')}
            loading={retryAction.isPending}
            onPress={() => retryAction.mutate()}
          />
        }
        onClose={onClose}
      >
        <ListGroup>
          {photos.map(photo => (
            <UnsavedPhotoRow
              key={photo.metadata.id}
              photo={photo}
              onDiscard={() => setSelectedPhotoId(photo.metadata.id)}
            />
          ))}
        </ListGroup>
      </Sheet>
      {selectedPhoto && (
        <ConfirmDialog
          visible
          destructive
          icon="trash-can-outline"
          title={t('unsaved.discardTitle')}
          message={t('unsaved.discardMessage')}
          confirmLabel={t('common:actions.delete')}
          loading={discardAction.isPending}
          onConfirm={() => discardAction.mutate(selectedPhoto.metadata.id)}
          onCancel={() => setSelectedPhotoId(null)}
        />
      )}
    </>
  );
}
