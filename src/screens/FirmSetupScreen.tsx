import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeletionDialog } from '../components/account/DeletionDialog';
import { CreateFirmForm } from '../components/auth/CreateFirmForm';
import { JoinFirmForm } from '../components/auth/JoinFirmForm';
import { AppText, Button, FormScreen } from '../components/common';
import { SPACING } from '../constants/theme';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { FirmIntent } from '../types/navigation';

interface FirmSetupScreenProps {
  intent: FirmIntent;
  onChangeIntent: (intent: FirmIntent) => void;
}

/** Shown to a signed-in user who belongs to no firm yet. */
export function FirmSetupScreen({ intent, onChangeIntent }: FirmSetupScreenProps) {
  const { t } = useTranslation('auth');
  const { sessionManager } = useRuntime();
  const signOut = useAction(sessionManager.signOut);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const otherIntent = intent === 'create' ? 'join' : 'create';
  const header = (
    <View style={styles.header}>
      <AppText variant="label" tone="muted">
        {t('step', { step: 2 })}
      </AppText>
      <Button variant="text" size="small" label={t('signOut')} onPress={() => signOut.mutate()} />
    </View>
  );

  return (
    <FormScreen header={header}>
      {intent === 'create' ? <CreateFirmForm /> : <JoinFirmForm />}
      <Button
        variant="text"
        label={t(`switchIntent.${otherIntent}`)}
        onPress={() => onChangeIntent(otherIntent)}
      />
      <Button
        variant="dangerText"
        size="small"
        label={t('deleteAccount')}
        onPress={() => setIsConfirmingDeletion(true)}
        style={styles.deleteAccount}
      />
      {isConfirmingDeletion && (
        <DeletionDialog
          onSubmit={sessionManager.deleteAccount}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  deleteAccount: { alignSelf: 'center', marginTop: 'auto' },
});
