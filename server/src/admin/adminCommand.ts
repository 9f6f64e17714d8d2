import type { ServiceDependencies } from '../dependencies';
import type { MediaStorage } from '../storage/mediaStorage';

interface AdminDependencies extends ServiceDependencies {
  databaseUrl: string;
  mediaStorage: MediaStorage;
  printLine(line: string): void;
}

export interface AdminCommand {
  /** The arguments, as the help text shows them. */
  usage: string;
  description: string;
  /** Resolves to the process's exit code. */
  runCommand(dependencies: AdminDependencies, commandArguments: string[]): Promise<number>;
}
