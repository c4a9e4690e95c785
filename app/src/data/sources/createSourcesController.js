// SLOT(sources): takes the runtime
export function createSourcesController() {
  return {};
}
