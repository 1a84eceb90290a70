import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { saveFile } from '@/services/files/saveFile';
import { deleteUserData, removeUserFromDevice } from '@/store/removeUserFromDevice';
import { startSession } from '@/store/useAuthStore';
import { createSession } from '@/test/support/factories';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("the app's copy of a data export is deleted", async () => {
  await saveFile({ baseName: 'Flyday data', extension: 'zip', content: 'pay and notes' });
  const [sharedUri] = jest.mocked(shareAsync).mock.calls[0];

  await removeUserFromDevice('user-1');

  expect(new File(sharedUri).exists).toBe(false);
});

test("deleting one user's data keeps the signed-in user's export", async () => {
  startSession(createSession({ id: 'user-2' }));
  await saveFile({ baseName: 'Flyday data', extension: 'zip', content: 'pay and notes' });
  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;

  await deleteUserData('user-1');

  expect(new File(sharedUri).exists).toBe(true);
});
