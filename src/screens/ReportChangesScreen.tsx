import { ReportLoader } from '../components/reports/ReportLoader';
import { VersionChanges } from '../components/reports/view/VersionChanges';
import type { MainScreenProps } from '../types/navigation';

export function ReportChangesScreen({ route }: MainScreenProps<'ReportChanges'>) {
  return (
    <ReportLoader {...route.params} renderScreen={contents => <VersionChanges {...contents} />} />
  );
}
