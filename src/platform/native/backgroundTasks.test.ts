import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createTestLifecycle } from '../../../test/platform/testLifecycle';
import { createBackgroundTasks } from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const crashReporter = { recordError: jest.fn() };

function registerTask(task) {
  createBackgroundTasks(crashReporter, createTestLifecycle()).registerTask(task);
  const [config, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [emitHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { config, emitFetch, emitTimeout, emitHeadlessEvent };
}

beforeEach(() => jest.clearAllMocks());

it('asks to run after termination and after a reboot', () => {
  const { config } = registerTask(async () => {});

  expect(config).toMatchObject({ enableHeadless: true, stopOnTerminate: false, startOnBoot: true });
});

describe('after a launch in the background', () => {
  let lifecycle;

  beforeEach(() => {
    lifecycle = createTestLifecycle();
    lifecycle.setState('background');
    createBackgroundTasks(crashReporter, lifecycle).registerTask(async () => {});
  });

  it('configures the library only on iOS', () => {
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  it('has configured the library once after two returns to the foreground', () => {
    lifecycle.setState('active');
    lifecycle.setState('background');
    lifecycle.setState('active');

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});

it('does not finish an event while the task is running', async () => {
  const { emitFetch } = registerTask(() => new Promise(() => {}));

  void emitFetch('fetch');
  await new Promise(setImmediate);

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('failed'))],
])('finishes an event when the task %s', async (_outcome, task) => {
  await registerTask(task).emitFetch('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('reports the error of a failed task', async () => {
  const error = new Error('failed');

  await registerTask(() => Promise.reject(error)).emitFetch('fetch');

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('finishes an event on its timeout', () => {
  registerTask(async () => {}).emitTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it.each([
  { timeout: false, runCount: 1 },
  { timeout: true, runCount: 0 },
])(
  'runs the task $runCount times for a headless event with timeout $timeout',
  async ({ timeout, runCount }) => {
    const task = jest.fn(async () => {});

    await registerTask(task).emitHeadlessEvent({ taskId: 'fetch', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  },
);
