// SLOT(account)
export const rankingRecordTypes = {};
