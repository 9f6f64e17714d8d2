import { requestDeletion } from '../../api/accountApi';
import type { SessionEndCode } from '../../api/apiClient';
import { logOut } from '../../api/authApi';
import type { Platform } from '../../platform';
import { releaseLocalStore, type ReleaseOptions } from '../localStore';
import { clearTemporaryDirectory } from '../temporaryDirectory';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { fetchSessionEndCode } from './expiredSession';
import type { ServerConnection } from './serverConnection';
import type { ForcedSignOut } from './sessionState';
import { getConnection, setSessionState, type TransitionContext } from './transitionContext';

async function leaveSession(
  context: TransitionContext,
  forcedSignOut: ForcedSignOut | null,
): Promise<void> {
  const { crashReporter, files, notifications } = context.platform;
  const previousState = context.state.getState();
  context.connection = null;
  setSessionState(context, { status: 'signed_out', forcedSignOut });
  if (previousState.status === 'ready') {
    await previousState.session.close();
  }
  await clearTemporaryDirectory(files).catch(crashReporter.recordError);
  await notifications.cancelAllNotifications().catch(crashReporter.recordError);
}

/** Resolves `false` if the deletion failed. */
export async function releaseStore(
  platform: Platform,
  { serverUrl, memberId }: Credentials,
  options: ReleaseOptions,
): Promise<boolean> {
  try {
    if (memberId !== null) {
      await releaseLocalStore(platform, { serverUrl, memberId }, options);
    }
    return true;
  } catch (error) {
    platform.crashReporter.recordError(error);
    return false;
  }
}

async function endSession(
  context: TransitionContext,
  credentials: Credentials,
  code: SessionEndCode,
): Promise<void> {
  const { platform } = context;
  const isExpired = code === 'unauthenticated';
  const isAccountDeleted = code === 'account_deleted';
  await leaveSession(context, { code, email: isAccountDeleted ? '' : credentials.email });
  // The tokens go last: if the app is killed before that, the next contact repeats the deletion.
  const releaseOptions = { deletesSyncedData: true, deletesIdentity: isAccountDeleted };
  const isStoreReleased = !isExpired && (await releaseStore(platform, credentials, releaseOptions));
  if (isAccountDeleted && isStoreReleased) {
    await deleteCredentials(platform.secureStorage);
  } else {
    await saveCredentials(platform.secureStorage, {
      ...credentials,
      tokens: null,
      expiredAccessToken: credentials.tokens?.accessToken ?? credentials.expiredAccessToken,
    });
  }
}

export async function forceSignOut(
  context: TransitionContext,
  endedConnection: ServerConnection,
  code: SessionEndCode,
): Promise<void> {
  if (endedConnection !== context.connection) {
    return;
  }
  endedConnection.close();
  await endSession(context, endedConnection.getCredentials(), code);
}

/** Takes `transitionLock` itself, after its request, so that a slow server delays no sign-in. */
export async function checkExpiredSession(context: TransitionContext): Promise<void> {
  const { network, secureStorage } = context.platform;
  const credentials = await loadCredentials(secureStorage);
  if (!credentials?.expiredAccessToken) {
    return;
  }
  const code = await fetchSessionEndCode(network, credentials);
  await context.transitionLock.runExclusive(async () => {
    if (code && code !== 'unauthenticated' && !context.connection) {
      await endSession(context, credentials, code);
    }
  });
}

export async function signOut(context: TransitionContext): Promise<void> {
  const { platform } = context;
  const endedConnection = getConnection(context);
  // A store that cannot be opened is kept whole, because it may hold unsynced work.
  const deletesSyncedData = context.state.getState().status === 'ready';
  endedConnection.close();
  await deleteCredentials(platform.secureStorage);
  await leaveSession(context, null);
  await releaseStore(platform, endedConnection.getCredentials(), { deletesSyncedData });
  // Offline, the server's session is left to expire; this phone no longer has its tokens.
  await logOut(endedConnection.api).catch(() => undefined);
}

export async function deleteAccount(context: TransitionContext, password: string): Promise<void> {
  const connection = getConnection(context);
  await requestDeletion(connection.api, password);
  await forceSignOut(context, connection, 'account_deleted');
}
