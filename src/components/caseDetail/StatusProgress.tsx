import { CASE_STATUSES, type CaseStatus } from '@jurat/domain/model/case';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const STEP_STATUSES = CASE_STATUSES.filter(status => status !== 'archived');

export function StatusProgress({ status }: { status: CaseStatus }) {
  const { t } = useTranslation('caseDetail');
  const { colors, variants } = useTheme();
  const stepCount = STEP_STATUSES.length;
  const step = Math.min(CASE_STATUSES.indexOf(status) + 1, stepCount);

  return (
    <View accessible role="img" aria-label={t('progress', { step, stepCount })} style={styles.row}>
      {STEP_STATUSES.map((stepStatus, index) => (
        <View
          key={stepStatus}
          style={[
            styles.segment,
            { backgroundColor: index < step ? colors.accent : variants.grey.background },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
