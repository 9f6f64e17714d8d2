import { createStackNavigator } from '@react-navigation/stack';
import { useFirmContext } from '../context/SessionContext';
import { AccountScreen } from '../screens/AccountScreen';
import { ActivityListScreen } from '../screens/ActivityListScreen';
import { AuditTrailScreen } from '../screens/AuditTrailScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { CaseDetailScreen } from '../screens/CaseDetailScreen';
import { CaseFormScreen } from '../screens/CaseFormScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeletionRequestScreen } from '../screens/DeletionRequestScreen';
import { FirmDetailsScreen } from '../screens/FirmDetailsScreen';
import { InventoryItemFormScreen } from '../screens/InventoryItemFormScreen';
import { InventoryScreen } from '../screens/InventoryScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { PartiesScreen } from '../screens/PartiesScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SecurityScreen } from '../screens/SecurityScreen';
import { RecoverScreen } from '../screens/RecoverScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { ReportChangesScreen } from '../screens/ReportChangesScreen';
import { ReportConflictScreen } from '../screens/ReportConflictScreen';
import { ReportEditorScreen } from '../screens/ReportEditorScreen';
import { ReportViewScreen } from '../screens/ReportViewScreen';
import { SyncQueueScreen } from '../screens/SyncQueueScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { VisitsScreen } from '../screens/VisitsScreen';
import type { MainStackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainStackParams>();

export function MainNavigator() {
  const { pushOptions, taskOptions } = useStackOptions();
  // A screen that is no longer registered closes at once, such as when its admin is demoted.
  const isAdmin = useFirmContext().actor.role === 'admin';
  return (
    <Stack.Navigator screenOptions={pushOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="CaseDetail"
        component={CaseDetailScreen}
        getId={({ params }) => params.caseId}
      />
      <Stack.Screen name="Parties" component={PartiesScreen} />
      <Stack.Screen name="Visits" component={VisitsScreen} />
      <Stack.Screen name="Inventory" component={InventoryScreen} />
      <Stack.Screen name="ReportView" component={ReportViewScreen} />
      <Stack.Screen name="ReportChanges" component={ReportChangesScreen} />
      <Stack.Screen name="ReportConflict" component={ReportConflictScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="ActivityList" component={ActivityListScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="DeletionRequest" component={DeletionRequestScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Recover" component={RecoverScreen} />
      {isAdmin && <Stack.Screen name="AuditTrail" component={AuditTrailScreen} />}
      {isAdmin && <Stack.Screen name="Team" component={TeamScreen} />}
      <Stack.Group screenOptions={taskOptions}>
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
        <Stack.Screen name="InventoryItemForm" component={InventoryItemFormScreen} />
        <Stack.Screen name="CaseForm" component={CaseFormScreen} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          getId={({ params }) => params.caseId}
        />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        {isAdmin && <Stack.Screen name="FirmDetails" component={FirmDetailsScreen} />}
      </Stack.Group>
    </Stack.Navigator>
  );
}
