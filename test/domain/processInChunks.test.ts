import { range } from 'lodash';
import { processInChunks } from '../../src/domain/processInChunks';

it('passes every item once, in chunks of 500 with their start index', async () => {
  const processChunk = jest.fn();

  await Promise.all([processInChunks(range(1001), processChunk), jest.runAllTimersAsync()]);

  expect(processChunk.mock.calls).toEqual([
    [range(0, 500), 0],
    [range(500, 1000), 500],
    [[1000], 1000],
  ]);
});

it('lets a due timer run between two chunks', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  const processing = processInChunks(range(1000), () => events.push('chunk'));
  await Promise.all([processing, jest.runAllTimersAsync()]);

  expect(events).toEqual(['chunk', 'timer', 'chunk']);
});
