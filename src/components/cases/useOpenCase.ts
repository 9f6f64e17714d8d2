import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '../../database/caseSummaries';

/** Returns a function that opens a listed case, on its reports if it is in review. */
export function useOpenCase(): (summary: CaseSummary) => void {
  const navigation = useNavigation();
  return ({ id, status }) =>
    navigation.navigate('CaseDetail', {
      caseId: id,
      section: status === 'review' ? 'reports' : undefined,
    });
}
