import { randomUUID } from 'node:crypto';

import { listDates } from '@/domain/calendarDate';
import { createFakeSyncServer } from '@/test/support/fakeSyncServer';
import { createDayEntryWrite } from '@/test/support/patterns';
import { startDevice } from '@/test/support/syncDevice';
import type { PlannerWrite } from '@/types/planner';

const DATE = '2027-03-10';

async function measureStoredByteLengths(writes: PlannerWrite[]) {
  const { replica, storedValues } = await startDevice();
  const records = writes.map((write) => ({ ...write, updatedAtMs: Date.now() }));
  await replica.applyRemoteChanges(records, [], replica.getCheckpoint());
  return [...storedValues].map(([key, value]) => Buffer.byteLength(key + value));
}

test('an edit survives a restart before any sync', async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Flu');

  const restartedDevice = await startDevice(device);

  expect(restartedDevice.getNotes()).toEqual({ [DATE]: 'Flu' });
  expect(restartedDevice.getSnapshot().pendingCount).toBe(1);
});

test('a write that storage refuses is not published', async () => {
  const device = await startDevice();
  jest.spyOn(device.storage, 'writeEntries').mockRejectedValueOnce(new Error('Disk full'));

  await expect(device.saveNote(DATE, 'Flu')).rejects.toThrow('Disk full');

  expect(device.getNotes()).toEqual({});
});

test('a batch that only partly fits in storage leaves nothing behind', async () => {
  const device = await startDevice();
  jest.spyOn(device.storage, 'writeEntries').mockImplementationOnce(async ([[key, value]]) => {
    device.storedValues.set(key, value);
    throw new Error('Disk full');
  });
  const writes = listDates('2027-03-01', '2027-03-02').map((date) =>
    createDayEntryWrite(date, { type: 'leave' }),
  );

  await expect(device.replica.writeRecords(writes)).rejects.toThrow('Disk full');

  expect(device.storedValues.size).toBe(0);
});

test('repeated edits of one day leave one stored mutation', async () => {
  const device = await startDevice();

  await Promise.all([device.saveNote(DATE, 'First'), device.saveNote(DATE, 'Second')]);

  expect(device.getNotes()).toEqual({ [DATE]: 'Second' });
  expect(device.storedValues.size).toBe(1);
});

test('a write keeps the identity of the maps of other kinds', async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Flu');
  const dayEntries = device.getSnapshot().recordsByKind.dayEntry;

  await device.replica.writeRecords([
    { kind: 'habitLog', key: `habit-1:${DATE}`, data: { done: true } },
  ]);

  expect(device.getSnapshot().recordsByKind.dayEntry).toBe(dayEntries);
});

test("the server's acknowledgement of an edit keeps the identity of its map", async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Flu');
  const dayEntries = device.getSnapshot().recordsByKind.dayEntry;

  await device.syncThrough(createFakeSyncServer().handleRequest);

  expect(device.getSnapshot().recordsByKind.dayEntry).toBe(dayEntries);
});

test("two tabs keep each other's pending edits of one month", async () => {
  const firstTab = await startDevice();
  const secondTab = await startDevice(firstTab);
  await firstTab.saveNote('2027-03-01', 'First');
  await secondTab.saveNote('2027-03-02', 'Second');

  await firstTab.replica.loadRecords();

  expect(firstTab.getNotes()).toEqual({ '2027-03-01': 'First', '2027-03-02': 'Second' });
});

test("one tab's sync keeps another tab's newer edit of the same day", async () => {
  const firstTab = await startDevice();
  const secondTab = await startDevice({ storedValues: firstTab.storedValues, clockSkewMs: 1000 });
  await firstTab.saveNote(DATE, 'Older');
  await secondTab.saveNote(DATE, 'Newer');

  await firstTab.syncThrough(createFakeSyncServer().handleRequest);

  expect((await startDevice(firstTab)).getNotes()).toEqual({ [DATE]: 'Newer' });
});

test('a response that arrives after close writes nothing', async () => {
  const device = await startDevice();

  const syncing = device.syncThrough(async (request) => {
    await device.replica.close();
    return createFakeSyncServer().handleRequest(request);
  });

  await expect(syncing).rejects.toThrow('PlannerReplica is closed');
  expect(device.storedValues.size).toBe(0);
});

test('ten years of daily entries, check-ins and eight habits fit in 3 MB', async () => {
  const habitIds = Array.from({ length: 8 }, () => randomUUID());
  const writes = listDates('2017-01-01', '2026-12-31').flatMap((date): PlannerWrite[] => [
    createDayEntryWrite(date, {
      type: 'on',
      shiftType: 'night',
      hours: 12.5,
      note: 'Covered the crusher shutdown for B crew',
    }),
    { kind: 'wellbeingLog', key: date, data: { sleepHours: 6.5, mood: 3, fatigue: 4 } },
    ...habitIds.map((habitId): PlannerWrite => ({
      kind: 'habitLog',
      key: `${habitId}:${date}`,
      data: { done: true },
    })),
  ]);

  const byteLengths = await measureStoredByteLengths(writes);

  expect(byteLengths.reduce((total, byteLength) => total + byteLength)).toBeLessThan(3_000_000);
});

test("a year of the longest notes keeps every value far below Android's 2 MB limit", async () => {
  const note = '語'.repeat(2000);
  const writes = listDates('2026-01-01', '2026-12-31').map((date) =>
    createDayEntryWrite(date, { note }),
  );

  expect(Math.max(...(await measureStoredByteLengths(writes)))).toBeLessThan(250_000);
});
