import type { SessionEndCode } from '../../api/apiClient';
import type { Session } from './session';

export interface ForcedSignOut {
  code: SessionEndCode;
  email: string;
}

export type SessionState =
  | { status: 'starting' }
  /** The keychain or the preferences are unreadable, or the disk is full. Nothing has been changed. */
  | { status: 'start_failed' }
  | { status: 'signed_out'; forcedSignOut: ForcedSignOut | null }
  | { status: 'firm_required'; email: string }
  | { status: 'store_damaged' }
  | { status: 'ready'; session: Session };

/** Whether a member is signed in, with a store that is open or damaged. */
export function hasLocalStore({ status }: SessionState): boolean {
  return status === 'ready' || status === 'store_damaged';
}
