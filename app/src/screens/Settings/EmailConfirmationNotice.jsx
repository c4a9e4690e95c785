// SLOT(account)
export function EmailConfirmationNotice() {
  return null;
}
