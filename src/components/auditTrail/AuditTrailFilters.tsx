import { AUDIT_CATEGORIES, type AuditCategory } from '@jurat/domain/api/audit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import type { AuditTrailFilter } from '../../hooks/useAuditTrail';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import type { DateRange } from '../../types/dateRange';
import { Avatar, Button, DateRangePicker, FilterPill, OptionSheet, Sheet } from '../common';

const CATEGORY_ICONS: Record<AuditCategory, IconName> = {
  cases: 'briefcase-outline',
  notes: 'note-text-outline',
  media: 'image-multiple-outline',
  fieldRecords: 'map-marker-outline',
  reports: 'file-document-outline',
  assistant: 'creation',
  exports: 'export-variant',
  team: 'domain',
  accounts: 'key-outline',
};

interface AuditTrailFiltersProps {
  filter: AuditTrailFilter;
  onChange: (filter: AuditTrailFilter) => void;
}

/** Returns `null` for an unbounded range. */
function useDateRangeLabel({ fromDate, toDate }: DateRange): string | null {
  const { t } = useTranslation('dateRange');
  const { formatPattern } = useFormatters();
  const fromText = fromDate && formatPattern(fromDate, 'PP');
  const toText = toDate && formatPattern(toDate, 'PP');
  if (fromText && toText) {
    return fromText === toText ? fromText : `${fromText} – ${toText}`;
  }
  if (fromText) {
    return t('since', { date: fromText });
  }
  return toText && t('until', { date: toText });
}

export function AuditTrailFilters({ filter, onChange }: AuditTrailFiltersProps) {
  const { t } = useTranslation(['auditTrail', 'common']);
  const { members } = useFirmContext();
  const getMemberName = useMemberName();
  const dateRangeLabel = useDateRangeLabel(filter);
  const [openSheet, setOpenSheet] = useState<'member' | 'category' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { actorId, category } = filter;

  return (
    <View style={styles.container}>
      <FilterPill
        label={actorId ? getMemberName(actorId) : t('filter.member')}
        selected={actorId !== undefined}
        onPress={() => setOpenSheet('member')}
      />
      <FilterPill
        label={category ? t(`category.${category}`) : t('filter.category')}
        selected={category !== undefined}
        onPress={() => setOpenSheet('category')}
      />
      <FilterPill
        label={dateRangeLabel ?? t('filter.dates')}
        selected={dateRangeLabel !== null}
        onPress={() => setOpenSheet('dates')}
      />
      <OptionSheet
        visible={openSheet === 'member'}
        title={t('filter.member')}
        options={[
          { value: null, title: t('filter.everyone'), icon: 'account-group-outline' },
          ...members.map(({ id, displayName }) => ({
            value: id,
            title: getMemberName(id),
            leading: <Avatar name={displayName || null} />,
          })),
        ]}
        value={actorId ?? null}
        onSelect={value => onChange({ ...filter, actorId: value ?? undefined })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'category'}
        title={t('filter.category')}
        options={[
          { value: null, title: t('filter.allEvents'), icon: 'format-list-bulleted' },
          ...AUDIT_CATEGORIES.map(value => ({
            value,
            title: t(`category.${value}`),
            icon: CATEGORY_ICONS[value],
          })),
        ]}
        value={category ?? null}
        onSelect={value => onChange({ ...filter, category: value ?? undefined })}
        onClose={closeSheet}
      />
      <Sheet
        visible={openSheet === 'dates'}
        title={t('filter.dates')}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <DateRangePicker value={filter} onChange={range => onChange({ ...filter, ...range })} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The pills wrap, so that an active filter is never off screen.
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
