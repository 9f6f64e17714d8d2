import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AssistantButtons, AssistantPills } from '../../assistant/AssistantActions';
import { AssistantStatus, OfflineMessage } from '../../assistant/AssistantStatus';
import { SuggestionSheet } from '../../assistant/SuggestionSheet';
import { useAssistant } from '../../assistant/useAssistant';
import { BottomBar, PillRow } from '../../common';
import { CitePhotoSheet } from './CitePhotoSheet';
import { InsertSheet } from './InsertSheet';
import { KeyboardToolRow } from './KeyboardToolRow';
import { ToolRow } from './ToolRow';
import { useEditorTools, type ToolSheet } from './useEditorTools';
import type { EditorView } from './useEditorView';
import { useInsertions } from './useInsertions';

/** Below this height, two rows of assistant buttons would leave too little room for the text. */
const MIN_HEIGHT_WITH_BUTTONS = 700;

export function EditorFooter({ view }: { view: EditorView }) {
  const [openSheet, setOpenSheet] = useState<ToolSheet | null>(null);
  const tools = useEditorTools(view, setOpenSheet);
  const { insertCitation, insertNote, insertTemplate } = useInsertions(view);
  const assistant = useAssistant(view);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const closeSheet = () => setOpenSheet(null);

  const offlineMessage = !assistant.isOnline && <OfflineMessage />;
  const assistantPills = <AssistantPills assistant={assistant} editor={view.editor} />;
  const assistantActions =
    height / fontScale >= MIN_HEIGHT_WITH_BUTTONS ? (
      <AssistantButtons assistant={assistant} />
    ) : (
      <PillRow>{assistantPills}</PillRow>
    );

  return (
    <BottomBar>
      {isKeyboardVisible ? (
        <>
          <AssistantStatus assistant={assistant} />
          <KeyboardToolRow tools={tools}>
            {offlineMessage}
            {assistantPills}
          </KeyboardToolRow>
        </>
      ) : (
        <>
          <ToolRow tools={tools} />
          <AssistantStatus assistant={assistant} />
          {offlineMessage}
          {!assistant.pendingAction && assistantActions}
        </>
      )}

      {openSheet === 'cite' && (
        <CitePhotoSheet photos={view.rows.photos} onCite={insertCitation} onClose={closeSheet} />
      )}
      {openSheet === 'insert' && (
        <InsertSheet
          rows={view.rows}
          onInsertNote={insertNote}
          onInsertTemplate={insertTemplate}
          onClose={closeSheet}
        />
      )}
      {assistant.suggestion && (
        <SuggestionSheet
          suggestion={assistant.suggestion}
          onAccept={assistant.acceptSuggestion}
          onDiscard={assistant.discardSuggestion}
        />
      )}
    </BottomBar>
  );
}
