import {
  buildQuadrantVideo,
  buildSolidVideo,
  generateFixture,
  setDisplayMatrix,
} from '../../../tests/media/fixtures';
import { probeFixture, renderFixture } from '../../../tests/media/mediaHarness';
import { probeFile, readColorName, readCornerColors } from '../../../tests/media/readMedia';

function generateTransformedFixture(matrix) {
  return setDisplayMatrix(generateFixture({ video: buildQuadrantVideo('128x72') }), matrix);
}

describe('display matrix', () => {
  it.each([
    ['a clockwise quarter turn', [0, 1, -1, 0], ['blue', 'red', 'white', 'green']],
    ['a half turn', [-1, 0, 0, -1], ['white', 'blue', 'green', 'red']],
    ['a counterclockwise quarter turn', [0, -1, 1, 0], ['green', 'white', 'red', 'blue']],
    ['a mirror', [-1, 0, 0, 1], ['green', 'red', 'white', 'blue']],
    ['a mirrored quarter turn', [0, 1, 1, 0], ['red', 'blue', 'green', 'white']],
  ])('applies %s once', async (_, matrix, expectedColors) => {
    const output = await renderFixture(generateTransformedFixture(matrix));

    expect(readCornerColors(output)).toEqual(expectedColors);
  });

  it('reports the rotated dimensions', async () => {
    const mediaInfo = await probeFixture(generateTransformedFixture([0, 1, -1, 0]));

    expect(mediaInfo).toMatchObject({ width: 72, height: 128 });
  });

  it('writes no matrix to the output', async () => {
    const output = await renderFixture(generateTransformedFixture([0, 1, -1, 0]));

    expect(probeFile(output).streams[0].side_data_list).toBeUndefined();
  });
});

describe('crop', () => {
  // The red box is the 9:16 centre of the displayed picture, and the white box is the middle half of that.
  it.each([
    ['a landscape source', '640x320', '1', '180:320', '90:160'],
    ['a source narrower than 9:16', '180x640', '1', '180:320', '90:160'],
    ['a source with wide pixels', '320x640', '2', '180:640', '90:320'],
    ['a source with narrow pixels', '640x320', '1/2', '360:320', '180:160'],
  ])(
    'fills the frame with the undistorted centre of %s',
    async (_, size, pixelAspectRatio, redSize, whiteSize) => {
      const video = [
        buildSolidVideo({ color: 'blue', size }),
        `drawbox=(iw-w)/2:(ih-h)/2:${redSize}:red:fill`,
        `drawbox=(iw-w)/2:(ih-h)/2:${whiteSize}:white:fill`,
        `setsar=${pixelAspectRatio}`,
      ].join(',');

      const output = await renderFixture(generateFixture({ video }));

      const diagonalColors = [0.02, 0.22, 0.28, 0.97].map((position) =>
        readColorName(output, position, position),
      );
      expect(diagonalColors).toEqual(['red', 'red', 'white', 'red']);
    },
  );

  it('fills the frame from a source with odd dimensions', async () => {
    const video = buildQuadrantVideo('321x241');

    const output = await renderFixture(
      generateFixture({ video, options: '-c:v libvpx-vp9 -pix_fmt yuv420p' }),
    );

    expect(readCornerColors(output)).toEqual(['red', 'green', 'blue', 'white']);
  });

  it('reports the display width of non-square pixels', async () => {
    const mediaInfo = await probeFixture(
      generateFixture({ video: `${buildSolidVideo({ size: '96x72' })},setsar=4/3` }),
    );

    expect(mediaInfo).toMatchObject({ width: 128, height: 72 });
  });
});
