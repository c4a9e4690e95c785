// SLOT(sharing)
export async function endUserShares() {}
export async function runSharingMaintenance() {}
