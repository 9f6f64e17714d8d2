import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

interface AddNoteButtonProps {
  caseId: string;
  variant?: 'primary' | 'tonal';
}

export function AddNoteButton({ caseId, variant }: AddNoteButtonProps) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="note-edit-outline"
      label={t('add')}
      onPress={() => navigation.navigate('NoteEditor', { caseId })}
    />
  );
}
