import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from './AppText';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { OptionTile } from './OptionTile';
import { RowText } from './RowText';

export interface OptionContent {
  title: string;
  description?: string;
  icon?: IconName;
  /** Rendered before the text, for an option without an `icon`. */
  leading?: ReactNode;
  count?: number;
  disabled?: boolean;
}

interface OptionRowProps extends OptionContent {
  selected: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  description,
  icon,
  leading,
  count,
  disabled,
  selected,
  onPress,
}: OptionRowProps) {
  const { formatCount } = useFormatters();
  return (
    <OptionTile selected={selected} disabled={disabled} onPress={onPress} style={styles.row}>
      {icon ? <Icon name={icon} tone={selected ? 'indigo' : 'muted'} /> : leading}
      <RowText title={title} subtitle={description} />
      {selected && <Icon name="check-circle" tone="accent" />}
      {count !== undefined && (
        <AppText variant="pill" tone={selected ? 'indigo' : 'muted'}>
          {formatCount(count)}
        </AppText>
      )}
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
