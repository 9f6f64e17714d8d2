import { useNavigation } from '@react-navigation/native';
import { Chip } from '../common';
import { useSyncSummary } from './useSyncSummary';

/** Shows the worst sync state, of one case if `caseId` is set, and opens the queue. */
export function SyncBadge({ caseId }: { caseId?: string }) {
  const navigation = useNavigation();
  const summary = useSyncSummary(caseId);
  if (!summary) {
    return null;
  }
  return <Chip {...summary} onPress={() => navigation.navigate('SyncQueue', { caseId })} />;
}
