import type { RowSet } from '@jurat/domain/model/rowSet';
import { selectReportableRows } from '@jurat/domain/reports/reportableRows';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useMemberName';
import {
  AppText,
  CARD_PADDING,
  ListGroup,
  ListRow,
  SectionLabel,
  Sheet,
  SHEET_ROW_HEIGHT,
  SheetList,
  Touchable,
} from '../../common';

interface InsertSheetProps {
  rows: RowSet;
  onInsertNote: (text: string) => void;
  onInsertTemplate: () => void;
  onClose: () => void;
}

export function InsertSheet({ rows, onInsertNote, onInsertTemplate, onClose }: InsertSheetProps) {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const getMemberName = useMemberName();
  const { notes } = selectReportableRows(rows);

  function closeAndInsert(insertText: () => void): void {
    onClose();
    insertText();
  }

  return (
    <Sheet visible scrollable={false} title={t('editor.insert')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="text-box-outline"
          title={t('insert.template')}
          subtitle={t('insert.templateDescription')}
          showChevron={false}
          onPress={() => closeAndInsert(onInsertTemplate)}
        />
      </ListGroup>
      <SectionLabel label={t('insert.notes')} count={notes.length} />
      {notes.length === 0 ? (
        <AppText tone="muted">{t('insert.noNotes')}</AppText>
      ) : (
        <SheetList
          data={notes}
          renderItem={({ item: { text, authorId, createdAt } }) => (
            <Touchable onPress={() => closeAndInsert(() => onInsertNote(text))} style={styles.note}>
              <AppText numberOfLines={2}>{text}</AppText>
              <AppText variant="secondary" tone="muted">
                {t('byline', { name: getMemberName(authorId), time: formatDateTime(createdAt) })}
              </AppText>
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: {
    justifyContent: 'center',
    minHeight: SHEET_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
});
