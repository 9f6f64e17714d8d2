import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StepAction {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface PeriodStepperProps {
  title: string;
  previous: StepAction;
  next: StepAction;
}

export function PeriodStepper({ title, previous, next }: PeriodStepperProps) {
  return (
    <View style={styles.row}>
      <IconButton variant="plain" tone="muted" icon="chevron-left" {...previous} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton variant="plain" tone="muted" icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
