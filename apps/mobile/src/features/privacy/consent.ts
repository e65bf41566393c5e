/** In the plain storage: the version of the notice that was accepted on this phone. */
export const CONSENT_KEY = 'consent';

/** Raise it when the notice says something new, and everybody is asked again. */
export const NOTICE_VERSION = '1';
