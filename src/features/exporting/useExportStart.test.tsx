import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import {
  exportBatch,
  FIVE_EXPORTED_CODES,
  renderReview,
  subscribeOnPaywall,
} from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers } from '../../../tests/screens/renderApp';

describe('Export all', () => {
  it('leads to Export Progress', async () => {
    const { getPathname } = await exportBatch();

    expect(getPathname()).toBe('/project/project-1/export');
  });

  it('removes Batch Review from the back stack', async () => {
    const { getPathname } = await renderReview({}, { url: '/project/project-1' });
    await pressButton('Review batch');
    await pressButton('Export all');

    await pressButton('Back');

    expect(getPathname()).toBe('/project/project-1');
  });

  it('is busy while the encoder is checked', async () => {
    await exportBatch(
      {},
      { beforeLaunch: ({ mediaProcessor }) => mediaProcessor.controls.getEncoderSupport.hold() },
    );

    expect(screen.getByRole('button', { name: 'Export all' })).toBeBusy();
  });

  it('does not navigate when the user has left during the check', async () => {
    const { services, getPathname } = await renderReview();
    services.mediaProcessor.controls.getEncoderSupport.hold();
    await pressButton('Export all');
    await pressButton('Back');

    services.mediaProcessor.controls.getEncoderSupport.release();
    await advanceTimers();

    expect(getPathname()).toBe('/');
  });

  it('reports a failed check', async () => {
    const { services } = await renderReview();
    services.mediaProcessor.controls.getEncoderSupport.failNext(new Error('Injected failure'));

    await pressButton('Export all');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t start the export. Try again.');
  });
});

describe('with low storage', () => {
  const beforeLaunch = ({ fileStorage }: FakeServices) => fileStorage.setFreeBytes(40_000_000);

  it('shows the free and the required space', async () => {
    await exportBatch({}, { beforeLaunch });

    expect(screen.getByText('40 MB free')).toBeOnTheScreen();
    expect(screen.getByText('96 MB needed')).toBeOnTheScreen();
  });

  it('exports on "Try again" once space is free', async () => {
    const { services } = await exportBatch({}, { beforeLaunch });
    services.fileStorage.setFreeBytes(1_000_000_000);

    await pressButton('Try again');

    expect(services.photoLibrary.savedFileNames).toHaveLength(3);
  });

  it('clears the cached renders', async () => {
    const { services } = await renderReview({}, { beforeLaunch });
    services.fileStorage.addFile('cache/renders/exports/old.mp4');
    await pressButton('Export all');

    await pressButton('Clear cached renders');

    expect(await services.fileStorage.hasFile('cache/renders/exports/old.mp4')).toBe(false);
  });

  it('leads to Export Settings', async () => {
    const { getPathname } = await exportBatch({}, { beforeLaunch });

    await pressButton('Change export settings');

    expect(getPathname()).toBe('/project/project-1/export-settings');
  });
});

describe('with unsupported settings', () => {
  const beforeLaunch = ({ mediaProcessor }: FakeServices) =>
    mediaProcessor.setUnsupportedSettings([{ codec: 'HEVC' }]);

  it('names the settings', async () => {
    await exportBatch({ codec: 'HEVC' }, { beforeLaunch });

    expect(screen.getByText('This phone can’t encode video at 1080p · 30 fps · HEVC.')).toBeOnTheScreen();
  });

  it('exports after the settings have changed', async () => {
    const { services } = await exportBatch({ codec: 'HEVC' }, { beforeLaunch });
    await pressButton('Change export settings');
    await pressButton('Done');

    await pressButton('Export all');

    expect(services.photoLibrary.savedFileNames).toHaveLength(3);
  });
});

describe('without free exports', () => {
  it('opens the Paywall', async () => {
    const { getPathname } = await exportBatch({ exportedCodes: FIVE_EXPORTED_CODES });

    expect(getPathname()).toBe('/paywall');
  });

  it('exports the batch after a purchase', async () => {
    await exportBatch({ exportedCodes: FIVE_EXPORTED_CODES });

    await subscribeOnPaywall();

    expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
  });
});
