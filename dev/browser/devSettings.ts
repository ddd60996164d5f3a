import { z } from 'zod';

import { exportSettingsSchema } from '@/domain/exportSettings';

import { createStoredValue } from './storedValue';

/** `hold` suspends the call until the list changes. The values after it are `MediaErrorCode`s. */
const outcomeSchema = z.enum([
  'success',
  'hold',
  'failed',
  'no-space',
  'encoder-unsupported',
  'source-missing',
  'empty',
  'truncated',
  'no-video',
  'unreadable',
]);

/** Each call of an operation consumes the first outcome. The last one repeats. */
const outcomesSchema = z.array(outcomeSchema).nonempty().default(['success']);

const devSettingsSchema = z.object({
  isPro: z.boolean().default(false),
  /** `unreachable` applies to every store call, the others to purchase and restore. */
  storeResult: z.enum(['success', 'cancelled', 'pending', 'refused', 'unreachable']).default('success'),
  storeDelayMs: z.number().default(0),
  permission: z.enum(['granted', 'denied']).default('granted'),
  /** `null` reports the free space of the computer. */
  freeBytes: z.number().nullable().default(null),
  unsupportedSettings: z.array(exportSettingsSchema.omit({ matchLoudness: true }).partial()).default([]),
  pickOutcomes: outcomesSchema,
  importOutcomes: outcomesSchema,
  encoderCheckOutcomes: outcomesSchema,
  preparationOutcomes: outcomesSchema,
  renderOutcomes: outcomesSchema,
  saveOutcomes: outcomesSchema,
  shareOutcomes: outcomesSchema,
  listFilesOutcomes: outcomesSchema,
  stateReadOutcomes: outcomesSchema,
  stateWriteOutcomes: outcomesSchema,
});

export type DevSettings = z.infer<typeof devSettingsSchema>;
export type OutcomesKey = Extract<keyof DevSettings, `${string}Outcomes`>;

const activitySchema = z.object({
  kind: z.enum(['saved', 'shared', 'system-settings', 'subscription-management']),
  fileName: z.string().optional(),
});

/** A call that leaves the app on a phone. */
export type Activity = z.infer<typeof activitySchema>;

export const devSettings = createStoredValue('dev:settings', devSettingsSchema.prefault({}));
export const activityLog = createStoredValue('dev:activity', z.array(activitySchema).default([]));
export const storedProfileId = createStoredValue('dev:profile-id', z.uuid().optional());

export function updateDevSettings(changes: Partial<DevSettings>): void {
  devSettings.setValue({ ...devSettings.getValue(), ...changes });
}

export function recordActivity(activity: Activity): void {
  activityLog.setValue([...activityLog.getValue(), activity]);
}
