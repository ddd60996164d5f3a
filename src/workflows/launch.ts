import { uniq } from 'es-toolkit';

import { NewerVersionError } from '@/store/persistence/ProjectRepository';
import { selectPendingEntries } from '@/store/selectors';

import { loadCachedEntitlement, refreshEntitlement } from './entitlement';
import { deleteUnreferencedFiles, recoverInterruptedFiles } from './launchCleanup';
import type { Runtime } from './runtime';

/**
 * Loads the stored data and recovers from process death. `launchStatus` leaves `loading` before the slower
 * cleanup that the returned promise also covers. A further call only repeats a launch that failed.
 */
export async function launchApp(runtime: Runtime): Promise<void> {
  const { projectWriter, services, store } = runtime;
  if (['loading', 'ready'].includes(store.getState().launchStatus)) {
    return;
  }
  store.setState({ launchStatus: 'loading' });

  let hasStoredData: boolean;
  try {
    [{ hasStoredData }] = await Promise.all([projectWriter.loadProjects(), loadCachedEntitlement(runtime)]);
  } catch (error) {
    services.logError('Loading the stored projects failed', error);
    store.setState({ launchStatus: error instanceof NewerVersionError ? 'newer-version' : 'unreadable' });
    return;
  }

  // Empty storage can be a transient read failure, in which case the files still have owners.
  if (hasStoredData) {
    await recoverInterruptedFiles(runtime);
  }
  // Queued jobs wait for the user, so that a render that crashes the app cannot do so in a loop.
  const pausedProjectIds = uniq(selectPendingEntries(store.getState()).map(({ project }) => project.id));
  store.setState({ launchStatus: 'ready', pausedProjectIds });
  void refreshEntitlement(runtime);

  if (hasStoredData) {
    await Promise.all([projectWriter.saveChanges(), deleteUnreferencedFiles(runtime)]);
  }
  runtime.takeFileQueue.start();
}
