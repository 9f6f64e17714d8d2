import type {
  AccountResponse,
  CreateFirmRequest,
  JoinFirmRequest,
  LoginRequest,
  Membership,
  ResetPasswordRequest,
  SignUpRequest,
  Tokens,
} from '@jurat/domain/api/account';
import { hasErrorCode } from '@jurat/domain/errors';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fetchAccount, requestDeletion } from '../../api/accountApi';
import type { ApiClient, SessionEndCode } from '../../api/apiClient';
import { logIn, logOut, resetPassword, signUp } from '../../api/authApi';
import { createFirm, joinFirm } from '../../api/firmsApi';
import { createHttpClient, type HttpClient } from '../../api/httpClient';
import { passesQuickCheck } from '../../database/salvage';
import type { Platform } from '../../platform';
import { rebuildLocalStore, releaseLocalStore, type StoreRepair } from '../localStore';
import type { Preferences } from '../preferences';
import { clearTemporaryDirectory } from '../temporaryDirectory';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { endExpiredSession, fetchSessionEndCode } from './expiredSession';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { openSession } from './session';
import type { SessionState } from './sessionState';

/** Moves the app between the states of `SessionState`, one transition at a time. */
export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Restores the stored session without the network. Does nothing once it has succeeded. */
  start(): Promise<void>;
  signIn(request: LoginRequest): Promise<void>;
  signUp(request: SignUpRequest): Promise<void>;
  /** Sets a new password with a reset code, and signs in. */
  resetPassword(request: ResetPasswordRequest): Promise<void>;
  createFirm(request: CreateFirmRequest): Promise<void>;
  joinFirm(request: JoinFirmRequest): Promise<void>;
  /** Rebuilds a store that cannot be opened or is corrupt. Resolves `null` for an intact one. */
  replaceDamagedStore(): Promise<StoreRepair | null>;
  /** Deletes the store only if it holds no unsynced work. */
  signOut(): Promise<void>;
  /** For a user who has no firm, whom the server deletes at once. */
  deleteAccount(password: string): Promise<void>;
  /** Deletes the synced data of an expired session whose access has ended since. Never rejects. */
  checkExpiredSession(): Promise<void>;
}

