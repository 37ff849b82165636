import Fastify from 'fastify';
import type { MailMessage } from '../src/adapters/mailer';
import { extractSignInCode, type FakeMailer } from './fakes/fakeMailer';

const MAX_LISTED_MESSAGES = 30;
const LOOPBACK_HOST_NAMES = ['127.0.0.1', 'localhost'];

export interface Mailbox {
  url: string;
  close(): Promise<void>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMessage(message: MailMessage): string {
  const summary = extractSignInCode(message) ?? message.subject;
  return `<li><span>${escapeHtml(message.to)}</span><code>${escapeHtml(summary)}</code></li>`;
}

function renderPage(messages: MailMessage[]): string {
  const items = messages.slice(-MAX_LISTED_MESSAGES).reverse().map(renderMessage);
  return /* html */ `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Development mailbox</title>
<style>
  body { max-width: 520px; margin: 48px auto; padding: 0 16px; background: #111317; color: #f5f5f2; font: 16px system-ui }
  p { color: #c9ccd2 }
  ul { padding: 0 }
  li { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 16px 0; border-top: 1px solid #33373f }
  span { overflow-wrap: anywhere }
  code { color: #ffc61a; font-size: 28px; font-weight: 700; letter-spacing: 4px; user-select: all }
</style>
<h1>Development mailbox</h1>
<p>${items.length > 0 ? 'Newest first. Nothing here was sent.' : 'Ask for a sign-in code in the app and it appears here.'}</p>
<ul>${items.join('')}</ul>
</html>`;
}

/** Lists the codes that `mailer` received. It has its own loopback listener, because the API is open to the network. */
export async function startMailbox(mailer: FakeMailer, port: number): Promise<Mailbox> {
  const server = Fastify({ forceCloseConnections: true });
  server.get('/', (request, reply) => {
    // Refuses a web page whose own domain resolves to 127.0.0.1.
    if (!LOOPBACK_HOST_NAMES.includes(request.hostname)) return reply.callNotFound();
    return reply.type('text/html').header('cache-control', 'no-store').send(renderPage(mailer.sentMessages));
  });
  return { url: await server.listen({ host: '127.0.0.1', port }), close: () => server.close() };
}
