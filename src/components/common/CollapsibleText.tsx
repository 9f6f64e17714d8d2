import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { Touchable } from './Touchable';
import { truncateText } from './truncateText';

interface CollapsibleTextProps extends Pick<AppTextProps, 'variant' | 'tone' | 'style'> {
  text: string;
  /** The approximate number of lines displayed while collapsed. */
  lineCount: number;
}

/** Long text ends in "More", and a press anywhere on it expands it. */
export function CollapsibleText({ text, lineCount, ...textProps }: CollapsibleTextProps) {
  const { t } = useTranslation();
  // Storing the text, not a flag, collapses a list cell that is recycled for another text.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isExpanded = expandedText === text;
  const excerpt = truncateText(text, lineCount);

  if (excerpt === text) {
    return <AppText {...textProps}>{text}</AppText>;
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={styles.target}
      onPress={() => setExpandedText(isExpanded ? null : text)}
    >
      <AppText variant={textProps.variant}>
        <AppText {...textProps}>{isExpanded ? text : excerpt}</AppText>{' '}
        <AppText variant="label" tone="accent">
          {t(isExpanded ? 'actions.less' : 'actions.more')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
