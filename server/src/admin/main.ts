import { readConfiguration } from '../configuration';
import { createPool } from '../database/pool';
import { createLogger } from '../logger';
import { createMediaStorage } from '../storage/storageSettings';
import { ADMIN_COMMANDS } from './commands';

/** Distinct from 1, with which a command reports its own negative result. */
const EXECUTION_ERROR_EXIT_CODE = 2;

function formatHelp(): string {
  const commandLines = [...ADMIN_COMMANDS].map(
    ([name, { usage, description }]) => `  ${name} ${usage}\n      ${description}`,
  );
  return [
    'Usage: node server/dist/admin.js COMMAND',
    'From source: npm run admin -- COMMAND',
    '',
    ...commandLines,
  ].join('\n');
}

async function main([commandName = '', ...commandArguments]: string[]): Promise<void> {
  const command = ADMIN_COMMANDS.get(commandName);
  if (!command) {
    console.error(formatHelp());
    process.exitCode = EXECUTION_ERROR_EXIT_CODE;
    return;
  }
  const configuration = readConfiguration(process.env);
  const mediaStorage = createMediaStorage(configuration);
  const pool = createPool(configuration.DATABASE_URL, createLogger('warn'));
  try {
    process.exitCode = await command.runCommand(
      {
        pool,
        databaseUrl: configuration.DATABASE_URL,
        mediaStorage,
        getCurrentTime: () => new Date(),
        printLine: console.log,
      },
      commandArguments,
    );
  } finally {
    await pool.end();
  }
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(`The command failed: ${error.message || error.code}`);
  process.exitCode = EXECUTION_ERROR_EXIT_CODE;
});
