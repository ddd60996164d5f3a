import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { createTestProject, type TestProjectOptions } from '../createTestProject';
import { pressButton } from './pressButton';
import { advanceTimers, renderApp, type RenderAppOptions } from './renderApp';

export const THREE_CODES = ['H1-D1-C1', 'H2-D2-C2', 'H3-D3-C3'];
/** Four exports leave one free export. */
export const FOUR_EXPORTED_CODES = ['H5-D1-C5', 'H5-D2-C5', 'H5-D3-C5', 'H5-D4-C5'];
export const FIVE_EXPORTED_CODES = [...FOUR_EXPORTED_CODES, 'H5-D5-C5'];

/** Opens Batch Review. The candidates default to `THREE_CODES`. */
export function renderReview(projectOptions?: TestProjectOptions, appOptions?: RenderAppOptions) {
  const project = createTestProject({ candidateCodes: THREE_CODES, ...projectOptions });
  return renderApp({ url: '/project/project-1/review', projects: [project], ...appOptions });
}

/** Like `renderReview`, then presses "Export all". */
export async function exportBatch(projectOptions?: TestProjectOptions, appOptions?: RenderAppOptions) {
  const app = await renderReview(projectOptions, appOptions);
  await pressButton('Export all');
  return app;
}

export function holdRenders({ mediaProcessor }: FakeServices) {
  mediaProcessor.controls.render.hold();
}

/** Exports three videos, of which the first finishes and the others stay at 50%. */
export async function exportFirstVideo() {
  const app = await exportBatch({}, { beforeLaunch: holdRenders });
  const { render } = app.services.mediaProcessor.controls;
  render.releaseNext();
  await advanceTimers();
  return { ...app, render };
}

/** Opens Export Progress on stored jobs. */
export function renderExportProgress(projectOptions?: TestProjectOptions) {
  return renderApp({ url: '/project/project-1/export', projects: [createTestProject(projectOptions)] });
}

/** Returns the codes of the videos that have a play button, in display order. */
export function getPlayableCodes() {
  return screen
    .queryAllByRole('button', { name: /^Play / })
    .map(({ props }) => props.accessibilityLabel.replace('Play ', ''));
}

export async function subscribeOnPaywall() {
  await pressButton('Subscribe');
  await pressButton('Continue');
}
