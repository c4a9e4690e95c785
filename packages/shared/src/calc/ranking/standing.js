/**
 * The runner's position among the stored times; equal times share a position. `isUploaded` says
 * whether the counts should include the runner's own time, and `isCounted` whether they do.
 * `slowerPct` is null without other times.
 */
export function computeStanding({totalCount, fasterCount, slowerCount, isUploaded}) {
  const isCounted = isUploaded && totalCount > fasterCount + slowerCount;
  const otherCount = isCounted ? totalCount - 1 : totalCount;
  return {
    isCounted,
    position: fasterCount + 1,
    runnerCount: otherCount + 1,
    slowerPct: otherCount > 0 ? Math.floor((100 * slowerCount) / otherCount) : null,
  };
}
