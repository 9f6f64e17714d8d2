import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldTexts {
  label: string;
  error?: string;
  /** Displayed under the control while there is no `error`. */
  hint?: string;
}

interface FieldProps extends FieldTexts {
  /** Rendered at the end of the label's line. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** Puts a label above a form control, and its error or hint under it. */
export function Field({ label, error, hint, labelAccessory, children }: FieldProps) {
  useAnnouncement(error && `${label}. ${error}`);

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <AppText variant="label" tone="muted" style={styles.text}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {error ? (
        <View style={styles.line}>
          <Icon name="alert-circle-outline" size={17} tone="red" />
          <AppText role="alert" variant="secondary" tone="red" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
