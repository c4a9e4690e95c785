// SLOT(sources): takes {clock}
export async function startFakeStravaServer() {
  return {environment: {}, controls: {}, close() {}};
}
