import { getReferenceYear } from '@jurat/domain/sync/serverValues';
import { getFirm } from '../queries/firms';
import { getLastReferenceNumber, setLastReferenceNumber } from '../queries/referenceCounters';
import {
  deleteUnrevokedSessions,
  listMediaIdsWithoutFile,
  revokeSessionsOfInactiveMembers,
  startRestoreEpoch,
} from '../queries/restores';
import { appendAuditEntry } from './auditChain';
import { runFirmTransaction } from './firmTransaction';
import { getIssuedReferenceBound } from './referenceMarkers';
import { relinkUploadedMedia, type StorageDependencies } from './uploadMarkers';

async function skipIssuedReferences(
  { pool, mediaStorage }: StorageDependencies,
  firmId: string,
  restoredAt: string,
): Promise<void> {
  const firm = await getFirm(pool, firmId);
  const currentYear = getReferenceYear(firm, restoredAt);
  for (let year = getReferenceYear(firm, firm.createdAt); year <= currentYear; year++) {
    const lastNumber = await getLastReferenceNumber(pool, firmId, year);
    const issuedBound = await getIssuedReferenceBound(mediaStorage, { firmId, year, lastNumber });
    await setLastReferenceNumber(pool, firmId, year, issuedBound);
  }
}

/** Prepares a database just loaded from a backup. No server may be running on it yet. */
export async function completeRestore(dependencies: StorageDependencies): Promise<void> {
  const { pool, getCurrentTime } = dependencies;
  const restoredAt = getCurrentTime().toISOString();
  await revokeSessionsOfInactiveMembers(pool, restoredAt);
  // The backup can hold the tokens of a phone that was revoked after it was made.
  await deleteUnrevokedSessions(pool);
  for (const firmId of await startRestoreEpoch(pool, restoredAt)) {
    await skipIssuedReferences(dependencies, firmId, restoredAt);
    await relinkUploadedMedia(dependencies, firmId, await listMediaIdsWithoutFile(pool, firmId));
    await runFirmTransaction(dependencies, firmId, transaction =>
      appendAuditEntry(transaction, null, { action: 'firm.restored' }),
    );
  }
}
