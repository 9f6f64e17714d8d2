import { createStackNavigator } from '@react-navigation/stack';
import type { MainStackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainStackParams>();

export function MainNavigator() {
  const { pushOptions, taskOptions } = useStackOptions();
  return (
    <Stack.Navigator screenOptions={pushOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={taskOptions}>
        <></>
      </Stack.Group>
    </Stack.Navigator>
  );
}
