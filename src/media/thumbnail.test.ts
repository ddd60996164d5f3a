import {
  buildFlashVideo,
  buildQuadrantVideo,
  generateFixture,
  setDisplayMatrix,
} from '../../tests/media/fixtures';
import { createMediaHarness } from '../../tests/media/mediaHarness';
import { probeFile, readColorName, readCornerColors } from '../../tests/media/readMedia';

async function writeFixtureThumbnail(filePath: string, startMs = 0) {
  const { importClip, writeThumbnail } = createMediaHarness();
  return writeThumbnail(await importClip(filePath, { startMs }));
}

describe('thumbnail', () => {
  it('is a 9:16 JPEG picture for a landscape take', async () => {
    const thumbnail = await writeFixtureThumbnail(generateFixture({ video: buildQuadrantVideo('128x72') }));

    expect(probeFile(thumbnail).streams).toMatchObject([{ codec_name: 'mjpeg', width: 540, height: 960 }]);
  });

  it('shows the frame at the requested time', async () => {
    const thumbnail = await writeFixtureThumbnail(generateFixture({ video: buildFlashVideo() }), 500);

    expect(readColorName(thumbnail, 0.5, 0.5)).toBe('white');
  });

  it('shows the last frame at the very end of the take', async () => {
    const thumbnail = await writeFixtureThumbnail(
      generateFixture({ video: buildFlashVideo({ atSeconds: 0.9 }) }),
      1000,
    );

    expect(readColorName(thumbnail, 0.5, 0.5)).toBe('white');
  });

  it('is upright for a rotated take', async () => {
    const fixture = setDisplayMatrix(generateFixture({ video: buildQuadrantVideo('128x72') }), [0, 1, -1, 0]);

    const thumbnail = await writeFixtureThumbnail(fixture);

    expect(readCornerColors(thumbnail)).toEqual(['blue', 'red', 'white', 'green']);
  });
});
