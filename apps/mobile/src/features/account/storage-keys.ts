// In the secure storage.
export const TOKEN_KEY = 'token';
export const REVOCATIONS_KEY = 'revocations';

// In the plain storage.
export const ACCOUNT_KEY = 'account';
export const LANGUAGE_KEY = 'language';
