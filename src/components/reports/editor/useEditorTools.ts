import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IconName } from '../../../constants/appearance';
import { findReportByRevision } from '../../../services/reports/draftStorage';
import { cycleHeading } from '../../../services/reports/textEdits';
import type { EditorView } from './useEditorView';

export type ToolSheet = 'cite' | 'insert';

export interface EditorTool {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function useEditorTools(
  view: EditorView,
  openSheet: (sheet: ToolSheet) => void,
): EditorTool[] {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { editor, caseRow, isBlank, excessCharacterCount, revisionStatus } = view;
  const canUndo = useStore(editor.state, state => state.undoSteps.length > 0);

  async function openPreview(): Promise<void> {
    const isSaved = await editor.saveNow();
    const { rows, savedDraft } = editor.state.getState();
    const report = findReportByRevision(rows.reports, savedDraft.baseRevision);
    if (isSaved && report) {
      navigation.navigate('ReportView', { caseId: report.caseId, reportId: report.id });
    }
  }

  return [
    { label: t('common:actions.undo'), icon: 'undo', disabled: !canUndo, onPress: editor.undoEdit },
    {
      label: t('editor.heading'),
      icon: 'format-header-pound',
      onPress: () => editor.applyEdit(cycleHeading),
    },
    {
      label: t('editor.citePhoto'),
      icon: 'image-plus-outline',
      disabled: !caseRow,
      onPress: () => openSheet('cite'),
    },
    {
      label: t('editor.insert'),
      icon: 'text-box-plus-outline',
      disabled: !caseRow,
      onPress: () => openSheet('insert'),
    },
    {
      label: t('editor.preview'),
      icon: 'file-eye-outline',
      disabled: !caseRow || isBlank || excessCharacterCount > 0 || revisionStatus === 'outdated',
      onPress: openPreview,
    },
  ];
}
