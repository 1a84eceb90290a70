/** Runs three copies of the app's replica against the real server, without a browser. */
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { callApi, createAccount } from '@/test/e2e/support/accounts';
import { readPlannerRecords } from '@/test/e2e/support/plannerRecords';
import { startDevice, type SyncDevice } from '@/test/support/syncDevice';
import type { Session } from '@/types/auth';
import type { SyncRequest } from '@/types/planner';

const RUN_PARAMETERS = { seed: 20270310, numRuns: 25 };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom('edit', 'edit', 'delete', 'sync', 'dropResponse', 'restart'),
    date: fc.constantFrom('2027-02-28', '2027-03-01', '2027-03-02'),
    note: fc.uuid(),
  }),
  { minLength: 15, maxLength: 40 },
);
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 3000, -60_000, YEAR_MS, -YEAR_MS), {
  minLength: 3,
  maxLength: 3,
});

interface Step {
  deviceIndex: number;
  action: 'edit' | 'delete' | 'sync' | 'dropResponse' | 'restart';
  date: string;
  note: string;
}

async function readServerNotes(session: Session) {
  const entries = await readPlannerRecords(session, 'dayEntry');
  return Object.fromEntries([...entries].map(([date, { note }]) => [date, note]));
}

/** Runs steps on a new account, then syncs each device twice so that it pushes and pulls all. */
async function runSteps(steps: Step[], clockSkewsMs: number[]) {
  const session = await createAccount();
  const devices = await Promise.all(
    clockSkewsMs.map((clockSkewMs) => startDevice({ clockSkewMs })),
  );
  const sendRequest = (request: SyncRequest) => callApi(session, 'POST /sync', request);

  async function syncAndDropResponse(device: SyncDevice) {
    const syncing = device.syncThrough(async (request) => {
      await sendRequest(request);
      throw new Error('Response dropped');
    });
    await expect(syncing).rejects.toThrow('Response dropped');
  }

  for (const { deviceIndex, action, date, note } of steps) {
    const device = devices[deviceIndex];
    if (action === 'edit') await device.saveNote(date, note);
    if (action === 'delete') await device.deleteEntry(date);
    if (action === 'sync') await device.syncThrough(sendRequest);
    if (action === 'dropResponse') await syncAndDropResponse(device);
    if (action === 'restart') devices[deviceIndex] = await startDevice(device);
    // Gives each edit its own millisecond.
    await sleep(2);
  }
  for (const device of [...devices, ...devices]) await device.syncThrough(sendRequest);
  return { devices, serverNotes: await readServerNotes(session) };
}

function getLastWrittenNotes(steps: Step[]) {
  const notes: Record<string, string> = {};
  for (const { action, date, note } of steps) {
    if (action === 'edit') notes[date] = note;
    if (action === 'delete') delete notes[date];
  }
  return notes;
}

test('three devices with random edits, deletions, dropped responses and skewed clocks converge', async () => {
  const property = fc.asyncProperty(
    stepsArbitrary,
    clockSkewsArbitrary,
    async (steps, clockSkewsMs) => {
      const { devices, serverNotes } = await runSteps(steps, clockSkewsMs);

      const restartedDevices = await Promise.all(devices.map(startDevice));
      for (const device of [...devices, ...restartedDevices]) {
        expect(device.getNotes()).toEqual(serverNotes);
        expect(device.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedMutations: [] });
      }
    },
  );

  await fc.assert(property, RUN_PARAMETERS);
});

test('with correct clocks, the last edit of each day wins in any order of syncs', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { serverNotes } = await runSteps(steps, [0, 0, 0]);

    expect(serverNotes).toEqual(getLastWrittenNotes(steps));
  });

  await fc.assert(property, RUN_PARAMETERS);
});
