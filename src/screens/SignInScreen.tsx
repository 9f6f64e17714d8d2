import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerForm } from '../components/auth/ServerForm';
import { ServerLink } from '../components/auth/ServerLink';
import { SignInForm } from '../components/auth/SignInForm';
import { AppText, BrandMark, Button, ButtonRow, FormScreen, Sheet } from '../components/common';
import { SPACING } from '../constants/theme';
import { useExpiredSessionCheck } from '../hooks/useExpiredSessionCheck';
import { usePreference } from '../hooks/usePreference';
import type { AuthScreenProps } from '../types/navigation';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const serverUrl = usePreference('serverUrl');
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  useExpiredSessionCheck();

  return (
    <FormScreen>
      <View style={styles.brand}>
        <BrandMark />
        <AppText role="heading" variant="largeTitle" style={styles.appName}>
          {t('common:appName')}
        </AppText>
        <AppText variant="input" tone="muted">
          {t('tagline')}
        </AppText>
      </View>

      {serverUrl === null ? (
        <ServerForm submitLabel={t('common:actions.continue')} />
      ) : (
        <>
          <SignInForm onForgotPassword={email => navigation.navigate('ResetPassword', { email })} />
          <View style={styles.signUp}>
            <AppText variant="secondary" tone="muted" align="center">
              {t('newUser')}
            </AppText>
            <ButtonRow>
              <Button
                variant="tonal"
                label={t('intent.create')}
                onPress={() => navigation.navigate('SignUp', { intent: 'create' })}
              />
              <Button
                variant="tonal"
                label={t('intent.join')}
                onPress={() => navigation.navigate('SignUp', { intent: 'join' })}
              />
            </ButtonRow>
          </View>
          <ServerLink serverUrl={serverUrl} onPress={() => setIsServerSheetOpen(true)} />
        </>
      )}

      <Sheet
        visible={isServerSheetOpen}
        title={t('server.change')}
        onClose={() => setIsServerSheetOpen(false)}
      >
        <ServerForm
          submitLabel={t('common:actions.save')}
          onSaved={() => setIsServerSheetOpen(false)}
        />
      </Sheet>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: SPACING.xs, paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  appName: { marginTop: SPACING.lg },
  signUp: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg },
});
