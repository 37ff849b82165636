import { FollowButton } from '../../components/people/FollowButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Profile } from '../../services/people/peopleQueries';
import { useViewerId } from '../../services/session/sessionHooks';
import { FollowRequestPanel } from './FollowRequestPanel';
import { NoSpotsState } from './NoSpotsState';
import { OwnProfileActions } from './OwnProfileActions';
import { PrivateAccountState } from './PrivateAccountState';
import { ProfileCards } from './ProfileCards';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileStats } from './ProfileStats';
import { RecentSpots } from './RecentSpots';

/** The sections of any user's profile, from top to bottom. */
export function ProfileContent({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const isOwn = useViewerId() === profile.id;
  const { details } = profile;

  function openGarage(): void {
    if (isOwn) navigation.popTo('Tabs', { screen: 'Garage' });
    else navigation.navigate('UserGarage', { userId: profile.id, handle: profile.handle });
  }

  return (
    <>
      {profile.followerStatus === 'pending' && <FollowRequestPanel user={profile} />}
      <ProfileIdentity profile={profile} />
      {details && <ProfileStats user={profile} details={details} onOpenGarage={openGarage} />}
      {isOwn ? (
        <OwnProfileActions isPrivate={profile.isPrivate} />
      ) : (
        <FollowButton user={profile} followStatus={profile.followStatus} />
      )}
      {details && <ProfileCards user={profile} cards={details.topCards} cardCount={details.cardCount} />}
      {details ? (
        <RecentSpots
          spots={details.recentSpots}
          emptyState={<NoSpotsState isOwn={isOwn} />}
          onOpenGarage={openGarage}
        />
      ) : (
        <PrivateAccountState isRequested={profile.followStatus === 'pending'} />
      )}
    </>
  );
}