export function createSessionManager(platform: Platform, preferences: Preferences): SessionManager {
  const { crashReporter, deviceInfo, network, secureStorage } = platform;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const transitionLock = new Mutex();
  let connection: ServerConnection | null = null;

  function setState(nextState: SessionState): void {
    state.setState(nextState, true);
  }

  function getConnection(): ServerConnection {
    if (!connection) {
      throw new Error(`No server connection in session status ${state.getState().status}`);
    }
    return connection;
  }

  function openConnection(credentials: Credentials & { tokens: Tokens }): ServerConnection {
    return createServerConnection(platform, credentials, (endedConnection, code) => {
      transitionLock
        .runExclusive(() => forceSignOut(endedConnection, code))
        .catch(crashReporter.recordError);
    });
  }

  async function enterSession(membership?: Membership): Promise<void> {
    const { api, getCredentials } = getConnection();
    const { serverUrl, email, memberId } = getCredentials();
    if (memberId === null) {
      setState({ status: 'firm_required', email });
      return;
    }
    try {
      const account = { serverUrl, email, memberId };
      const session = await openSession(platform, preferences, api, account, membership);
      setState({ status: 'ready', session });
    } catch (error) {
      crashReporter.recordError(error);
      setState({ status: 'store_damaged' });
    }
  }

  async function enterAccount(account: AccountResponse): Promise<void> {
    await getConnection().updateCredentials({ memberId: account.member?.id ?? null });
    await enterSession(account.member ? account : undefined);
  }

  async function leaveSession(nextState: SessionState): Promise<void> {
    const previousState = state.getState();
    connection = null;
    setState(nextState);
    if (previousState.status === 'ready') {
      await previousState.session.close();
    }
    await clearTemporaryDirectory(platform.files).catch(crashReporter.recordError);
    await platform.notifications.cancelAllNotifications().catch(crashReporter.recordError);
  }

  async function releaseStore(
    { serverUrl, memberId }: Credentials,
    options: { deletesSyncedData: boolean },
  ) {
    if (memberId !== null) {
      await releaseLocalStore(platform, { serverUrl, memberId }, options).catch(
        crashReporter.recordError,
      );
    }
  }

  async function forceSignOut(
    endedConnection: ServerConnection,
    code: SessionEndCode,
  ): Promise<void> {
    if (endedConnection !== connection) {
      return;
    }
    endedConnection.close();
    await endSession(endedConnection.getCredentials(), code);
  }

  async function endSession(credentials: Credentials, code: SessionEndCode): Promise<void> {
    const isExpired = code === 'unauthenticated';
    const email = code === 'account_deleted' ? '' : credentials.email;
    await leaveSession({ status: 'signed_out', forcedSignOut: { code, email } });
    // The tokens go last: if the app is killed before that, the next contact repeats the deletion.
    if (!isExpired) {
      await releaseStore(credentials, { deletesSyncedData: true });
    }
    if (code === 'account_deleted') {
      await deleteCredentials(secureStorage);
    } else {
      const expiredAccessToken = isExpired ? credentials.tokens?.accessToken : undefined;
      await saveCredentials(secureStorage, { ...credentials, tokens: null, expiredAccessToken });
    }
  }

  async function checkExpiredSession(): Promise<void> {
    const credentials = await loadCredentials(secureStorage);
    if (!credentials?.expiredAccessToken) {
      return;
    }
    // Sent outside the lock, so that a slow server does not delay a sign-in.
    const code = await fetchSessionEndCode(network, credentials);
    await transitionLock.runExclusive(async () => {
      if (code && code !== 'unauthenticated' && !connection) {
        await endSession(credentials, code);
      }
    });
  }

  async function restoreSession(): Promise<void> {
    await clearTemporaryDirectory(platform.files).catch(crashReporter.recordError);
    await preferences.loadValues();
    if (!preferences.values.getState().isInstalled) {
      await deleteCredentials(secureStorage);
      await preferences.updateValues({ isInstalled: true });
    }
    const credentials = await loadCredentials(secureStorage);
    if (!credentials) {
      setState({ status: 'signed_out', forcedSignOut: null });
    } else if (!credentials.tokens) {
      setState({
        status: 'signed_out',
        forcedSignOut: { code: 'unauthenticated', email: credentials.email },
      });
    } else {
      connection = openConnection({ ...credentials, tokens: credentials.tokens });
      await enterSession();
    }
  }

  async function start(): Promise<void> {
    const { status } = state.getState();
    if (status === 'starting' || status === 'start_failed') {
      await restoreSession().catch(error => {
        crashReporter.recordError(error);
        setState({ status: 'start_failed' });
      });
    }
  }

  async function authenticateUser<Request extends LoginRequest>(
    requestTokens: (client: HttpClient, request: Request) => Promise<Tokens>,
    request: Request,
  ): Promise<void> {
    const { serverUrl } = preferences.values.getState();
    if (serverUrl === null) {
      throw new Error('Preference serverUrl is not set');
    }
    const { email } = request;
    const previous = await loadCredentials(secureStorage);
    const isSameAccount = previous?.serverUrl === serverUrl && previous.email === email;
    try {
      const client = createHttpClient(network, serverUrl);
      const tokens = await requestTokens(client, { ...request, deviceName: deviceInfo.deviceName });
      const newConnection = openConnection({ serverUrl, email, memberId: null, tokens });
      const account = await fetchAccount(newConnection.api);
      connection = newConnection;
      await enterAccount(account);
    } catch (error) {
      // A member deactivated after a forced sign-out still has a closed store on this phone.
      if (isSameAccount && hasErrorCode(error, 'member_deactivated')) {
        await releaseStore(previous, { deletesSyncedData: true });
      }
      throw error;
    }
    if (isSameAccount && previous.expiredAccessToken) {
      await endExpiredSession(network, previous);
    }
  }

  async function enterFirm(
    requestMembership: (api: ApiClient) => Promise<Membership>,
  ): Promise<void> {
    const { api } = getConnection();
    const account = await requestMembership(api).catch(error => {
      // An earlier attempt succeeded, but its response was lost.
      if (hasErrorCode(error, 'already_member')) {
        return fetchAccount(api);
      }
      throw error;
    });
    await enterAccount(account);
  }

  async function replaceDamagedStore(): Promise<StoreRepair | null> {
    const { api, getCredentials } = getConnection();
    const account = await fetchAccount(api);
    if (state.getState().status === 'store_damaged') {
      // The failure may have been temporary, such as a full disk.
      await enterAccount(account);
    }
    const currentState = state.getState();
    const session = currentState.status === 'ready' ? currentState.session : null;
    if (!account.member || (session && (await passesQuickCheck(session.store.database)))) {
      return null;
    }
    setState({ status: 'store_damaged' });
    await session?.close();
    const owner = { ...getCredentials(), memberId: account.member.id };
    const repair = await rebuildLocalStore(platform, owner);
    await enterAccount(account);
    return repair;
  }

  async function signOut(): Promise<void> {
    const endedConnection = getConnection();
    endedConnection.close();
    await deleteCredentials(secureStorage);
    await leaveSession({ status: 'signed_out', forcedSignOut: null });
    await releaseStore(endedConnection.getCredentials(), { deletesSyncedData: false });
    // Offline, the server's session is left to expire; this phone no longer has its tokens.
    await logOut(endedConnection.api).catch(() => undefined);
  }

  async function deleteAccount(password: string): Promise<void> {
    await requestDeletion(getConnection().api, password);
    await forceSignOut(getConnection(), 'account_deleted');
  }

  return {
    state,
    start: () => transitionLock.runExclusive(start),
    signIn: request => transitionLock.runExclusive(() => authenticateUser(logIn, request)),
    signUp: request => transitionLock.runExclusive(() => authenticateUser(signUp, request)),
    resetPassword: request =>
      transitionLock.runExclusive(() => authenticateUser(resetPassword, request)),
    createFirm: request =>
      transitionLock.runExclusive(() => enterFirm(api => createFirm(api, request))),
    joinFirm: request =>
      transitionLock.runExclusive(() => enterFirm(api => joinFirm(api, request))),
    replaceDamagedStore: () => transitionLock.runExclusive(replaceDamagedStore),
    signOut: () => transitionLock.runExclusive(signOut),
    deleteAccount: password => transitionLock.runExclusive(() => deleteAccount(password)),
    checkExpiredSession: () => checkExpiredSession().catch(crashReporter.recordError),
  };
}
