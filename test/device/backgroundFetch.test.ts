import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundFetch } from '@/device/expo/backgroundFetch';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function defineHandler(handler: () => Promise<void>) {
  backgroundFetch.defineTask(handler);
  const [taskName, runTask] = (defineTask as jest.Mock).mock.lastCall;
  return { taskName, runTask };
}

it('reports success when the handler resolves', async () => {
  const { runTask } = defineHandler(() => Promise.resolve());

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  const { runTask } = defineHandler(() => Promise.reject(new Error('offline')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

it('registers the defined task at the shortest interval', async () => {
  const { taskName } = defineHandler(() => Promise.resolve());

  await backgroundFetch.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
