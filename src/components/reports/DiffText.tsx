import type { DiffSegment } from '@jurat/domain/reports/textDiff';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common';

type Segment = DiffSegment & { isMarked?: boolean };

const HIGHLIGHT_VARIANTS = { added: 'green', removed: 'red', marked: 'amber' } as const;

/** One native text view cannot draw a whole report, so each line gets its own. */
function splitIntoLines(segments: Segment[]): Segment[][] {
  const lines: Segment[][] = [[]];
  for (const segment of segments) {
    const [firstText = '', ...nextTexts] = segment.text.split('\n');
    lines.at(-1)?.push({ ...segment, text: firstText });
    lines.push(...nextTexts.map(text => [{ ...segment, text }]));
  }
  return lines
    .map(line => line.filter(({ text }) => text !== ''))
    .filter(line => line.some(({ text }) => text.trim() !== ''));
}

function SegmentText({ segment, followsRemoval }: { segment: Segment; followsRemoval: boolean }) {
  const { variants } = useTheme();
  const highlight = segment.isMarked ? 'marked' : segment.kind;
  if (highlight === 'unchanged') {
    return segment.text;
  }
  const text = segment.text.trimStart();
  const colorVariant = HIGHLIGHT_VARIANTS[highlight];
  const backgroundColor = variants[colorVariant].background;
  return (
    <>
      {(followsRemoval || text !== segment.text) && ' '}
      <AppText variant="serif" tone={colorVariant} style={[styles[highlight], { backgroundColor }]}>
        {text}
      </AppText>
    </>
  );
}

export const DiffText = memo(function DiffLines({ segments }: { segments: Segment[] }) {
  const { t } = useTranslation('reports');
  const describeSegment = ({ kind, text }: Segment) =>
    kind === 'unchanged' ? text : ` (${t(`changes.${kind}`)}: ${text}) `;

  return (
    <View style={styles.lines}>
      {splitIntoLines(segments).map((line, lineIndex) => (
        <AppText key={lineIndex} variant="serif" aria-label={line.map(describeSegment).join('')}>
          {line.map((segment, index) => (
            <SegmentText
              key={index}
              segment={segment}
              followsRemoval={line[index - 1]?.kind === 'removed'}
            />
          ))}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm },
  added: { textDecorationLine: 'none' },
  removed: { textDecorationLine: 'line-through' },
  marked: { fontFamily: FONTS.serifSemibold },
});
