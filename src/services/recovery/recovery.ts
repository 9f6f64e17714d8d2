import { createStore, type StoreApi } from 'zustand/vanilla';
import { countQueuedItems } from '../../database/queuedItems';
import type { Platform } from '../../platform';
import { recordUnexpectedError } from '../failureCode';
import type { StoreRepair } from '../localStore';
import type { Session } from '../session/session';
import type { SessionManager } from '../session/sessionManager';
import { hasLocalStore } from '../session/sessionState';
import { assertSyncSucceeded } from '../sync/requireSync';

interface RecoveryState {
  status: 'idle' | 'checking' | 'downloading' | 'succeeded' | 'failed';
  /** `null` unless the database had to be replaced. A retry keeps it. */
  repair: StoreRepair | null;
  receivedCaseCount: number;
  queuedItemCount: number;
  error: unknown;
}

export interface Recovery {
  state: StoreApi<RecoveryState>;
  /** Replaces a damaged store, then downloads everything. Never rejects: a failure is in `state`. */
  runRecovery(): Promise<void>;
  dismissOutcome(): void;
}

/** It belongs to the runtime, because replacing the store also replaces the session. */
export function createRecovery(platform: Platform, sessionManager: SessionManager): Recovery {
  const state = createStore<RecoveryState>(() => ({
    status: 'idle',
    repair: null,
    receivedCaseCount: 0,
    queuedItemCount: 0,
    error: null,
  }));
  const dismissOutcome = () => state.setState(state.getInitialState());

  async function repairStore(): Promise<Session> {
    const repair = await sessionManager.replaceDamagedStore();
    if (repair) {
      state.setState({ repair });
    }
    const sessionState = sessionManager.state.getState();
    if (sessionState.status !== 'ready') {
      throw new Error(`Session status is ${sessionState.status} after replaceDamagedStore`);
    }
    return sessionState.session;
  }

  async function pullAllRows({ syncEngine }: Session): Promise<void> {
    const unsubscribe = syncEngine.status.subscribe(({ receivedCaseCount }) =>
      state.setState({ receivedCaseCount }),
    );
    await syncEngine.runFullSync().finally(unsubscribe);
    assertSyncSucceeded(syncEngine);
  }

  async function runRecovery(): Promise<void> {
    const { status } = state.getState();
    if (status === 'checking' || status === 'downloading') {
      return;
    }
    state.setState({ status: 'checking', receivedCaseCount: 0, error: null });
    try {
      const session = await repairStore();
      state.setState({ status: 'downloading' });
      await pullAllRows(session);
      const { pendingCount, failedCount } = await countQueuedItems(session.store.database);
      state.setState({ status: 'succeeded', queuedItemCount: pendingCount + failedCount });
    } catch (error) {
      recordUnexpectedError(platform.crashReporter, error);
      if (hasLocalStore(sessionManager.state.getState())) {
        state.setState({ status: 'failed', error });
      }
    }
  }

  // After a forced sign-out, the sign-in screen explains what happened.
  sessionManager.state.subscribe(sessionState => {
    if (!hasLocalStore(sessionState)) {
      dismissOutcome();
    }
  });

  return { state, runRecovery, dismissOutcome };
}
