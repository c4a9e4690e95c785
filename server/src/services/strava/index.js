// SLOT(sources)
export async function disconnectStrava() {}
export async function runStravaMaintenance() {}
