import { screen } from '@testing-library/react-native';

import { renderApp } from '../screens/renderApp';

it('acceptance check 12: Pro stays active after a relaunch in airplane mode', async () => {
  const { services, relaunchApp } = await renderApp({
    beforeLaunch: ({ entitlementService }) => entitlementService.setIsPro(true),
  });
  services.entitlementService.setIsReachable(false);

  await relaunchApp('/settings');

  expect(screen.getByText('Takemix Pro')).toBeOnTheScreen();
  expect(screen.getByText('Not connected to the store. Pro keeps working offline.')).toBeOnTheScreen();
});
