import { act, screen } from '@testing-library/react-native';

import { getRuntime } from '@/workflows/getRuntime';

import { pressButton } from '../../../tests/screens/pressButton';
import { renderProjectScreen } from '../../../tests/screens/projectScreen';
import * as combinationCounts from './combinationCounts';

it.each([
  ['History', '/project/project-1/history'],
  ['Export settings', '/project/project-1/export-settings'],
  ['Back', '/'],
])('leads from the header button "%s" to %s', async (name, expectedPathname) => {
  const { getPathname } = await renderProjectScreen({ takeCounts: [1] });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});

it('shows an import progress event without counting the history again', async () => {
  const { services } = await renderProjectScreen({ takeCounts: [1] });
  const getCombinationCounts = jest.spyOn(combinationCounts, 'getCombinationCounts');
  const importProgressByPartId = { 'project-1-H': { totalCount: 4, finishedCount: 2 } };

  act(() => getRuntime(services).store.setState({ importProgressByPartId }));

  expect(screen.getByText('Adding 3 of 4')).toBeOnTheScreen();
  expect(getCombinationCounts).not.toHaveBeenCalled();
});

it('shows an export progress event without rendering a thumbnail again', async () => {
  const { services } = await renderProjectScreen({ takeCounts: [1], queuedCodes: ['H1'] });
  const { render } = services.mediaProcessor.controls;
  render.hold();
  await pressButton('Resume export');
  await pressButton('Back');
  const getUri = jest.spyOn(services.fileStorage, 'getUri');

  act(() => render.calls[0].onProgress(0.75));

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(getUri).not.toHaveBeenCalled();
});
