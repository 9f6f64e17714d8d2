import type { AdminCommand } from './adminCommand';
import { backupCommand, restoreCommand } from './backup';
import { resetCodeCommand } from './resetCode';
import { verifyIntegrityCommand } from './verifyIntegrity';

export const ADMIN_COMMANDS = new Map<string, AdminCommand>([
  ['backup', backupCommand],
  ['restore', restoreCommand],
  ['reset-code', resetCodeCommand],
  ['verify-integrity', verifyIntegrityCommand],
]);
