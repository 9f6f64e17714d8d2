import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { isReadyToFinalise } from '../../../services/reports/editorState';
import type { ReportEditor } from '../../../services/reports/reportEditor';
import { Screen } from '../../common';
import { FinaliseSheet } from '../finalise/FinaliseSheet';
import { EditorBanner } from './EditorBanner';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorPage } from './EditorPage';
import { LeaveGuard } from './LeaveGuard';
import { useEditorView } from './useEditorView';

interface EditorLayoutProps {
  editor: ReportEditor;
  onLoadLatest: () => void;
}

export function EditorLayout({ editor, onLoadLatest }: EditorLayoutProps) {
  const view = useEditorView(editor);
  const inputRef = useRef<TextInput>(null);
  const [isFinaliseOpen, setIsFinaliseOpen] = useState(false);

  async function openFinaliseSheet(): Promise<void> {
    const isSaved = await editor.saveNow();
    setIsFinaliseOpen(isSaved && isReadyToFinalise(editor.state.getState()));
  }

  function showNextPlaceholder(): void {
    setIsFinaliseOpen(false);
    inputRef.current?.focus();
    editor.selectNextPlaceholder();
  }

  return (
    <Screen
      avoidKeyboard
      header={<EditorHeader view={view} onFinalise={openFinaliseSheet} />}
      footer={<EditorFooter view={view} />}
    >
      <View style={styles.body}>
        <EditorBanner view={view} onLoadLatest={onLoadLatest} />
        <EditorPage view={view} inputRef={inputRef} onShowPlaceholder={showNextPlaceholder} />
      </View>
      <LeaveGuard editor={editor} />
      {isFinaliseOpen && view.caseRow && (
        <FinaliseSheet
          view={view}
          caseRow={view.caseRow}
          onShowPlaceholder={showNextPlaceholder}
          onClose={() => setIsFinaliseOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
