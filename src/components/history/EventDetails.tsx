import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText, CollapsibleText } from '../common';
import type { EventDescription } from './describeEvent';

export function EventDetails({ detail, changes }: Pick<EventDescription, 'detail' | 'changes'>) {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  if (!detail && changes.length === 0) {
    return null;
  }
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {detail ? <CollapsibleText text={detail} lineCount={2} variant="secondary" /> : null}
      {changes.map(({ field, previousText, text }, index) => (
        <View key={index}>
          <AppText variant="label">{field}</AppText>
          <CollapsibleText text={text} lineCount={2} variant="secondary" />
          <CollapsibleText
            text={t('previousValue', { previousText })}
            lineCount={2}
            variant="secondary"
            tone="muted"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
