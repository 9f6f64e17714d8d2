import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { BackupProgress } from '../../services/backup/backupExporter';
import { AppText, IconTile, ProgressBar } from '../common';

export function BackupProgressView({ stage, fraction }: BackupProgress) {
  const { t } = useTranslation('backup', { keyPrefix: 'progress' });
  const step = stage === 'collecting' ? 1 : 2;
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconTile icon="folder-zip-outline" colorVariant="blue" size="large" />
      </View>
      <AppText role="heading" variant="title" align="center">
        {t(stage)}
      </AppText>
      <ProgressBar value={fraction} max={1} label={t(stage)} />
      <AppText variant="label" tone="accent" align="center">
        {t('step', { step, percentage: Math.round(fraction * 100) })}
      </AppText>
      <AppText tone="muted" align="center">
        {t('hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  icon: { alignSelf: 'center', marginBottom: SPACING.xs },
});
