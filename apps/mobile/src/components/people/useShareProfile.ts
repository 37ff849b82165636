import { getErrorMessage } from '../../api/apiError';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAdapters } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { useToast } from '../../ui/Toast';

/** Returns the function that shares the profile link of `user`, or the viewer's own as an invitation. */
export function useShareProfile(): (user?: UserReference) => void {
  const { apiUrl, sharing } = useAdapters();
  const viewerId = useViewerId();
  const showToast = useToast();

  return function shareProfile(user) {
    const message = user ? `See the garage of @${user.handle} on Car Spotting` : 'Follow my garage on Car Spotting';
    sharing
      .shareLink({ message, url: `${apiUrl}/users/${user?.id ?? viewerId}` })
      .catch((error: unknown) => showToast(getErrorMessage(error)));
  };
}
