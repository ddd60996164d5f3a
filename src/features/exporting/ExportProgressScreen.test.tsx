import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import { createTestProject } from '../../../tests/createTestProject';
import {
  exportBatch,
  exportFirstVideo,
  getPlayableCodes,
  holdRenders,
  renderExportProgress,
} from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers } from '../../../tests/screens/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.mocked(Haptics.notificationAsync).mockClear());

describe('a running export', () => {
  it('counts the current video', async () => {
    await exportFirstVideo();

    expect(screen.getByText('Video 2 of 3')).toBeOnTheScreen();
  });

  it('shows the overall progress', async () => {
    await exportFirstVideo();

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toHaveAccessibilityValue({
      now: 66,
    });
  });

  it('shows the progress of each video', async () => {
    const { render } = await exportFirstVideo();

    act(() => render.calls[1].onProgress(0.62));

    expect(screen.getByRole('progressbar', { name: 'Progress of H2-D2-C2' })).toHaveAccessibilityValue({
      now: 62,
    });
  });

  it.each([
    { elapsedMs: 12_000, expectedText: 'About 12 seconds left' },
    { elapsedMs: 170_000, expectedText: 'About 3 minutes left' },
  ])('shows "$expectedText" when half took $elapsedMs ms', async ({ elapsedMs, expectedText }) => {
    const { services } = await exportBatch({}, { beforeLaunch: holdRenders });
    services.generators.advanceTime(elapsedMs);

    act(() => services.mediaProcessor.controls.render.calls[0].onProgress(0.5));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('continues after the user leaves the screen', async () => {
    const { services, render } = await exportFirstVideo();
    await pressButton('Back');

    render.release();
    await advanceTimers();

    expect(services.photoLibrary.savedFileNames).toHaveLength(3);
  });

  it('names the project that it waits for', async () => {
    const projects = [
      createTestProject({ candidateCodes: ['H1-D1-C1'] }),
      createTestProject({ id: 'project-2', name: 'Citrus set', candidateCodes: ['H1-D1-C1'] }),
    ];
    await exportBatch({}, { projects, beforeLaunch: holdRenders });
    act(() => router.push('/project/project-2/review'));

    await pressButton('Export all');

    expect(screen.getByText('Waiting for Glow serum launch')).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  it('returns the unfinished videos to the batch', async () => {
    await exportFirstVideo();

    await pressButton('Stop');
    await pressButton('Review batch');

    expect(getPlayableCodes()).toEqual(['H2-D2-C2', 'H3-D3-C3']);
  });

  it('offers to export the unfinished videos', async () => {
    const { render } = await exportFirstVideo();
    await pressButton('Stop');
    render.release();

    await pressButton('Export 2 videos');

    expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
  });

  it('plays no success haptic', async () => {
    await exportFirstVideo();

    await pressButton('Stop');

    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});

describe('after process death', () => {
  it('waits with the current video marked as interrupted', async () => {
    const { relaunchApp } = await exportFirstVideo();

    await relaunchApp('/project/project-1/export');

    expect(screen.getByRole('heading', { name: 'Export interrupted' })).toBeOnTheScreen();
    expect(screen.getByText('Interrupted')).toBeOnTheScreen();
  });

  it('exports the queued videos on "Resume export"', async () => {
    const { relaunchApp } = await exportFirstVideo();
    await relaunchApp('/project/project-1/export');

    await pressButton('Resume export');

    expect(screen.getByText('2 of 3 exported')).toBeOnTheScreen();
  });
});

describe('a finished export', () => {
  it('shows that each video is in Photos', async () => {
    await exportBatch();

    expect(screen.getAllByText('Saved to Photos')).toHaveLength(3);
  });

  it('plays the success haptic once', async () => {
    await exportBatch();

    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
  });

  it('opens a video in the player', async () => {
    const { getPathname } = await exportBatch();

    await pressButton('Play H2-D2-C2');

    expect(getPathname()).toBe('/project/project-1/export-player');
  });
});

it('leads to the project when nothing is exporting', async () => {
  const { getPathname } = await renderExportProgress();

  await pressButton('Back to project');

  expect(getPathname()).toBe('/project/project-1');
});
