import { useEffect, useState } from 'react';

import type { SandboxPath } from '@/domain/sandboxPaths';
import { useServices } from '@/services/ServicesContext';

/** Returns whether `path` exists, or `undefined` while that is unknown. */
export function useHasFile(path: SandboxPath): boolean | undefined {
  const { fileStorage, logError } = useServices();
  const [resultsByPath, setResultsByPath] = useState<Record<SandboxPath, boolean>>({});

  useEffect(() => {
    fileStorage.hasFile(path).then(
      (hasFile) => setResultsByPath((results) => ({ ...results, [path]: hasFile })),
      (error: unknown) => logError(`Checking whether ${path} exists failed`, error),
    );
  }, [fileStorage, logError, path]);

  return resultsByPath[path];
}
