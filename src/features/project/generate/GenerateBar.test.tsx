import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { subscribeOnPaywall } from '../../../../tests/screens/exportScreens';
import { pressButton } from '../../../../tests/screens/pressButton';
import { renderProjectScreen } from '../../../../tests/screens/projectScreen';
import { advanceTimers } from '../../../../tests/screens/renderApp';

describe('preset sizes', () => {
  it('replaces a waiting batch in one tap', async () => {
    await renderProjectScreen({ candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    await pressButton('Generate 5');
    await pressButton('Back');

    expect(screen.getByText('5 videos ready to review')).toBeOnTheScreen();
  });

  it('ignores a second tap while Batch Review opens', async () => {
    await renderProjectScreen();
    const buttons = ['Generate 5', 'Generate 10'].map((name) => screen.getByRole('button', { name }));

    buttons.forEach((button) => fireEvent.press(button));
    await pressButton('Back');

    expect(screen.getByText('5 videos ready to review')).toBeOnTheScreen();
  });

  it('disables every size when the pool is exhausted', async () => {
    await renderProjectScreen({ takeCounts: [1, 1, 1], exportedCodes: ['H1-D1-C1'] });

    expect(screen.getAllByRole('button', { name: /^(Generate \d+|Other)$/, disabled: true })).toHaveLength(4);
  });
});

describe('custom size', () => {
  it('continues to the size sheet after a purchase', async () => {
    await renderProjectScreen();

    await pressButton('Other');
    await subscribeOnPaywall();

    expect(screen.getByRole('heading', { name: 'Batch size' })).toBeOnTheScreen();
  });

  it('stays locked when the Paywall is closed without a purchase', async () => {
    await renderProjectScreen();

    await pressButton('Other');
    await pressButton('Close');

    expect(screen.queryByRole('heading', { name: 'Batch size' })).not.toBeOnTheScreen();
  });

  it('refuses a size above the pool', async () => {
    const { getPathname } = await renderProjectScreen({ takeCounts: [3, 2, 2] }, { isPro: true });

    await pressButton('Other');
    await userEvent.paste(screen.getByLabelText('Number of videos'), '13');
    await pressButton('Generate');

    expect(screen.getByText('Only 12 new combinations left')).toBeOnTheScreen();
    expect(getPathname()).toBe('/project/project-1');
  });

  it('fills in the pool size from the Max suggestion', async () => {
    await renderProjectScreen({ takeCounts: [3, 2, 2] }, { isPro: true });

    await pressButton('Other');
    await pressButton('Max 12');

    expect(screen.getByLabelText('Number of videos')).toHaveDisplayValue('12');
  });
});

it('keeps the chosen sampling mode after a relaunch', async () => {
  const { relaunchApp } = await renderProjectScreen({ takeCounts: [1] });

  await pressButton('How takes are mixed: Random');
  await userEvent.press(screen.getByRole('radio', { name: 'Most varied' }));
  await advanceTimers();
  await relaunchApp('/project/project-1');

  expect(screen.getByRole('button', { name: 'How takes are mixed: Most varied' })).toBeOnTheScreen();
});

it('opens Export Settings from the settings summary', async () => {
  const { getPathname } = await renderProjectScreen({ takeCounts: [1] });

  await pressButton('1080p · 30 fps · H.264');

  expect(getPathname()).toBe('/project/project-1/export-settings');
});
