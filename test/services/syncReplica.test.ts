import { addDays } from '@/domain/calendarDate';
import { ApiError } from '@/services/api/errors';
import { createFakeSyncServer } from '@/test/support/fakeSyncServer';
import { createDayEntryWrite } from '@/test/support/patterns';
import { startDevice, type SyncDevice } from '@/test/support/syncDevice';

const DATE = '2027-03-10';
const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

let server: ReturnType<typeof createFakeSyncServer>;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-08T00:00:00Z') });
  server = createFakeSyncServer();
});

async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncThrough(server.handleRequest);
}

function saveNotes(device: SyncDevice, dayCount: number, note = 'Flu') {
  return device.replica.writeRecords(
    Array.from({ length: dayCount }, (_, index) =>
      createDayEntryWrite(addDays(DATE, index), { note }),
    ),
  );
}

test('mutations are sent in the order of the edits, also after a restart', async () => {
  const device = await startDevice();
  for (const date of ['2027-03-02', '2027-03-03', '2027-03-01', '2027-03-02']) {
    await device.saveNote(date, 'Flu');
    jest.advanceTimersByTime(1000);
  }

  await syncDevices(await startDevice(device));

  expect(server.requests[0].mutations.map(({ key }) => key)).toEqual([
    '2027-03-03',
    '2027-03-01',
    '2027-03-02',
  ]);
});

test('a queue of 1,100 mutations is split into batches of 500', async () => {
  const device = await startDevice();
  await saveNotes(device, 1100);

  await syncDevices(device);

  expect(server.requests.map(({ mutations }) => mutations.length)).toEqual([500, 500, 100]);
});

test('batches of long notes stay under the 2 MB body limit', async () => {
  const device = await startDevice();
  await saveNotes(device, 500, '語'.repeat(2000));

  await syncDevices(device);

  const byteLengths = server.requests.map((request) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...byteLengths)).toBeLessThan(2_000_000);
  expect(server.records.size).toBe(500);
});

test('a new device pulls every page', async () => {
  server = createFakeSyncServer({ pageSize: 2 });
  const [device, newDevice] = [await startDevice(), await startDevice()];
  await saveNotes(device, 5);

  await syncDevices(device, newDevice);

  expect(newDevice.getSnapshot().recordsByKind.dayEntry.size).toBe(5);
});

test('a pull that stops after its first page does not count as complete', async () => {
  server = createFakeSyncServer({ pageSize: 2 });
  const [device, newDevice] = [await startDevice(), await startDevice()];
  await saveNotes(device, 5);
  await syncDevices(device);
  const sendRequest = jest
    .fn()
    .mockImplementationOnce(server.handleRequest)
    .mockRejectedValue(new Error('Timeout'));

  await expect(newDevice.syncThrough(sendRequest)).rejects.toThrow('Timeout');

  expect(newDevice.getSnapshot().hasPulled).toBe(false);
});

test.each([0, 401, 429, 500])('a failure with status %i keeps the mutation', async (status) => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Flu');

  await expect(device.syncThrough(() => Promise.reject(new ApiError(status, {})))).rejects.toThrow(
    ApiError,
  );

  expect((await startDevice(device)).getSnapshot().pendingCount).toBe(1);
});

test('an edit made while its record is in flight stays pending', async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Sent');

  await device.syncThrough(async (request) => {
    await device.saveNote(DATE, 'Newer');
    return server.handleRequest(request);
  });

  expect(device.getNotes()).toEqual({ [DATE]: 'Newer' });
  expect(device.getSnapshot().pendingCount).toBe(1);
});

test.each([0, YEAR_MS, -YEAR_MS])(
  'an earlier offline edit loses although it uploads last, with clockSkewMs=%i',
  async (clockSkewMs) => {
    const [skewedDevice, device] = [await startDevice({ clockSkewMs }), await startDevice()];
    await syncDevices(skewedDevice);
    await skewedDevice.saveNote(DATE, 'Earlier');
    jest.advanceTimersByTime(HOUR_MS);
    await device.saveNote(DATE, 'Later');

    await syncDevices(device, skewedDevice);

    expect(skewedDevice.getNotes()).toEqual({ [DATE]: 'Later' });
  },
);

