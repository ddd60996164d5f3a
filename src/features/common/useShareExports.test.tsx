import { screen } from '@testing-library/react-native';

import { exportBatch } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';

it('shares one video', async () => {
  const { services } = await exportBatch();

  await pressButton('Share H2-D2-C2');

  expect(services.shareSheet.controls.shareFiles.calls).toEqual([
    { paths: ['cache/renders/exports/glow-serum-launch_H2-D2-C2.mp4'], mimeType: 'video/mp4' },
  ]);
});

it.each(['granted', 'denied'] as const)('shares all videos with photo permission %s', async (permission) => {
  const { services } = await exportBatch(
    {},
    { beforeLaunch: ({ photoLibrary }) => photoLibrary.setPermission(permission) },
  );

  await pressButton('Share 3 videos');

  expect(services.shareSheet.controls.shareFiles.calls[0].paths).toHaveLength(3);
});

it('ignores a second tap while the share sheet is open', async () => {
  const { services } = await exportBatch();
  services.shareSheet.controls.shareFiles.hold();
  await pressButton('Share 3 videos');

  await pressButton('Share 3 videos');

  expect(services.shareSheet.controls.shareFiles.calls).toHaveLength(1);
});

it('points to Photos when the cache has been purged', async () => {
  const { services } = await exportBatch();
  services.fileStorage.purgeCache();

  await pressButton('Share H2-D2-C2');

  expect(screen.getByRole('alert')).toHaveTextContent('This video is no longer in Takemix. Look in Photos.');
});

it('reports a share sheet that fails to open', async () => {
  const { services } = await exportBatch();
  services.shareSheet.controls.shareFiles.failNext(new Error('Injected failure'));

  await pressButton('Share 3 videos');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t open sharing. Try again.');
});
