// SLOT(races): takes {nowMs, records}
export function createRaceSeed() {
  return [];
}
