import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { hasRenumberedCitations } from '../../../services/reports/renumberedCitations';
import type { ReportEditor } from '../../../services/reports/reportEditor';

export function useCitationCorrection(editor: ReportEditor) {
  const { t } = useTranslation('reports');
  const { firm } = useFirmContext();

  function correctCitations(): void {
    editor.correctCitations(firm.language);
    showToast({ type: 'success', message: t('editor.citationsCorrected') });
  }

  /** Call it before adding text that cites photos by their current numbers. */
  function correctIfRenumbered(): void {
    const text = editor.state.getState();
    if (hasRenumberedCitations(text, text.rows.photos)) {
      correctCitations();
    }
  }

  return { correctCitations, correctIfRenumbered };
}
