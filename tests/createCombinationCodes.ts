import { range } from 'es-toolkit';

import { createTestProject } from './createTestProject';

/** Returns `count` distinct codes for a test project with `takeCounts`. Neighbours differ in every part. */
export function createCombinationCodes(count: number, takeCounts = [5, 5, 5]) {
  const { parts } = createTestProject({ takeCounts });
  return range(count).map((combinationIndex) => {
    let quotient = combinationIndex;
    let offset = 0;
    const takeCodes = takeCounts.map((takeCount, partIndex) => {
      offset += (quotient % takeCount) + partIndex;
      quotient = Math.floor(quotient / takeCount);
      return `${parts[partIndex].code}${(offset % takeCount) + 1}`;
    });
    return takeCodes.join('-');
  });
}
