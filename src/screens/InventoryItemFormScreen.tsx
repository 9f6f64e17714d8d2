import { findById } from '@jurat/domain/model/rowSet';
import { useState } from 'react';
import { ItemForm } from '../components/fieldRecords/inventory/ItemForm';
import { LoadingScreen } from '../components/fieldRecords/LoadingScreen';
import { useCaseRows } from '../hooks/useCaseRows';
import type { MainScreenProps } from '../types/navigation';

/** Stays open if the member loses the case, because the server still accepts a new item. */
export function InventoryItemFormScreen({
  navigation,
  route,
}: MainScreenProps<'InventoryItemForm'>) {
  const { caseId, itemId = null, capturedPhotoId } = route.params;
  const rows = useCaseRows(caseId);
  const [savedCount, setSavedCount] = useState(0);

  function startNextItem() {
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
      hasSavedPreviousItem={savedCount > 0}
      onAddAnother={startNextItem}
    />
  );
}
