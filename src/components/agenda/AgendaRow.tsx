import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CASE_TYPE_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { CaseAssignee } from '../cases/CaseAssignee';
import { StatusChip } from '../cases/StatusChip';
import { useOpenCase } from '../cases/useOpenCase';
import { AppText, CARD_PADDING, IconTile, ListGroupCell, RowText, Touchable } from '../common';
import type { EntryItem } from './agendaItems';
import { EntryDetails } from './EntryDetails';

export function AgendaRow({ entry, isFirst, isLast, today }: EntryItem & { today: string }) {
  const { t } = useTranslation();
  const openCase = useOpenCase();
  const { summary } = entry;
  const { icon, colorVariant } = CASE_TYPE_APPEARANCE[summary.type];
  const isOverdue = summary.dueDate < today;

  return (
    <ListGroupCell
      isFirst={isFirst}
      isLast={isLast}
      borderVariant={isOverdue && isFirst && isLast ? 'red' : undefined}
      style={isFirst && styles.firstCell}
    >
      <Touchable onPress={() => openCase(summary)} style={styles.row}>
        <IconTile icon={icon} colorVariant={isOverdue ? 'red' : colorVariant} />
        <RowText title={summary.title}>
          <EntryDetails entry={entry} isOverdue={isOverdue} />
          <View style={styles.footer}>
            <StatusChip status={summary.status} />
            <AppText variant="secondary" tone="muted">
              {summary.reference ?? t('pendingReference')}
            </AppText>
            <View style={styles.assignee}>
              <CaseAssignee summary={summary} />
            </View>
          </View>
        </RowText>
      </Touchable>
    </ListGroupCell>
  );
}

const styles = StyleSheet.create({
  firstCell: { marginTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  assignee: { marginLeft: 'auto' },
});
