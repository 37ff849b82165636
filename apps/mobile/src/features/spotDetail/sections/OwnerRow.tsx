import type { FollowStatus } from '@carspotting/domain/follows';
import type { UserSummary } from '../../../api/types';
import { FollowButton } from '../../../components/people/FollowButton';
import { UserRow } from '../../../components/people/UserRow';

/** `followStatus` is undefined until the published spot has loaded. */
export function OwnerRow({ owner, followStatus }: { owner: UserSummary; followStatus?: FollowStatus }) {
  // The API withholds the level of a private account.
  const isPrivate = owner.level === null;
  return (
    <UserRow user={owner}>
      {followStatus && <FollowButton user={{ ...owner, isPrivate }} followStatus={followStatus} />}
    </UserRow>
  );
}
