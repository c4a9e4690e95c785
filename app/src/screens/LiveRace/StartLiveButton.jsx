// SLOT(live)
export function StartLiveButton() {
  return null;
}
