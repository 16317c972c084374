import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import './backgroundRefill';
import store from './deviceStore';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('./deviceStore', () => ({ dispatch: jest.fn() }));

test('the task is defined before it is registered, as the library demands', () => {
  expect(registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
  expect(defineTask.mock.invocationCallOrder[0]).toBeLessThan(
    registerTaskAsync.mock.invocationCallOrder[0],
  );
});

test('the task tells the system how it went', async () => {
  const [, task] = defineTask.mock.lastCall;
  store.dispatch.mockResolvedValueOnce().mockRejectedValueOnce(new Error());
  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
