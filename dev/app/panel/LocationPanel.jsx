// SLOT(live)
export function LocationPanel() {
  return null;
}
