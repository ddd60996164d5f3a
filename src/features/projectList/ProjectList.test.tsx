import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

it('shows the name, counts and last edit of a project', async () => {
  await renderApp({ projects: [createTestProject({ exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] })] });

  const name = 'Glow serum launch, 3 parts · 125 combinations, 2 exported, edited Today';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows 0 combinations for a project without takes', async () => {
  await renderApp({ projects: [createTestProject({ takeCounts: [0, 0, 0] })] });

  expect(screen.getByText('3 parts · 0 combinations')).toBeOnTheScreen();
});

it('lists the last edited project first', async () => {
  const projects = [
    createTestProject({ id: 'older', name: 'Older', updatedAt: '2026-03-01T09:00:00.000Z' }),
    createTestProject({ id: 'newer', name: 'Newer', updatedAt: '2026-03-02T09:00:00.000Z' }),
  ];

  await renderApp({ projects });

  expect(screen.getAllByRole('button', { name: /^Options for/ })[0]).toHaveAccessibleName(
    'Options for Newer',
  );
});

it('opens a project from its card', async () => {
  const { getPathname } = await renderApp({ projects: [createTestProject()] });

  await pressButton(/^Glow serum launch/);

  expect(getPathname()).toBe('/project/project-1');
});

it('offers no upgrade to a Pro user', async () => {
  await renderApp({ isPro: true });

  expect(screen.queryByRole('button', { name: 'Get Pro' })).not.toBeOnTheScreen();
});

it('counts the videos left in an interrupted export', async () => {
  await renderApp({ projects: [createTestProject({ queuedCodes: ['H1-D1-C1', 'H2-D1-C1'] })] });

  expect(screen.getByText('2 videos left in Glow serum launch')).toBeOnTheScreen();
});

it('resumes an interrupted export on Export Progress', async () => {
  const { services, getPathname } = await renderApp({
    projects: [createTestProject({ queuedCodes: ['H1-D1-C1'] })],
  });

  await pressButton('Resume export');

  expect(getPathname()).toBe('/project/project-1/export');
  expect(services.photoLibrary.savedFileNames).toEqual(['glow-serum-launch_H1-D1-C1.mp4']);
});

it('links to Export Progress when the last video of an export was interrupted', async () => {
  const project = createTestProject({
    queuedCodes: ['H1-D1-C1'],
    jobOverrides: { 'H1-D1-C1': { status: 'running' } },
  });
  const { getPathname } = await renderApp({ projects: [project] });

  await pressButton('View export');

  expect(getPathname()).toBe('/project/project-1/export');
});
