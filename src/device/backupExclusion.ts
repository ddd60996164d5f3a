import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFilesModule } from '../../modules/device-files';

/** Keeps takes and exports out of iCloud backups. On Android, plugins/withoutAndroidBackup.ts does this. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') await deviceFilesModule.excludeFromBackup(Paths.document.uri);
}
