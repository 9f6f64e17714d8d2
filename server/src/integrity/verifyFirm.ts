import { runReadTransaction } from '../database/transaction';
import type { AppDependencies } from '../dependencies';
import { listMediaRecords } from '../queries/integrity';
import { verifyChain } from './verifyChain';
import { verifyMedia } from './verifyMedia';
import { verifyReports } from './verifyReports';

/** Reads one snapshot of the database, so the server can keep running. */
export async function verifyFirm(
  { pool, mediaStorage }: Pick<AppDependencies, 'pool' | 'mediaStorage'>,
  firmId: string,
) {
  const { chain, reportViolations, mediaRecords } = await runReadTransaction(pool, async client => {
    const verifiedChain = await verifyChain(client, firmId);
    return {
      chain: verifiedChain,
      reportViolations: await verifyReports(client, firmId, verifiedChain.expected),
      mediaRecords: await listMediaRecords(client, firmId),
    };
  });
  // Hashing the files can outlast the timeout of an idle transaction.
  const mediaViolations = await verifyMedia(mediaStorage, firmId, mediaRecords, chain.expected);
  return {
    head: chain.head,
    reportCount: chain.expected.snapshotHashesByReportId.size,
    fileCount: chain.expected.uploadedMediaIds.size,
    violations: [...chain.violations, ...reportViolations, ...mediaViolations],
  };
}