test('a later offline edit wins with a clock one year behind', async () => {
  const [skewedDevice, device] = [
    await startDevice({ clockSkewMs: -YEAR_MS }),
    await startDevice(),
  ];
  await syncDevices(skewedDevice);
  await device.saveNote(DATE, 'Earlier');
  jest.advanceTimersByTime(HOUR_MS);
  await skewedDevice.saveNote(DATE, 'Later');

  await syncDevices(skewedDevice, device);

  expect(device.getNotes()).toEqual({ [DATE]: 'Later' });
});

test('an edit made after the clock is set back replaces the synced record', async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Earlier');
  await syncDevices(device);
  const skewedDevice = await startDevice({
    storedValues: device.storedValues,
    clockSkewMs: -YEAR_MS,
  });
  await skewedDevice.saveNote(DATE, 'Later');

  await syncDevices(skewedDevice);

  expect(skewedDevice.getNotes()).toEqual({ [DATE]: 'Later' });
});

test('a deletion reaches another device', async () => {
  const [device, otherDevice] = [await startDevice(), await startDevice()];
  await saveNotes(device, 2);
  await syncDevices(device, otherDevice);
  await device.deleteEntry(DATE);

  await syncDevices(device, otherDevice);

  expect(otherDevice.getNotes()).toEqual({ '2027-03-11': 'Flu' });
});

test('a rejected mutation is undone and kept for review across a restart', async () => {
  server = createFakeSyncServer({ rejectedKeys: [DATE] });
  const device = await startDevice();
  await saveNotes(device, 2);

  await syncDevices(device);

  expect(device.getNotes()).toEqual({ '2027-03-11': 'Flu' });
  expect((await startDevice(device)).getSnapshot()).toMatchObject({
    pendingCount: 0,
    rejectedMutations: [{ key: DATE, message: 'Hours: Use 24 or fewer.' }],
  });
});

test('a mutation that makes the API refuse the whole body is rejected alone', async () => {
  const device = await startDevice();
  await saveNotes(device, 9);
  await device.saveNote('2027-03-14', 'Hidden \0');

  await device.syncThrough(async (request) => {
    if (JSON.stringify(request).includes('\\u0000'))
      throw new ApiError(422, { code: 'invalid_input' });
    return server.handleRequest(request);
  });

  expect(server.records.size).toBe(8);
  expect(device.getSnapshot().rejectedMutations).toMatchObject([{ key: '2027-03-14' }]);
});

test("the rejection of a refused body does not show the API's message", async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Half an emoji \ud83d');

  await device.syncThrough(async (request) => {
    if (request.mutations.length === 0) return server.handleRequest(request);
    throw new ApiError(400, { code: 'bad_request', message: 'unexpected end of hex escape' });
  });

  expect(device.getSnapshot().rejectedMutations[0].message).toBe(
    "It has a character that Flyday can't store. Type it again.",
  );
});

test('a new epoch makes the device push its synced records and pull the rest', async () => {
  const [device, otherDevice] = [await startDevice(), await startDevice()];
  await device.saveNote('2027-03-01', 'Before the restore');
  await syncDevices(device);
  server = createFakeSyncServer({ epoch: 'epoch-2' });
  await otherDevice.saveNote('2027-03-02', 'After the restore');

  await syncDevices(otherDevice, device, otherDevice);

  const expectedNotes = { '2027-03-01': 'Before the restore', '2027-03-02': 'After the restore' };
  expect([device.getNotes(), otherDevice.getNotes()]).toEqual([expectedNotes, expectedNotes]);
});

test('an interrupted full push resumes after a restart', async () => {
  const device = await startDevice();
  await device.saveNote(DATE, 'Flu');
  await syncDevices(device);
  server = createFakeSyncServer({ epoch: 'epoch-2' });
  const sendRequest = jest
    .fn()
    .mockImplementationOnce(server.handleRequest)
    .mockRejectedValue(new Error('Timeout'));
  await expect(device.syncThrough(sendRequest)).rejects.toThrow('Timeout');

  await syncDevices(await startDevice(device));

  expect([...server.records.keys()]).toEqual(['dayEntry:2027-03-10']);
});
