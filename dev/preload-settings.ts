import { mkdirSync } from 'node:fs';
import { devDatabaseUrl } from './server/databases';
import { devMediaDir, devSecret } from './server/dev-settings';

// Loaded ahead of the product's commands, which have no defaults, to point them at the dev data.

mkdirSync(devMediaDir, { recursive: true });
process.env.DATABASE_URL ??= devDatabaseUrl;
process.env.SECRET ??= devSecret;
process.env.PUBLIC_URL ??= 'http://127.0.0.1';
process.env.MEDIA_DIR ??= devMediaDir;
process.env.TRUSTED_PROXIES ??= 'none';
