import { focusManager, onlineManager } from '@tanstack/react-query';

import { startSyncScheduler, type SyncScheduler } from '@/services/sync/syncScheduler';

const runSync = jest.fn<Promise<void>, []>();
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runSync.mockReset();
  focusManager.setFocused(true);
  scheduler = startSyncScheduler(runSync, jest.fn());
});

afterEach(() => scheduler.stop());

test('failures are retried with a doubling delay of at most a minute', async () => {
  const attemptSeconds: number[] = [];
  runSync.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('Timeout');
  });

  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('requests made during a sync cause one more sync', async () => {
  runSync.mockImplementationOnce(async () => {
    void scheduler.requestSync();
    void scheduler.requestSync();
  });

  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a request made offline runs on reconnect', async () => {
  onlineManager.setOnline(false);
  await scheduler.requestSync();
  expect(runSync).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('returning to the foreground syncs', async () => {
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 3],
  [false, 1],
])(
  'with isFocused=%s, two minutes bring the sync count to %i',
  async (isFocused, expectedCount) => {
    await scheduler.requestSync();
    focusManager.setFocused(isFocused);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(runSync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a stopped scheduler does not retry', async () => {
  runSync.mockRejectedValue(new Error('Timeout'));
  await scheduler.requestSync();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
