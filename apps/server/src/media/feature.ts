import type { Feature } from '../kernel/feature';
import { clearUploads } from './clear-uploads';
import { receiveUploads } from './receive-upload';
import { requestProductUpload } from './request-product-upload';
import { serveMedia } from './serve-media';

export const media = {
  handlers: { requestProductUpload },
  jobs: { clearUploads },
  async routes(app, services) {
    receiveUploads(app, services);
    await serveMedia(app, services);
  },
} satisfies Feature;
