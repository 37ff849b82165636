import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import { renderOpenInAppButton, sendWebPage } from './webPage';

/** Answers alike for a missing and an invisible target. A follower may still see it at `appPath` in the app. */
export function sendNotAvailablePage(
  reply: FastifyReply,
  subject: 'spot' | 'profile',
  appPath: string,
): Promise<FastifyReply> {
  const content = html`
    <section class="message">
      <img class="blank-card" src="/assets/blank-card.svg" alt="" width="200" height="190" />
      <h1>Not available</h1>
      <p class="secondary">
        This ${subject} may have been deleted, or it isn’t public. If it was shared with you, you can see it in the app.
      </p>
      ${renderOpenInAppButton(appPath)}
    </section>
  `;
  return sendWebPage(reply, { title: 'Not available', content }, 404);
}
