import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { CaseSummary } from '../../database/caseSummaries';
import { Chip } from '../common';
import { CaseAssignee } from './CaseAssignee';
import { CaseSyncIndicator } from './CaseSyncIndicator';
import { DueDate } from './DueDate';
import { StatusChip } from './StatusChip';

/** Down to this width the date wraps, so that the avatar is not alone on a second line. */
const MIN_DUE_DATE_WIDTH = 96;

export function CaseCardFooter({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation('cases');
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <StatusChip status={summary.status} />
      {summary.withdrawnAt === null ? (
        <View style={[styles.dueDate, { flexBasis: MIN_DUE_DATE_WIDTH * fontScale }]}>
          <DueDate caseRow={summary} />
        </View>
      ) : (
        <Chip icon="cancel" label={t('card.withdrawn')} />
      )}
      <View style={[styles.row, styles.trailing]}>
        <CaseSyncIndicator summary={summary} />
        <CaseAssignee summary={summary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  dueDate: { flexGrow: 1 },
  trailing: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
});
