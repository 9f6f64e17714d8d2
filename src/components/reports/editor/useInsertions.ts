import { canFinaliseReports } from '@jurat/domain/cases/permissions';
import { escapeHeadingMarkers } from '@jurat/domain/reports/reportBody';
import { formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import { buildReportTemplate } from '@jurat/domain/reports/reportTemplate';
import { useFirmContext } from '../../../context/SessionContext';
import { insertParagraphs, insertPhrase } from '../../../services/reports/textEdits';
import { useCitationCorrection } from './useCitationCorrection';
import type { EditorView } from './useEditorView';

/** Inserted text is in the firm's language, whatever the phone's. */
export function useInsertions({ editor, caseRow, rows }: EditorView) {
  const { firm, actor } = useFirmContext();
  const { correctIfRenumbered } = useCitationCorrection(editor);

  return {
    insertCitation(photoNumbers: number[]): void {
      const citation = `(${formatPhotoCitation(photoNumbers, firm.language)})`;
      correctIfRenumbered();
      editor.applyEdit(text => insertPhrase(text, citation));
    },
    insertNote(noteText: string): void {
      editor.applyEdit(text => insertParagraphs(text, escapeHeadingMarkers(noteText)));
    },
    insertTemplate(): void {
      if (!caseRow) {
        return;
      }
      const officerId = canFinaliseReports(actor.role)
        ? actor.id
        : (caseRow.assigneeId ?? actor.id);
      const template = buildReportTemplate({ caseRow, rows, firm, officerId });
      correctIfRenumbered();
      editor.applyEdit(text => insertParagraphs(text, template));
    },
  };
}
