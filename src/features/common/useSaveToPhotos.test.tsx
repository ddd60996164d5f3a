import { screen } from '@testing-library/react-native';

import { exportBatch } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';

function exportWithoutPermission() {
  return exportBatch({}, { beforeLaunch: ({ photoLibrary }) => photoLibrary.setPermission('denied') });
}

async function exportThenGrantPermission() {
  const { services } = await exportWithoutPermission();
  services.photoLibrary.setPermission('granted');
  return services;
}

describe('without photo permission', () => {
  it('says that the videos are not in Photos', async () => {
    await exportWithoutPermission();

    expect(screen.getByText('3 videos aren’t in Photos')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { services } = await exportWithoutPermission();

    await pressButton('Open Settings');

    expect(services.controls.openSystemSettings.calls).toHaveLength(1);
  });

  it('explains why Save does not work', async () => {
    await exportWithoutPermission();

    await pressButton('Save 3 videos to Photos');

    expect(screen.getByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
  });
});

describe('after the permission is granted', () => {
  it('saves one video', async () => {
    const { photoLibrary } = await exportThenGrantPermission();

    await pressButton('Save H2-D2-C2 to Photos');

    expect(photoLibrary.savedFileNames).toEqual(['glow-serum-launch_H2-D2-C2.mp4']);
  });

  it('saves all videos', async () => {
    await exportThenGrantPermission();

    await pressButton('Save 3 videos to Photos');

    expect(screen.getAllByText('Saved to Photos')).toHaveLength(3);
  });

  it('ignores a second tap during a save', async () => {
    const { photoLibrary } = await exportThenGrantPermission();
    photoLibrary.controls.saveVideo.hold();
    await pressButton('Save H2-D2-C2 to Photos');

    await pressButton('Save H2-D2-C2 to Photos');

    expect(photoLibrary.controls.saveVideo.calls).toHaveLength(1);
  });

  it.each([
    { freeBytes: 1e9, expectedText: 'Couldn’t save to Photos. Try again.' },
    { freeBytes: 1e6, expectedText: 'Not enough storage. Free up space and save again.' },
  ])('reports a failed save with $freeBytes free bytes', async ({ freeBytes, expectedText }) => {
    const { photoLibrary, fileStorage } = await exportThenGrantPermission();
    fileStorage.setFreeBytes(freeBytes);
    photoLibrary.controls.saveVideo.failNext(new Error('Injected failure'));

    await pressButton('Save 3 videos to Photos');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('reports a missing file', async () => {
    const { fileStorage } = await exportThenGrantPermission();
    await fileStorage.deleteDirectory('documents/exports');

    await pressButton('Save H2-D2-C2 to Photos');

    expect(screen.getByRole('alert')).toHaveTextContent('That video is no longer in Takemix.');
  });
});
