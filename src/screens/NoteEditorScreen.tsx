import { MAX_LONG_TEXT_LENGTH } from '@jurat/domain/validation/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BottomBar,
  Button,
  DiscardDialog,
  FormScreen,
  FormTextField,
  ListGroup,
  ScrollScreen,
  SkeletonRows,
  StackHeader,
  SwitchRow,
} from '../components/common';
import { useNoteForm } from '../components/notes/useNoteForm';
import { showToast } from '../context/toast';
import { useCaseRows } from '../hooks/useCaseRows';
import { useNoteDraft } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../services/noteDrafts';
import type { MainScreenProps } from '../types/navigation';

interface NoteEditorProps extends MainScreenProps<'NoteEditor'> {
  storedDraft: NoteDraft | null;
}

function NoteEditor({ navigation, route, storedDraft }: NoteEditorProps) {
  const { t } = useTranslation('notes');
  const { caseId } = route.params;
  const cases = useCaseRows(caseId)?.cases;
  const isCaseRemoved = cases?.length === 0;
  const form = useNoteForm(caseId, storedDraft, () => {
    showToast({ type: 'success', message: t('editor.saved') });
    navigation.popTo('CaseDetail', { caseId, section: 'notes' });
  });
  const siteObservation = useController({ control: form.control, name: 'siteObservation' }).field;

  return (
    <FormScreen
      header={
        <StackHeader
          backVariant="close"
          title={t('editor.title')}
          subtitle={cases?.[0]?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        <BottomBar>
          {form.saveError && <Banner colorVariant="red" message={form.saveError} />}
          <Button label={t('editor.save')} loading={form.isSaving} onPress={form.submitForm} />
        </BottomBar>
      }
    >
      {isCaseRemoved && <Banner colorVariant="amber" message={t('editor.accessRemoved')} />}
      {form.draftError && !form.saveError && (
        <Banner colorVariant="amber" title={t('editor.draftFailed')} message={form.draftError} />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('editor.label')}
        placeholder={t('editor.placeholder')}
        hint={t(storedDraft && !form.draftError ? 'editor.draftHint' : 'editor.hint')}
        characterLimit={MAX_LONG_TEXT_LENGTH}
        multiline
        autoFocus
        style={styles.input}
      />
      <ListGroup>
        <SwitchRow
          icon="eye-outline"
          colorVariant="teal"
          title={t('siteObservation')}
          subtitle={t('editor.siteObservationHint')}
          value={siteObservation.value}
          onChange={siteObservation.onChange}
        />
      </ListGroup>
      <DiscardDialog {...form.discardDialogProps} />
    </FormScreen>
  );
}

export function NoteEditorScreen({ navigation, route }: MainScreenProps<'NoteEditor'>) {
  const { t } = useTranslation('notes');
  const draft = useNoteDraft(route.params.caseId);

  if (draft === undefined) {
    const header = (
      <StackHeader backVariant="close" title={t('editor.title')} onBack={navigation.goBack} />
    );
    return (
      <ScrollScreen header={header}>
        <SkeletonRows rowCount={2} />
      </ScrollScreen>
    );
  }
  return <NoteEditor navigation={navigation} route={route} storedDraft={draft} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 224, maxHeight: 320 },
});
