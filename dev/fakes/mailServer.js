// SLOT(account)
export async function startFakeMailServer() {
  return {environment: {}, controls: {}, close() {}};
}
