// SLOT(results)
export {};
