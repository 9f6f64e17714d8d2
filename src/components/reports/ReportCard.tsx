import type { Report } from '@jurat/domain/model/report';
import { parseReportBody } from '@jurat/domain/reports/reportBody';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme';
import type { QueueState } from '../../database/queuedItems';
import { useReportNavigation } from '../../hooks/useReportNavigation';
import { AppText, Card, Icon, IconTile, RowText } from '../common';
import { ReportChips } from './ReportChips';
import { getReportState, REPORT_STATE_APPEARANCE } from './reportState';
import { useReportLabels } from './useReportLabels';

const EXCERPT_SOURCE_LENGTH = 500;

interface ReportCardProps {
  report: Report;
  queueState: QueueState | undefined;
  isReadOnly: boolean;
}

function getExcerpt(body: string): string {
  return parseReportBody(body.slice(0, EXCERPT_SOURCE_LENGTH))
    .filter(({ kind }) => kind === 'paragraph' || kind === 'listItem')
    .map(({ text }) => text.replaceAll('\n', ' '))
    .join(' ');
}

export function ReportCard({ report, queueState, isReadOnly }: ReportCardProps) {
  const { t } = useTranslation('reports');
  const { formatByline } = useReportLabels();
  const navigation = useNavigation();
  const { id: reportId, caseId, version } = report;
  const { openEditor } = useReportNavigation(caseId);
  const openView = () => navigation.navigate('ReportView', { caseId, reportId });

  return (
    <Card onPress={report.draftState === 'current' && !isReadOnly ? openEditor : openView}>
      <View style={styles.header}>
        <IconTile {...REPORT_STATE_APPEARANCE[getReportState(report)]} />
        <RowText title={t('versionTitle', { version })} subtitle={formatByline(report)} />
        <Icon name="chevron-right" tone="muted" />
      </View>
      <AppText tone="muted" numberOfLines={2} style={styles.excerpt}>
        {getExcerpt(report.body) || t('emptyText')}
      </AppText>
      <ReportChips report={report} queueState={queueState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  excerpt: { fontFamily: FONTS.serif },
});
