import { FieldRecordsLoader } from '../components/fieldRecords/FieldRecordsLoader';
import { InventoryList } from '../components/fieldRecords/inventory/InventoryList';
import type { MainScreenProps } from '../types/navigation';

export function InventoryScreen({ route }: MainScreenProps<'Inventory'>) {
  return (
    <FieldRecordsLoader
      caseId={route.params.caseId}
      renderScreen={records => <InventoryList records={records} />}
    />
  );
}
