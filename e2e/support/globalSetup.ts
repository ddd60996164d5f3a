import { PREVIEW_URL } from '../../dev/previewAddress';
import { analyzeSampleTakes } from './sampleAnalyses';

/** Builds the bundle outside any test's timeout, and reports a build error once. */
async function buildBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} has no Metro bundle`);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the bundle: ${JSON.parse(body).message}`);
}

export default async function setUpRun() {
  await Promise.all([buildBundle(), analyzeSampleTakes()]);
}
