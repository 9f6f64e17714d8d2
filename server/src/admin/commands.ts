import type { AdminCommand } from './adminCommand';
import { verifyIntegrityCommand } from './verifyIntegrity';

export const ADMIN_COMMANDS = new Map<string, AdminCommand>([
  ['verify-integrity', verifyIntegrityCommand],
]);
