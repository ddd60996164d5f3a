const SAMPLE_PART_NAMES = ['hook', 'body', 'close'];
const SAMPLE_NUMBERS = [1, 2, 3, 4, 5];

/** The files in dev/sample-takes: one row for each part of a new project. */
export const SAMPLE_FILE_NAMES_BY_PART = SAMPLE_PART_NAMES.map((partName) =>
  SAMPLE_NUMBERS.map((number) => `${partName}-${number}.mp4`),
);
