// SLOT(account)
export function AccountPanel() {
  return null;
}
