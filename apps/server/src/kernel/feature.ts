import type { FastifyInstance } from 'fastify';
import type { Handlers } from './handler';
import type { Job } from './jobs';
import type { Services } from './services';

/** What one folder adds to the server. */
export interface Feature {
  handlers: Partial<Handlers>;
  jobs?: Record<string, Job>;
  /** Whatever is no contract endpoint: pages, files, sockets. It gets a Fastify scope of its own. */
  routes?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}
