// SLOT(sources): takes {nowMs, records}
export function createActivitySeed() {
  return [];
}
