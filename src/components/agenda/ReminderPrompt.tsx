import { useRuntime } from '../../context/RuntimeContext';
import { useSession } from '../../context/SessionContext';
import { countCases } from '../../database/caseList';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePreference } from '../../hooks/usePreference';
import { PermissionCard } from '../reminders/PermissionCard';

/** Offers reminders to a member who has a case to be reminded of, until they dismiss it. */
export function ReminderPrompt() {
  const { memberId } = useSession().store;
  const isDismissed = usePreference('isReminderPromptDismissed');
  const update = useAction(useRuntime().preferences.updateValues);
  const hasOpenCase = useLocalQuery(['hasOwnOpenCase'], async database => {
    const filter = { status: 'open' as const, assigneeId: memberId, searchTerms: [] };
    return (await countCases(database, filter, 1)) > 0;
  });
  if (isDismissed || !hasOpenCase) {
    return null;
  }
  return <PermissionCard onDismiss={() => update.mutate({ isReminderPromptDismissed: true })} />;
}
