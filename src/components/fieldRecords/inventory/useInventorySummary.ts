import { getInventoryTotal } from '@jurat/domain/fieldRecords/inventoryTotal';
import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from './useMoneyFormat';

/** Returns `undefined` for an empty inventory. */
export function useInventorySummary(inventoryItems: InventoryItem[]) {
  const { t } = useTranslation('fieldRecords');
  const { formatTotals } = useMoneyFormat();
  const items = excludeDeleted(inventoryItems);
  if (items.length === 0) {
    return undefined;
  }
  const { totals, unvaluedCount, isPartial } = getInventoryTotal(items);
  return {
    countText: t('inventory.count', { count: items.length }),
    totalText: formatTotals(totals),
    unvaluedText: isPartial ? t('inventory.unvaluedCount', { count: unvaluedCount }) : '',
  };
}
