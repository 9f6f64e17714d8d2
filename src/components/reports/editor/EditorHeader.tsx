import { canFinaliseReports } from '@jurat/domain/cases/permissions';
import { getNextVersion } from '@jurat/domain/reports/reportSelectors';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useFirmContext } from '../../../context/SessionContext';
import { getSaveState, isReadyToFinalise } from '../../../services/reports/editorState';
import { Button, StackHeader } from '../../common';
import { useReportLabels } from '../useReportLabels';
import type { EditorView } from './useEditorView';

/** Below this width the subtitle has no room for the reference beside the save state. */
const MIN_WIDTH_WITH_REFERENCE = 360;

export function EditorHeader({ view, onFinalise }: { view: EditorView; onFinalise: () => void }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { actor } = useFirmContext();
  const { formatReference } = useReportLabels();
  const { width, fontScale } = useWindowDimensions();
  const { editor, caseRow, rows } = view;
  const saveLabel = t(`editor.saveState.${useStore(editor.state, getSaveState)}`);
  const isFinaliseEnabled = useStore(editor.state, isReadyToFinalise);
  const showsReference = caseRow && width / fontScale >= MIN_WIDTH_WITH_REFERENCE;

  return (
    <StackHeader
      title={caseRow ? t('versionTitle', { version: getNextVersion(rows.reports) }) : t('title')}
      subtitle={showsReference ? `${formatReference(caseRow)} · ${saveLabel}` : saveLabel}
      onBack={navigation.goBack}
      right={
        caseRow &&
        canFinaliseReports(actor.role) && (
          <Button
            size="small"
            label={t('finalise.action')}
            disabled={!isFinaliseEnabled}
            onPress={onFinalise}
          />
        )
      }
    />
  );
}
