import { screen } from '@testing-library/react-native';

import { createTestProject } from '../createTestProject';
import { renderApp } from './renderApp';

it('opens the given URL', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });

  expect(getPathname()).toBe('/settings');
});

it('launches with the given projects', async () => {
  await renderApp({ projects: [createTestProject({ name: 'Glow serum' })] });

  expect(screen.getByText('Glow serum')).toBeOnTheScreen();
});

it('keeps the storage across a relaunch', async () => {
  const { relaunchApp } = await renderApp({ projects: [createTestProject({ name: 'Glow serum' })] });

  await relaunchApp();

  expect(screen.getByText('Glow serum')).toBeOnTheScreen();
});
