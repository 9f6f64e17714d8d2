import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { AppText } from './AppText';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  isStruckThrough?: boolean;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

/** The title and subtitle of a row. Takes the width that the row's other children leave. */
export function RowText({ title, subtitle, titleTone, isStruckThrough, children }: RowTextProps) {
  const textStyle = isStruckThrough && styles.struckThrough;
  return (
    <View style={styles.column}>
      <AppText variant="bodyStrong" tone={titleTone} style={textStyle}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" tone="muted" style={textStyle}>
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
