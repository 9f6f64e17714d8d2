import { useEffect, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { SPACING, TYPOGRAPHY } from '../../../constants/theme';
import type { ReportEditor } from '../../../services/reports/reportEditor';
import { AppTextInput } from '../../common';

/** The only component that renders on a keystroke. */
export function BodyInput({ editor, ref }: { editor: ReportEditor; ref: Ref<TextInput> }) {
  const { t } = useTranslation('reports');
  const body = useStore(editor.state, state => state.body);
  const requestedSelection = useStore(editor.state, state => state.requestedSelection);

  // `selection` is set for one commit only: kept under control, it fights Android's keyboards.
  useEffect(() => {
    if (requestedSelection) {
      editor.clearRequestedSelection();
    }
  }, [editor, requestedSelection]);

  return (
    <AppTextInput
      ref={ref}
      multiline
      aria-label={t('editor.bodyLabel')}
      placeholder={t('editor.placeholder')}
      autoComplete="off"
      value={body}
      selection={requestedSelection}
      onChangeText={editor.typeText}
      onSelectionChange={event => editor.setSelection(event.nativeEvent.selection)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.serif,
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
