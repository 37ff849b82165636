import { html } from 'hono/html';
import type { ListedUser } from '../../services/users/listedUsers';
import { renderOpenInAppButton, type WebPage } from '../../services/webPages/webPage';

/** Shows only what a non-follower sees of any account: the handle, the avatar and a public account's level. */
export function buildProfilePage(publicUrl: string, { id, handle, avatarUrl, level }: ListedUser): WebPage {
  const description = `Follow @${handle} to see the cars in their garage.`;
  const avatar = avatarUrl
    ? html`<img class="avatar" src="${avatarUrl}" alt="" />`
    : html`<div class="avatar" aria-hidden="true">${handle.charAt(0).toUpperCase()}</div>`;
  const content = html`
    <section class="message">
      ${avatar}
      <p class="label">${level === null ? 'Private account' : `Level ${level}`}</p>
      <h1>@${handle}</h1>
      <p class="secondary">${description}</p>
      ${renderOpenInAppButton(`users/${id}`)}
    </section>
  `;
  const linkPreview = { url: `${publicUrl}/users/${id}`, description, imageUrl: avatarUrl };
  return { title: `@${handle}`, linkPreview, content };
}
