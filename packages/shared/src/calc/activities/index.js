// SLOT(sources)
export {};
