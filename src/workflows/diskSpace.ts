import { FULL_DISK_THRESHOLD_BYTES } from '@/domain/storageEstimates';
import type { Services } from '@/services/services';

/** Classifies a failed write. The file system and the photo library report a full disk only as free text. */
export async function isDiskFull({ fileStorage, logError }: Services): Promise<boolean> {
  try {
    return (await fileStorage.getFreeBytes()) < FULL_DISK_THRESHOLD_BYTES;
  } catch (error) {
    logError('Reading the free disk space failed', error);
    return false;
  }
}
