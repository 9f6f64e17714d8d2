import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../common';

/** A link under an address field, which fills it with the case's address. */
export function CaseAddressButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('fieldRecords');
  return (
    <Button
      variant="text"
      size="small"
      icon="map-marker-outline"
      label={t('parties.useCaseAddress')}
      style={styles.link}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its line.
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
