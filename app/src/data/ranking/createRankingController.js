// SLOT(account): takes the runtime
export function createRankingController() {
  return {};
}
