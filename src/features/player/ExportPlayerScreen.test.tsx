import { fireEvent, screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { getVideoPlayers } from '../../../tests/screens/expoVideoMock';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';
import {
  advancePlayback,
  fireGesture,
  getAdjustable,
  getVisibleVideo,
} from '../../../tests/screens/videoScreens';

const EXPORT_PATH = 'cache/renders/exports/glow-serum-launch_H2-D4-C1.mp4';
const APP_OPTIONS = {
  url: '/project/project-1/export-player?exportId=project-1-export-H2-D4-C1',
  projects: [createTestProject({ exportedCodes: ['H2-D4-C1'] })],
};

it('plays the exported file under its code', async () => {
  await renderApp(APP_OPTIONS);

  expect(screen.getByText('H2-D4-C1')).toBeOnTheScreen();
  expect(getVideoPlayers()).toMatchObject([
    { sourceUri: expect.stringContaining(EXPORT_PATH), playing: true },
  ]);
});

it('restarts at the end of the file', async () => {
  await renderApp(APP_OPTIONS);

  await advancePlayback(4700);

  expect(getVisibleVideo()).toMatchObject({ timeMs: 200, isPlaying: true });
});

it('continues from the position where the seek bar is released', async () => {
  await renderApp(APP_OPTIONS);
  fireEvent(getAdjustable('Playhead'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  await fireGesture('playback-slider-drag', [{ x: 50 }, { x: 100 }, { x: 200 }, { x: 200 }]);

  expect(getVisibleVideo()).toMatchObject({ timeMs: 3000, isPlaying: true });
});

it('offers the file in the share sheet', async () => {
  const { services } = await renderApp(APP_OPTIONS);

  await pressButton('Share');

  expect(services.shareSheet.controls.shareFiles.calls).toMatchObject([{ paths: [EXPORT_PATH] }]);
});

it('points to Photos when the cached file is gone', async () => {
  await renderApp({ ...APP_OPTIONS, beforeLaunch: ({ fileStorage }) => fileStorage.purgeCache() });

  expect(screen.getByText(/You’ll find the video in Photos/)).toBeOnTheScreen();
});

it('says that an unknown export is not in the history', async () => {
  await renderApp({ ...APP_OPTIONS, url: '/project/project-1/export-player?exportId=unknown' });

  expect(screen.getByRole('heading', { name: 'Video not found' })).toBeOnTheScreen();
});
