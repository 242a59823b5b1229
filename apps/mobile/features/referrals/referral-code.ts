/** Whether a normalized `code` has the format of a referral code. Only the server knows if it exists. */
export function isWellFormedCode(code: string): boolean {
  return /^[A-Z0-9]{6}$/.test(code);
}
