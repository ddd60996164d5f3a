import { Platform } from 'react-native';

import { deviceFilesModule } from '../../modules/device-files';
import { excludeDocumentsFromBackup } from './backupExclusion';

jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///Documents/' } } }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('../../modules/device-files', () => ({ deviceFilesModule: { excludeFromBackup: jest.fn() } }));

beforeEach(() => jest.resetAllMocks());

it('excludes the documents directory on iOS', async () => {
  Platform.OS = 'ios';

  await excludeDocumentsFromBackup();

  expect(deviceFilesModule.excludeFromBackup).toHaveBeenCalledWith('file:///Documents/');
});

it('makes no native call on Android', async () => {
  Platform.OS = 'android';

  await excludeDocumentsFromBackup();

  expect(deviceFilesModule.excludeFromBackup).not.toHaveBeenCalled();
});
