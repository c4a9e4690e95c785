// SLOT(sharing): takes the runtime
export function createSharingController() {
  return {};
}
