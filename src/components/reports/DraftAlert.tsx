import type { Report } from '@jurat/domain/model/report';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useMemberName } from '../../hooks/useMemberName';
import { Banner } from '../common';

export function needsAlert({ draftState, finaliseFailure }: Report): boolean {
  return draftState === 'conflict' || (draftState === 'current' && finaliseFailure !== null);
}

interface DraftAlertProps {
  draft: Report;
  /** Resolves whether the conflict screen may open. */
  onBeforeCompare?: () => Promise<boolean>;
}

/** Says why `draft` is in conflict, or why it did not become final. */
export function DraftAlert({ draft, onBeforeCompare }: DraftAlertProps) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { actor } = useFirmContext();
  const name = useMemberName()(draft.updatedBy);
  const { id: reportId, caseId, finaliseFailure } = draft;
  const isConflict = draft.draftState === 'conflict';
  const conflictKey = draft.updatedBy === actor.id ? 'ownConflict' : 'conflict';

  async function openConflict(): Promise<void> {
    if (!onBeforeCompare || (await onBeforeCompare())) {
      navigation.navigate('ReportConflict', { caseId, reportId });
    }
  }

  return (
    <Banner
      colorVariant="red"
      icon={isConflict ? 'call-split' : 'lock-open-alert-outline'}
      title={finaliseFailure ? t('alerts.notFinalised') : undefined}
      message={t(`alerts.${finaliseFailure ?? conflictKey}`, { name })}
      action={isConflict ? { label: t('alerts.compare'), onPress: openConflict } : undefined}
    />
  );
}
