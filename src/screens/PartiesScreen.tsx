import { FieldRecordsLoader } from '../components/fieldRecords/FieldRecordsLoader';
import { PartyList } from '../components/fieldRecords/parties/PartyList';
import type { MainScreenProps } from '../types/navigation';

export function PartiesScreen({ route }: MainScreenProps<'Parties'>) {
  return (
    <FieldRecordsLoader
      caseId={route.params.caseId}
      renderScreen={records => <PartyList records={records} />}
    />
  );
}
