import type { Note } from '@jurat/domain/model/note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { ActionSheet, AppText, ConfirmDialog, IconButton } from '../common';

export function NoteMenu({ note }: { note: Note }) {
  const { t } = useTranslation('notes');
  const { writer } = useSession();
  const [overlay, setOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const retractNote = useAction(
    () => writer.commitMutation('note.retract', { id: note.id, caseId: note.caseId }),
    { onSuccess: closeOverlay },
  );

  return (
    <>
      <IconButton
        variant="plain"
        tone="muted"
        icon="dots-horizontal"
        label={t('actions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={t('actions')}
        onClose={closeOverlay}
        actions={[
          {
            title: t('retract.action'),
            description: t('retract.description'),
            icon: 'format-strikethrough-variant',
            destructive: true,
            onPress: () => setOverlay('confirmation'),
          },
        ]}
      />
      <ConfirmDialog
        visible={overlay === 'confirmation'}
        destructive
        icon="format-strikethrough-variant"
        title={t('retract.title')}
        message={t('retract.message')}
        confirmLabel={t('retract.confirm')}
        loading={retractNote.isPending}
        onConfirm={retractNote.mutate}
        onCancel={closeOverlay}
      >
        <AppText numberOfLines={3}>{note.text}</AppText>
      </ConfirmDialog>
    </>
  );
}
