import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { LOCAL_QUERY_KEY } from '../context/queryClient';
import { useSession } from '../context/SessionContext';
import { findNoteDraft, writeNoteDraft, type NoteDraft } from '../services/noteDrafts';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

const QUERY_NAME = 'noteDraft';

/** Returns the case's unsaved note, `null` if it has none, or `undefined` until it is read. */
export function useNoteDraft(caseId: string): NoteDraft | null | undefined {
  return useLocalQuery([QUERY_NAME, caseId], database => findNoteDraft(database, caseId));
}

/** `writeDraft` runs at each keystroke, so it refreshes its own query instead of all of them. */
export function useNoteDraftWriter(caseId: string) {
  const { store } = useSession();
  const queryClient = useQueryClient();
  const [writeError, setWriteError] = useState<string | null>(null);
  const { mutate: writeDraft } = useAction(
    (draft: NoteDraft) =>
      store.database.runTransaction(transaction => writeNoteDraft(transaction, caseId, draft)),
    {
      onSuccess() {
        setWriteError(null);
        void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY, QUERY_NAME, caseId] });
      },
      onError: message => setWriteError(message),
    },
  );
  return { writeDraft, writeError };
}
