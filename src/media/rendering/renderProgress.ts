import { clamp, sumBy } from 'es-toolkit';

import { ASSEMBLY_WORK_RATIO } from '@/domain/workEstimates';

type ReportOutputTime = (outputTimeMs: number) => void;

export interface RenderProgress {
  /** Adds an encode of `durationMs` of video to the total work, and returns its progress callback. */
  addEncode: (durationMs: number) => ReportOutputTime;
  reportAssembly: ReportOutputTime;
}

/** Combines the FFmpeg runs of one attempt to render a video into the completed fraction of its work. */
export function createRenderProgress(
  videoDurationMs: number,
  onProgress: (fraction: number) => void,
): RenderProgress {
  const steps: { totalWork: number; completedWork: number }[] = [];

  function addStep(durationMs: number, cost: number): ReportOutputTime {
    const step = { totalWork: durationMs * cost, completedWork: 0 };
    steps.push(step);
    return (outputTimeMs) => {
      step.completedWork = clamp(outputTimeMs, 0, durationMs) * cost;
      onProgress(
        sumBy(steps, ({ completedWork }) => completedWork) / sumBy(steps, ({ totalWork }) => totalWork),
      );
    };
  }

  return {
    addEncode: (durationMs) => addStep(durationMs, 1),
    reportAssembly: addStep(videoDurationMs, ASSEMBLY_WORK_RATIO),
  };
}

/** Returns a callback that forwards only increases, because a repeated attempt starts again from 0. */
export function ignoreDecreases(onProgress: (fraction: number) => void): (fraction: number) => void {
  let highestFraction = 0;
  return (fraction) => {
    if (fraction > highestFraction) {
      highestFraction = fraction;
      onProgress(fraction);
    }
  };
}
