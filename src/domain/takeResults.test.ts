import { createResultOptions } from '../../tests/createResultOptions';
import { createTestProject } from '../../tests/createTestProject';
import { getExportHistory } from './exportHistory';
import { findLeadingTake, rankTakes } from './takeResults';
import { getPartTakes } from './takes';

function rankHooks(projectOptions, metric = 'viewCount') {
  const project = createTestProject({ takeCounts: [3, 5, 5], ...projectOptions });
  return rankTakes(getPartTakes(project, 'project-1-H'), getExportHistory(project), metric);
}

describe('rankTakes', () => {
  it('ranks by median, so that one outlier does not decide', () => {
    const ranking = rankHooks(createResultOptions({ H1: [10, 20, 90_000], H2: [40, 50, 60, 70] }));

    expect(ranking).toMatchObject([
      { take: { index: 2 }, median: 55, videoCount: 4 },
      { take: { index: 1 }, median: 20, videoCount: 3 },
      { take: { index: 3 }, videoCount: 0 },
    ]);
  });

  it.each([
    ['counts a video with 0 sales', { isPosted: true, saleCount: 0 }, 1],
    ['ignores a video that has only the other metric', { isPosted: true, viewCount: 500 }, 0],
    ['ignores a video that is not marked as posted', { isPosted: false, saleCount: 4 }, 0],
  ])('%s', (_, results, expectedCount) => {
    const ranking = rankHooks(
      { exportedCodes: ['H1-D1-C1'], exportOverrides: { 'H1-D1-C1': results } },
      'saleCount',
    );

    expect(ranking[0].videoCount).toBe(expectedCount);
  });
});

describe('findLeadingTake', () => {
  it.each([
    { viewsByHook: { H1: [1, 2, 3], H2: [4, 5, 6], H3: [900] }, index: 2, verdict: 'best' },
    { viewsByHook: { H1: [1, 2, 3], H2: [0, 2, 9] }, index: 1, verdict: 'tied' },
    { viewsByHook: { H1: [1, 2, 3], H2: [8, 9] }, index: 2, verdict: 'preliminary' },
  ])('calls H$index $verdict for $viewsByHook', ({ viewsByHook, index, verdict }) => {
    expect(findLeadingTake(rankHooks(createResultOptions(viewsByHook)))).toMatchObject({
      take: { index },
      verdict,
    });
  });

  it('finds none without results', () => {
    expect(findLeadingTake(rankHooks({}))).toBeUndefined();
  });
});
