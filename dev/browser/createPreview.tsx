import type { ReactElement } from 'react';

import { App } from '@/App';

import type { ServerInfo } from '../server/protocol';
import { createBrowserServices } from './browserServices';
import { DesktopPreview } from './components/DesktopPreview';
import './components/preview.css';
import { handlePlayRejections } from './handlePlayRejections';
import { injectFaults } from './injectFaults';
import { loadCanvasKit } from './loadCanvasKit';
import { callServer } from './serverClient';
import { stubAccessibilityEvents } from './stubAccessibilityEvents';
import { suppressImageDragging } from './suppressImageDragging';
import { suppressLongPressClicks } from './suppressLongPressClicks';

/** The width, in CSS pixels, that the phone frame and the dev menu need side by side. */
const MIN_DESKTOP_WIDTH = 768;

/** Returns the desktop page in a wide window, and the app itself in a narrow one such as that page's frame. */
export async function createPreview(): Promise<ReactElement> {
  const serverInfo = await callServer<ServerInfo>('getServerInfo');
  if (window.innerWidth >= MIN_DESKTOP_WIDTH) return <DesktopPreview serverInfo={serverInfo} />;

  handlePlayRejections();
  stubAccessibilityEvents();
  suppressImageDragging();
  suppressLongPressClicks();
  await loadCanvasKit();
  return (
    <>
      {!serverInfo.hasFfmpeg && (
        <p className="dev-notice" role="status">
          FFmpeg was not found, so thumbnails and exports are placeholders. Install it and restart npm run
          dev.
        </p>
      )}
      <App services={injectFaults(createBrowserServices(serverInfo))} />
    </>
  );
}
