import { ASSISTANT_ACTIONS, type AssistantAction } from '@jurat/domain/api/assistant';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ReportEditor } from '../../services/reports/reportEditor';
import { Button, ButtonRow } from '../common';
import type { Assistant } from './useAssistant';

const ACTIONS_WITH_SELECTION: AssistantAction[] = ['rephrase', 'restructure', 'draft'];

function useActionProps({ isDisabled, startRequest }: Assistant) {
  const { t } = useTranslation('assistant');
  return (action: AssistantAction) => ({
    label: t(`action.${action}`),
    disabled: isDisabled,
    onPress: () => startRequest(action),
  });
}

export function AssistantButtons({ assistant }: { assistant: Assistant }) {
  const getActionProps = useActionProps(assistant);
  return (
    <>
      <Button variant="tonal" icon="creation" {...getActionProps('draft')} />
      <ButtonRow>
        <Button variant="neutral" {...getActionProps('restructure')} />
        <Button variant="neutral" {...getActionProps('rephrase')} />
      </ButtonRow>
    </>
  );
}

/** For a scrolling row, where the likeliest action comes first. */
export function AssistantPills({
  assistant,
  editor,
}: {
  assistant: Assistant;
  editor: ReportEditor;
}) {
  const getActionProps = useActionProps(assistant);
  const hasSelection = useStore(editor.state, ({ selection }) => selection.end > selection.start);
  return (hasSelection ? ACTIONS_WITH_SELECTION : ASSISTANT_ACTIONS).map(action => (
    <Button key={action} variant="tonal" size="small" icon="creation" {...getActionProps(action)} />
  ));
}
