import type { Report } from '@jurat/domain/model/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useMemberName';
import { AppText, IconTile, RowText } from '../../common';
import { getReportState, REPORT_STATE_APPEARANCE } from '../reportState';

/** Groups the digits by eight, so that the hash wraps and can be compared by eye. */
function formatSha256(sha256: string): string {
  return sha256.replace(/.{8}(?!$)/g, '$& ');
}

export function SignOff({ report }: { report: Report }) {
  const { t } = useTranslation(['reports', 'formats']);
  const { colors } = useTheme();
  const { formatFullDate, formatTime } = useFormatters();
  const getMemberName = useMemberName();
  const { finalisedBy, finalisedAt, snapshotSha256 } = report;
  if (finalisedBy === null || finalisedAt === null) {
    return null;
  }

  return (
    <View style={[styles.block, { backgroundColor: colors.background }]}>
      <View style={styles.signer}>
        <IconTile {...REPORT_STATE_APPEARANCE[getReportState(report)]} />
        <RowText
          title={t('view.signedBy', { name: getMemberName(finalisedBy) })}
          subtitle={t('formats:relativeDayAtTime', {
            day: formatFullDate(finalisedAt),
            time: formatTime(finalisedAt),
          })}
        />
      </View>
      {snapshotSha256 !== null && (
        <View>
          <AppText variant="chip" tone="muted">
            {t('view.fingerprint')}
          </AppText>
          <AppText selectable variant="secondary" style={styles.hash}>
            {formatSha256(snapshotSha256)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: SPACING.md,
    marginTop: SPACING.xl,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  signer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hash: { marginTop: SPACING.xs, fontVariant: ['tabular-nums'] },
});
