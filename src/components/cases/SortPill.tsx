import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/appearance';
import { CASE_SORTS, type CaseSort } from '../../database/caseList';
import { FilterPill, OptionSheet } from '../common';

const SORT_ICONS: Record<CaseSort, IconName> = {
  dueDate: 'calendar-clock-outline',
  newest: 'sort-calendar-descending',
  oldest: 'sort-calendar-ascending',
  updated: 'history',
};

interface SortPillProps {
  value: CaseSort;
  onChange: (sort: CaseSort) => void;
}

export function SortPill({ value, onChange }: SortPillProps) {
  const { t } = useTranslation('cases');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = CASE_SORTS.map(sort => ({
    value: sort,
    title: t(`sort.${sort}.title`),
    description: t(`sort.${sort}.description`),
    icon: SORT_ICONS[sort],
  }));
  return (
    <>
      <FilterPill
        icon="sort"
        label={t(`sort.${value}.title`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('sort.title')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
