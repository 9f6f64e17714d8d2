import { canManageCases } from '@jurat/domain/cases/permissions';
import { isCaseOpen } from '@jurat/domain/cases/transitions';
import type { Case } from '@jurat/domain/model/case';
import { withdrawalFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { AssigneeSheet } from '../cases/AssigneeSheet';
import { ActionSheet, IconButton, type SheetAction } from '../common';
import { CommentSheet } from './CommentSheet';
import { useAssignCase } from './useAssignCase';

export function CaseMenu({ caseRow }: { caseRow: Case }) {
  const { t } = useTranslation(['caseDetail', 'common']);
  const navigation = useNavigation();
  const { writer } = useSession();
  const { actor } = useFirmContext();
  const { id, assigneeId } = caseRow;
  const [overlay, setOverlay] = useState<'menu' | 'assignee' | 'withdraw' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const assignCase = useAssignCase(id);
  const reinstateCase = useAction(() => writer.commitMutation('case.reinstate', { id }));
  const canManage = canManageCases(actor.role);

  const actions: (SheetAction & { isAvailable: boolean })[] = [
    {
      isAvailable: true,
      icon: 'pencil-outline',
      title: t('menu.edit'),
      description: t('menu.editDescription'),
      onPress: () => navigation.navigate('CaseForm', { caseId: id }),
    },
    {
      isAvailable: canManage,
      icon: 'account-switch-outline',
      title: t(assigneeId === null ? 'assign' : 'menu.reassign'),
      description: t('menu.assignDescription'),
      onPress: () => setOverlay('assignee'),
    },
    {
      isAvailable: !canManage && assigneeId !== actor.id && isCaseOpen(caseRow),
      icon: 'account-check-outline',
      title: t('takeOn'),
      description: t('menu.takeOnDescription'),
      onPress: () => assignCase(actor.id),
    },
    {
      isAvailable: canManage && isCaseOpen(caseRow),
      icon: 'cancel',
      title: t('menu.withdraw'),
      description: t('menu.withdrawDescription'),
      destructive: true,
      onPress: () => setOverlay('withdraw'),
    },
    {
      isAvailable: canManage && caseRow.withdrawnAt !== null,
      icon: 'undo-variant',
      title: t('menu.reinstate'),
      description: t('menu.reinstateDescription'),
      onPress: reinstateCase.mutate,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common:actions.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={caseRow.title}
        actions={actions.filter(action => action.isAvailable)}
        onClose={closeOverlay}
      />
      {overlay === 'assignee' && (
        <AssigneeSheet value={assigneeId} onSelect={assignCase} onClose={closeOverlay} />
      )}
      {overlay === 'withdraw' && (
        <CommentSheet
          purpose="withdraw"
          commentSchema={withdrawalFieldsSchema.shape.reason}
          onSubmit={reason => writer.commitMutation('case.withdraw', { id, reason })}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
