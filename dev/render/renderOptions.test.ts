import { noop } from 'es-toolkit';

import { createRenderCommand } from './renderOptions';

function parseOptions(...commandArguments: string[]) {
  return createRenderCommand()
    .exitOverride()
    .configureOutput({ writeErr: noop })
    .parse(['--output-directory', 'out', ...commandArguments], { from: 'user' })
    .opts();
}

describe('render options', () => {
  it('defaults to five uniformly sampled videos at the default export settings', () => {
    expect(parseOptions('--take', 'H=a.mov')).toEqual({
      take: [{ partCode: 'H', sourcePath: 'a.mov' }],
      outputDirectory: 'out',
      count: 5,
      resolution: '1080p',
      fps: 30,
      codec: 'H264',
      sampling: 'uniform',
      matchLoudness: false,
    });
  });

  it('reads every option', () => {
    const commandLine =
      '--take H=a.mov --count 20 --resolution 4K --fps 60 --codec HEVC --sampling balanced --match-loudness';

    expect(parseOptions(...commandLine.split(' '))).toMatchObject({
      count: 20,
      resolution: '4K',
      fps: 60,
      codec: 'HEVC',
      sampling: 'balanced',
      matchLoudness: true,
    });
  });

  it('takes everything after the first equals sign as the path', () => {
    expect(parseOptions('--take', 'H=a=b c.mov').take).toEqual([{ partCode: 'H', sourcePath: 'a=b c.mov' }]);
  });

  it.each([
    ['--take', 'a.mov', 'Expected CODE=path'],
    ['--take', 'H=', 'Expected CODE=path'],
    ['--take', 'ABC=a.mov', 'one or two letters'],
    ['--count', '0', 'from 1 to 200'],
    ['--count', '201', 'from 1 to 200'],
    ['--count', '2.5', 'from 1 to 200'],
    ['--fps', '25', '24, 30, 60'],
    ['--resolution', '8K', '720p, 1080p, 4K'],
  ])('refuses %s %s', (option, value, expectedMessage) => {
    expect(() => parseOptions('--take', 'H=a.mov', option, value)).toThrow(expectedMessage);
  });

  it('refuses a thirteenth part', () => {
    const commandArguments = [...'ABCDEFGHIJKLM'].flatMap((code) => ['--take', `${code}=a.mov`]);

    expect(() => parseOptions(...commandArguments)).toThrow('at most 12 parts');
  });
});
