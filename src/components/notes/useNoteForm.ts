import { zodResolver } from '@hookform/resolvers/zod';
import { noteFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNoteDraftWriter } from '../../hooks/useNoteDraft';
import { saveNote, type NoteDraft } from '../../services/noteDrafts';

const EMPTY_DRAFT: NoteDraft = { text: '', siteObservation: false };

/** A form for a new note, which stores each change as a draft until it is saved or discarded. */
export function useNoteForm(caseId: string, initialDraft: NoteDraft | null, onSaved: () => void) {
  const session = useSession();
  const { control, formState, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(noteFieldsSchema),
    defaultValues: initialDraft ?? EMPTY_DRAFT,
  });
  const hasText = useWatch({ control, name: 'text', compute: text => text.trim() !== '' });
  const guard = useDiscardGuard(hasText);
  const { writeDraft, writeError } = useNoteDraftWriter(caseId);

  // Blocks a second save, and a late keyboard correction that would store the draft again.
  const isClosing = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!isClosing.current) {
            writeDraft({ ...values });
          }
        },
      }),
    [subscribe, writeDraft],
  );

  const saveAction = useAction((draft: NoteDraft) => saveNote(session, caseId, draft), {
    onSuccess() {
      guard.disableGuard();
      onSaved();
    },
    onError(message) {
      isClosing.current = false;
      setError('root', { message });
    },
  });

  function saveOnce(draft: NoteDraft) {
    if (!isClosing.current) {
      isClosing.current = true;
      saveAction.mutate(draft);
    }
  }

  function discardDraft() {
    isClosing.current = true;
    writeDraft(EMPTY_DRAFT);
    guard.dialogProps.onConfirm();
  }

  return {
    control,
    submitForm: handleSubmit(saveOnce),
    isSaving: saveAction.isPending,
    saveError: formState.errors.root?.message,
    draftError: writeError,
    discardDialogProps: { ...guard.dialogProps, onConfirm: discardDraft },
  };
}
