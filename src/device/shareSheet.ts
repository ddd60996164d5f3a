import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/services/shareSheet';

import { deviceFilesModule } from '../../modules/device-files';
import { deviceFileStorage } from './fileStorage';

export const deviceShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const uris = paths.map((path) => deviceFileStorage.getUri(path));
    const [firstUri] = uris;
    if (firstUri === undefined) throw new RangeError('paths must contain at least one file');

    // expo-sharing accepts one file only.
    if (uris.length === 1) await shareAsync(firstUri, { mimeType });
    else await deviceFilesModule.shareFiles(uris, mimeType);
  },
};
