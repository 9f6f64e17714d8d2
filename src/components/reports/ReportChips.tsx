import type { Report } from '@jurat/domain/model/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { QueueState } from '../../database/queuedItems';
import { Chip } from '../common';
import { getReportState, REPORT_STATE_APPEARANCE } from './reportState';

export function ReportChips({ report, queueState }: { report: Report; queueState?: QueueState }) {
  const { t } = useTranslation('reports');
  const reportState = getReportState(report);
  return (
    <View style={styles.row}>
      <Chip
        label={t(`status.${reportState}`)}
        colorVariant={REPORT_STATE_APPEARANCE[reportState].colorVariant}
      />
      {report.aiAssisted && (
        <Chip label={t('status.aiAssisted')} icon="creation" colorVariant="indigo" />
      )}
      {queueState === 'pending' && reportState !== 'locked' && (
        <Chip label={t('status.pending')} icon="cloud-upload-outline" />
      )}
      {queueState === 'failed' && (
        <Chip label={t('status.failed')} icon="cloud-alert-outline" colorVariant="red" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
