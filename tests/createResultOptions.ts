/** Returns `createTestProject` options with one posted video per view count, up to 25 for each hook. */
export function createResultOptions(viewCountsByHook: Record<string, number[]>) {
  const entries = Object.entries(viewCountsByHook).flatMap(([hookCode, viewCounts], hookIndex) =>
    viewCounts.map((viewCount, videoIndex) => {
      const closeOffset = (hookIndex + videoIndex + Math.floor(videoIndex / 5)) % 5;
      return [`${hookCode}-D${(videoIndex % 5) + 1}-C${closeOffset + 1}`, { isPosted: true, viewCount }];
    }),
  );
  const exportOverrides = Object.fromEntries(entries);
  return { exportedCodes: Object.keys(exportOverrides), exportOverrides };
}
