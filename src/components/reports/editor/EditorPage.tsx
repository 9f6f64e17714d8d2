import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { AppText, Button, Card, Divider, Icon } from '../../common';
import { BodyInput } from './BodyInput';
import type { EditorView } from './useEditorView';
import { useInsertions } from './useInsertions';

interface EditorPageProps {
  view: EditorView;
  inputRef: Ref<TextInput>;
  onShowPlaceholder: () => void;
}

export function EditorPage({ view, inputRef, onShowPlaceholder }: EditorPageProps) {
  const { t } = useTranslation('reports');
  const { insertTemplate } = useInsertions(view);
  const { editor, caseRow, isBlank, placeholders } = view;

  return (
    <Card padded={false} style={styles.page}>
      <BodyInput ref={inputRef} editor={editor} />
      {isBlank && caseRow && (
        <>
          <Divider />
          <Button
            variant="text"
            icon="text-box-outline"
            label={t('editor.startFromTemplate')}
            onPress={insertTemplate}
          />
        </>
      )}
      {placeholders.length > 0 && (
        <>
          <Divider />
          <View style={styles.placeholderRow}>
            <Icon name="code-brackets" size={18} tone="amber" />
            <AppText variant="label" tone="amber" style={styles.placeholderCount}>
              {t('editor.placeholderCount', { count: placeholders.length })}
            </AppText>
            <Button
              variant="text"
              size="small"
              label={t('editor.nextPlaceholder')}
              onPress={onShowPlaceholder}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  placeholderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  placeholderCount: { flex: 1 },
});
