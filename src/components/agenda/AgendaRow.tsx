import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CASE_TYPE_APPEARANCE } from '../../constants/appearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { CaseAssignee } from '../cases/CaseAssignee';
import { StatusChip } from '../cases/StatusChip';
import { useOpenCase } from '../cases/useOpenCase';
import { AppText, CARD_PADDING, Divider, IconTile, RowText, Touchable } from '../common';
import type { EntryItem } from './agendaItems';
import { EntryDetails } from './EntryDetails';

/** Draws its own part of the day's card, so that a day of any length stays virtualised. */
export function AgendaRow({ entry, isFirst, isLast, today }: EntryItem & { today: string }) {
  const { t } = useTranslation();
  const openCase = useOpenCase();
  const { colors, variants } = useTheme();
  const { summary } = entry;
  const { icon, colorVariant } = CASE_TYPE_APPEARANCE[summary.type];
  const isOverdue = summary.dueDate < today;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: isOverdue && isFirst && isLast ? variants.red.foreground : colors.border,
  };

  return (
    <View style={[styles.frame, frameColors, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={CARD_PADDING} />}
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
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
