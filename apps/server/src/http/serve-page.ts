import { language as languageSchema } from '@huoyuan/contract/fields';
import type { Language } from '@huoyuan/domain/language';
import { html } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { z } from 'zod';
import type { Reading } from '../kernel/handler';
import type { Services } from '../kernel/services';
import { limitPageViews } from './limit-page-views';
import { networkOf } from './network-of';
import { type PublicPage, sendPage } from './page-shell';

/** A page for people without the app: a reseller's customers and friends. */
export interface PageRoute<Input> {
  path: `/p/${string}`;
  /** Reads the path's and the query's parameters together. What it refuses is not found. */
  input: z.ZodType<Input>;
  /** Null gives the not-found page. */
  render: (context: Reading & { language: Language }, input: Input) => Promise<PublicPage | null>;
}

const MESSAGES = {
  404: {
    en: ['Page not found', 'The link is incomplete or has expired. Ask its sender for a new one.'],
    zh: ['页面不存在', '链接不完整或已失效，请向发送人索取新链接。'],
  },
  429: {
    en: [
      'Busy right now',
      'Many people on your network are opening this page. Your link still works: try it again in a minute.',
    ],
    zh: ['访问人数较多', '当前网络访问过于频繁。链接仍然有效，请一分钟后再打开。'],
  },
  500: {
    en: ['Something went wrong', 'Please try again in a moment.'],
    zh: ['页面暂时打不开', '请稍后再试。'],
  },
} as const;

function languageOf(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language(languageSchema.options);
  return languageSchema.catch('zh').parse(preferred);
}

function sendMessage(reply: FastifyReply, status: keyof typeof MESSAGES): FastifyReply {
  const language = languageOf(reply.request);
  const [title, hint] = MESSAGES[status][language];
  const body = html`<section class="card message">
    <h1>${title}</h1>
    <p>${hint}</p>
  </section>`;
  return sendPage(reply.code(status), language, { title, body });
}

export function servePage<Input>(
  app: FastifyInstance,
  { db, settings, tokens, clock, report }: Services,
  { path, input, render }: PageRoute<Input>,
): void {
  const countView = limitPageViews(path);

  app.get<Record<'Params' | 'Querystring', Record<string, unknown>>>(
    path,
    async (request, reply) => {
      const given = input.safeParse({ ...request.query, ...request.params });
      if (!given.success) return sendMessage(reply, 404);

      const context = { db, settings, tokens, now: clock.now(), language: languageOf(request) };
      try {
        const secondsToWait = await countView(context, networkOf(request.ip));
        if (secondsToWait > 0) return sendMessage(reply.header('retry-after', secondsToWait), 429);

        const page = await render(context, given.data);
        return page ? sendPage(reply, context.language, page) : sendMessage(reply, 404);
      } catch (error) {
        report(error, { source: path });
        return sendMessage(reply, 500);
      }
    },
  );
}

/** A link that a chat cut short gets a page, and not the API's JSON. */
export function serveUnknownPages(app: FastifyInstance): void {
  app.get('/p/*', (_request, reply) => sendMessage(reply, 404));
}
