import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { SINGLETON_KEY } from '@/constants/planner';
import { saveFile } from '@/services/files/saveFile';
import { listStoredPhotoIds, writeStoredPhoto } from '@/services/photos/photoStorage';
import { getRosterEditStore } from '@/store/rosterEditStore';
import { useDeviceStore } from '@/store/useDeviceStore';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { notificationState } from '@/test/support/fakeNotifications';
import { fillField, pickOption, pressButton, pressControl } from '@/test/support/interactions';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

jest.mock('@/services/files/saveFile', () => ({ saveFile: jest.fn() }));

function getSavedPreferences() {
  return getPlannerRecords('preferences').get(SINGLETON_KEY);
}

async function listUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-1'));
}

async function seedTicketWithPhoto() {
  await seedPlannerRecords([
    createTicketWrite('ticket-1', { expiryDate: '2027-12-01', photoId: 'photo-1' }),
  ]);
  await writeStoredPhoto('user-1', 'photo-1', new Uint8Array([1]));
}

describe('preferences', () => {
  beforeEach(async () => {
    await renderApp('/settings');
    await setOnline(false);
  });

  test('the opening side saves offline', async () => {
    await pressControl('radio', 'Roster');

    expect(getSavedPreferences()?.defaultSide).toBe('roster');
  });

  test('the holiday region saves offline', async () => {
    await pickOption('Public holidays', 'Queensland');

    expect(getSavedPreferences()?.holidayRegion).toBe('AU-QLD');
  });

  test('a notification switch changes only its kind', async () => {
    await fireEventAsync(screen.getByLabelText('Roster changes'), 'valueChange', false);

    expect(getSavedPreferences()?.notifications).toEqual({
      ticket: true,
      roster: false,
      leave: true,
      gap: true,
    });
  });

  test('the theme is kept on the device and not synced', async () => {
    await pressControl('radio', 'Dark');

    expect(useDeviceStore.getState().themePreference).toBe('dark');
    expect(getSavedPreferences()).toBeUndefined();
  });

  test('the data export includes a pending edit', async () => {
    await pressControl('radio', 'Roster');

    await pressButton(/Export my data/);

    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    const reading = JSZip.loadAsync(jest.mocked(saveFile).mock.calls[0][0].content).then((zip) =>
      zip.file('flyday.json')!.async('string'),
    );
    // JSZip works in timer callbacks.
    await advanceTime(1000);
    expect(await reading).toContain('"defaultSide": "roster"');
  });
});

test('a refused notification permission links to the system settings', async () => {
  notificationState.permissionStatus = 'denied';

  await renderApp('/settings');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a name changed offline is shown and waits to sync', async () => {
  await renderApp('/settings');
  await setOnline(false);

  await pressButton(/Name/);
  await fillField('Your name', 'Sam Lee');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: /Sam Lee/ })).toBeOnTheScreen();
  expect(screen.getByText('1 edit only on this device')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await renderApp('/settings');

  await pressButton(/Name/);
  await fillField('Your name', ' ');
  await pressButton('Save name');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a name changed on another device is shown', async () => {
  await seedPlannerRecords([
    { kind: 'profile', key: SINGLETON_KEY, data: { displayName: 'Sam Lee' } },
  ]);

  await renderApp('/settings');

  expect(await screen.findByRole('button', { name: /Sam Lee/ })).toBeOnTheScreen();
});

