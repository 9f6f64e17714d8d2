import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { locateVisitEvent, type VisitEvent } from '../../../services/fieldRecords/visitRecording';

/** Returns a function that starts `locateVisitEvent`, which continues after the screen closes. */
export function useLocateVisitEvent(): (event: VisitEvent) => void {
  const session = useSession();
  return useAction((event: VisitEvent) => locateVisitEvent(session, event)).mutate;
}
