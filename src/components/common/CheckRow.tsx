import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'colorVariant' | 'leading' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...rowProps }: CheckRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={checked ? 'accent' : 'muted'}
        />
      }
    />
  );
}
