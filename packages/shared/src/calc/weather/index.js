// SLOT(sharing)
export {};
