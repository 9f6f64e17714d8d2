import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';

/** Opens a pressed reminder's case, or the member's own Agenda for a group of cases. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { platform, store } = useSession();
  useEffect(
    () =>
      platform.notifications.subscribeToPresses(caseId => {
        if (caseId === null) {
          const params = { assigneeId: store.memberId };
          navigation.navigate('Tabs', { screen: 'Agenda', params }, { pop: true });
        } else {
          navigation.navigate('CaseDetail', { caseId }, { pop: true });
        }
      }),
    [navigation, platform, store],
  );
}
