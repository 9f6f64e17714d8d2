import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { OptionRow, type OptionContent } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  /** `undefined` selects no option; `null` can be an option's value. */
  value: Value | undefined;
  /** Called after `onClose`, so it can open another overlay. */
  onSelect: (value: Value) => void;
}

/** A single choice. `children` are rendered above the options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.options}>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            selected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
