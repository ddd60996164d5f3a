import { createSeededGenerators } from '../../dev/seededGenerators';
import { createProject } from './projects';

const generators = createSeededGenerators(1);

describe('createProject', () => {
  it('starts with Hook, Body and Close', () => {
    expect(createProject('Spring', generators).parts).toMatchObject([
      { name: 'Hook', code: 'H' },
      { name: 'Body', code: 'D' },
      { name: 'Close', code: 'C' },
    ]);
  });

  it('starts with the default export settings and uniform sampling', () => {
    expect(createProject('Spring', generators)).toMatchObject({
      resolution: '1080p',
      fps: 30,
      codec: 'H264',
      matchLoudness: false,
      samplingMode: 'uniform',
    });
  });

  it('trims the name', () => {
    expect(createProject('  Spring  ', generators).name).toBe('Spring');
  });

  it('accepts a name of 60 characters', () => {
    expect(createProject('a'.repeat(60), generators).name).toHaveLength(60);
  });

  it('rejects a name of 61 characters', () => {
    expect(() => createProject('a'.repeat(61), generators)).toThrow('60 characters or fewer');
  });

  it('rejects a blank name', () => {
    expect(() => createProject('   ', generators)).toThrow('Give your project a name.');
  });
});
