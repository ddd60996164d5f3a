import { screen, userEvent } from '@testing-library/react-native';

import type { VideoSettings } from '@/domain/exportSettings';

import { renderReview } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers } from '../../../tests/screens/renderApp';

interface SheetOptions {
  project?: Parameters<typeof renderReview>[0];
  unsupportedSettings?: Partial<VideoSettings>[];
  areTrialsHeld?: boolean;
}

async function openSheet({ project, unsupportedSettings = [], areTrialsHeld = false }: SheetOptions = {}) {
  const { mediaProcessor } = (await renderReview(project, { isPro: true })).services;
  mediaProcessor.setUnsupportedSettings(unsupportedSettings);
  if (areTrialsHeld) mediaProcessor.controls.getEncoderSupport.hold();
  await pressButton('Export settings');
  return mediaProcessor.controls;
}

async function selectOption(name: string) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}

function getOptionNames(state: { checked: true } | { disabled: true }) {
  return screen.queryAllByRole('radio', state).map(({ props }) => props.accessibilityLabel);
}

describe('the options', () => {
  it('default to 1080p, 30 fps and H.264 without loudness matching', async () => {
    await openSheet();

    expect(getOptionNames({ checked: true })).toEqual(['1080p', '30 fps', 'H.264']);
    expect(screen.getByRole('switch', { name: 'Match loudness' })).not.toBeChecked();
  });

  it('update the frame size and the size estimate', async () => {
    await openSheet();

    await selectOption('4K');

    expect(screen.getByText('2160 × 3840')).toBeOnTheScreen();
    expect(screen.getByText('about 34 MB a video')).toBeOnTheScreen();
  });

  it('are estimated per minute while a part is empty', async () => {
    await openSheet({ project: { takeCounts: [1, 1, 0], candidateCodes: [] } });

    expect(screen.getByText('about 61 MB a minute')).toBeOnTheScreen();
  });

  it('apply "Match loudness" to the next export', async () => {
    const { render } = await openSheet();
    await userEvent.press(screen.getByRole('switch', { name: 'Match loudness' }));
    await pressButton('Done');

    await pressButton('Export all');

    expect(render.calls[0].settings.matchLoudness).toBe(true);
  });
});

describe('an unsupported option', () => {
  it.each([
    [{ resolution: '4K' }, '4K', 'This phone can’t encode 4K video.'],
    [{ codec: 'HEVC' }, 'HEVC', 'This phone can’t encode HEVC video.'],
  ] as const)('is disabled with its reason on a phone without %j', async (pattern, name, expectedText) => {
    await openSheet({ unsupportedSettings: [pattern] });

    expect(getOptionNames({ disabled: true })).toEqual([name]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('depends on the other options', async () => {
    await openSheet({ unsupportedSettings: [{ resolution: '4K', fps: 60 }] });

    await selectOption('4K');

    expect(getOptionNames({ disabled: true })).toEqual(['60 fps']);
  });

  it('has a reason that names the codec when the other codec supports it', async () => {
    await openSheet({ unsupportedSettings: [{ resolution: '4K', codec: 'H264' }] });

    expect(screen.getByText('This phone can’t encode 4K 30 fps H.264 video.')).toBeOnTheScreen();
  });

  it('is replaced when the project already has it', async () => {
    await openSheet({ project: { codec: 'HEVC' }, unsupportedSettings: [{ codec: 'HEVC' }] });

    expect(getOptionNames({ checked: true })).toEqual(['1080p', '30 fps', 'H.264']);
  });

  it('is replaced with 720p when it is the default', async () => {
    await openSheet({ unsupportedSettings: [{ resolution: '1080p' }] });

    expect(getOptionNames({ checked: true })).toEqual(['720p', '30 fps', 'H.264']);
  });

  it('is replaced when its trial ends after the sheet has closed', async () => {
    const { getEncoderSupport } = await openSheet({
      unsupportedSettings: [{ resolution: '4K' }],
      areTrialsHeld: true,
    });
    await selectOption('4K');
    await pressButton('Done');

    getEncoderSupport.release();
    await advanceTimers();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This phone can’t encode 4K video. Switched to 1080p.',
    );
    expect(screen.getByText('1080p · 30 fps · H.264')).toBeOnTheScreen();
  });
});

describe('encoder trials', () => {
  it('leave every option enabled while they run', async () => {
    await openSheet({ areTrialsHeld: true });

    expect(
      screen.getByRole('progressbar', { name: 'Checking what this phone can encode' }),
    ).toBeOnTheScreen();
    expect(getOptionNames({ disabled: true })).toEqual([]);
  });

  it('number three on a phone that supports everything, whatever is selected', async () => {
    const { getEncoderSupport } = await openSheet();

    for (const name of ['720p', 'HEVC', '24 fps', '4K']) await selectOption(name);

    expect(getEncoderSupport.calls).toEqual([
      { resolution: '1080p', fps: 30, codec: 'H264' },
      { resolution: '4K', fps: 60, codec: 'H264' },
      { resolution: '4K', fps: 60, codec: 'HEVC' },
    ]);
  });

  it('do not start after the sheet has closed', async () => {
    const { getEncoderSupport } = await openSheet({ areTrialsHeld: true });
    await pressButton('Done');

    getEncoderSupport.release();
    await advanceTimers();

    expect(getEncoderSupport.calls).toHaveLength(1);
  });

  it('disable nothing when they end with an error', async () => {
    const { getEncoderSupport } = await openSheet({ areTrialsHeld: true });
    getEncoderSupport.failAlways(new Error('Injected failure'));

    getEncoderSupport.release();
    await advanceTimers();

    expect(getOptionNames({ disabled: true })).toEqual([]);
  });
});
