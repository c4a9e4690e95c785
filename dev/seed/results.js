// SLOT(results): takes {nowMs, records}
export function createResultSeed() {
  return [];
}
