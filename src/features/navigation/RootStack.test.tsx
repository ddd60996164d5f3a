import { screen, userEvent } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

async function renderWithUnsavedProject() {
  const app = await renderApp({ url: '/new-project' });
  app.services.keyValueStorage.controls.setItem.failAlways(new Error('ENOSPC'));
  await userEvent.paste(screen.getByLabelText('Name'), 'Spring bundle');
  await pressButton('Create project');
  return app;
}

it('leads from an unknown route to Projects', async () => {
  const { getPathname } = await renderApp({ url: '/unknown' });

  await pressButton('Go to Projects');

  expect(getPathname()).toBe('/');
});

it('shows "Project not found" on the route of a deleted project', async () => {
  await renderApp({ url: '/project/deleted' });

  expect(screen.getByRole('heading', { name: 'Project not found' })).toBeOnTheScreen();
});

it('shows a notice on the current screen while changes cannot be saved', async () => {
  await renderWithUnsavedProject();

  expect(screen.getByText('Your changes aren’t saved')).toBeOnTheScreen();
});

it('persists unsaved changes with "Save now"', async () => {
  const { services, relaunchApp } = await renderWithUnsavedProject();
  services.keyValueStorage.controls.setItem.failAlways(null);

  await pressButton('Save now');
  await relaunchApp();

  expect(screen.getByText('Spring bundle')).toBeOnTheScreen();
});

it('returns to Projects with "Try again" after a screen fails to render', async () => {
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({ projects: [createTestProject()] });
  jest.spyOn(services.entitlementService, 'getOffer').mockImplementation(() => {
    throw new Error('Injected synchronous failure');
  });
  await pressButton('Get Pro');
  consoleErrorSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Glow serum launch')).toBeOnTheScreen();
});
