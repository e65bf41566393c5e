/** A phone or e-mail address as typed, in the one spelling under which its account is kept. */
export function normaliseLogin(typed: string): string {
  const plain = typed.normalize('NFKC').trim().toLowerCase();
  if (isEmail(plain)) return plain;
  return plain.replace(/[\s()-]/g, '').replace(/^(?:\+|00)?86(?=\d{11}$)/, '');
}

/** Tells the two kinds of login apart. */
export function isEmail(login: string): boolean {
  return login.includes('@');
}
