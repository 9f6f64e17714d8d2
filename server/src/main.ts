import { readConfiguration } from './configuration';
import { createDependencies, startServer } from './startup';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  await startServer(await createDependencies(configuration), configuration.PORT);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server failed to start: ${error.message || error.code}`);
  process.exit(1);
});
