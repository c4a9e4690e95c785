// SLOT(account)
export {};
