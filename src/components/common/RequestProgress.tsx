import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

/** Takes the place of the buttons that started a request. */
export function RequestProgress({ message, onCancel }: { message: string; onCancel: () => void }) {
  const { t } = useTranslation();
  const { foreground, background } = useTheme().variants.indigo;
  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <ActivityIndicator aria-hidden color={foreground} />
      <AppText aria-live="polite" variant="pill" tone="indigo" style={styles.message}>
        {message}
      </AppText>
      <Button variant="text" size="small" label={t('actions.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
