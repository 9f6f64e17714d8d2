import { StyleSheet } from 'react-native';
import { AppText } from '../common';

/** Splits `code` into groups of four characters: "K7QM 4XWD". */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$& ');
}

/** A code for one person to read out and another to type. Screen readers spell it. */
export function CodeText({ code, variant }: { code: string; variant: 'largeTitle' | 'title' }) {
  return (
    <AppText
      selectable
      variant={variant}
      align="center"
      aria-label={Array.from(code).join(' ')}
      style={styles.code}
    >
      {formatCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2.5 },
});
