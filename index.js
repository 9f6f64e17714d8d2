import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { FatalErrorBoundary } from './src/platform/native/FatalErrorBoundary';
import { createRuntime } from './src/services/runtime';

// Android also loads this file without rendering, for a background task or a notification event.
// `createNativePlatform` registers notifee's background handler.
const platform = createNativePlatform();
const runtime = createRuntime(platform);
platform.backgroundTasks.registerTask(runtime.runBackgroundTask);

function Root() {
  return (
    <FatalErrorBoundary>
      <App runtime={runtime} />
    </FatalErrorBoundary>
  );
}

AppRegistry.registerComponent(appName, () => Root);
