import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getVideoPlayers } from '../../../tests/screens/expoVideoMock';
import { pressButton } from '../../../tests/screens/pressButton';
import {
  fireAccessibilityAction,
  getAdjustable,
  getVisibleVideo,
  renderTrimEditor,
  swipePager,
} from '../../../tests/screens/videoScreens';

async function deleteOpenTake() {
  await pressButton('Delete take');
  await pressButton('Delete take');
}

describe('navigation', () => {
  it('shows the previous take after a right swipe', async () => {
    await renderTrimEditor('H2');

    await swipePager('right');

    expect(getVisibleVideo()).toMatchObject({ takeCode: 'H1' });
  });

  it('stays on the last take of the part after a left swipe', async () => {
    await renderTrimEditor('H3');

    await swipePager('left');

    expect(getAdjustable('Take')).toHaveAccessibilityValue({ text: '3 of 3' });
  });

  it('opens the next take on its own in point', async () => {
    await renderTrimEditor('H1', { takeOverrides: { H2: { trimStartMs: 500 } } });

    await pressButton('Next take');

    expect(getVisibleVideo()).toEqual({ takeCode: 'H2', timeMs: 500, isPlaying: false });
  });

  it('offers no previous take on the first take', async () => {
    await renderTrimEditor('H1');

    expect(screen.queryByRole('button', { name: 'Previous take' })).not.toBeOnTheScreen();
  });

  it('lets a screen reader change the take', async () => {
    await renderTrimEditor('H1');

    await fireAccessibilityAction('Take', 'increment');

    expect(screen.getByRole('heading', { name: 'Hook · Take 2' })).toBeOnTheScreen();
  });

  it('releases its player on "Done" during playback', async () => {
    await renderTrimEditor('H1');
    await pressButton('Play');

    await pressButton('Done');

    expect(getVideoPlayers()).toEqual([]);
  });

  it('pauses when another screen opens', async () => {
    await renderTrimEditor('H1');
    await pressButton('Play');

    act(() => router.push('/legal/terms'));

    expect(getVideoPlayers()[0].playing).toBe(false);
  });

  it('opens the options of the take', async () => {
    await renderTrimEditor('H1');

    await pressButton('Take options');

    expect(screen.getByText('Use only this take')).toBeOnTheScreen();
  });
});

describe('take selection', () => {
  it.each([
    ['Use only this take', 'Only this take'],
    ['Skip in new batches', 'Skipped'],
  ])('shows the result of "%s" as "%s"', async (optionLabel, expectedText) => {
    await renderTrimEditor('H1');
    await pressButton('Take options');

    await pressButton(optionLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it.each([
    ['H2', 'H3'],
    ['H3', 'H2'],
  ])('replaces the deleted take %s with %s', async (deletedCode, expectedCode) => {
    await renderTrimEditor(deletedCode);

    await deleteOpenTake();

    expect(getVisibleVideo()).toMatchObject({ takeCode: expectedCode });
  });

  it('closes after the only take of the part is deleted', async () => {
    const { getPathname } = await renderTrimEditor('D1');

    await deleteOpenTake();

    expect(getPathname()).toBe('/');
  });
});

describe('failures', () => {
  it('says that an unknown take is not in the project', async () => {
    await renderTrimEditor('H9');

    expect(screen.getByRole('heading', { name: 'Take not found' })).toBeOnTheScreen();
  });

  it('offers to delete a take whose file is missing', async () => {
    const { services } = await renderTrimEditor('H1');
    await services.fileStorage.deleteFile('documents/takes/project-1-H2/video.mp4');

    await swipePager('left');

    expect(screen.getByRole('alert')).toHaveTextContent(/Video file missing/);
    expect(screen.getByRole('button', { name: 'Delete this take' })).toBeOnTheScreen();
  });

  it('says that export still works when the player refuses the file', async () => {
    await renderTrimEditor('H1');

    act(() => getVideoPlayers()[0].setStatus('error'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Trimming and export still work/);
  });

  it('reports a video track without a decoder as an unavailable preview', async () => {
    await renderTrimEditor('H1');

    act(() => getVideoPlayers()[0].emit('sourceLoad', { availableVideoTracks: [{ isSupported: false }] }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Preview unavailable/);
  });

  it('plays the next take after one that the player refused', async () => {
    await renderTrimEditor('H1');
    act(() => getVideoPlayers()[0].setStatus('error'));

    await swipePager('left');

    expect(getVisibleVideo()).toMatchObject({ takeCode: 'H2' });
  });
});
