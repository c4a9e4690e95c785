// SLOT(sharing): createRealtime(context, httpServer)
export function createRealtime() {
  return {close: async () => {}};
}
