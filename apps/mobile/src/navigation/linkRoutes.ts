import { z } from 'zod';
import type { AppRoute } from './routes';

const idSchema = z.uuid();

/** Returns the path segments after the prefix of `url`, or null when `url` has none of `linkPrefixes`. */
function listPathSegments(url: string, linkPrefixes: string[]): string[] | null {
  const urlWithoutQuery = url.toLowerCase().replace(/[?#].*$/, '');
  const prefix = linkPrefixes
    .map((linkPrefix) => linkPrefix.toLowerCase().replace(/\/?$/, '/'))
    .find((linkPrefix) => urlWithoutQuery.startsWith(linkPrefix));
  return prefix === undefined ? null : urlWithoutQuery.slice(prefix.length).split('/').filter(Boolean);
}

/** Returns the route of a `/spots/{id}` or `/users/{id}` link, and null for any other `url`. */
export function findLinkRoute(url: string, linkPrefixes: string[]): AppRoute | null {
  const [collectionName, idText] = listPathSegments(url, linkPrefixes) ?? [];
  const id = idSchema.safeParse(idText).data;
  if (collectionName === 'spots') {
    return id ? { name: 'SpotDetail', params: { spotId: id } } : { name: 'NotAvailable', params: { subject: 'spot' } };
  }
  if (collectionName === 'users') {
    return id
      ? { name: 'UserProfile', params: { userId: id } }
      : { name: 'NotAvailable', params: { subject: 'profile' } };
  }
  return null;
}
