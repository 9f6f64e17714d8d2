import { hasErrorCode } from '@jurat/domain/errors';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button, ListGroup, ListRow, ProgressBar, Sheet } from '../common';
import type { GalleryImport } from './useGalleryImport';

/** Only Cancel stops an import: a stray press on the scrim must not skip the remaining photos. */
function ignoreClose(): void {}

/** The progress of a gallery import, then the files that it could not add. */
export function GalleryImportSheet({ galleryImport }: { galleryImport: GalleryImport }) {
  const { t } = useTranslation(['camera', 'common']);
  const getErrorMessage = useErrorMessage();
  const { state, cancelImport, dismissResult } = galleryImport;
  if (!state) {
    return null;
  }

  const { files, processedCount, result } = state;
  if (!result) {
    return (
      <Sheet
        visible
        icon="image-multiple-outline"
        title={t('import.title')}
        subtitle={t('import.progress', { processedCount, totalCount: files.length })}
        onClose={ignoreClose}
        footer={
          <Button variant="neutral" label={t('common:actions.cancel')} onPress={cancelImport} />
        }
      >
        <ProgressBar value={processedCount} max={files.length} label={t('import.title')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={t('import.failedCount', { count: result.failures.length })}
      subtitle={
        result.photos.length > 0
          ? t('import.addedCount', { count: result.photos.length })
          : undefined
      }
      onClose={dismissResult}
      footer={<Button label={t('common:actions.continue')} onPress={dismissResult} />}
    >
      <ListGroup>
        {result.failures.map(({ file, error }) => (
          <ListRow
            key={file.path}
            icon="image-broken-variant"
            colorVariant="red"
            title={
              file.fileName ?? t('import.unnamedFile', { ordinalNumber: files.indexOf(file) + 1 })
            }
            subtitle={
              hasErrorCode(error, 'file_type_unsupported')
                ? t('import.unsupportedType')
                : getErrorMessage(error)
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
