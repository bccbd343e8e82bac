export const OVERHEAD_MEASURE_NAME = 'previewOverhead';

/** Records work that only the fake phone does, so that the startup bench can subtract it. */
export async function measureOverhead<Result>(operation: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await operation();
  performance.measure(OVERHEAD_MEASURE_NAME, { start });
  return result;
}
