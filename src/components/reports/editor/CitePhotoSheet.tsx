import type { Photo } from '@jurat/domain/model/media';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../../context/SessionContext';
import { sortByPhotoNumber } from '../../../services/media/photoOrder';
import { Button, CheckRow, EmptyState, Sheet, SheetList } from '../../common';
import { useMediaRowProps } from '../../media/useMediaRowProps';

interface CitePhotoSheetProps {
  photos: Photo[];
  onCite: (photoNumbers: number[]) => void;
  onClose: () => void;
}

export function CitePhotoSheet({ photos, onCite, onClose }: CitePhotoSheetProps) {
  const { t } = useTranslation('reports');
  const { firm } = useFirmContext();
  const getRowProps = useMediaRowProps();
  const [checkedById, setCheckedById] = useState<Record<string, boolean>>({});
  const citablePhotos = sortByPhotoNumber(excludeDeleted(photos));
  const photoNumbers = citablePhotos
    .filter(({ id }) => checkedById[id])
    .map(photo => photo.photoNumber);

  if (citablePhotos.length === 0) {
    return (
      <Sheet visible title={t('cite.title')} onClose={onClose}>
        <EmptyState
          compact
          icon="image-off-outline"
          title={t('cite.emptyTitle')}
          message={t('cite.emptyMessage')}
        />
      </Sheet>
    );
  }

  function citePhotos(): void {
    onClose();
    onCite(photoNumbers);
  }

  const hasChoice = photoNumbers.length > 0;
  const label = hasChoice
    ? t('cite.confirm', { citation: formatPhotoCitation(photoNumbers, firm.language) })
    : t('cite.choose');
  return (
    <Sheet
      visible
      scrollable={false}
      title={t('cite.title')}
      subtitle={t('cite.subtitle')}
      onClose={onClose}
      footer={<Button label={label} disabled={!hasChoice} onPress={citePhotos} />}
    >
      <SheetList
        data={citablePhotos}
        renderItem={({ item: photo }) => (
          <CheckRow
            {...getRowProps(photo)}
            checked={checkedById[photo.id] ?? false}
            onChange={checked => setCheckedById(previous => ({ ...previous, [photo.id]: checked }))}
          />
        )}
      />
    </Sheet>
  );
}
