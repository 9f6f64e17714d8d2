import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { CaseSectionName } from '../../types/navigation';
import { SectionTabs } from '../common';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { CaseHeader } from './CaseHeader';
import { CASE_SECTION_NAMES, CASE_SECTIONS } from './caseSections';
import type { CaseContents, CaseSectionItem } from './caseSectionTypes';

const TABS_INDEX = 1;
const STICKY_INDICES = [TABS_INDEX];

interface CaseSectionListProps {
  contents: CaseContents;
  sectionName: CaseSectionName;
  onSelectSection: (sectionName: CaseSectionName) => void;
}

function scrollToTabs(list: FlashListRef<CaseSectionItem> | null) {
  list?.scrollToOffset({ offset: list.getLayout(TABS_INDEX)?.y ?? 0, animated: false });
}

/** The case's header, the sticky tabs and the selected section's items, as one list. */
export function CaseSectionList({ contents, sectionName, onSelectSection }: CaseSectionListProps) {
  const { t } = useTranslation('caseDetail');
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<CaseSectionItem>>(null);
  const [areTabsSticky, setAreTabsSticky] = useState(false);
  const [isScrollRequested, setIsScrollRequested] = useState(false);

  function openReports() {
    onSelectSection('reports');
    setIsScrollRequested(true);
  }

  // A section starts at its first item, not at the previous section's scroll offset.
  const resetSectionScroll = useEffectEvent(() => {
    if (areTabsSticky) {
      scrollToTabs(listRef.current);
    }
  });
  useEffect(() => resetSectionScroll(), [sectionName]);

  // The list can scroll only as far as its content, so this waits for the reports to render.
  useEffect(() => {
    if (isScrollRequested && sectionName === 'reports') {
      scrollToTabs(listRef.current);
      setIsScrollRequested(false);
    }
  }, [isScrollRequested, sectionName]);

  const header = <CaseHeader contents={contents} onOpenReports={openReports} />;
  const tabs = (
    <SectionTabs
      tabs={CASE_SECTION_NAMES.map(name => ({ value: name, label: t(`sections.${name}`) }))}
      value={sectionName}
      onChange={onSelectSection}
    />
  );
  const items: CaseSectionItem[] = [
    { key: 'caseHeader', itemType: 'caseHeader', element: header },
    { key: 'sectionTabs', itemType: 'sectionTabs', element: tabs },
    ...CASE_SECTIONS[sectionName].buildItems(contents),
  ];

  function renderItem({ item, index, target }: ListRenderItemInfo<CaseSectionItem>) {
    if (index === TABS_INDEX) {
      // The sticky tabs are a second copy, and screen readers must find only one.
      return <View aria-hidden={areTabsSticky && target === 'Cell'}>{item.element}</View>;
    }
    return <View style={index < TABS_INDEX ? styles.header : styles.item}>{item.element}</View>;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.itemType}
      stickyHeaderIndices={STICKY_INDICES}
      onChangeStickyIndex={index => setAreTabsSticky(index === TABS_INDEX)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
