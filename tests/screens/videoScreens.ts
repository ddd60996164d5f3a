import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { createTestProject, type TestProjectOptions } from '../createTestProject';
import type { MockVideoPlayer } from './expoVideoMock';
import { advanceTimers, renderApp } from './renderApp';

const RENDER_INTERVAL_MS = 100;
// The Jest presets' window is 750 points wide, and a test take lasts 4500 ms.
const TIME_AXIS = { left: 14, width: 682, durationMs: 4500 };
const TRACK_CENTER_Y = 80;

export function renderTrimEditor(takeCode: string, projectOptions?: TestProjectOptions) {
  return renderApp({
    url: `/project/project-1/trim?takeId=project-1-${takeCode}`,
    projects: [createTestProject({ takeCounts: [3, 1, 1], ...projectOptions })],
  });
}

/** Opens the first of `candidateCodes`. */
export function renderCandidatePlayer(candidateCodes: string[], takeCounts = [3, 2, 2]) {
  return renderApp({
    url: `/project/project-1/player?candidateId=project-1-candidate-${candidateCodes[0]}`,
    projects: [createTestProject({ takeCounts, candidateCodes })],
  });
}

function isOpaque(element: ReactTestInstance | null): boolean {
  return !element || (StyleSheet.flatten(element.props.style)?.opacity !== 0 && isOpaque(element.parent));
}

export function getPlayerState({ sourceUri, currentTime, playing }: MockVideoPlayer) {
  const takeCode = /takes\/project-1-(\w+)/.exec(sourceUri ?? '')?.[1];
  return { takeCode, timeMs: Math.round(currentTime * 1000), isPlaying: playing };
}

/** Returns the state of the player on screen, or `undefined` while a thumbnail shows instead. */
export function getVisibleVideo() {
  const view = screen.queryAllByTestId('video-view', { includeHiddenElements: true }).find(isOpaque);
  return view && getPlayerState(view.props.player);
}

/** Advances the timers in short steps, because React renders only between two steps. */
export async function advancePlayback(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await advanceTimers(RENDER_INTERVAL_MS);
  }
}

export async function fireGesture(testId: string, events: Record<string, number>[] = []) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers();
  await advanceTimers();
}

export function swipePager(direction: 'left' | 'right') {
  const translationX = direction === 'left' ? -300 : 300;
  return fireGesture('pager-swipe', [
    { translationX: 0 },
    { translationX },
    { state: State.END, translationX },
  ]);
}

export function getTimelineX(timeMs: number) {
  return TIME_AXIS.left + (timeMs / TIME_AXIS.durationMs) * TIME_AXIS.width;
}

/** Drags along the track between the positions that two times have without zoom. */
export function dragTimeline(fromMs: number, toMs: number, finalState: number = State.END) {
  const endPoint = { x: getTimelineX(toMs), y: TRACK_CENTER_Y };
  return fireGesture('timeline-drag', [
    { state: State.BEGAN, x: getTimelineX(fromMs), y: TRACK_CENTER_Y },
    { state: State.ACTIVE, ...endPoint },
    { state: finalState, ...endPoint },
  ]);
}

export function getAdjustable(name: string) {
  return screen.getByRole('adjustable', { name });
}

export async function fireAccessibilityAction(
  name: string,
  actionName: 'increment' | 'decrement' | 'activate',
) {
  fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}
