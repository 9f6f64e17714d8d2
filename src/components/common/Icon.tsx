import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { IconName } from '../../constants/appearance';
import { getToneColor, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without a `label`, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'default', label }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={getToneColor(theme, tone)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
