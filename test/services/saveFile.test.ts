import { shareAsync } from 'expo-sharing';

import { getFileName } from '@/services/files/fileTypes';
import { saveFile } from '@/services/files/saveFile';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test('saveFile writes the bytes to the cache and opens the share sheet', async () => {
  await saveFile({ baseName: 'Crew', extension: 'csv', content: new Uint8Array([65, 66]).buffer });

  expect(mockWrite).toHaveBeenCalledWith(new Uint8Array([65, 66]));
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Crew.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('getFileName removes path separators from text that a user typed', () => {
  expect(getFileName({ baseName: 'Pit 1/2: "North"', extension: 'csv', content: '' })).toBe(
    'Pit 1 2 North.csv',
  );
});

test('getFileName removes characters that an Android file URI cannot contain', () => {
  expect(getFileName({ baseName: 'Pit [North]^2', extension: 'csv', content: '' })).toBe(
    'Pit North 2.csv',
  );
});
