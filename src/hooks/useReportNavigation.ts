import { StackActions, useNavigation } from '@react-navigation/native';

export function useReportNavigation(caseId: string) {
  const navigation = useNavigation();

  function returnToReports(): void {
    navigation.dispatch(StackActions.popTo('CaseDetail', { caseId, section: 'reports' }));
  }

  /** Returns to an editor that is already open, because two would conflict with each other. */
  function openEditor(): void {
    navigation.navigate('ReportEditor', { caseId }, { pop: true });
  }

  return {
    returnToReports,
    openEditor,
    /** For a text that has just been replaced: an editor that is open holds the previous one. */
    openNewEditor(): void {
      returnToReports();
      openEditor();
    },
  };
}
