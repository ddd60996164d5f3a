import { estimateRemainingMs, estimateVideoWork } from './workEstimates';

describe('estimateVideoWork', () => {
  it('charges the encode of a shared clip to the first video only', () => {
    const clip = { takeId: 'take-1', fileUri: 'documents/video.mp4', startMs: 0, endMs: 2000 };

    const [firstWork, secondWork] = estimateVideoWork([[clip], [clip]], [clip]);

    expect(firstWork - secondWork).toBe(2000);
  });
});

describe('estimateRemainingMs', () => {
  it('extrapolates from the finished fraction', () => {
    expect(estimateRemainingMs(0.25, 5000, null)).toBe(15_000);
  });

  it('has no estimate during start-up', () => {
    expect(estimateRemainingMs(0.25, 200, null)).toBeNull();
  });

  it('never exceeds the previous estimate', () => {
    expect(estimateRemainingMs(0.25, 5000, 12_000)).toBe(12_000);
  });
});
