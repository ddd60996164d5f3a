import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestProject } from '../../../../tests/createTestProject';
import { pressButton } from '../../../../tests/screens/pressButton';
import { getTakeTile, openTakeOptions, renderProjectScreen } from '../../../../tests/screens/projectScreen';

describe('tiles', () => {
  it('opens the Trim Editor on the tapped take', async () => {
    const { getPathname } = await renderProjectScreen({ takeCounts: [2] });

    await pressButton(/^Take H2,/);

    expect(getPathname()).toBe('/project/project-1/trim');
    expect(screen.getByText('Hook · Take 2')).toBeOnTheScreen();
  });

  it('pushes the Trim Editor once for a double tap', async () => {
    const { getPathname } = await renderProjectScreen({ takeCounts: [2] });
    const tile = getTakeTile('H2');

    fireEvent.press(tile);
    fireEvent.press(tile);
    await pressButton('Back');

    expect(getPathname()).toBe('/project/project-1');
  });

  it('renders only the first tiles of 100 takes', async () => {
    await renderProjectScreen({ takeCounts: [100] });

    expect(screen.getAllByRole('button', { name: /^Take H/ })).toHaveLength(6);
  });

  it('marks a take that lost more than half to the silence rule', async () => {
    await renderProjectScreen({ takeCounts: [1], takeOverrides: { H1: { trimStartMs: 0, trimEndMs: 900 } } });

    expect(getTakeTile('H1')).toHaveAccessibleName('Take H1, 0.9s, heavily trimmed');
  });

  it('marks a take whose file disappeared while another screen was open', async () => {
    const { services } = await renderProjectScreen({ takeCounts: [1] });
    await pressButton('History');

    await services.fileStorage.deleteFile(createTestProject().takes[0].fileUri);
    await pressButton('Back');

    expect(getTakeTile('H1')).toHaveAccessibleName('Take H1, 2.6s, video missing');
  });
});

describe('options', () => {
  it('shows the kept duration and the export count on a long press', async () => {
    await renderProjectScreen({ takeCounts: [2, 2], exportedCodes: ['H1-D1', 'H1-D2', 'H2-D1'] });

    await userEvent.longPress(getTakeTile('H1'));

    expect(screen.getByText('2.6s of 4.5s · used in 2 exports')).toBeOnTheScreen();
  });

  it('opens through the accessibility action', async () => {
    await renderProjectScreen({ takeCounts: [2] });

    fireEvent(getTakeTile('H2'), 'accessibilityAction', { nativeEvent: { actionName: 'showOptions' } });

    expect(screen.getByRole('heading', { name: 'Hook · Take 2' })).toBeOnTheScreen();
  });

  it.each([
    { selection: 'included', option: 'Use only this take', expectedName: 'Take H1, 2.6s, pinned' },
    { selection: 'pinned', option: 'Use the other takes too', expectedName: 'Take H1, 2.6s' },
    {
      selection: 'included',
      option: 'Skip in new batches',
      expectedName: 'Take H1, 2.6s, not in new batches',
    },
    { selection: 'skipped', option: 'Use in new batches', expectedName: 'Take H1, 2.6s' },
  ] as const)('shows the result of "$option" on the tile', async ({ selection, option, expectedName }) => {
    await renderProjectScreen({ takeCounts: [2], takeOverrides: { H1: { selection } } });
    await openTakeOptions('H1');

    await pressButton(option);

    expect(getTakeTile('H1')).toHaveAccessibleName(expectedName);
  });

  it('refuses to skip the last usable take of a part', async () => {
    await renderProjectScreen({ takeCounts: [2], takeOverrides: { H2: { selection: 'skipped' } } });

    await openTakeOptions('H1');

    expect(screen.getByRole('button', { name: 'Skip in new batches' })).toBeDisabled();
  });
});

describe('deletion', () => {
  it('counts the candidates and exports that need the take', async () => {
    await renderProjectScreen({
      takeCounts: [2, 3],
      candidateCodes: ['H1-D1', 'H1-D2', 'H2-D1'],
      queuedCodes: ['H1-D3', 'H2-D3'],
    });
    await openTakeOptions('H1');

    await pressButton('Delete take');

    expect(
      screen.getByText('This removes 2 videos from your batch and cancels 1 unfinished export.'),
    ).toBeOnTheScreen();
  });

  it('deletes the take after confirmation, and keeps the code of the other take', async () => {
    await renderProjectScreen({ takeCounts: [2] });
    await openTakeOptions('H1');
    await pressButton('Delete take');

    await pressButton('Delete take');

    expect(screen.getByRole('button', { name: /^Take H/ })).toHaveAccessibleName('Take H2, 2.6s');
  });

  it('keeps the take on Cancel', async () => {
    await renderProjectScreen({ takeCounts: [2] });
    await openTakeOptions('H1');
    await pressButton('Delete take');

    await pressButton('Cancel');

    expect(getTakeTile('H1')).toBeOnTheScreen();
  });
});
