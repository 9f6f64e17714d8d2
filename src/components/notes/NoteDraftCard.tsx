import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow } from '../common';

export function NoteDraftCard({ caseId, text }: { caseId: string; text: string }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <Card padded={false} borderVariant="amber">
      <ListRow
        icon="note-edit-outline"
        colorVariant="amber"
        title={t('draft.title')}
        subtitle={t('draft.subtitle')}
        onPress={() => navigation.navigate('NoteEditor', { caseId })}
      >
        <AppText variant="secondary" numberOfLines={2}>
          {text.trim()}
        </AppText>
      </ListRow>
    </Card>
  );
}
