import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ActivityScope } from './activity';

export type FirmIntent = 'create' | 'join';

export type AuthStackParams = {
  SignIn: undefined;
  SignUp: { intent: FirmIntent };
  ResetPassword: { email: string };
};

export type TabParams = {
  Cases: { assigneeId?: string } | undefined;
  Agenda: { assigneeId: string } | undefined;
  Activity: undefined;
  Settings: undefined;
};

export type CaseSectionName = 'photos' | 'documents' | 'notes' | 'reports' | 'history';

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CaseForm: { caseId?: string };
  CaseDetail: { caseId: string; section?: CaseSectionName };
  NoteEditor: { caseId: string };
  /** With `returnsPhoto`, the first saved photo closes the camera and goes to `InventoryItemForm`. */
  Camera: { caseId: string; returnsPhoto?: boolean };
  PhotoViewer: { caseId: string; photoId: string };
  Parties: { caseId: string };
  Visits: { caseId: string; selectedVisitId?: string };
  Inventory: { caseId: string };
  InventoryItemForm: { caseId: string; itemId?: string; capturedPhotoId?: string };
  ReportEditor: { caseId: string };
  ReportView: { caseId: string; reportId: string; offersReview?: boolean };
  ReportChanges: { caseId: string; reportId: string };
  ReportConflict: { caseId: string; reportId: string };
  SyncQueue: { caseId?: string };
  ActivityList: { scope: ActivityScope };
  Reminders: undefined;
  Team: undefined;
  FirmDetails: undefined;
  Account: undefined;
  Security: undefined;
  ChangePassword: undefined;
  DeletionRequest: undefined;
  Backup: undefined;
  Recover: undefined;
  AuditTrail: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = StackScreenProps<
  AuthStackParams,
  Name
>;

export type MainScreenProps<Name extends keyof MainStackParams> = StackScreenProps<
  MainStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParams {}
  }
}
