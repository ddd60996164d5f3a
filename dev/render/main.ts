import which from 'which';

import { pickExportSettings } from '@/domain/exportSettings';
import { generateBatch } from '@/workflows/batches';
import { setSamplingMode, updateExportSettings } from '@/workflows/projects';
import type { Runtime } from '@/workflows/runtime';

import { createNodeFfmpegRunner } from '../node/nodeFfmpegRunner';
import { createTemporaryDirectory } from '../node/temporaryDirectory';
import { launchHeadlessApp } from './headlessApp';
import { exportBatch, getProject, importProject } from './headlessWorkflows';
import { createRenderCommand, type RenderOptions } from './renderOptions';
import { createRenderReport } from './renderReport';

const PROGRESS_STEP_PERCENT = 10;

function printExportProgress({ store }: Runtime, projectId: string): void {
  let printedPercent = 0;
  store.subscribe(({ exportProgressByProjectId }) => {
    const percent = Math.floor((exportProgressByProjectId[projectId]?.fraction ?? 0) * 100);
    if (percent >= printedPercent + PROGRESS_STEP_PERCENT) {
      printedPercent = percent;
      console.error(`Exporting: ${percent}%`);
    }
  });
}

/** Returns whether there was at least one video to export and all were exported. */
async function renderBatch(options: RenderOptions): Promise<boolean> {
  await Promise.all([which('ffmpeg'), which('ffprobe')]);
  const { runtime, savedFileNames } = await launchHeadlessApp({
    sandboxDirectory: createTemporaryDirectory('takemix-render-'),
    outputDirectory: options.outputDirectory,
    ffmpegRunner: createNodeFfmpegRunner(),
    getRandomNumber: Math.random,
    logError: (message, error) => console.error(`${message}: ${String(error).trim()}`),
  });

  console.error(`Importing takes: ${options.take.length}`);
  const { projectId, takeImports } = await importProject(runtime, options.take);
  updateExportSettings(runtime, projectId, pickExportSettings(options));
  setSamplingMode(runtime, projectId, options.sampling);
  const generatedCount = generateBatch(runtime, projectId, options.count);

  printExportProgress(runtime, projectId);
  const { status } = await exportBatch(runtime, projectId);
  if (status === 'no-candidates') console.error('No video was generated, because a part has no usable take.');
  else if (status !== 'queued') console.error(`The export was refused: ${status}`);

  const report = createRenderReport(getProject(runtime, projectId), takeImports, savedFileNames);
  console.error(`Exported videos: ${report.exports.length} of ${generatedCount}`);
  console.log(JSON.stringify(report, null, 2));
  return generatedCount > 0 && report.exports.length === generatedCount;
}

// npm runs scripts in the project directory. Relative paths refer to the directory of the caller.
process.chdir(process.env.INIT_CWD ?? '.');

renderBatch(createRenderCommand().parse().opts<RenderOptions>()).then(
  (isComplete) => {
    process.exitCode = isComplete ? 0 : 1;
  },
  (error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  },
);
