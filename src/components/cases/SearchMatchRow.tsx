import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { SearchMatch } from '../../database/caseSearch';
import { AppText, Icon } from '../common';
import { buildSearchExcerpt } from './searchExcerpt';

const SOURCE_ICONS: Record<SearchMatch['source'], IconName> = {
  address: 'map-marker-outline',
  party: 'account-outline',
  photo: 'image-outline',
  note: 'note-text-outline',
};

interface SearchMatchRowProps {
  match: SearchMatch;
  searchTerms: string[];
}

/** Shows why a case matched a search, when the rest of its card does not. */
export function SearchMatchRow({ match, searchTerms }: SearchMatchRowProps) {
  const { t } = useTranslation('cases');
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={SOURCE_ICONS[match.source]} size={18} tone="muted" />
      <AppText variant="secondary" tone="muted" numberOfLines={2} style={styles.excerpt}>
        {`${t(`matchSource.${match.source}`)} ·`}
        {buildSearchExcerpt(match, searchTerms).map(({ text, isMatch }, index) =>
          isMatch ? <AppText key={index} variant="label">{` ${text}`}</AppText> : ` ${text}`,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.control },
  excerpt: { flex: 1 },
});
