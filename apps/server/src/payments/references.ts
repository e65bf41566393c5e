/** What the provider calls one of our attempts or refunds: its id, as 32 letters and digits. */
export function referenceOf(id: string): string {
  return id.replaceAll('-', '');
}

/** PostgreSQL reads such a reference as the id that it was made from. */
export function isReference(text: string): boolean {
  return /^[0-9a-f]{32}$/.test(text);
}
