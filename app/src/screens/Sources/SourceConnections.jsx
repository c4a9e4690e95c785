// SLOT(sources)
export function SourceConnections() {
  return null;
}
