import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CaseContents } from '../caseDetail/caseSectionTypes';
import { Button } from '../common';

export function AddNoteButton({ caseRow }: CaseContents) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <Button
      icon="note-edit-outline"
      label={t('add')}
      onPress={() => navigation.navigate('NoteEditor', { caseId: caseRow.id })}
    />
  );
}
