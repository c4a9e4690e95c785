// SLOT(raceplan)
export {};
