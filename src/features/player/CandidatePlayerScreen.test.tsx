import { act, screen } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { getVideoPlayers } from '../../../tests/screens/expoVideoMock';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../../tests/screens/renderApp';
import {
  advancePlayback,
  fireAccessibilityAction,
  fireGesture,
  getPlayerState,
  getVisibleVideo,
  renderCandidatePlayer,
  swipePager,
} from '../../../tests/screens/videoScreens';

const CODES = ['H1-D1-C1', 'H2-D2-C2', 'H3-D1-C2'];
/** A test take is trimmed to 1420 to 4020 ms. */
const TAKE_DURATION_MS = 2600;

describe('playback', () => {
  it('plays the first take while the second waits on its in point', async () => {
    await renderCandidatePlayer(CODES);

    expect(getVideoPlayers().map(getPlayerState)).toEqual([
      { takeCode: 'H1', timeMs: 1420, isPlaying: true },
      { takeCode: 'D1', timeMs: 1420, isPlaying: false },
    ]);
  });

  it('swaps the two players at the out point and preloads the third take', async () => {
    await renderCandidatePlayer(CODES);

    await advancePlayback(TAKE_DURATION_MS);

    expect(getVideoPlayers().map(getPlayerState)).toEqual([
      { takeCode: 'C1', timeMs: 1420, isPlaying: false },
      { takeCode: 'D1', timeMs: 1420, isPlaying: true },
    ]);
  });

  it('names the part on screen', async () => {
    await renderCandidatePlayer(CODES);

    await advancePlayback(TAKE_DURATION_MS);

    expect(screen.getByRole('progressbar', { name: 'Part 2 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('Body · Take 1')).toBeOnTheScreen();
  });

  it.each([
    ['H1', 1],
    ['H1-D1', 2],
    ['H1-D1-C1', 3],
    ['H1-D1-C1-P1-O1-U1-R1-BA1-T1-Q1-G1-EC1', 12],
  ])('loops %s', async (code, partCount) => {
    await renderCandidatePlayer([code], Array(partCount).fill(1));

    await advancePlayback(partCount * TAKE_DURATION_MS);

    expect(getVisibleVideo()).toEqual({ takeCode: 'H1', timeMs: 1420, isPlaying: true });
  });

  it('pauses on a tap', async () => {
    await renderCandidatePlayer(CODES);

    await fireGesture('pager-tap');

    expect(getVisibleVideo()).toMatchObject({ isPlaying: false });
  });

  it('resumes from the paused position', async () => {
    await renderCandidatePlayer(CODES);
    await advancePlayback(1000);
    await fireGesture('pager-tap');

    await fireAccessibilityAction('Video', 'activate');

    expect(getVisibleVideo()).toEqual({ takeCode: 'H1', timeMs: 2420, isPlaying: true });
  });

  it('pauses when the app leaves the foreground', async () => {
    const { services } = await renderCandidatePlayer(CODES);

    await act(async () => services.appLifecycle.setState('background'));

    expect(getVisibleVideo()).toMatchObject({ isPlaying: false });
  });

  it('shows the paused state after the system has paused the player', async () => {
    await renderCandidatePlayer(CODES);

    getVideoPlayers()[0].pause();
    await advanceTimers(500);

    expect(screen.getByRole('img', { name: 'Paused' })).toBeOnTheScreen();
  });
});

describe('candidates', () => {
  it('plays the next candidate from its start after a left swipe', async () => {
    await renderCandidatePlayer(CODES);
    await advancePlayback(TAKE_DURATION_MS);

    await swipePager('left');

    expect(getVisibleVideo()).toEqual({ takeCode: 'H2', timeMs: 1420, isPlaying: true });
  });

  it('restarts a hook that the next candidate shares', async () => {
    await renderCandidatePlayer(['H1-D1-C1', 'H1-D2-C2']);
    await advancePlayback(1000);

    await swipePager('left');

    expect(getVisibleVideo()).toEqual({ takeCode: 'H1', timeMs: 1420, isPlaying: true });
  });

  it('shows the next candidate after Remove', async () => {
    await renderCandidatePlayer(CODES);

    await pressButton('Remove');

    expect(screen.getByText('H2-D2-C2')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('closes after the last candidate is removed', async () => {
    const { getPathname } = await renderCandidatePlayer(['H1-D1-C1']);

    await pressButton('Remove');

    expect(getPathname()).toBe('/');
  });

  it('plays the regenerated candidate in the same position', async () => {
    await renderCandidatePlayer(['H1-D1-C1', 'H2-D1-C1'], [3, 1, 1]);

    await pressButton('Regenerate');

    expect(getVisibleVideo()).toMatchObject({ takeCode: 'H3', isPlaying: true });
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('says when nothing is left to regenerate', async () => {
    await renderCandidatePlayer(['H1-D1-C1'], [1, 1, 1]);

    await pressButton('Regenerate');

    expect(screen.getByRole('alert')).toHaveTextContent('No other combinations left. Add takes to get more.');
  });
});

describe('failures', () => {
  it('names a take that the player refuses', async () => {
    await renderCandidatePlayer(CODES);

    act(() => getVideoPlayers()[0].setStatus('error'));

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t play H1. Export still works/);
  });

  it('continues after a take that the player refuses', async () => {
    await renderCandidatePlayer(CODES);
    act(() => getVideoPlayers()[0].setStatus('error'));

    await advanceTimers(4000);

    expect(getVisibleVideo()).toMatchObject({ takeCode: 'D1', isPlaying: true });
  });

  it('names a take whose file is missing', async () => {
    const { services } = await renderCandidatePlayer(CODES);
    await services.fileStorage.deleteFile('documents/takes/project-1-H2/video.mp4');

    await swipePager('left');

    expect(screen.getByRole('alert')).toHaveTextContent(/H2 is no longer on this phone/);
  });

  it('says that an unknown candidate is not in the batch', async () => {
    await renderApp({
      url: '/project/project-1/player?candidateId=unknown',
      projects: [createTestProject()],
    });

    expect(screen.getByRole('heading', { name: 'Video not found' })).toBeOnTheScreen();
  });
});
