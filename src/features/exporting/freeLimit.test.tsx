import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { exportBatch, FOUR_EXPORTED_CODES, subscribeOnPaywall } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';

/** Presses "Export all" on three candidates with one free export left. */
function exportPastLimit(beforeLaunch?: (services: FakeServices) => void) {
  return exportBatch({ exportedCodes: FOUR_EXPORTED_CODES }, { beforeLaunch });
}

it('opens no Paywall before the last free video is saved', async () => {
  const { getPathname } = await exportPastLimit(({ photoLibrary }) => photoLibrary.controls.saveVideo.hold());

  expect(getPathname()).toBe('/project/project-1/export');
});

it('opens no Paywall when a failure leaves a free export', async () => {
  const { getPathname } = await exportPastLimit(({ photoLibrary }) =>
    photoLibrary.controls.saveVideo.failNext(new Error('Injected failure')),
  );

  expect(getPathname()).toBe('/project/project-1/export');
});

it('lists the blocked videos after the Paywall is closed', async () => {
  await exportPastLimit();

  await pressButton('Close');

  expect(screen.getAllByText('Needs Pro')).toHaveLength(2);
});

it('does not open the Paywall again on a later visit', async () => {
  const { relaunchApp } = await exportPastLimit();

  const { getPathname } = await relaunchApp('/project/project-1/export');

  expect(getPathname()).toBe('/project/project-1/export');
});

it('exports the blocked videos after a purchase', async () => {
  await exportPastLimit();

  await subscribeOnPaywall();

  expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
});

it('exports the blocked videos after a later upgrade', async () => {
  await exportPastLimit();
  await pressButton('Close');
  await pressButton('Upgrade');

  await subscribeOnPaywall();

  expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
});
