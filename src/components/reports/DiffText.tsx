import { parseReportBody } from '@jurat/domain/reports/reportBody';
import type { DiffSegment } from '@jurat/domain/reports/textDiff';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING, type TextVariant } from '../../constants/theme';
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

function isHeadingLine(line: Segment[]): boolean {
  const [block] = parseReportBody(line.map(({ text }) => text).join(''));
  return block?.kind === 'heading' || block?.kind === 'subheading';
}

/** A marker that was itself added or removed stays, because it may be the only change. */
function removeHeadingMarker(line: Segment[]): Segment[] {
  return line.map((segment, index) =>
    index === 0 && segment.kind === 'unchanged' && !segment.isMarked
      ? { ...segment, text: segment.text.replace(/^#+\s*/, '') }
      : segment,
  );
}

interface SegmentTextProps {
  segment: Segment;
  variant: TextVariant;
  followsRemoval: boolean;
}

function SegmentText({ segment, variant, followsRemoval }: SegmentTextProps) {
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
      <AppText
        variant={variant}
        tone={colorVariant}
        style={[styles[highlight], { backgroundColor }]}
      >
        {text}
      </AppText>
    </>
  );
}

function DiffLine({ line }: { line: Segment[] }) {
  const { t } = useTranslation('reports');
  const isHeading = isHeadingLine(line);
  const variant = isHeading ? 'serifHeading' : 'serif';
  const segments = isHeading ? removeHeadingMarker(line) : line;
  const describeSegment = ({ kind, text }: Segment) =>
    kind === 'unchanged' ? text : ` (${t(`changes.${kind}`)}: ${text}) `;

  return (
    <AppText variant={variant} aria-label={segments.map(describeSegment).join('')}>
      {segments.map((segment, index) => (
        <SegmentText
          key={index}
          segment={segment}
          variant={variant}
          followsRemoval={segments[index - 1]?.kind === 'removed'}
        />
      ))}
    </AppText>
  );
}

export const DiffText = memo(function DiffLines({ segments }: { segments: Segment[] }) {
  return (
    <View style={styles.lines}>
      {splitIntoLines(segments).map((line, index) => (
        <DiffLine key={index} line={line} />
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
