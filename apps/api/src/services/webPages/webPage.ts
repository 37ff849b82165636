// Pages are built with the `html` tag, which escapes every interpolated string.
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const SITE_NAME = 'Car Spotting';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'same-origin',
  // A spot can stop being public at any moment.
  'cache-control': 'no-store',
};

export interface WebPage {
  title: string;
  /** What messengers show for a link to the page. A page without it is not indexed. */
  linkPreview?: { url: string; description: string; imageUrl: string | null; isImageLarge?: boolean };
  content: Markup;
}

function renderLinkPreviewTags({ title, linkPreview }: WebPage): Markup {
  if (!linkPreview) return html`<meta name="robots" content="noindex" />`;
  const { url, description, imageUrl, isImageLarge } = linkPreview;
  return html`
    <link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="${SITE_NAME}" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
    <meta name="twitter:card" content="${isImageLarge ? 'summary_large_image' : 'summary'}" />
  `;
}

/** Links to `path`, such as `spots/{id}`, in the installed app. */
export function renderOpenInAppButton(path: string): Markup {
  return html`<a class="button" href="carspotting://${path}">Open in app</a>`;
}

export async function sendWebPage(reply: FastifyReply, page: WebPage, statusCode = 200): Promise<FastifyReply> {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark light" />
        <title>${page.title} · ${SITE_NAME}</title>
        ${renderLinkPreviewTags(page)}
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/page.css" />
      </head>
      <body>
        <header class="site-name"><img src="/assets/icon.svg" alt="" width="32" height="32" />${SITE_NAME}</header>
        <main>${page.content}</main>
      </body>
    </html>`;
  return reply.code(statusCode).headers(PAGE_HEADERS).send(document.toString());
}
