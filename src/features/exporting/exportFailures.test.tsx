import { screen } from '@testing-library/react-native';

import type { ExportErrorCode } from '@/domain/model';
import { MediaError } from '@/services/mediaProcessor';

import {
  FIVE_EXPORTED_CODES,
  FOUR_EXPORTED_CODES,
  renderExportProgress,
  renderReview,
  subscribeOnPaywall,
  THREE_CODES,
} from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';

function renderFailure(errorCode: ExportErrorCode) {
  return renderExportProgress({ failedCodes: ['H1-D1-C1'], jobOverrides: { 'H1-D1-C1': { errorCode } } });
}

describe('a failed video', () => {
  it.each([
    ['no-space', 'This phone ran out of storage'],
    ['encoder-unsupported', 'This phone can’t encode these settings'],
    ['source-missing', 'A take is no longer on this phone'],
    ['failed', 'Rendering didn’t finish'],
    ['save-failed', 'Saving to Photos didn’t work'],
    ['interrupted', 'Takemix didn’t stay open'],
  ] as const)('explains the error code %s', async (errorCode, expectedText) => {
    await renderFailure(errorCode);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['no-space', 'View storage', '/settings'],
    ['encoder-unsupported', 'Change settings', '/project/project-1/export-settings'],
    ['source-missing', 'Open project', '/project/project-1'],
  ] as const)('with the error code %s offers "%s"', async (errorCode, buttonName, expectedPathname) => {
    const { getPathname } = await renderFailure(errorCode);

    await pressButton(buttonName);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('does not stop the other videos', async () => {
    const { services } = await renderReview();
    services.photoLibrary.controls.saveVideo.failNext(new Error('Injected failure'));

    await pressButton('Export all');

    expect(screen.getByText('2 of 3 exported')).toBeOnTheScreen();
  });

  it('pauses the other videos when the disk is full', async () => {
    const { services } = await renderReview();
    services.mediaProcessor.controls.render.failNext(new MediaError('no-space', 'Injected failure'));

    await pressButton('Export all');

    expect(screen.getByRole('button', { name: 'Resume export' })).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    const { services } = await renderReview();
    services.photoLibrary.controls.saveVideo.failNext(new Error('Injected failure'));
    await pressButton('Export all');

    await pressButton('Dismiss failed videos');

    expect(screen.getByText('2 videos ready to post')).toBeOnTheScreen();
  });
});

describe('Retry', () => {
  it('exports one failed video', async () => {
    const { services } = await renderExportProgress({ failedCodes: THREE_CODES });

    await pressButton('Retry H2-D2-C2');

    expect(services.photoLibrary.savedFileNames).toEqual(['glow-serum-launch_H2-D2-C2.mp4']);
  });

  it('exports all failed videos', async () => {
    await renderExportProgress({ failedCodes: THREE_CODES });

    await pressButton('Retry all');

    expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
  });

  it('refuses a combination that has been exported since', async () => {
    await renderExportProgress({ failedCodes: ['H1-D1-C1'], exportedCodes: ['H1-D1-C1'] });

    await pressButton('Retry H1-D1-C1');

    expect(screen.getByRole('alert')).toHaveTextContent('That video was already exported.');
  });

  it('opens the Paywall when no free export is left', async () => {
    const { getPathname } = await renderExportProgress({
      failedCodes: THREE_CODES,
      exportedCodes: FIVE_EXPORTED_CODES,
    });

    await pressButton('Retry H1-D1-C1');

    expect(getPathname()).toBe('/paywall');
  });

  it('continues with the videos beyond the free limit after a purchase', async () => {
    await renderExportProgress({ failedCodes: THREE_CODES, exportedCodes: FOUR_EXPORTED_CODES });
    await pressButton('Retry all');

    await subscribeOnPaywall();

    expect(screen.getByText('3 videos ready to post')).toBeOnTheScreen();
  });
});
