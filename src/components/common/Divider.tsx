import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colors.border, marginHorizontal: inset }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
