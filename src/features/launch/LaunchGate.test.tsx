import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

function renderWithStoredValue(key: string, value: string) {
  return renderApp({
    projects: [createTestProject({ takeCounts: [1] })],
    beforeLaunch: ({ keyValueStorage }) => keyValueStorage.setItem(key, value),
  });
}

it('shows the splash until the stored data has loaded', async () => {
  await renderApp({ beforeLaunch: ({ keyValueStorage }) => keyValueStorage.controls.getItem.hold() });

  expect(screen.getByRole('progressbar', { name: 'Opening Takemix' })).toBeOnTheScreen();
});

it('shows the recovery screen for unreadable data', async () => {
  await renderWithStoredValue('takemix:v1:projects', '{');

  expect(screen.getByRole('heading', { name: 'Couldn’t open your projects' })).toBeOnTheScreen();
});

it('asks for an update when the data has a newer version', async () => {
  await renderWithStoredValue('takemix:v2:projects', '[]');

  expect(screen.getByRole('heading', { name: 'Update Takemix to continue' })).toBeOnTheScreen();
});

it('opens the projects when a retry succeeds', async () => {
  const { services } = await renderWithStoredValue('takemix:v2:projects', '[]');
  services.keyValueStorage.items.delete('takemix:v2:projects');

  await pressButton('Try again');

  expect(screen.getByText('Glow serum launch')).toBeOnTheScreen();
});

it('says when a retry fails', async () => {
  await renderWithStoredValue('takemix:v1:projects', '{');

  await pressButton('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent('Your projects still won’t open.');
});

it('shares the take files of unreadable projects', async () => {
  const { services } = await renderWithStoredValue('takemix:v1:projects', '{');

  await pressButton('Save my clips');

  expect(services.shareSheet.controls.shareFiles.calls).toEqual([
    { paths: ['documents/takes/project-1-H1/video.mp4'], mimeType: 'video/mp4' },
  ]);
});

it('shares unreadable data as a JSON file', async () => {
  const { services } = await renderWithStoredValue('takemix:v1:projects', '{');

  await pressButton('Save project data');

  expect(services.shareSheet.controls.shareFiles.calls).toMatchObject([{ mimeType: 'application/json' }]);
});
