import { request } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/previewAddress';
import { analyzeSampleTakes } from './sampleAnalyses';

const BUNDLE_TIMEOUT_MS = 15 * 60 * 1000;

/** Builds the bundle outside any test's timeout, and reports a build error once. */
async function buildBundle() {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} has no Metro bundle`);
  const response = await client.get(bundlePath);
  if (!response.ok()) throw new Error(`Metro failed to build the bundle: ${(await response.json()).message}`);
  await client.dispose();
}

export default async function setUpRun() {
  await Promise.all([buildBundle(), analyzeSampleTakes()]);
}
