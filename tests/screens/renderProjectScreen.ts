import { screen, userEvent } from '@testing-library/react-native';

import { createTestProject } from '../createTestProject';
import { renderApp } from './renderApp';

/** Opens the Project screen of one stored test project. */
export function renderProjectScreen(
  projectOptions?: Parameters<typeof createTestProject>[0],
  appOptions?: Parameters<typeof renderApp>[0],
) {
  return renderApp({
    url: '/project/project-1',
    projects: [createTestProject(projectOptions)],
    ...appOptions,
  });
}

export function getTakeTile(takeCode: string) {
  return screen.getByRole('button', { name: new RegExp(`^Take ${takeCode},`) });
}

export async function openTakeOptions(takeCode: string) {
  await userEvent.longPress(getTakeTile(takeCode));
}
