import { useEffect, useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';

import type { ServerInfo } from '../../server/protocol';
import { DevMenu } from './DevMenu';

const ADDRESS_SYNC_INTERVAL_MS = 250;

/** An iframe keeps the app's modals and window dimensions at phone size. */
function AppFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);

  // Copies the app's route to the address bar, so that a reload keeps it. pushState raises no event.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href) {
        history.replaceState(null, '', frameUrl);
      }
    }, ADDRESS_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <iframe ref={frameRef} title="Takemix" src={initialUrl} />;
}

/** The page of a wide window: the app at phone size, with the dev menu beside it. */
export function DesktopPreview({ serverInfo }: { serverInfo: ServerInfo }): ReactElement {
  const [isAppRunning, setIsAppRunning] = useState(true);

  function relaunchApp(task?: () => Promise<void>): void {
    // The app must stop first, because `task` writes to its storage.
    flushSync(() => setIsAppRunning(false));
    if (task) history.replaceState(null, '', '/');
    void Promise.resolve(task?.()).finally(() => setIsAppRunning(true));
  }

  return (
    <div className="dev-ui dev-desktop">
      <div className="dev-phone">
        {isAppRunning ? (
          <AppFrame />
        ) : (
          <p role="status">Preparing the app’s data. This takes a few seconds…</p>
        )}
      </div>
      <DevMenu serverInfo={serverInfo} isDisabled={!isAppRunning} onRelaunch={relaunchApp} />
    </div>
  );
}
