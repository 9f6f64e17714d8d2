import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { getItemValue } from '@jurat/domain/fieldRecords/inventoryTotal';
import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, ChipRow, IconTile, joinDetails, ListRow } from '../../common';
import { PhotoThumbnail } from '../../media/PhotoThumbnail';
import { QueueStateChip } from '../../sync/QueueStateChip';
import type { FieldRecords } from '../fieldRecords';
import { useMoneyFormat } from './useMoneyFormat';

const THUMBNAIL_SIZE = 40;

export function ItemRow({ records, item }: { records: FieldRecords; item: InventoryItem }) {
  const { t } = useTranslation('fieldRecords');
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { formatValue } = useMoneyFormat();
  const { id: itemId, caseId, quantity, serialNumber, unitValue } = item;
  const photo = findById(excludeDeleted(records.rows.photos), item.photoId);
  const queueState = records.queueStates[itemId];
  const isValued = unitValue !== null;
  const quantityText = isValued
    ? `${formatCount(quantity)} × ${formatValue(unitValue)}`
    : t('inventory.quantitySummary', { quantity });
  const editItem = () => navigation.navigate('InventoryItemForm', { caseId, itemId });

  return (
    <ListRow
      leading={
        photo ? (
          <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile icon="package-variant-closed" colorVariant="amber" />
        )
      }
      title={item.description}
      subtitle={joinDetails([
        quantity > 1 && quantityText,
        serialNumber && t('inventory.serialNumberSummary', { serialNumber }),
      ])}
      trailing={
        <AppText
          variant={isValued ? 'bodyStrong' : 'secondary'}
          tone={isValued ? 'default' : 'muted'}
        >
          {formatValue(getItemValue(item))}
        </AppText>
      }
      onPress={isCaseEditable(records.caseRow) ? editItem : undefined}
    >
      <ChipRow>{queueState && <QueueStateChip state={queueState} />}</ChipRow>
    </ListRow>
  );
}
