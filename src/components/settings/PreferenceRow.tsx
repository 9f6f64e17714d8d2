import { useState } from 'react';
import type { Appearance } from '../../constants/appearance';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/usePreference';
import type { PreferenceValues } from '../../services/preferences';
import { ListRow, OptionSheet } from '../common';
import type { SheetOption } from '../common/OptionSheet';

type ChoicePreference = 'language' | 'colorScheme';

interface PreferenceRowProps<Name extends ChoicePreference> extends Appearance {
  name: Name;
  title: string;
  hint?: string;
  options: SheetOption<PreferenceValues[Name]>[];
}

/** Shows a preference's current value, and opens a sheet to change it. */
export function PreferenceRow<Name extends ChoicePreference>({
  name,
  title,
  hint,
  options,
  ...appearance
}: PreferenceRowProps<Name>) {
  const value = usePreference(name);
  const update = useAction(useRuntime().preferences.updateValues);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        {...appearance}
        title={title}
        subtitle={options.find(option => option.value === value)?.title}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={title}
        subtitle={hint}
        options={options}
        value={value}
        onSelect={selectedValue => update.mutate({ [name]: selectedValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
