// SLOT(live)
export function PlainMap() {
  return null;
}
