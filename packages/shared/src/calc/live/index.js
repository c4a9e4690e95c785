// SLOT(live)
export {};
