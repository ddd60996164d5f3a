import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { createCombinationCodes } from '../../../tests/createCombinationCodes';
import {
  FIVE_EXPORTED_CODES,
  FOUR_EXPORTED_CODES,
  getPlayableCodes,
  renderReview,
} from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';

describe('the grid', () => {
  it('shows the candidates in batch order', async () => {
    await renderReview();

    expect(getPlayableCodes()).toEqual(['H1-D1-C1', 'H2-D2-C2', 'H3-D3-C3']);
  });

  it('shows the video count and the estimated size', async () => {
    await renderReview();

    expect(screen.getByText('3 videos · about 23 MB')).toBeOnTheScreen();
  });

  it('counts the takes that do not fit on the cover of a twelve-part video', async () => {
    const takeCounts = Array(12).fill(1);

    await renderReview({ takeCounts, candidateCodes: createCombinationCodes(1, takeCounts) });

    expect(screen.getByText('+10')).toBeOnTheScreen();
  });

  it('opens the player', async () => {
    const { getPathname } = await renderReview();

    await pressButton('Play H2-D2-C2');

    expect(getPathname()).toBe('/project/project-1/player');
  });

  it('removes a candidate', async () => {
    await renderReview();

    await pressButton('Remove H2-D2-C2');

    expect(getPlayableCodes()).toEqual(['H1-D1-C1', 'H3-D3-C3']);
  });

  it('regenerates a candidate in its slot', async () => {
    await renderReview({ takeCounts: [3, 1, 1], candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    await pressButton('Regenerate H1-D1-C1');

    expect(getPlayableCodes()).toEqual(['H3-D1-C1', 'H2-D1-C1']);
  });
});

describe('the free allowance', () => {
  it.each([
    { exportedCodes: [], expectedText: 'Uses 3 of your 5 free exports' },
    { exportedCodes: FOUR_EXPORTED_CODES, expectedText: '1 of these 3 is free to export' },
    { exportedCodes: FIVE_EXPORTED_CODES, expectedText: 'No free exports left in this project' },
  ])('shows "$expectedText"', async ({ exportedCodes, expectedText }) => {
    await renderReview({ exportedCodes });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks the candidates beyond it', async () => {
    await renderReview({ exportedCodes: FOUR_EXPORTED_CODES });

    expect(screen.getAllByHintText('7.8s, needs Pro to export')).toHaveLength(2);
  });

  it('is not mentioned to a Pro user', async () => {
    await renderReview({ exportedCodes: FIVE_EXPORTED_CODES }, { isPro: true });

    expect(screen.queryByText(/free|^Pro$/)).not.toBeOnTheScreen();
  });
});

describe('the shortfall notice', () => {
  it('does not appear because of a removal', async () => {
    await renderReview({}, { url: '/project/project-1/review?requestedCount=3' });

    await pressButton('Remove H2-D2-C2');

    expect(screen.queryByText(/new combinations left/)).not.toBeOnTheScreen();
  });

  it('does not appear when the pool exactly fills the request', async () => {
    await renderReview(
      { takeCounts: [2, 1, 1], candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] },
      { url: '/project/project-1/review?requestedCount=2' },
    );

    expect(screen.queryByText(/new combinations left/)).not.toBeOnTheScreen();
  });
});

describe('an empty batch', () => {
  it('appears after the last removal', async () => {
    await renderReview({ candidateCodes: ['H1-D1-C1'] });

    await pressButton('Remove H1-D1-C1');

    expect(screen.getByRole('heading', { name: 'No videos in this batch' })).toBeOnTheScreen();
  });

  it('generates a new batch', async () => {
    await renderReview({ candidateCodes: [] });

    await pressButton('Generate 5 new videos');

    expect(getPlayableCodes()).toHaveLength(5);
  });

  it('asks for takes when the pool is exhausted', async () => {
    await renderReview({ takeCounts: [1, 1, 1], candidateCodes: [], exportedCodes: ['H1-D1-C1'] });

    expect(screen.getByText('No new combinations left. Add takes to get more.')).toBeOnTheScreen();
  });
});

describe('a missing take file', () => {
  const beforeLaunch = ({ fileStorage }: FakeServices) =>
    fileStorage.deleteFile('documents/takes/project-1-D2/video.mp4');

  it('is reported with the number of affected videos', async () => {
    await renderReview({}, { beforeLaunch });

    expect(screen.getByText('Can’t export 1 video')).toBeOnTheScreen();
  });

  it('offers to remove the affected videos', async () => {
    await renderReview({ candidateCodes: ['H1-D2-C1', 'H2-D1-C2', 'H3-D2-C3'] }, { beforeLaunch });

    await pressButton('Remove them');

    expect(getPlayableCodes()).toEqual(['H2-D1-C2']);
  });
});

describe('segment preparation', () => {
  function getAbortedFlags({ mediaProcessor }: FakeServices) {
    return mediaProcessor.controls.prepareSegments.calls.map(({ signal }) => signal?.aborted);
  }

  it.each(['Play H1-D1-C1', 'Export settings'])('continues after "%s"', async (buttonName) => {
    const { services } = await renderReview();

    await pressButton(buttonName);

    expect(getAbortedFlags(services)).toEqual([false]);
  });

  it('stops when the user leaves the batch', async () => {
    const { services } = await renderReview();

    await pressButton('Back');

    expect(getAbortedFlags(services)).toEqual([true]);
  });
});

it('points to the take selection when it leaves nothing to regenerate', async () => {
  await renderReview({
    takeCounts: [2, 1, 1],
    candidateCodes: ['H1-D1-C1'],
    takeOverrides: { H1: { selection: 'pinned' } },
  });

  await pressButton('Regenerate H1-D1-C1');

  expect(screen.getByRole('alert')).toHaveTextContent(/Clear the take selection/);
});
