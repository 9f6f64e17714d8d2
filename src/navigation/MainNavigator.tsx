import { createStackNavigator } from '@react-navigation/stack';
import { CameraScreen } from '../screens/CameraScreen';
import { CaseDetailScreen } from '../screens/CaseDetailScreen';
import { CaseFormScreen } from '../screens/CaseFormScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SyncQueueScreen } from '../screens/SyncQueueScreen';
import type { MainStackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainStackParams>();

export function MainNavigator() {
  const { pushOptions, taskOptions } = useStackOptions();
  return (
    <Stack.Navigator screenOptions={pushOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="CaseDetail"
        component={CaseDetailScreen}
        getId={({ params }) => params.caseId}
      />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Group screenOptions={taskOptions}>
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="CaseForm" component={CaseFormScreen} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          getId={({ params }) => params.caseId}
        />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
