export const FREE_EXPORT_LIMIT = 5;
export const PRESET_BATCH_SIZES: readonly number[] = [5, 10, 20];
export const MAX_BATCH_SIZE = 200;

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_PART_NAME_LENGTH = 30;
export const MAX_PART_COUNT = 12;
export const MAX_TAKES_PER_PART = 100;

export const MAX_TAKE_DURATION_MS = 10 * 60 * 1000;
/** Applies to the longer side of the frame. */
export const MAX_TAKE_SIDE_PIXELS = 8192;
export const MIN_TRIM_DURATION_MS = 300;

export const MAX_RENDER_CACHE_BYTES = 2_000_000_000;
