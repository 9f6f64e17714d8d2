import { once } from 'node:events';
import { createApp } from './app';
import { readConfiguration } from './configuration';
import { startMaintenance } from './maintenance';
import { createDependencies } from './startup';
import { startHttpServer, stopHttpServer } from './transport/httpServer';
import { readTransport } from './transport/transportSettings';

/** Shorter than the 30 s after which process supervisors commonly send SIGKILL. */
const SHUTDOWN_GRACE_PERIOD_MS = 25_000;

function describeError({ message, code, cause }: NodeJS.ErrnoException): string {
  return cause instanceof Error ? `${message} (${describeError(cause)})` : `${message || code}`;
}

async function runServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const transport = readTransport(configuration);
  const dependencies = await createDependencies(configuration);
  const { logger, pool } = dependencies;

  // Node's own handler prints the error's message and properties, which can quote users' text.
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const server = await startHttpServer(createApp(dependencies, transport), transport);
  const stopMaintenance = startMaintenance(dependencies);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ address: server.address() }, 'Server listening');

  await stopSignal;
  logger.info('Server stopping');
  stopMaintenance();
  await stopHttpServer(server, SHUTDOWN_GRACE_PERIOD_MS);
  await pool.end();
  process.exit(0);
}

runServer().catch(error => {
  console.error(`The server failed to start: ${describeError(error)}`);
  process.exit(1);
});
