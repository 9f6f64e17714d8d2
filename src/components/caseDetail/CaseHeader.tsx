import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { AppText, joinDetails } from '../common';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { FieldRecordsCard } from '../fieldRecords/FieldRecordsCard';
import { SyncBadge } from '../sync/SyncBadge';
import { CaseBanners } from './CaseBanners';
import type { CaseContents } from './caseSectionTypes';
import { StatusCard } from './StatusCard';

interface CaseHeaderProps {
  contents: CaseContents;
  onOpenReports: () => void;
}

export function CaseHeader({ contents, onOpenReports }: CaseHeaderProps) {
  const { t } = useTranslation();
  const { caseRow } = contents;
  const separator = useIsNarrowLayout() ? '\n' : ' · ';
  const counts = joinDetails([
    t('photoCount', { count: caseRow.photoCount }),
    t('documentCount', { count: caseRow.docCount }),
  ]);
  // No-break spaces move both counts to the second line together.
  const summary = `${t(`caseType.${caseRow.type}`)}${separator}${counts.replace(/ /g, '\u00A0')}`;

  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="title">
          {caseRow.title}
        </AppText>
        <View style={styles.summaryLine}>
          <AppText variant="secondary" tone="muted" style={styles.summary}>
            {summary}
          </AppText>
          <View style={styles.badge}>
            <SyncBadge caseId={caseRow.id} />
          </View>
        </View>
      </View>
      <CaseBanners caseRow={caseRow} onOpenReports={onOpenReports} />
      <StatusCard contents={contents} onStartDrafting={onOpenReports} />
      <FieldRecordsCard {...contents} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  summaryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    // Two lines of text, so that the screen does not shift when the badge widens.
    minHeight: 2 * TYPOGRAPHY.secondary.lineHeight,
    marginBottom: -SPACING.xs,
  },
  summary: { flexGrow: 1, flexBasis: 170 },
  // The badge's touch target is taller than its line.
  badge: { maxWidth: '100%', marginVertical: -10 },
});
