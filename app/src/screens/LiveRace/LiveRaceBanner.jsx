// SLOT(live)
export function LiveRaceBanner() {
  return null;
}
