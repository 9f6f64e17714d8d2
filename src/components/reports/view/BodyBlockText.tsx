import type { BodyBlock } from '@jurat/domain/reports/reportBody';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../../constants/theme';
import { AppText } from '../../common';

export function BodyBlockText({ block: { kind, text } }: { block: BodyBlock }) {
  const isHeading = kind === 'heading' || kind === 'subheading';
  return (
    <View style={[styles.row, kind === 'heading' && styles.headingRow]}>
      {kind === 'listItem' && (
        <AppText aria-hidden variant="serif">
          •
        </AppText>
      )}
      <AppText
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={kind === 'heading' ? 'serifHeading' : 'serif'}
        tone={kind === 'subheading' ? 'muted' : 'default'}
        style={[styles.text, kind === 'subheading' && styles.subheading]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  headingRow: { paddingTop: SPACING.xl },
  text: { flex: 1 },
  subheading: { fontFamily: FONTS.serifSemibold },
});
