// SLOT(account)
export function RankingEntry() {
  return null;
}
