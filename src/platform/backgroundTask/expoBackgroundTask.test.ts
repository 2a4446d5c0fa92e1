import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { expoBackgroundTask } from './expoBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

describe('expoBackgroundTask', () => {
  it('registers the task that it defines', () => {
    expoBackgroundTask.register(async () => undefined);

    expect(registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
  });

  it.each([
    ['resolves', () => Promise.resolve(), BackgroundTaskResult.Success],
    ['rejects', () => Promise.reject(new Error('task failure')), BackgroundTaskResult.Failed],
  ])('reports the result of a task that %s', async (_, task, expected) => {
    expoBackgroundTask.register(task);

    expect(await defineTask.mock.lastCall[1]()).toBe(expected);
  });
});
