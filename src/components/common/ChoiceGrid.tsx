import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Columns } from './Columns';
import { Field, type FieldTexts } from './Field';
import { Icon } from './Icon';
import { OptionTile } from './OptionTile';

interface ChoiceGridProps<Value> extends FieldTexts {
  options: readonly { value: Value; title: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceGrid<Value extends string>({
  options,
  value,
  onChange,
  ...fieldTexts
}: ChoiceGridProps<Value>) {
  return (
    <Field {...fieldTexts}>
      <View role="radiogroup" aria-label={fieldTexts.label}>
        <Columns>
          {options.map(option => {
            const isSelected = option.value === value;
            const tone = isSelected ? 'indigo' : 'default';
            return (
              <OptionTile
                key={option.value}
                aria-label={option.title}
                selected={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.tile}
              >
                {option.icon && <Icon name={option.icon} tone={tone} />}
                <AppText variant="label" tone={tone} style={styles.title}>
                  {option.title}
                </AppText>
              </OptionTile>
            );
          })}
        </Columns>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: 10, paddingVertical: 6 },
  title: { flex: 1 },
});
