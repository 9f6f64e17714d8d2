import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ReportEditor } from '../../../services/reports/reportEditor';
import { ConfirmDialog } from '../../common';

/** Saves before the screen closes, and asks only if that save fails. */
export function LeaveGuard({ editor }: { editor: ReportEditor }) {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(editor.state, state => state.hasUnsavedChanges);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await editor.saveNow()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        visible
        destructive
        icon="content-save-alert-outline"
        title={t('editor.leaveTitle')}
        message={t('editor.leaveMessage')}
        confirmLabel={t('editor.leave')}
        cancelLabel={t('common:actions.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
