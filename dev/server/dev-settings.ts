import { fileURLToPath } from 'node:url';

export const devSecret = 'known to everyone, so only for development';

export const devMediaDir = fileURLToPath(new URL('../../.data/media', import.meta.url));
