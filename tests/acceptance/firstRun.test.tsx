import { screen } from '@testing-library/react-native';

import { renderApp } from '../screens/renderApp';

it('acceptance check 1: a fresh install shows the empty state of Projects', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Create your first project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
});
