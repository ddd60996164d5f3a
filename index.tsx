import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { excludeDocumentsFromBackup } from '@/device/backupExclusion';
import { deviceServices } from '@/device/deviceServices';

excludeDocumentsFromBackup().catch((error: unknown) =>
  deviceServices.logError('Excluding the documents directory from backups failed', error),
);

registerRootComponent(() => <App services={deviceServices} />);
