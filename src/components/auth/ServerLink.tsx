import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText, Icon, Touchable } from '../common';

export function ServerLink({ serverUrl, onPress }: { serverUrl: string; onPress: () => void }) {
  const { t } = useTranslation('auth');
  const [scheme, address] = serverUrl.split('://');
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon
        name={scheme === 'https' ? 'lock-outline' : 'lock-open-variant-outline'}
        size={16}
        tone="muted"
      />
      <AppText variant="secondary" tone="muted" style={styles.text}>
        {`${address} · `}
        <AppText variant="label" tone="accent">
          {t('server.change')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
