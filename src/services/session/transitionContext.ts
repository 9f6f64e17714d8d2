import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform';
import type { ServerConnection } from './serverConnection';
import type { SessionState } from './sessionState';

/** What the transitions into a session and out of it share. */
export interface TransitionContext {
  platform: Platform;
  state: StoreApi<SessionState>;
  transitionLock: Mutex;
  /** `null` while signed out. */
  connection: ServerConnection | null;
}

export function createTransitionContext(platform: Platform): TransitionContext {
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  return { platform, state, transitionLock: new Mutex(), connection: null };
}

export function setSessionState({ state }: TransitionContext, nextState: SessionState): void {
  state.setState(nextState, true);
}

export function getConnection({ connection, state }: TransitionContext): ServerConnection {
  if (!connection) {
    throw new Error(`No server connection in session status ${state.getState().status}`);
  }
  return connection;
}
