import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { FIVE_EXPORTED_CODES } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../../tests/screens/renderApp';

const url = '/paywall?reason=upgrade';

it('shows the monthly price from the store', async () => {
  await renderApp({ url });

  expect(screen.getByText('$4.99 / month')).toBeOnTheScreen();
});

it('disables Subscribe while the price loads', async () => {
  await renderApp({
    url,
    beforeLaunch: ({ entitlementService }) => entitlementService.controls.getOffer.hold(),
  });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('loads the price again after the store was unreachable', async () => {
  const { services } = await renderApp({
    url,
    beforeLaunch: ({ entitlementService }) => entitlementService.setIsReachable(false),
  });
  services.entitlementService.setIsReachable(true);

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

it('counts the videos that the export limit blocks', async () => {
  const project = createTestProject({
    exportedCodes: FIVE_EXPORTED_CODES,
    candidateCodes: ['H1-D2-C1', 'H2-D2-C1'],
  });

  await renderApp({ url: '/paywall?reason=export-limit&projectId=project-1', projects: [project] });

  expect(
    screen.getByText('You’ve used this project’s 5 free exports. 2 more videos are ready to go.'),
  ).toBeOnTheScreen();
});

it('leads with the batch size when opened from Other', async () => {
  await renderApp({ url: '/paywall?reason=custom-batch' });

  expect(screen.getByRole('heading', { name: 'Pick any batch size' })).toBeOnTheScreen();
});

it('accepts no second request during a purchase', async () => {
  const { services } = await renderApp({ url });
  services.entitlementService.controls.purchase.hold();

  await pressButton('Subscribe');

  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

it.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['refused', 'The store declined the purchase'],
  ['unreachable', 'Can’t reach the store'],
] as const)('stays open with a message when the purchase result is %s', async (result, expectedTitle) => {
  const { services } = await renderApp({ url });
  services.entitlementService.setNextResult(result);

  await pressButton('Subscribe');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('confirms a purchase', async () => {
  await renderApp({ url });

  await pressButton('Subscribe');

  expect(screen.getByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
});

it('returns to the origin screen by itself after a purchase', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });
  await pressButton('Upgrade');

  await pressButton('Subscribe');
  await advanceTimers(2500);

  expect(getPathname()).toBe('/settings');
});

it('restores an existing subscription', async () => {
  const { services } = await renderApp({ url });
  services.entitlementService.setIsPro(true);

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
});

it.each([
  ['Terms', '/legal/terms'],
  ['Privacy', '/legal/privacy'],
])('links to %s', async (name, expectedPathname) => {
  const { getPathname } = await renderApp({ url });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});
