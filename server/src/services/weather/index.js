// SLOT(sharing)
export async function pruneExpiredForecasts() {}
