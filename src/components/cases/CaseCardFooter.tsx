import { findById } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import type { CaseSummary } from '../../database/caseSummaries';
import { useMemberName } from '../../hooks/useMemberName';
import { AppText, Avatar, Chip } from '../common';
import { CaseSyncIndicator } from './CaseSyncIndicator';
import { DueDate } from './DueDate';
import { StatusChip } from './StatusChip';

export function Assignee({ assigneeId }: { assigneeId: string | null }) {
  const { t } = useTranslation();
  const { members } = useFirmContext();
  const getMemberName = useMemberName();
  if (assigneeId === null) {
    return (
      <AppText variant="secondary" tone="muted">
        {t('unassigned')}
      </AppText>
    );
  }
  const name = findById(members, assigneeId)?.displayName || null;
  return <Avatar size="small" name={name} label={getMemberName(assigneeId)} />;
}

export function CaseCardFooter({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation('cases');
  return (
    <View style={styles.row}>
      <StatusChip status={summary.status} />
      {summary.withdrawnAt === null ? (
        <DueDate caseRow={summary} />
      ) : (
        <Chip icon="cancel" label={t('card.withdrawn')} />
      )}
      <View style={[styles.row, styles.trailing]}>
        <CaseSyncIndicator summary={summary} />
        <Assignee assigneeId={summary.assigneeId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  trailing: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
});
