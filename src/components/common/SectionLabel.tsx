import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  count?: number;
  tone?: Tone;
}

export function SectionLabel({ label, count, tone = 'muted' }: SectionLabelProps) {
  const { formatCount } = useFormatters();
  return (
    <AppText role="heading" variant="label" tone={tone} style={styles.label}>
      {count === undefined ? label : `${label} · ${formatCount(count)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
