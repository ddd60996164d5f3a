import { screen } from '@testing-library/react-native';

import { FIVE_EXPORTED_CODES } from '../../../../tests/screens/exportScreens';
import { pressButton } from '../../../../tests/screens/pressButton';
import { renderProjectScreen } from '../../../../tests/screens/projectScreen';

describe('counts', () => {
  it('subtracts exported combinations from the remaining count', async () => {
    await renderProjectScreen({ exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    expect(screen.getByText('123 not exported yet')).toBeOnTheScreen();
  });

  it('shows the exact total of twelve parts with 99 takes', async () => {
    await renderProjectScreen({ takeCounts: Array(12).fill(99) });

    expect(screen.getByText(/^(99 × ){11}99 = 886,384,871,716,129,280,658,801$/)).toBeOnTheScreen();
  });
});

describe('export allowance', () => {
  it('shows the free exports left', async () => {
    await renderProjectScreen({ exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    expect(screen.getByText('3 free exports left')).toBeOnTheScreen();
  });

  it('opens the Paywall from a used-up allowance', async () => {
    const { getPathname } = await renderProjectScreen({ exportedCodes: FIVE_EXPORTED_CODES });

    await pressButton('No free exports left');

    expect(getPathname()).toBe('/paywall');
  });

  it('shows Pro in place of the allowance', async () => {
    await renderProjectScreen({ exportedCodes: FIVE_EXPORTED_CODES }, { isPro: true });

    expect(screen.getByText('Pro · unlimited exports')).toBeOnTheScreen();
  });
});

describe('take selection', () => {
  const takeOverrides = {
    H3: { selection: 'skipped' },
    D2: { selection: 'pinned' },
    C1: { selection: 'pinned' },
  } as const;

  it('shows the selection and its count below the unchanged formula', async () => {
    await renderProjectScreen({ takeOverrides });

    expect(screen.getByText('5 × 5 × 5 = 125')).toBeOnTheScreen();
    expect(screen.getByText('Only D2 and C1, skipping H3')).toBeOnTheScreen();
    expect(screen.getByText('4 new combinations')).toBeOnTheScreen();
  });

  it('includes every take again after Clear', async () => {
    await renderProjectScreen({ takeOverrides });

    await pressButton('Clear selection');

    expect(screen.queryAllByRole('button', { name: /pinned|not in new batches/ })).toHaveLength(0);
  });
});

describe('unfinished work', () => {
  it('leads back to a waiting batch', async () => {
    const { getPathname } = await renderProjectScreen({ candidateCodes: ['H1-D1-C1'] });

    await pressButton('Review batch');

    expect(getPathname()).toBe('/project/project-1/review');
  });

  it('leads back to a failed export', async () => {
    const { getPathname } = await renderProjectScreen({ failedCodes: ['H1-D1-C1'] });

    await pressButton('View export');

    expect(getPathname()).toBe('/project/project-1/export');
  });

  it('exports the queued videos after "Resume export"', async () => {
    const { services } = await renderProjectScreen({ queuedCodes: ['H1-D1-C1'] });

    await pressButton('Resume export');

    expect(services.photoLibrary.savedFileNames).toEqual(['glow-serum-launch_H1-D1-C1.mp4']);
  });

  it('shows the progress of a running export', async () => {
    const { services } = await renderProjectScreen({ queuedCodes: ['H1-D1-C1'] });
    services.mediaProcessor.controls.render.hold();

    await pressButton('Resume export');
    await pressButton('Back');

    expect(screen.getByText('Exporting video 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });
});
