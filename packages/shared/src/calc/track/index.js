// SLOT(races)
export {};
