import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

const url = '/settings';

it('opens from the tab bar', async () => {
  const tabRole = Platform.select({ android: 'tab', ios: 'button' });
  await renderApp();

  await userEvent.press(screen.getByRole(tabRole, { name: 'Settings' }));

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

it('shows Pro after restoring a subscription', async () => {
  const { services } = await renderApp({ url });
  services.entitlementService.setIsPro(true);

  await pressButton('Restore purchases');

  expect(screen.getByText('Takemix Pro')).toBeOnTheScreen();
});

it('marks the row as busy while restoring', async () => {
  const { services } = await renderApp({ url });
  services.entitlementService.controls.restore.hold();

  await pressButton('Restore purchases');

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeBusy();
});

it('says when there is nothing to restore', async () => {
  await renderApp({ url });

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Nothing to restore. This store account has no Pro subscription.',
  );
});

it('opens the subscription page of the store', async () => {
  const { services } = await renderApp({ url, isPro: true });

  await pressButton('Manage subscription');

  expect(services.entitlementService.controls.openManagement.calls).toHaveLength(1);
});

it('says when the subscription page cannot be opened', async () => {
  const { services } = await renderApp({ url, isPro: true });
  services.entitlementService.setIsReachable(false);

  await pressButton('Manage subscription');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Can’t reach the store. Check your connection and try again.',
  );
});

it.each(['Privacy', 'Terms of use', 'Open-source licences'])('opens %s inside the app', async (name) => {
  await renderApp({ url });

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('shows the licence text of FFmpeg', async () => {
  await renderApp({ url: '/legal/licences' });

  await pressButton('GNU Lesser General Public License');

  expect(screen.getByText('GNU LESSER GENERAL PUBLIC LICENSE Version 3, 29 June 2007')).toBeOnTheScreen();
});
