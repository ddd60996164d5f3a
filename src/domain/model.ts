// The schemas in this file define storage version 1. A new field needs a default, so that records
// stored without it still load.
import { z } from 'zod';

import { exportSettingsSchema } from './exportSettings';
import { sandboxPathSchema, type SandboxPath } from './sandboxPaths';

const idSchema = z.string();
const timestampSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();
const millisecondsSchema = z.number().nonnegative();

export const SAMPLING_MODES = ['uniform', 'balanced'] as const;

const trimRangeSchema = z.object({ startMs: millisecondsSchema, endMs: millisecondsSchema });

export const projectRecordSchema = exportSettingsSchema.extend({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  freeExportsUsed: countSchema,
  /** Outlives deleted parts, so that a take code never names two takes. */
  nextTakeIndexByCode: z.record(z.string(), countSchema),
  /** The number of batches generated so far. */
  batchNumber: countSchema,
  samplingMode: z.enum(SAMPLING_MODES).default('uniform'),
});

export const partSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  code: z.string(),
  position: countSchema,
  colorIndex: countSchema,
});

export const takeSchema = z.object({
  id: idSchema,
  partId: idSchema,
  index: countSchema,
  fileUri: sandboxPathSchema,
  thumbnailUri: sandboxPathSchema,
  thumbnailTimeMs: millisecondsSchema,
  durationMs: millisecondsSchema,
  width: countSchema,
  height: countSchema,
  hasAudio: z.boolean(),
  autoStartMs: millisecondsSchema,
  autoEndMs: millisecondsSchema,
  trimStartMs: millisecondsSchema,
  trimEndMs: millisecondsSchema,
  trimMode: z.enum(['auto', 'manual']),
  /** New batches use only the `pinned` take of a part that has one, and never a `skipped` take. */
  selection: z.enum(['included', 'pinned', 'skipped']).default('included'),
});

export const combinationSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  code: z.string(),
  takeIds: z.array(idSchema),
  /** Sort key of candidates. A regenerated candidate inherits it from the one that it replaces. */
  position: countSchema,
  /** `exporting` covers queued and running jobs. A discarded combination is deleted, not stored. */
  status: z.enum(['candidate', 'exporting', 'exported', 'failed']),
  createdAt: timestampSchema,
});

const exportErrorCodeSchema = z.enum([
  'no-space',
  'encoder-unsupported',
  'source-missing',
  'failed',
  'save-failed',
  'interrupted',
]);

export const exportRecordSchema = exportSettingsSchema.extend({
  id: idSchema,
  combinationId: idSchema,
  fileName: z.string(),
  outputUri: sandboxPathSchema,
  exportedAt: timestampSchema,
  /** The failure of the latest attempt to save an already exported video from History. */
  error: exportErrorCodeSchema.nullable(),
  usedFreeAllowance: z.boolean(),
  /** `unconfirmed`: saving to the photo library started and its result is unknown. */
  saveStatus: z.enum(['saved', 'unconfirmed', 'not-saved']),
  isPosted: z.boolean().default(false),
  viewCount: countSchema.nullable().default(null),
  saleCount: countSchema.nullable().default(null),
});

export const exportJobSchema = z.object({
  id: idSchema,
  combinationId: idSchema,
  /** Position in the app-wide export queue. */
  order: countSchema,
  /** `Project.batchNumber` at the time of queueing. */
  batchNumber: countSchema,
  /** One range per entry of the combination's `takeIds`, copied at the time of queueing. */
  trimRanges: z.array(trimRangeSchema),
  settings: exportSettingsSchema,
  status: z.enum(['queued', 'running', 'completed', 'failed']),
  errorCode: exportErrorCodeSchema.nullable(),
  /** The verified video of a job whose save failed. A retry reuses it. */
  renderedFileUri: sandboxPathSchema.nullable(),
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  checkedAt: timestampSchema,
  source: z.enum(['store', 'cache']),
});

export type TrimRange = z.infer<typeof trimRangeSchema>;
export type ProjectRecord = z.infer<typeof projectRecordSchema>;
export type Part = z.infer<typeof partSchema>;
export type Take = z.infer<typeof takeSchema>;
export type Combination = z.infer<typeof combinationSchema>;
export type ExportRecord = z.infer<typeof exportRecordSchema>;
export type ExportJob = z.infer<typeof exportJobSchema>;
export type ExportErrorCode = z.infer<typeof exportErrorCodeSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type SamplingMode = (typeof SAMPLING_MODES)[number];
export type TakeSelection = Take['selection'];

/** A project with every record that belongs to it. Domain functions never mutate one. */
export interface Project extends ProjectRecord {
  /** Sorted by `position`. */
  parts: readonly Part[];
  /** In import order. */
  takes: readonly Take[];
  combinations: readonly Combination[];
  /** Oldest first. */
  exports: readonly ExportRecord[];
  exportJobs: readonly ExportJob[];
}

/** The range of one take that appears in a video. */
export interface Clip extends TrimRange {
  takeId: string;
  fileUri: SandboxPath;
}

/** The nondeterministic inputs of the domain rules. */
export interface Generators {
  /** Returns a UUID. */
  createId: () => string;
  getCurrentTime: () => Date;
  /** Returns a uniformly distributed number in [0, 1). */
  getRandomNumber: () => number;
}
