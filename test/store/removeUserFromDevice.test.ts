import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { saveFile } from '@/services/files/saveFile';
import { removeUserFromDevice } from '@/store/removeUserFromDevice';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("the app's copy of a data export is deleted", async () => {
  await saveFile({ baseName: 'Flyday data', extension: 'zip', content: 'pay and notes' });
  const [sharedUri] = jest.mocked(shareAsync).mock.calls[0];

  await removeUserFromDevice('user-1');

  expect(new File(sharedUri).exists).toBe(false);
});
