import { verifyFirm } from '../integrity/verifyFirm';
import { hasAuditHash, listFirmNames } from '../queries/integrity';
import type { AdminCommand } from './adminCommand';

export const verifyIntegrityCommand: AdminCommand = {
  usage: '[HEAD_HASH...]',
  description:
    'Checks audit chains, final reports and media. Each HEAD_HASH, from an earlier run, must still be in a chain.',

  async runCommand(dependencies, earlierHeadHashes) {
    const { pool, printLine } = dependencies;
    let violationCount = 0;

    for (const firm of await listFirmNames(pool)) {
      const { head, reportCount, fileCount, violations } = await verifyFirm(dependencies, firm.id);
      printLine(`Firm ${JSON.stringify(firm.name)} (${firm.id})`);
      printLine(`  Events: ${head.eventIndex}, final reports: ${reportCount}, files: ${fileCount}`);
      printLine(`  Head hash: ${head.hash}`);
      violations.forEach(violation => printLine(`  ALTERED ${violation}`));
      violationCount += violations.length;
    }

    for (const hash of earlierHeadHashes) {
      if (!(await hasAuditHash(pool, hash.toLowerCase()))) {
        printLine(`ALTERED chain: no event has the hash ${hash}`);
        violationCount += 1;
      }
    }

    printLine(violationCount === 0 ? 'OK: no alteration found' : `FAILED: ${violationCount} found`);
    return violationCount === 0 ? 0 : 1;
  },
};
