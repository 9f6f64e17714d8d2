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
import type { StoreApi } from 'zustand/vanilla';
import { fetchAccount } from '../../api/accountApi';
import type { ApiClient } from '../../api/apiClient';
import { logIn, resetPassword, signUp } from '../../api/authApi';
import { createFirm, joinFirm } from '../../api/firmsApi';
import { createHttpClient, type HttpClient } from '../../api/httpClient';
import { passesQuickCheck } from '../../database/salvage';
import type { Platform } from '../../platform';
import { getFailureCode } from '../failureCode';
import { rebuildLocalStore, releaseOtherStores, type StoreRepair } from '../localStore';
import type { Preferences } from '../preferences';
import { clearTemporaryDirectory } from '../temporaryDirectory';
import { deleteCredentials, loadCredentials, type Credentials } from './credentials';
import { endExpiredSession } from './expiredSession';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { openSession } from './session';
import type { SessionState } from './sessionState';
import { checkExpiredSession, deleteAccount, forceSignOut, releaseStore, signOut } from './signOut';
import { createTransitionContext, getConnection, setSessionState } from './transitionContext';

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
  /** Deletes the store, apart from its unsynced work. */
  signOut(): Promise<void>;
  /** For a user who has no firm, whom the server deletes at once. */
  deleteAccount(password: string): Promise<void>;
  /** Deletes the synced data of an expired session whose access has ended since. Never rejects. */
  checkExpiredSession(): Promise<void>;
}

export function createSessionManager(platform: Platform, preferences: Preferences): SessionManager {
  const { crashReporter, deviceInfo, network, secureStorage } = platform;
  const context = createTransitionContext(platform);
  const { state, transitionLock } = context;

  function openConnection(credentials: Credentials & { tokens: Tokens }): ServerConnection {
    return createServerConnection(platform, credentials, (endedConnection, code) => {
      transitionLock
        .runExclusive(() => forceSignOut(context, endedConnection, code))
        .catch(crashReporter.recordError);
    });
  }

  async function enterSession(membership?: Membership): Promise<void> {
    const { api, getCredentials } = getConnection(context);
    const { serverUrl, email, memberId } = getCredentials();
    const account = memberId === null ? null : { serverUrl, email, memberId };
    await releaseOtherStores(platform, account).catch(crashReporter.recordError);
    if (!account) {
      setSessionState(context, { status: 'firm_required', email });
      return;
    }
    try {
      const session = await openSession(platform, preferences, api, account, membership);
      setSessionState(context, { status: 'ready', session });
    } catch (error) {
      if (getFailureCode(error) === 'device_storage_full') {
        throw error;
      }
      crashReporter.recordError(error);
      setSessionState(context, { status: 'store_damaged' });
    }
  }

  async function enterAccount(account: AccountResponse): Promise<void> {
    await getConnection(context).updateCredentials({ memberId: account.member?.id ?? null });
    await enterSession(account.member ? account : undefined);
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
      setSessionState(context, { status: 'signed_out', forcedSignOut: null });
    } else if (!credentials.tokens) {
      setSessionState(context, {
        status: 'signed_out',
        forcedSignOut: { code: 'unauthenticated', email: credentials.email },
      });
    } else {
      context.connection = openConnection({ ...credentials, tokens: credentials.tokens });
      await enterSession();
    }
  }

  async function start(): Promise<void> {
    const { status } = state.getState();
    if (status === 'starting' || status === 'start_failed') {
      await restoreSession().catch(error => {
        crashReporter.recordError(error);
        setSessionState(context, { status: 'start_failed' });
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
      context.connection = newConnection;
      await enterAccount(account);
    } catch (error) {
      // A member deactivated after a forced sign-out still has a closed store on this phone.
      if (isSameAccount && hasErrorCode(error, 'member_deactivated')) {
        await releaseStore(platform, previous, { deletesSyncedData: true });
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
    const { api } = getConnection(context);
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
    const { api, getCredentials } = getConnection(context);
    const account = await fetchAccount(api);
    if (state.getState().status === 'store_damaged') {
      // The failure may have been temporary.
      await enterAccount(account);
    }
    const currentState = state.getState();
    const session = currentState.status === 'ready' ? currentState.session : null;
    if (!account.member || (session && (await passesQuickCheck(session.store.database)))) {
      return null;
    }
    setSessionState(context, { status: 'store_damaged' });
    await session?.close();
    const owner = { ...getCredentials(), memberId: account.member.id };
    const repair = await rebuildLocalStore(platform, owner);
    await enterAccount(account);
    return repair;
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
    signOut: () => transitionLock.runExclusive(() => signOut(context)),
    deleteAccount: password => transitionLock.runExclusive(() => deleteAccount(context, password)),
    checkExpiredSession: () => checkExpiredSession(context).catch(crashReporter.recordError),
  };
}
