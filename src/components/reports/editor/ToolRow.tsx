import { StyleSheet, View } from 'react-native';
import { FONTS, MAX_HEADER_FONT_SCALE, SPACING } from '../../../constants/theme';
import { AppText, Icon, Touchable } from '../../common';
import type { EditorTool } from './useEditorTools';

export function ToolRow({ tools }: { tools: EditorTool[] }) {
  return (
    <View role="toolbar" style={styles.row}>
      {tools.map(({ label, icon, disabled, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={styles.tool}
        >
          <Icon name={icon} tone="muted" />
          <AppText
            variant="chip"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  tool: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  label: { fontFamily: FONTS.medium },
});
