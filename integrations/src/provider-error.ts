/** Logs and error reports keep an error's `code` and drop its message, so the code says it all. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(readonly code: string) {
    super(`The provider answered ${code}`);
  }
}
