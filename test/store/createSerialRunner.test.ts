import { createSerialRunner } from '../../src/store/createSerialRunner';
import { flushAsyncWork } from '../harness/store';
import { createDeferred, runAction } from './storeDriver';

async function startBlockedRun() {
  const firstRun = createDeferred();
  const task = jest.fn().mockReturnValueOnce(firstRun.promise).mockResolvedValue(undefined);
  const runTask = createSerialRunner(task);
  void runTask();
  await flushAsyncWork();
  return { task, runTask, finishFirstRun: firstRun.resolve };
}

it('shares one run between the calls that arrive before it starts', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const runTask = createSerialRunner(task);

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('starts no run while another is in progress', async () => {
  const { task, runTask } = await startBlockedRun();

  void runTask();
  await flushAsyncWork();

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs once more for all the calls that arrived during a run', async () => {
  const { task, runTask, finishFirstRun } = await startBlockedRun();
  void runTask();
  void runTask();

  await runAction(finishFirstRun);

  expect(task).toHaveBeenCalledTimes(2);
});

it('settles a call with the run that started after it', async () => {
  const { task, runTask, finishFirstRun } = await startBlockedRun();
  task.mockRejectedValueOnce(new Error('The second run failed'));

  const result = runTask();
  finishFirstRun();

  await expect(result).rejects.toThrow('The second run failed');
});

it('runs again after a rejected run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('The first run failed'));
  const runTask = createSerialRunner(task);
  await expect(runTask()).rejects.toThrow('The first run failed');

  await runTask();

  expect(task).toHaveBeenCalledTimes(2);
});
