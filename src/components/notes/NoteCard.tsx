import { canRetractRecord } from '@jurat/domain/cases/permissions';
import type { Note } from '@jurat/domain/model/note';
import { findById } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import type { QueueState } from '../../database/queuedItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { Avatar, Card, Chip, CollapsibleText, RowText } from '../common';
import { QueueStateChip } from '../sync/QueueStateChip';
import { NoteMenu } from './NoteMenu';

interface NoteCardProps {
  note: Note;
  queueState: QueueState | undefined;
  isReadOnly: boolean;
}

export function NoteCard({ note, queueState, isReadOnly }: NoteCardProps) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const { actor, members } = useFirmContext();
  const { formatDateTime } = useFormatters();
  const getMemberName = useMemberName();
  const isRetracted = note.retractedAt !== null;
  const canRetract = !isReadOnly && !isRetracted && canRetractRecord(actor, note);
  const hasChips = note.siteObservation || isRetracted || queueState !== undefined;
  const openQueue = () => navigation.navigate('SyncQueue', { caseId: note.caseId });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={findById(members, note.authorId)?.displayName ?? null} />
        <RowText title={getMemberName(note.authorId)} subtitle={formatDateTime(note.createdAt)} />
        {/* The key closes an open dialog if the list recycles this card for another note. */}
        {canRetract && <NoteMenu key={note.id} note={note} />}
      </View>
      <CollapsibleText
        text={note.text}
        lineCount={6}
        tone={isRetracted ? 'muted' : 'default'}
        style={isRetracted && styles.retractedText}
      />
      {hasChips && (
        <View style={styles.chips}>
          {isRetracted && <Chip icon="format-strikethrough-variant" label={t('retracted')} />}
          {note.siteObservation && (
            <Chip colorVariant="teal" icon="eye-outline" label={t('siteObservation')} />
          )}
          {queueState && (
            <QueueStateChip
              state={queueState}
              onPress={queueState === 'failed' ? openQueue : undefined}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  retractedText: { textDecorationLine: 'line-through' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
