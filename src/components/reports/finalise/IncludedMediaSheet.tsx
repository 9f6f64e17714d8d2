import type { RowSet } from '@jurat/domain/model/rowSet';
import { getCitedPhotoNumbers } from '@jurat/domain/reports/photoCitations';
import { selectReportableRows } from '@jurat/domain/reports/reportableRows';
import type { ApprovedContent } from '@jurat/domain/reports/reportSnapshot';
import { useTranslation } from 'react-i18next';
import { sortByPhotoNumber } from '../../../services/media/photoOrder';
import { listApprovedMediaIds } from '../../../services/reports/reportMedia';
import { Button, CheckRow, Chip, ListRow, Sheet, SheetList } from '../../common';
import { useMediaRowProps } from '../../media/useMediaRowProps';

interface IncludedMediaSheetProps {
  rows: RowSet;
  content: ApprovedContent;
  onChange: (mediaId: string, isIncluded: boolean) => void;
  onClose: () => void;
}

export function IncludedMediaSheet({ rows, content, onChange, onClose }: IncludedMediaSheetProps) {
  const { t } = useTranslation(['reports', 'common']);
  const getRowProps = useMediaRowProps();
  const { photos, documents } = selectReportableRows(rows);
  const citedNumbers = getCitedPhotoNumbers(content.body);
  const includedIds = new Set(listApprovedMediaIds(content));
  const isEnforcement = content.caseFields.type === 'enforcement';

  return (
    <Sheet
      visible
      scrollable={false}
      title={t('finalise.media')}
      subtitle={t(isEnforcement ? 'finalise.enforcementMediaSubtitle' : 'finalise.mediaSubtitle')}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SheetList
        data={[...sortByPhotoNumber(photos), ...documents]}
        renderItem={({ item: media }) =>
          'photoNumber' in media && citedNumbers.has(media.photoNumber) ? (
            <ListRow
              {...getRowProps(media)}
              trailing={<Chip label={t('finalise.cited')} colorVariant="indigo" />}
            />
          ) : (
            <CheckRow
              {...getRowProps(media)}
              checked={includedIds.has(media.id)}
              onChange={isIncluded => onChange(media.id, isIncluded)}
            />
          )
        }
      />
    </Sheet>
  );
}
