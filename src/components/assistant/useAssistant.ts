import type { AssistantAction } from '@jurat/domain/api/assistant';
import { CatalogueError } from '@jurat/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  requestSuggestion,
  type ReviewedSuggestion,
} from '../../services/assistant/requestSuggestion';
import { getFailureCode, type FailureCode } from '../../services/failureCode';
import { hasRenumberedCitations } from '../../services/reports/renumberedCitations';
import type { EditorView } from '../reports/editor/useEditorView';

/** The failures that trying again at once would not cure, whose cause is therefore shown. */
const EXPLAINED_FAILURES: FailureCode[] = [
  'assistant_not_configured',
  'assistant_request_too_large',
  'rate_limited',
];

export type Assistant = ReturnType<typeof useAssistant>;

export function useAssistant({ editor, caseRow, rows }: EditorView) {
  const { t } = useTranslation('assistant');
  const session = useSession();
  const { firm, members } = useFirmContext();
  const isOnline = useIsOnline();
  const [suggestion, setSuggestion] = useState<ReviewedSuggestion | null>(null);
  const [failure, setFailure] = useState<{ cause: string | null } | null>(null);

  async function sendRequest(action: AssistantAction, signal: AbortSignal) {
    if (!caseRow) {
      throw new CatalogueError('case_forbidden');
    }
    setFailure(null);
    const { body, selection } = editor.state.getState();
    const input = { action, caseRow, rows, firm, members, body, selection };
    return requestSuggestion(session, input, signal);
  }

  const request = useCancellableAction(sendRequest, {
    onSuccess: setSuggestion,
    onError(message, error) {
      const code = getFailureCode(error);
      if (code === 'assistant_text_required') {
        showToast({ type: 'info', message });
      } else {
        setFailure({ cause: EXPLAINED_FAILURES.includes(code) ? message : null });
      }
    },
  });

  return {
    isOnline,
    isDisabled: !isOnline || !caseRow || request.pendingInput !== undefined,
    pendingAction: request.pendingInput,
    suggestion,
    failure,
    startRequest(action: AssistantAction): void {
      if (hasRenumberedCitations(editor.state.getState(), rows.photos)) {
        showToast({ type: 'info', message: t('correctCitationsFirst') });
      } else {
        request.startAction(action);
      }
    },
    cancelRequest: request.cancelAction,
    dismissFailure: () => setFailure(null),
    discardSuggestion: () => setSuggestion(null),
    acceptSuggestion(acceptedSuggestion: ReviewedSuggestion): void {
      setSuggestion(null);
      const outcome = editor.acceptSuggestion(acceptedSuggestion);
      if (outcome !== 'replaced') {
        showToast({ type: 'info', message: t(`suggestion.${outcome}`) });
      }
    },
  };
}
