// SLOT(results): takes {nowMs, records}
export function createProgressSeed() {
  return [];
}
