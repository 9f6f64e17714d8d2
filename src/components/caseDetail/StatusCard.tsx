import { findById } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import { useMemberName } from '../../hooks/useMemberName';
import { DueDate } from '../cases/DueDate';
import { StatusChip } from '../cases/StatusChip';
import { AppText, Avatar, Card } from '../common';
import { CaseFacts } from './CaseFacts';
import { StatusProgress } from './StatusProgress';
import { TransitionButtons, type TransitionButtonsProps } from './TransitionButtons';

function Assignee({ assigneeId }: { assigneeId: string | null }) {
  const { t } = useTranslation();
  const { members } = useFirmContext();
  const getMemberName = useMemberName();
  return (
    <View style={styles.group}>
      <Avatar size="small" name={findById(members, assigneeId)?.displayName ?? null} />
      <AppText variant="secondary" tone={assigneeId ? 'default' : 'muted'} style={styles.name}>
        {assigneeId ? getMemberName(assigneeId) : t('unassigned')}
      </AppText>
    </View>
  );
}

export function StatusCard({ contents, onStartDrafting }: TransitionButtonsProps) {
  const { caseRow } = contents;
  return (
    <Card>
      <View style={styles.summary}>
        <View style={[styles.group, styles.wrapping]}>
          <StatusChip status={caseRow.status} />
          <DueDate caseRow={caseRow} />
        </View>
        <Assignee assigneeId={caseRow.assigneeId} />
      </View>
      <StatusProgress status={caseRow.status} />
      <CaseFacts caseRow={caseRow} />
      {caseRow.withdrawnAt === null && (
        <TransitionButtons contents={contents} onStartDrafting={onStartDrafting} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
