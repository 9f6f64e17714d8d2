import type { SessionEndCode } from '../../api/apiClient';
import type { Session } from './session';

export interface ForcedSignOut {
  code: SessionEndCode;
  email: string;
}

export type SessionState =
  | { status: 'starting' }
  /** The keychain or the preferences could not be read. Nothing has been changed. */
  | { status: 'start_failed' }
  | { status: 'signed_out'; forcedSignOut: ForcedSignOut | null }
  | { status: 'firm_required'; email: string }
  | { status: 'store_damaged' }
  | { status: 'ready'; session: Session };
