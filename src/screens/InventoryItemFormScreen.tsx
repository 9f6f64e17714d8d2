import { findById } from '@jurat/domain/model/rowSet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../components/fieldRecords/FieldRecordsLoader';
import { ItemForm } from '../components/fieldRecords/inventory/ItemForm';
import { showToast } from '../context/toast';
import { useCaseRows } from '../hooks/useCaseRows';
import type { MainScreenProps } from '../types/navigation';

/** Stays open if the member loses the case, because the server still accepts a new item. */
export function InventoryItemFormScreen({
  navigation,
  route,
}: MainScreenProps<'InventoryItemForm'>) {
  const { t } = useTranslation('fieldRecords');
  const { caseId, itemId = null, capturedPhotoId } = route.params;
  const rows = useCaseRows(caseId);
  const [savedCount, setSavedCount] = useState(0);

  function startNextItem() {
    showToast({ type: 'success', message: t('inventory.saved') });
    navigation.setParams({ capturedPhotoId: undefined });
    setSavedCount(savedCount + 1);
  }

  if (!rows) {
    return <LoadingScreen />;
  }
  return (
    <ItemForm
      key={savedCount}
      caseId={caseId}
      rows={rows}
      item={findById(rows.inventoryItems, itemId)}
      capturedPhotoId={capturedPhotoId}
      onAddAnother={startNextItem}
    />
  );
}
