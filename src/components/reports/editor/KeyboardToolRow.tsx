import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { IconButton } from '../../common';
import type { EditorTool } from './useEditorTools';

/** The tools as icons, followed by `children`, in one scrolling row above the keyboard. */
export function KeyboardToolRow({ tools, children }: { tools: EditorTool[]; children: ReactNode }) {
  const { t } = useTranslation('reports');
  return (
    <View role="toolbar" style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {tools.map(tool => (
          <IconButton key={tool.icon} variant="plain" tone="muted" {...tool} />
        ))}
        <View style={styles.pills}>{children}</View>
      </ScrollView>
      <IconButton
        variant="plain"
        icon="keyboard-close-outline"
        label={t('editor.hideKeyboard')}
        onPress={() => Keyboard.dismiss()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  pills: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
