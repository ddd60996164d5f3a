import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

const url = '/settings';

/** Opens Settings with one take of 920 MB and a cached segment of it of 480 MB. */
function renderWithFiles(queuedCodes: string[] = []) {
  const project = createTestProject({ takeCounts: [1], queuedCodes });
  return renderApp({
    url,
    projects: [project],
    beforeLaunch: ({ fileStorage }) => {
      fileStorage.addFile(project.takes[0].fileUri, 920_000_000);
      fileStorage.addFile('cache/renders/segments/project-1-H1/segment.mp4', 480_000_000);
    },
  });
}

async function clearCache() {
  await pressButton('Clear cached renders');
  await pressButton('Clear');
}

it('shows the total storage used', async () => {
  await renderWithFiles();

  expect(screen.getByText('1.4 GB')).toBeOnTheScreen();
});

it('clears cached renders without deleting takes', async () => {
  await renderWithFiles();

  await clearCache();

  expect(screen.getByText('Cached renders 0 B')).toBeOnTheScreen();
  expect(screen.getByText('Takes 920 MB')).toBeOnTheScreen();
});

it('reports the freed size', async () => {
  await renderWithFiles();

  await clearCache();

  expect(screen.getByRole('alert')).toHaveTextContent('Freed 480 MB');
});

it('reports the size that a queued export still uses', async () => {
  await renderWithFiles(['H1']);

  await clearCache();

  expect(screen.getByRole('alert')).toHaveTextContent(/still using 480 MB/);
});

it('disables clearing when the cache is empty', async () => {
  await renderApp({ url });

  expect(screen.getByRole('button', { name: 'Clear cached renders' })).toBeDisabled();
});

it('measures again after a failure', async () => {
  await renderApp({
    url,
    beforeLaunch: ({ fileStorage }) =>
      jest.spyOn(fileStorage, 'listFiles').mockRejectedValueOnce(new Error('EIO')),
  });

  await pressButton('Couldn’t measure storage');

  expect(screen.getByText('Takes 0 B')).toBeOnTheScreen();
});
