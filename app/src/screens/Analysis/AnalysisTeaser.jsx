// SLOT(results)
export function AnalysisTeaser() {
  return null;
}
