import type { DevSettings } from '../devSettings';

/** The rows of the dev menu: for each label, its choices and the settings that each one applies. */
export const SETTING_CHOICES: Record<string, Record<string, Partial<DevSettings>>> = {
  'Store result': {
    Success: { storeResult: 'success' },
    Cancelled: { storeResult: 'cancelled' },
    Pending: { storeResult: 'pending' },
    Refused: { storeResult: 'refused' },
    Unreachable: { storeResult: 'unreachable' },
  },
  'Store delay': { None: { storeDelayMs: 0 }, '3 seconds': { storeDelayMs: 3000 } },
  'Photo permission': { Granted: { permission: 'granted' }, Denied: { permission: 'denied' } },
  'Free space': {
    'This computer': { freeBytes: null },
    '20 MB': { freeBytes: 20_000_000 },
    None: { freeBytes: 0 },
  },
  Encoders: {
    'This computer': { unsupportedSettings: [] },
    'No HEVC': { unsupportedSettings: [{ codec: 'HEVC' }] },
    'No HEVC or 4K': { unsupportedSettings: [{ codec: 'HEVC' }, { resolution: '4K' }] },
  },
  Imports: {
    Succeed: { importOutcomes: ['success'] },
    'Fail once': { importOutcomes: ['unreadable', 'success'] },
    Fail: { importOutcomes: ['unreadable'] },
    Hold: { importOutcomes: ['hold'] },
  },
  Renders: {
    Succeed: { renderOutcomes: ['success'] },
    'Fail once': { renderOutcomes: ['failed', 'success'] },
    Fail: { renderOutcomes: ['failed'] },
    'Run out of space': { renderOutcomes: ['no-space'] },
    Hold: { renderOutcomes: ['hold'] },
  },
  'Saves to Photos': {
    Succeed: { saveOutcomes: ['success'] },
    'Fail once': { saveOutcomes: ['failed', 'success'] },
    Fail: { saveOutcomes: ['failed'] },
    Hold: { saveOutcomes: ['hold'] },
  },
  'State writes': {
    Succeed: { stateWriteOutcomes: ['success'] },
    Fail: { stateWriteOutcomes: ['no-space'] },
  },
};
