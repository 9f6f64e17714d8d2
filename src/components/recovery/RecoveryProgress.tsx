import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common';
import { useAnnouncement } from '../common/useAnnouncement';

interface RecoveryProgressProps {
  stage: 'checking' | 'downloading';
  receivedCaseCount: number;
}

export function RecoveryProgress({ stage, receivedCaseCount }: RecoveryProgressProps) {
  const { t } = useTranslation('recovery', { keyPrefix: 'progress' });
  const { colors } = useTheme();
  useAnnouncement(t(stage));
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t(stage)} />
      <AppText role="heading" variant="title" align="center">
        {t(stage)}
      </AppText>
      {receivedCaseCount > 0 && (
        <AppText variant="bodyStrong" tone="accent" align="center">
          {t('receivedCount', { count: receivedCaseCount })}
        </AppText>
      )}
      <AppText tone="muted" align="center">
        {t('message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
