import { createHash } from 'node:crypto';
import type { Language } from '@huoyuan/domain/language';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyReply } from 'fastify';

export interface PublicPage {
  title: string;
  /** What `html` made. It escapes every value, so users' text stays text. Quote each attribute. */
  body: SafeHtml;
  /** The page's own rules, as a constant. The policy refuses `style` attributes and all scripts. */
  css?: string;
}

const BASE_CSS = `
:root { --text: #1c1917; --muted: #68625d; --line: #e8e4e0; --red: #d92d20; --green: #0b7a53; --amber: #b45309 }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { background: #f6f4f2; color: var(--text); overflow-wrap: anywhere;
  font: 15px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif }
main { display: grid; gap: 10px; max-width: 480px; margin: auto; padding: 12px }
h1 { font-size: 22px }
h2 { font-size: 16px }
ol, ul { list-style: none }
.card { display: grid; gap: 8px; padding: 16px; border-radius: 12px; background: #fff }
.muted { color: var(--muted); font-size: 13px }
.message { margin-top: 20vh; text-align: center }
.button { display: block; padding: 12px; border-radius: 999px; background: var(--red); color: #fff;
  font-weight: 700; text-align: center; text-decoration: none }
`;

function headersFor(css: string): Record<string, string> {
  const digest = createHash('sha256').update(css).digest('base64');
  return {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': `default-src 'none'; img-src 'self' data:; style-src 'sha256-${digest}'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'`,
    'x-content-type-options': 'nosniff',
    // A page's address is its only key, so it goes to no other site, cache or search engine.
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
  };
}

export function sendPage(
  reply: FastifyReply,
  language: Language,
  { title, body, css = '' }: PublicPage,
): FastifyReply {
  const styles = BASE_CSS + css;
  const page = html`<!doctype html>
    <html lang="${language === 'zh' ? 'zh-CN' : 'en'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${html.raw`<style>${styles}</style>`}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return reply.headers(headersFor(styles)).send(String(page));
}
