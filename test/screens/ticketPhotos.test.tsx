import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { listStoredPhotoIds, writeStoredPhoto } from '@/services/photos/photoStorage';
import { readPhotoBytes } from '@/services/photos/photoTransfer';
import { clearTicketData } from '@/services/tickets/clearTicketData';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { pressButton } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const USER_ID = 'user-1';
const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

function mockPickers({ isCameraGranted = true } = {}) {
  const resizedFile = new File(Paths.cache, 'resized.jpg');
  resizedFile.write(PHOTO_BYTES);
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync: async () => ({ uri: resizedFile.uri }) })),
  };
  const pickerResult = { assets: [{ uri: 'file:///original.heic', width: 4000, height: 3000 }] };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: isCameraGranted,
  });
  (ImagePicker.launchCameraAsync as jest.Mock).mockResolvedValue(pickerResult);
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue(pickerResult);
  return context;
}

async function openTicket(photoId: string | null) {
  await seedPlannerRecords([
    createPatternWrite(),
    createTicketWrite('cpr', { name: 'CPR', photoId }),
  ]);
  await renderApp('/planner/tickets/cpr');
  await advanceTime(0);
}

beforeEach(() => clearTicketData(USER_ID));

test.each(['Take photo', 'Choose photo'])(
  '%s stores a resized photo without signal',
  async (buttonName) => {
    const context = mockPickers();
    await openTicket(null);
    await setOnline(false);

    await pressButton('Edit ticket');
    await pressButton(buttonName);
    await pressButton('Save ticket');
    await screen.findByText('CPR saved');

    expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
    expect(await readPhotoBytes(USER_ID, getPlannerRecords('ticket').get('cpr')!.photoId!)).toEqual(
      PHOTO_BYTES,
    );
  },
);

test('a refused camera permission shows a message and a way to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  mockPickers({ isCameraGranted: false });
  await openTicket(null);

  await pressButton('Edit ticket');
  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(screen.getByText(/isn't allowed to use the camera/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an unreadable image shows a message', async () => {
  mockPickers().renderAsync.mockRejectedValue(new Error('Cannot decode'));
  await openTicket(null);

  await pressButton('Edit ticket');
  await pressButton('Choose photo');

  expect(await screen.findByText(/That photo couldn't be opened/)).toBeOnTheScreen();
});

test('a stored photo opens full screen without signal', async () => {
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);
  await setOnline(false);
  await openTicket('photo-1');

  await pressButton('Open photo full screen');

  expect(screen.getByLabelText('CPR, full size')).toBeOnTheScreen();
});

test('a photo uploads when signal returns', async () => {
  mockApi('GET /ticket-photos', { photoIds: [] });
  const uploads = mockApi('PUT /ticket-photos/photo-1');
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);
  await setOnline(false);
  await openTicket('photo-1');

  await setOnline(true);
  await advanceTime(0);

  expect(uploads).toHaveLength(1);
});

test("a refused upload shows the server's reason", async () => {
  mockApi('GET /ticket-photos', { photoIds: [] });
  mockApi(
    'PUT /ticket-photos/photo-1',
    createErrorResponse(422, 'The limit is 300 ticket photos.'),
  );
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);

  await openTicket('photo-1');

  expect(await screen.findByText(/only on this device. The limit is 300/)).toBeOnTheScreen();
});

test('a second device downloads the photo', async () => {
  mockApi('GET /ticket-photos', { photoIds: ['photo-1'] });
  mockApi('GET /ticket-photos/photo-1', new Response(PHOTO_BYTES));

  await openTicket('photo-1');

  expect(await screen.findByRole('button', { name: 'Open photo full screen' })).toBeOnTheScreen();
  expect(await readPhotoBytes(USER_ID, 'photo-1')).toEqual(PHOTO_BYTES);
});

test('a photo that another device has not uploaded says so', async () => {
  mockApi('GET /ticket-photos', { photoIds: [] });

  await openTicket('photo-1');

  expect(await screen.findByText(/still on your other device/)).toBeOnTheScreen();
});

test('Undo keeps the photo of a deleted ticket', async () => {
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);
  await openTicket('photo-1');
  await pressButton('Delete');

  await pressButton('Undo');
  await pressButton(/CPR/);

  expect(await screen.findByRole('button', { name: 'Open photo full screen' })).toBeOnTheScreen();
});

test('launching deletes the photos that no ticket refers to', async () => {
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);
  await writeStoredPhoto(USER_ID, 'unused-photo', PHOTO_BYTES);

  await openTicket('photo-1');

  expect(await listStoredPhotoIds(USER_ID)).toEqual(['photo-1']);
});

test("clearing a user's ticket data deletes only their photos", async () => {
  await writeStoredPhoto(USER_ID, 'photo-1', PHOTO_BYTES);
  await writeStoredPhoto('user-2', 'photo-2', PHOTO_BYTES);

  await clearTicketData(USER_ID);

  expect(await listStoredPhotoIds(USER_ID)).toEqual([]);
  expect(await listStoredPhotoIds('user-2')).toEqual(['photo-2']);
});
