import { screen } from '@testing-library/react-native';

import { createTestProject } from '../createTestProject';
import { pressButton } from '../screens/pressButton';
import { advanceTimers, renderApp } from '../screens/renderApp';
import {
  dragTimeline,
  getAdjustable,
  getTimelineX,
  getVisibleVideo,
  renderTrimEditor,
  swipePager,
} from '../screens/videoScreens';

/** Returns the rectangles that Skia leaves out of the hatching and of the dimmed waveform. */
function getUnshadedRects() {
  const groups = screen.root.findAll(({ type, props }) => type === 'skGroup' && props.invertClip);
  return groups.map(({ props }) => props.clip.get());
}

it('acceptance check 7: 1.5 s of leading silence is shaded up to 1420 ms', async () => {
  const project = createTestProject({ takeCounts: [0, 0, 0] });
  const { services } = await renderApp({ url: '/project/project-1', projects: [project] });
  services.photoLibrary.setSelection(['hook.mov']);
  await pressButton('Add takes to Hook');
  await advanceTimers();

  await pressButton(/^Take H1,/);

  const expectedRect = { x: expect.closeTo(getTimelineX(1420)) };
  expect(getAdjustable('Playhead')).toHaveAccessibilityValue({ text: '0:01.42' });
  expect(getUnshadedRects()).toMatchObject([expectedRect, expectedRect]);
});

it('acceptance check 10: a left swipe loads take 3, and the playhead scrubs it', async () => {
  await renderTrimEditor('H2');

  await swipePager('left');
  await dragTimeline(1420, 3000);

  expect(screen.getByRole('heading', { name: 'Hook · Take 3' })).toBeOnTheScreen();
  expect(getAdjustable('Playhead')).toHaveAccessibilityValue({ text: '0:03.00' });
  expect(getVisibleVideo()).toEqual({ takeCode: 'H3', timeMs: 3000, isPlaying: false });
});
