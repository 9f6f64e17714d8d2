import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CASE_TYPE_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import type { CaseSummary } from '../../database/caseSummaries';
import { AppText, Card, Icon, IconTile } from '../common';
import { CaseCardFooter } from './CaseCardFooter';

interface CaseCardProps {
  summary: CaseSummary;
  /** Makes the card a checkbox. Leave it undefined outside a selection. */
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Rendered between the title and the status. */
  children?: ReactNode;
}

export function CaseCard({ summary, selected, onPress, onLongPress, children }: CaseCardProps) {
  const { t } = useTranslation(['cases', 'common']);
  const isCheckbox = selected !== undefined;
  const reference = summary.reference ?? t('common:pendingReference');
  const { icon, colorVariant } = CASE_TYPE_APPEARANCE[summary.type];

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={selected}
      borderVariant={selected ? 'indigo' : undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <IconTile icon={icon} colorVariant={summary.withdrawnAt === null ? colorVariant : 'grey'} />
        <View style={styles.titles}>
          {summary.isNewlyAssigned && (
            <View style={styles.assignmentMark}>
              <Icon name="circle" size={8} tone="accent" />
              <AppText variant="chip" tone="accent">
                {t('card.newlyAssigned')}
              </AppText>
            </View>
          )}
          <AppText variant="subheading" numberOfLines={2}>
            {summary.title}
          </AppText>
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {summary.clientName ? `${reference} · ${summary.clientName}` : reference}
          </AppText>
        </View>
        {isCheckbox && (
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            tone={selected ? 'accent' : 'muted'}
          />
        )}
      </View>
      {children}
      <CaseCardFooter summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  assignmentMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
