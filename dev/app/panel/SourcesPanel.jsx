// SLOT(sources)
export function SourcesPanel() {
  return null;
}
