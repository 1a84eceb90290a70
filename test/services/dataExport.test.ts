import JSZip from 'jszip';

import { EMPTY_RECORDS } from '@/constants/planner';
import { buildDataExport } from '@/services/dataExport';
import { writeStoredPhoto } from '@/services/photos/photoStorage';
import { createSession } from '@/test/support/factories';
import { createDayEntry } from '@/test/support/patterns';
import { createTicket } from '@/test/support/ticketRecords';
import type { RecordsByKind } from '@/types/planner';

const { user } = createSession();

async function exportRecords(records: Partial<RecordsByKind>) {
  const { content, missingPhotoCount } = await buildDataExport(user, {
    ...EMPTY_RECORDS,
    ...records,
  });
  return { zip: await JSZip.loadAsync(content), missingPhotoCount };
}

function createTicketsWithPhoto(photoId: string) {
  return new Map([['ticket-1', createTicket({ photoId })]]);
}

test('flyday.json holds the account, and names the habit of each log', async () => {
  const { zip } = await exportRecords({
    habit: new Map([['habit-1', { name: 'Gym', targetPerWeek: 3, createdAt: user.createdAt }]]),
    habitLog: new Map([['habit-1:2027-03-10', { done: true }]]),
  });

  expect(JSON.parse(await zip.file('flyday.json')!.async('string'))).toMatchObject({
    account: { email: 'sam@example.com' },
    habitLogs: [{ habitId: 'habit-1', habitName: 'Gym', date: '2027-03-10', done: true }],
  });
});

test('a note that starts like a formula stays text in the CSV file', async () => {
  const { zip } = await exportRecords({
    dayEntry: new Map([['2027-03-10', createDayEntry({ type: 'sick', note: '=1+1\nFlu' })]]),
  });

  expect(await zip.file('csv/dayEntries.csv')!.async('string')).toBe(
    '\uFEFFdate,type,hours,note,shiftType\r\n2027-03-10,sick,,"\'=1+1\nFlu",',
  );
});

test("a ticket's photo is included", async () => {
  await writeStoredPhoto(user.id, 'photo-1', new Uint8Array([1, 2, 3]));

  const { zip } = await exportRecords({ ticket: createTicketsWithPhoto('photo-1') });

  expect(await zip.file('photos/photo-1.jpg')!.async('array')).toEqual([1, 2, 3]);
});

test('a photo that is not on the device is counted as missing', async () => {
  const { missingPhotoCount } = await exportRecords({ ticket: createTicketsWithPhoto('photo-2') });

  expect(missingPhotoCount).toBe(1);
});
