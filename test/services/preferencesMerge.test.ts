import { SINGLETON_KEY } from '@/constants/planner';
import { createFakeSyncServer } from '@/test/support/fakeSyncServer';
import { createPreferences } from '@/test/support/plannerRecords';
import { startDevice, type SyncDevice } from '@/test/support/syncDevice';
import type { Preferences } from '@/types/planner';

let server: ReturnType<typeof createFakeSyncServer>;
let phone: SyncDevice;
let laptop: SyncDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-08T00:00:00Z') });
  server = createFakeSyncServer();
  phone = await startDevice();
  laptop = await startDevice();
});

function getPreferences(device: SyncDevice) {
  return device.getSnapshot().recordsByKind.preferences.get(SINGLETON_KEY);
}

/** Each call is a minute after the one before. */
async function savePreferences(device: SyncDevice, changes: Partial<Preferences>) {
  jest.advanceTimersByTime(60_000);
  const data = createPreferences({ ...getPreferences(device), ...changes });
  await device.replica.writeRecords([{ kind: 'preferences', key: SINGLETON_KEY, data }]);
}

async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncThrough(server.handleRequest);
}

describe('changes to different settings on two devices', () => {
  const expectedPreferences = createPreferences({ defaultSide: 'roster', holidayRegion: 'AU-NT' });

  beforeEach(async () => {
    await savePreferences(phone, { defaultSide: 'roster' });
    await savePreferences(laptop, { holidayRegion: 'AU-NT' });
  });

  test('both survive when the earlier one syncs first', async () => {
    await syncDevices(phone, laptop, phone);

    expect(getPreferences(phone)).toEqual(expectedPreferences);
  });

  test('both survive when the later one syncs first', async () => {
    await syncDevices(laptop, phone, laptop);

    expect(getPreferences(laptop)).toEqual(expectedPreferences);
  });

  test('both survive a restart before the sync', async () => {
    await syncDevices(laptop, await startDevice(phone), laptop);

    expect(getPreferences(laptop)).toEqual(expectedPreferences);
  });
});

describe('notification switches', () => {
  const allEnabled = createPreferences().notifications;

  test('different ones changed on two devices both survive', async () => {
    await savePreferences(phone, { notifications: { ...allEnabled, ticket: false } });
    await savePreferences(laptop, { notifications: { ...allEnabled, gap: false } });

    await syncDevices(phone, laptop, phone);

    expect(getPreferences(phone)?.notifications).toEqual({
      ticket: false,
      roster: true,
      leave: true,
      gap: false,
    });
  });
});

test('the later change of one setting wins, also when it syncs first', async () => {
  await savePreferences(phone, { holidayRegion: 'AU-QLD' });
  await savePreferences(laptop, { holidayRegion: 'AU-NT' });

  await syncDevices(laptop, phone);

  expect(getPreferences(phone)?.holidayRegion).toBe('AU-NT');
});

test('a setting that is changed back after a lost response stays changed back', async () => {
  await savePreferences(phone, { defaultSide: 'roster' });
  const interruptedSync = phone.syncThrough(async (request) => {
    const response = await server.handleRequest(request);
    if (request.mutations.length > 0) throw new Error('Response lost');
    return response;
  });
  await Promise.allSettled([interruptedSync]);
  await savePreferences(phone, { defaultSide: 'planner' });

  await syncDevices(phone, laptop);

  expect(getPreferences(laptop)?.defaultSide).toBe('planner');
});
