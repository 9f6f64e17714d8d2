import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CreateFirmForm } from '../components/auth/CreateFirmForm';
import { JoinFirmForm } from '../components/auth/JoinFirmForm';
import { NewAccountCard } from '../components/auth/NewAccountCard';
import { AppText, Button, FormScreen } from '../components/common';
import { SPACING } from '../constants/theme';
import type { FirmIntent } from '../types/navigation';

interface FirmSetupScreenProps {
  intent: FirmIntent;
  onChangeIntent: (intent: FirmIntent) => void;
}

/** Shown to a signed-in user who belongs to no firm yet. */
export function FirmSetupScreen({ intent, onChangeIntent }: FirmSetupScreenProps) {
  const { t } = useTranslation('auth');
  const otherIntent = intent === 'create' ? 'join' : 'create';

  return (
    <FormScreen>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" align="center">
          {t(`intent.${intent}`)}
        </AppText>
        <AppText variant="secondary" tone="muted" align="center">
          {t('step', { step: 2 })}
        </AppText>
      </View>
      {intent === 'create' ? <CreateFirmForm /> : <JoinFirmForm />}
      <Button
        variant="text"
        label={t(`switchIntent.${otherIntent}`)}
        onPress={() => onChangeIntent(otherIntent)}
      />
      <View style={styles.account}>
        <NewAccountCard />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  account: { flexGrow: 1, justifyContent: 'flex-end' },
});
