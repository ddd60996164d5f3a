import { makeMutable } from 'react-native-reanimated';

import { MockVideoPlayer } from '../../../tests/screens/expoVideoMock';
import { PlayerController } from './PlayerController';

const FRAME_DURATION_MS = 17;

function createController() {
  const player = new MockVideoPlayer();
  return { player, controller: new PlayerController(player, makeMutable(0)) };
}

function startPlayback(startMs: number, endMs: number) {
  const { player, controller } = createController();
  const listeners = { onEnd: jest.fn(), onInterruption: jest.fn() };
  controller.seekTo(startMs);
  controller.startPlayback({ endMs, ...listeners });
  return { player, controller, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('seeks once per frame, to the latest scrub position', () => {
  const { player, controller } = createController();

  [1000, 1100, 1200].forEach((timeMs) => controller.scrubTo(timeMs));
  jest.advanceTimersByTime(FRAME_DURATION_MS);

  expect(player.seekTimes).toEqual([1.2]);
});

it('ends scrubbing with one ordinary seek', () => {
  const { player, controller } = createController();
  controller.scrubTo(1000);

  controller.seekTo(2000);
  jest.advanceTimersByTime(FRAME_DURATION_MS);

  expect(player).toMatchObject({ seekTimes: [2], scrubbingModeOptions: { scrubbingModeEnabled: false } });
});

it('reports an end that lies between two time updates', () => {
  const { onEnd } = startPlayback(1000, 1440);

  jest.advanceTimersByTime(440);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('ignores a time update that was sampled before the latest seek', () => {
  const { player, onEnd } = startPlayback(1000, 2000);

  player.emit('timeUpdate', { currentTime: 2.05 });
  jest.advanceTimersByTime(FRAME_DURATION_MS);

  expect(onEnd).not.toHaveBeenCalled();
});

it('does not report a pause for buffering as an interruption', () => {
  const { player, onInterruption } = startPlayback(1000, 2000);

  player.setStatus('loading');
  player.pause();
  jest.advanceTimersByTime(1000);

  expect(onInterruption).not.toHaveBeenCalled();
});
