import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { AppText, IconTile } from '../common';

interface StepIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.md },
});
