import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { FirmSetupScreen } from '../screens/FirmSetupScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import type { AuthStackParams, FirmIntent } from '../types/navigation';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator({ isFirmRequired }: { isFirmRequired: boolean }) {
  const { pushOptions } = useStackOptions();
  const [intent, setIntent] = useState<FirmIntent>('join');

  if (isFirmRequired) {
    return <FirmSetupScreen intent={intent} onChangeIntent={setIntent} />;
  }
  return (
    <Stack.Navigator screenOptions={pushOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="SignUp"
        component={SignUpScreen}
        listeners={({ route }) => ({ focus: () => setIntent(route.params.intent) })}
      />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
