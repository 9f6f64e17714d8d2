import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, joinDetails } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { RecordListScreen } from '../RecordListScreen';
import { ItemRow } from './ItemRow';
import { useInventorySummary } from './useInventorySummary';

export function InventoryList({ records }: { records: FieldRecords }) {
  const { t } = useTranslation('fieldRecords');
  const navigation = useNavigation();
  const { inventoryItems } = records.rows;
  const summary = useInventorySummary(inventoryItems);
  const addItem = () => navigation.navigate('InventoryItemForm', { caseId: records.caseRow.id });

  return (
    <RecordListScreen
      records={records}
      title={t('inventory.title')}
      summary={
        summary && (
          <Card accessible style={styles.total}>
            <AppText variant="label" tone="muted">
              {t('inventory.total')}
            </AppText>
            <AppText variant="largeTitle">{summary.totalText}</AppText>
            <AppText variant="secondary" tone="muted">
              {joinDetails([summary.countText, summary.unvaluedText])}
            </AppText>
          </Card>
        )
      }
      listRows={excludeDeleted(inventoryItems)}
      renderRow={item => <ItemRow records={records} item={item} />}
      emptyState={{
        icon: 'package-variant-closed',
        title: t('inventory.emptyTitle'),
        message: t('inventory.emptyMessage'),
      }}
      actions={<Button icon="plus" label={t('inventory.add')} onPress={addItem} />}
    />
  );
}

const styles = StyleSheet.create({
  total: { gap: 2 },
});
