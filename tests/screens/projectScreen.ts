import { screen, userEvent } from '@testing-library/react-native';

import { createTestProject, type TestProjectOptions } from '../createTestProject';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Opens the Project screen of one stored test project. */
export function renderProjectScreen(projectOptions?: TestProjectOptions, appOptions?: RenderAppOptions) {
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
