import { SkeletonRows } from '../components/common';
import { EditorLayout } from '../components/reports/editor/EditorLayout';
import { ReportFallback } from '../components/reports/ReportFallback';
import { useReportEditor } from '../hooks/useReportEditor';
import type { MainScreenProps } from '../types/navigation';

export function ReportEditorScreen({ route }: MainScreenProps<'ReportEditor'>) {
  const { editor, reopenEditor } = useReportEditor(route.params.caseId);
  if (!editor) {
    return (
      <ReportFallback>
        <SkeletonRows />
      </ReportFallback>
    );
  }
  return <EditorLayout editor={editor} onLoadLatest={reopenEditor} />;
}
