import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { exportBatch } from '../../../tests/screens/exportScreens';
import { advanceTimers } from '../../../tests/screens/renderApp';

/** Leaves Export Progress open above Projects, with one of three videos exported. */
async function exportFirstVideo() {
  const { services } = await exportBatch(
    {},
    { beforeLaunch: ({ mediaProcessor }) => mediaProcessor.controls.render.hold() },
  );
  services.mediaProcessor.controls.render.releaseNext();
  await advanceTimers();
}

it('does not update a covered screen during an export', async () => {
  await exportFirstVideo();

  expect(screen.getByText('0 exported', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('updates a screen that regains focus during an export', async () => {
  await exportFirstVideo();

  act(() => router.back());

  expect(screen.getByText('1 exported')).toBeOnTheScreen();
});
