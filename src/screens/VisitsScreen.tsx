import { FieldRecordsLoader } from '../components/fieldRecords/FieldRecordsLoader';
import { VisitList } from '../components/fieldRecords/visits/VisitList';
import type { MainScreenProps } from '../types/navigation';

export function VisitsScreen({ navigation, route }: MainScreenProps<'Visits'>) {
  return (
    <FieldRecordsLoader
      caseId={route.params.caseId}
      renderScreen={records => (
        <VisitList
          records={records}
          selectedVisitId={route.params.selectedVisitId}
          onSelectVisit={selectedVisitId => navigation.setParams({ selectedVisitId })}
        />
      )}
    />
  );
}
