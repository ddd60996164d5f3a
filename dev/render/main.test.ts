import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { buildSolidVideo, buildTone, generateFixture } from '../../tests/media/fixtures';
import { probeFile, readLoudness } from '../../tests/media/readMedia';
import { createTestDirectory } from '../../tests/media/testDirectory';
import { PROJECT_DIRECTORY } from '../server/directories';

const TAKE_BYTES = fs.readFileSync(
  generateFixture({ video: buildSolidVideo({ seconds: 0.5 }), audio: buildTone({ seconds: 0.5 }) }),
);

/** Runs the command in a new directory that holds `files`, with that directory as the output directory. */
function runRender(files: Record<string, string | Uint8Array>, ...commandArguments: string[]) {
  const directory = createTestDirectory();
  const getPath = (fileName: string) => path.join(directory, fileName);
  for (const [fileName, content] of Object.entries(files)) fs.writeFileSync(getPath(fileName), content);

  const npmArguments = [
    '--prefix',
    PROJECT_DIRECTORY,
    'run',
    '--silent',
    'render',
    '--',
    '--output-directory',
    '.',
  ];
  const { status, stdout } = spawnSync('npm', [...npmArguments, ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
  });
  return { exitCode: status, report: JSON.parse(stdout), getPath };
}

describe('a batch with usable and unusable takes', () => {
  const ODD_NAME = `-it's "100%d" a=b 動画.mov`;
  let result: ReturnType<typeof runRender>;

  beforeAll(() => {
    result = runRender(
      { 'a.mp4': TAKE_BYTES, [ODD_NAME]: TAKE_BYTES, 'empty.mp4': '', 'render_H1-D1.mp4': 'earlier' },
      ...['H=empty.mp4', `D=${ODD_NAME}`, 'H=missing.mp4', 'H=a.mp4'].flatMap((take) => ['--take', take]),
    );
  });

  it('exits with code 0', () => {
    expect(result.exitCode).toBe(0);
  });

  it('reports the imported takes in argument order', () => {
    const mediaFields = {
      durationMs: 500,
      width: 72,
      height: 128,
      hasAudio: true,
      autoStartMs: 0,
      autoEndMs: 500,
    };

    expect(result.report.takes).toEqual([
      { code: 'D1', sourcePath: ODD_NAME, ...mediaFields },
      { code: 'H1', sourcePath: 'a.mp4', ...mediaFields },
    ]);
  });

  it('reports each rejected take with its cause', () => {
    expect(result.report.rejectedTakes).toEqual([
      { sourcePath: 'empty.mp4', errorCode: 'empty' },
      { sourcePath: 'missing.mp4', errorCode: 'source-missing' },
    ]);
  });

  it('reports a numbered file name when the first one is taken', () => {
    expect(result.report.exports).toEqual([{ code: 'H1-D1', fileName: 'render_H1-D1_2.mp4' }]);
  });

  it('keeps the existing file', () => {
    expect(fs.readFileSync(result.getPath('render_H1-D1.mp4'), 'utf8')).toBe('earlier');
  });

  it('writes the joined takes at the default settings', () => {
    expect(probeFile(result.getPath('render_H1-D1_2.mp4')).streams).toMatchObject([
      { codec_name: 'h264', width: 1080, height: 1920, nb_frames: '30' },
      { codec_name: 'aac' },
    ]);
  });

  it('leaves the sources untouched', () => {
    expect(fs.readFileSync(result.getPath('a.mp4'))).toEqual(TAKE_BYTES);
  });
});

describe('a batch with options', () => {
  let result: ReturnType<typeof runRender>;

  beforeAll(() => {
    const takes = [...'HHHDDD'].flatMap((code) => ['--take', `${code}=a.mp4`]);
    const options = '--count 3 --sampling balanced --resolution 720p --fps 24 --match-loudness';
    result = runRender({ 'a.mp4': TAKE_BYTES }, ...takes, ...options.split(' '));
  });

  it('uses every take once with balanced sampling', () => {
    const takeCodes = result.report.exports.flatMap(({ code }) => code.split('-'));

    expect(takeCodes.sort()).toEqual(['D1', 'D2', 'D3', 'H1', 'H2', 'H3']);
  });

  it('applies the resolution and frame rate', () => {
    const [stream] = probeFile(result.getPath(result.report.exports[0].fileName)).streams;

    expect(stream).toMatchObject({ width: 720, avg_frame_rate: '24/1' });
  });

  it('matches the loudness', () => {
    const { integratedLufs } = readLoudness(result.getPath(result.report.exports[0].fileName));

    expect(integratedLufs).toBeCloseTo(-16, 0);
  });
});

describe('a part without a usable take', () => {
  it('exits with code 1 and still prints the report', () => {
    const result = runRender({}, '--take', 'H=missing.mp4');

    expect(result).toMatchObject({ exitCode: 1, report: { takes: [], exports: [] } });
  });
});
