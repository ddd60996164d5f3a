import { screen } from '@testing-library/react-native';

import { MediaError } from '@/services/mediaProcessor';

import { pressButton } from '../../../../tests/screens/pressButton';
import { getTakeTile, renderProjectScreen } from '../../../../tests/screens/projectScreen';
import { advanceTimers } from '../../../../tests/screens/renderApp';

async function renderPart({ takeCount = 0, selection = ['a.mov'] } = {}) {
  const { services } = await renderProjectScreen({ takeCounts: [takeCount] });
  services.photoLibrary.setSelection(selection);
  return services;
}

describe('progress', () => {
  it('imports from the guidance of an empty part', async () => {
    await renderPart();

    await pressButton(/Add your openings/);

    expect(getTakeTile('H1')).toBeOnTheScreen();
  });

  it('shows a waiting state while the picker copies the selection', async () => {
    const { photoLibrary } = await renderPart();
    photoLibrary.controls.pickVideos.hold();

    await pressButton('Add takes to Hook');

    expect(screen.getByText('Getting your videos')).toBeOnTheScreen();
  });

  it('opens one picker for a double tap', async () => {
    const { photoLibrary } = await renderPart();
    photoLibrary.controls.pickVideos.hold();

    await pressButton('Add takes to Hook');
    await pressButton('Add takes to Hook');

    expect(photoLibrary.controls.pickVideos.calls).toHaveLength(1);
  });

  it('explains the wait when the picker is still copying for another part', async () => {
    const { services } = await renderProjectScreen({ takeCounts: [0, 0] });
    services.photoLibrary.controls.pickVideos.hold();
    await pressButton('Add takes to Hook');

    await pressButton('Add takes to Body');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Still getting your last videos/);
  });

  it('returns to the guidance when the picker is cancelled', async () => {
    await renderPart({ selection: [] });

    await pressButton('Add takes to Hook');

    expect(screen.getByText('Add your openings')).toBeOnTheScreen();
  });

  it('shows a finished take while the others are still importing', async () => {
    const { mediaProcessor } = await renderPart({ selection: ['a.mov', 'b.mov', 'c.mov'] });
    mediaProcessor.controls.probe.hold();
    await pressButton('Add takes to Hook');

    mediaProcessor.controls.probe.releaseNext();
    await advanceTimers();

    expect(getTakeTile('H1')).toBeOnTheScreen();
    expect(screen.getByText('Adding 2 of 3')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('names a failed file with its cause', async () => {
    const { mediaProcessor } = await renderPart({ selection: ['song.mp4', 'b.mov'] });
    mediaProcessor.controls.probe.failNext(new MediaError('no-video', 'Injected failure'));

    await pressButton('Add takes to Hook');

    expect(screen.getByText('song.mp4')).toBeOnTheScreen();
    expect(screen.getByText('It has no picture.')).toBeOnTheScreen();
  });

  it('imports the file after a failed one', async () => {
    const { mediaProcessor } = await renderPart({ selection: ['song.mp4', 'b.mov'] });
    mediaProcessor.controls.probe.failNext(new MediaError('no-video', 'Injected failure'));

    await pressButton('Add takes to Hook');

    expect(screen.getByText('1 take')).toBeOnTheScreen();
  });

  it.each([
    [{ durationMs: 601_000 }, 'It’s over the 10-minute limit. Shorten it first.'],
    [{ height: 8193 }, 'It’s over the limit of 8,192 pixels a side.'],
  ])('names the limit that a video with %j exceeds', async (mediaInfo, expectedCause) => {
    const { mediaProcessor } = await renderPart();
    mediaProcessor.setMediaInfo(mediaInfo);

    await pressButton('Add takes to Hook');

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('lists the fourth failed file under "Show all"', async () => {
    await renderPart({ takeCount: 99, selection: ['a.mov', 'b.mov', 'c.mov', 'd.mov', 'e.mov'] });
    await pressButton('Add takes to Hook');

    await pressButton('Show all 4');

    expect(screen.getByText('e.mov')).toBeOnTheScreen();
  });

  it('removes the failures on Dismiss', async () => {
    const { mediaProcessor } = await renderPart();
    mediaProcessor.controls.probe.failNext(new MediaError('empty', 'Injected failure'));
    await pressButton('Add takes to Hook');

    await pressButton('Dismiss');

    expect(screen.queryByText('a.mov')).not.toBeOnTheScreen();
  });

  it('reports a picker that fails', async () => {
    const { photoLibrary } = await renderPart();
    photoLibrary.controls.pickVideos.failNext(new Error('Injected failure'));

    await pressButton('Add takes to Hook');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t get those videos/);
  });

  it('refuses a full part before the picker opens', async () => {
    const { photoLibrary } = await renderPart({ takeCount: 100 });

    await pressButton('Add takes to Hook');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A part holds up to 100 takes. Delete one to add more.',
    );
    expect(photoLibrary.controls.pickVideos.calls).toHaveLength(0);
  });
});

describe('denied permission', () => {
  it('imports through "Choose videos anyway"', async () => {
    const { photoLibrary } = await renderPart();
    photoLibrary.setPermission('denied');
    await pressButton('Add takes to Hook');

    await pressButton('Choose videos anyway');

    expect(getTakeTile('H1')).toBeOnTheScreen();
  });

  it('opens the system settings through "Open Settings"', async () => {
    const services = await renderPart();
    services.photoLibrary.setPermission('denied');
    await pressButton('Add takes to Hook');

    await pressButton('Open Settings');

    expect(services.controls.openSystemSettings.calls).toHaveLength(1);
  });
});
