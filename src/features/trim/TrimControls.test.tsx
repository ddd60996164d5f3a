import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers } from '../../../tests/screens/renderApp';
import {
  advancePlayback,
  dragTimeline,
  fireAccessibilityAction,
  fireGesture,
  getAdjustable,
  getTimelineX,
  getVisibleVideo,
  renderTrimEditor,
} from '../../../tests/screens/videoScreens';

// A test take lasts 4500 ms, and its automatic range is 1420 to 4020 ms.
const MANUAL_TRIM = { trimStartMs: 2000, trimEndMs: 3000, trimMode: 'manual' } as const;

async function renderWithHandles(take = {}) {
  const app = await renderTrimEditor('H1', { takeOverrides: { H1: take } });
  await pressButton('Trim handles');
  return app;
}

describe('playback', () => {
  it('opens paused on the first kept frame', async () => {
    await renderTrimEditor('H1');

    expect(getVisibleVideo()).toEqual({ takeCode: 'H1', timeMs: 1420, isPlaying: false });
  });

  it('loops the kept range', async () => {
    await renderWithHandles(MANUAL_TRIM);

    await fireGesture('pager-tap');
    await advancePlayback(1300);

    expect(getVisibleVideo()).toMatchObject({ timeMs: expect.closeTo(2300, -2), isPlaying: true });
  });

  it('loops a range that ends with the file', async () => {
    await renderWithHandles({ trimStartMs: 4000, trimEndMs: 4500 });

    await fireGesture('pager-tap');
    await advancePlayback(700);

    expect(getVisibleVideo()).toMatchObject({ timeMs: expect.closeTo(4200, -2), isPlaying: true });
  });

  it('plays from the in point when the playhead is outside the kept range', async () => {
    await renderTrimEditor('H1');
    await dragTimeline(1420, 300);

    await fireGesture('pager-tap');

    expect(getVisibleVideo()).toMatchObject({ timeMs: 1420, isPlaying: true });
  });

  it('pauses when the playhead is dragged', async () => {
    await renderTrimEditor('H1');
    await pressButton('Play');

    await dragTimeline(3000, 3500);

    expect(getVisibleVideo()).toMatchObject({ timeMs: 3500, isPlaying: false });
  });

  it('seeks to a tap on the timeline', async () => {
    await renderTrimEditor('H1');

    await fireGesture('timeline-tap', [{ x: getTimelineX(2500) }]);

    expect(getVisibleVideo()).toMatchObject({ timeMs: 2500 });
  });

  it('lets a screen reader move the playhead', async () => {
    await renderTrimEditor('H1');

    await fireAccessibilityAction('Playhead', 'increment');

    expect(getAdjustable('Playhead')).toHaveAccessibilityValue({ text: '0:01.52' });
  });
});

describe('handles', () => {
  it('hides the handles until the scissors are pressed', async () => {
    await renderTrimEditor('H1');

    expect(screen.queryByRole('adjustable', { name: 'In point' })).not.toBeOnTheScreen();
  });

  it('stores a released handle', async () => {
    const { relaunchApp } = await renderWithHandles();

    await dragTimeline(1420, 2020);
    await relaunchApp('/project/project-1/trim?takeId=project-1-H1');

    expect(screen.getByText(/^2.0s kept/)).toBeOnTheScreen();
  });

  it('shows the frame at a dragged handle', async () => {
    await renderWithHandles();

    await dragTimeline(4020, 3000);

    expect(getVisibleVideo()).toMatchObject({ timeMs: 3000 });
  });

  it('keeps the trim when the system cancels the drag', async () => {
    await renderWithHandles();

    await dragTimeline(1420, 2020, State.CANCELLED);

    expect(getAdjustable('In point')).toHaveAccessibilityValue({ text: '0:01.42' });
  });

  it('returns to the automatic trim when a handle snaps to its automatic bound', async () => {
    await renderWithHandles({ trimStartMs: 2000, trimMode: 'manual' });

    await dragTimeline(2000, 1450);

    expect(screen.getByText('1.9s of silence removed')).toBeOnTheScreen();
  });

  it('lets a screen reader move a handle', async () => {
    await renderWithHandles();

    await fireAccessibilityAction('Out point', 'decrement');

    expect(getAdjustable('Out point')).toHaveAccessibilityValue({ text: '0:03.92' });
  });

  it('restores the detected bounds on "Reset to auto"', async () => {
    await renderWithHandles(MANUAL_TRIM);

    await pressButton('Reset to auto');

    expect(getAdjustable('In point')).toHaveAccessibilityValue({ text: '0:01.42' });
    expect(getAdjustable('Out point')).toHaveAccessibilityValue({ text: '0:04.02' });
  });

  it('removes nothing after "Keep whole clip"', async () => {
    await renderWithHandles();

    await pressButton('Keep whole clip');

    expect(screen.getByText(/^4.5s kept/)).toBeOnTheScreen();
  });
});

describe('zoom', () => {
  const PINCH_TO_HIGHEST_ZOOM = [{ scale: 1 }, { scale: 1 }, { scale: 1000 }, { state: State.END }];
  const LONG_TAKE = { durationMs: 600_000, trimStartMs: 300_000, trimEndMs: 500_000, trimMode: 'manual' };

  it('moves a handle of a 10-minute take by 20 ms at the highest zoom', async () => {
    await renderWithHandles(LONG_TAKE);
    await fireGesture('timeline-pinch', PINCH_TO_HIGHEST_ZOOM);

    await dragTimeline(2250, 2280);

    expect(getAdjustable('In point')).toHaveAccessibilityValue({ text: '5:00.02' });
  });

  it('scrolls while the finger rests beyond the end of the track', async () => {
    await renderTrimEditor('H1');
    await fireGesture('timeline-pinch', PINCH_TO_HIGHEST_ZOOM);
    const { onBegin, onStart } = getByGestureTestId('timeline-drag').handlers;

    // `fireGestureHandler` always lifts the finger, so this test calls the handlers itself.
    onBegin({ x: 400, y: 80 });
    onStart({ x: 730, y: 80 });
    await advancePlayback(1500);

    expect(getVisibleVideo()).toMatchObject({ timeMs: 4500 });
  });

  it('shows a quarter of the take around the playhead after "Zoom in"', async () => {
    await renderWithHandles(LONG_TAKE);
    await pressButton('Zoom in');
    await advanceTimers(300);

    await fireGesture('timeline-tap', [{ x: 0 }]);

    expect(getAdjustable('Playhead')).toHaveAccessibilityValue({ text: '3:45.00' });
  });
});
