import { exitWithError } from './exitWithError';
import { startDevApi } from './startDevApi';

startDevApi().then(apiUrl => console.log(`API: ${apiUrl}`), exitWithError);