test('offline, the password form says that it needs signal', async () => {
  mockApi('GET /me/password', { hasPassword: false, needsCurrentPassword: false });
  await renderApp('/settings');
  await pressButton(/Password/);
  await screen.findByLabelText('New password');

  await setOnline(false);

  expect(screen.getByText('You need signal to change your password')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});

test('a first password is set without a current one', async () => {
  mockApi('GET /me/password', { hasPassword: false, needsCurrentPassword: false });
  const requests = mockApi('PUT /me/password');
  await renderApp('/settings');

  await pressButton(/Password/);
  await fillField('New password', 'correct horse');
  await pressButton('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ currentPassword: '', password: 'correct horse' });
});

test('a wrong current password is marked, and the new one stays typed', async () => {
  const message = "That isn't your current password.";
  mockApi('GET /me/password', { hasPassword: true, needsCurrentPassword: true });
  mockApi(
    'PUT /me/password',
    createErrorResponse(422, message, { fieldErrors: { currentPassword: message } }),
  );
  await renderApp('/settings');

  await pressButton(/Password/);
  await fillField('Current password', 'wrong');
  await fillField('New password', 'correct horse');
  await pressButton('Save password');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse');
});

describe('signing out', () => {
  test("revokes the session and clears the user's records, photos and reminders", async () => {
    const requests = mockApi('POST /auth/logout');
    mockApi('GET /ticket-photos', { photoIds: ['photo-1'] });
    notificationState.permissionStatus = 'granted';
    await seedTicketWithPhoto();
    await renderApp('/settings');
    await advanceTime(100);
    expect(notificationState.scheduled).toHaveLength(2);

    await pressButton('Sign out');
    await advanceTime(5000);

    expect(requests[0].headers.get('Authorization')).toBe('Bearer token-1');
    expect(await listUserStorageKeys()).toEqual([]);
    expect(await listStoredPhotoIds('user-1')).toEqual([]);
    expect(notificationState.scheduled).toEqual([]);
  });

  test('with a pending edit asks first, and staying keeps the edit', async () => {
    await renderApp('/settings');
    await pressControl('radio', 'Roster');

    await pressButton('Sign out');
    expect(await screen.findByText("You'll lose 1 edit still waiting to sync.")).toBeOnTheScreen();
    await pressButton('Stay signed in');

    expect(getSavedPreferences()?.defaultSide).toBe('roster');
  });

  test('with an unsaved roster edit asks first', async () => {
    await renderApp('/settings');
    const store = getRosterEditStore('user-1', { siteId: 'site-1', quarterStart: '2027-01-01' });
    await advanceTime(0);
    store.setState({
      pendingEdits: [{ memberId: 'member-1', startIndex: 0, previousDayCodes: 'O', dayCodes: 'D' }],
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/roster edits that haven't saved/)).toBeOnTheScreen();
  });

  test('with a photo that has not uploaded asks first', async () => {
    await seedTicketWithPhoto();
    await renderApp('/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/photo that hasn't uploaded/)).toBeOnTheScreen();
  });

  test('with a photo that the server refused asks first', async () => {
    mockApi('GET /ticket-photos', { photoIds: [] });
    mockApi('PUT /ticket-photos/photo-1', createErrorResponse(422, 'Too many photos.'));
    await seedTicketWithPhoto();
    await renderApp('/settings');
    await advanceTime(100);

    await pressButton('Sign out');

    expect(await screen.findByText(/photo that hasn't uploaded/)).toBeOnTheScreen();
  });

  test('works without signal once confirmed', async () => {
    await renderApp('/settings');
    await setOnline(false);

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function openDeletionSheet(isOwner: boolean) {
    mockApi('GET /sites', { sites: [createSite({ isOwner })] });
    const app = await renderApp('/settings');
    await pressButton('Delete account');
    return app;
  }

  async function confirmDeletion() {
    await pressControl('checkbox', /I understand/);
    await pressButton('Delete my account');
    await advanceTime(2000);
  }

  test('needs an acknowledgement', async () => {
    await openDeletionSheet(false);

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('clears the device and returns to Sign-in', async () => {
    mockApi('DELETE /me');
    await openDeletionSheet(false);

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await listUserStorageKeys()).toEqual([]);
  });

  test("shows the server's refusal and keeps the device's data", async () => {
    mockApi('DELETE /me', createErrorResponse(409, 'Transfer or delete Red Hill Mine first.'));
    await openDeletionSheet(false);

    await confirmDeletion();

    expect(screen.getByText('Transfer or delete Red Hill Mine first.')).toBeOnTheScreen();
    expect(await listUserStorageKeys()).toContain('flyday:v1:user-1:planner:checkpoint');
  });

  test("leads a site's owner to that site's settings", async () => {
    const app = await openDeletionSheet(true);

    await pressButton(/Red Hill Mine/);

    expect(app.getPathname()).toBe('/roster/site-settings');
    expect(useDeviceStore.getState().selectedSiteId).toBe('site-1');
  });
});
