import { shareAsync } from 'expo-sharing';

import { deviceFilesModule } from '../../modules/device-files';
import { deviceShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../modules/device-files', () => ({ deviceFilesModule: { shareFiles: jest.fn() } }));
jest.mock('./fileStorage', () => ({ deviceFileStorage: { getUri: (path) => `file:///${path}` } }));

beforeEach(() => jest.resetAllMocks());

it('shares one file through expo-sharing', async () => {
  await deviceShareSheet.shareFiles(['cache/history.csv'], 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/history.csv', { mimeType: 'text/csv' });
});

it('shares several files in one sheet', async () => {
  await deviceShareSheet.shareFiles(['cache/a.mp4', 'documents/b.mp4'], 'video/mp4');

  expect(deviceFilesModule.shareFiles.mock.calls).toEqual([
    [['file:///cache/a.mp4', 'file:///documents/b.mp4'], 'video/mp4'],
  ]);
});

it('rejects an empty list of paths', async () => {
  await expect(deviceShareSheet.shareFiles([], 'video/mp4')).rejects.toThrow('at least one file');
});
