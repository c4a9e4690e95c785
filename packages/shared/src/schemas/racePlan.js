// SLOT(raceplan)
export const racePlanRecordTypes = {};
