import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountLoadingScreen } from '../../features/auth/AccountLoadingScreen';
import { OnboardingScreen } from '../../features/auth/OnboardingScreen';
import { SignInCodeScreen } from '../../features/auth/SignInCodeScreen';
import { SignInScreen } from '../../features/auth/SignInScreen';
import { BrandScreen } from '../../features/categories/BrandScreen';
import { BrandsScreen } from '../../features/categories/BrandsScreen';
import { CountriesScreen } from '../../features/categories/CountriesScreen';
import { CountryScreen } from '../../features/categories/CountryScreen';
import { CardCollectionScreen } from '../../features/cards/CardCollectionScreen';
import { CardScreen } from '../../features/cards/CardScreen';
import { CommentsScreen } from '../../features/comments/CommentsScreen';
import { CommunityRulesScreen } from '../../features/communityRules/CommunityRulesScreen';
import { CorrectionsScreen } from '../../features/corrections/CorrectionsScreen';
import { SpotCorrectionsScreen } from '../../features/corrections/SpotCorrectionsScreen';
import { BallotScreen } from '../../features/discover/carOfDay/BallotScreen';
import { WinnersScreen } from '../../features/discover/carOfDay/WinnersScreen';
import { FirstAppearancesScreen } from '../../features/discover/lists/FirstAppearancesScreen';
import { PopularSpotsScreen } from '../../features/discover/lists/PopularSpotsScreen';
import { PublicGaragesScreen } from '../../features/discover/lists/PublicGaragesScreen';
import { UpCloseScreen } from '../../features/discover/lists/UpCloseScreen';
import { StoryScreen } from '../../features/discover/upClose/StoryScreen';
import { FollowingFeedScreen } from '../../features/feed/FollowingFeedScreen';
import { FindPeopleScreen } from '../../features/follows/FindPeopleScreen';
import { FollowListScreen } from '../../features/follows/FollowListScreen';
import { FollowRequestsScreen } from '../../features/follows/FollowRequestsScreen';
import { GarageSpotsScreen } from '../../features/garage/GarageSpotsScreen';
import { DiscoverMapScreen } from '../../features/maps/DiscoverMapScreen';
import { GarageMapScreen } from '../../features/maps/GarageMapScreen';
import { ModerationScreen } from '../../features/moderation/ModerationScreen';
import { NewPollScreen } from '../../features/moderation/poll/NewPollScreen';
import { NotAvailableScreen } from '../../features/notAvailable/NotAvailableScreen';
import { HiddenPostsScreen } from '../../features/hiddenPosts/HiddenPostsScreen';
import { LeaderboardScreen } from '../../features/leaderboards/LeaderboardScreen';
import { LicencesScreen } from '../../features/licences/LicencesScreen';
import { NotificationSettingsScreen } from '../../features/notificationSettings/NotificationSettingsScreen';
import { PrivacyZoneScreen } from '../../features/privacyZones/PrivacyZoneScreen';
import { PrivacyZonesScreen } from '../../features/privacyZones/PrivacyZonesScreen';
import { EditProfileScreen } from '../../features/profile/EditProfileScreen';
import { UserGarageScreen } from '../../features/profile/UserGarageScreen';
import { UserProfileScreen } from '../../features/profile/UserProfileScreen';
import { RewardSheet } from '../../features/reward/RewardSheet';
import { BlockedUsersScreen } from '../../features/settings/BlockedUsersScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import { TagScreen } from '../../features/search/TagScreen';
import { SpotPagerScreen } from '../../features/spotDetail/pager/SpotPagerScreen';
import { SpotDetailScreen } from '../../features/spotDetail/SpotDetailScreen';
import { SpotFormScreen } from '../../features/spotForm/SpotFormScreen';
import { SuspendedScreen } from '../../features/suspension/SuspendedScreen';
import { useAccountStage } from '../../services/useAccountStage';
import { useSession } from '../../services/session/sessionHooks';
import type { RootStackParamList } from '../routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For screens with a horizontal gesture of their own: from iOS 26, a swipe anywhere goes back by default. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const memberScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SpotForm" component={SpotFormScreen} />
    <Stack.Screen name="GarageSpots" component={GarageSpotsScreen} />
    <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
    <Stack.Screen name="Card" component={CardScreen} options={{ animation: 'fade', fullScreenGestureEnabled: false }} />
    <Stack.Screen name="CardCollection" component={CardCollectionScreen} />
    <Stack.Screen name="Comments" component={CommentsScreen} />
    <Stack.Screen name="FollowingFeed" component={FollowingFeedScreen} />
    <Stack.Screen name="HiddenPosts" component={HiddenPostsScreen} />
    <Stack.Screen name="SpotPager" component={SpotPagerScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="Tag" component={TagScreen} />
    <Stack.Screen name="Countries" component={CountriesScreen} />
    <Stack.Screen name="Country" component={CountryScreen} />
    <Stack.Screen name="Brands" component={BrandsScreen} />
    <Stack.Screen name="Brand" component={BrandScreen} />
    <Stack.Screen name="GarageMap" component={GarageMapScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="DiscoverMap" component={DiscoverMapScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="CarOfDayBallot" component={BallotScreen} />
    <Stack.Screen name="CarOfDayWinners" component={WinnersScreen} />
    <Stack.Screen name="FirstAppearances" component={FirstAppearancesScreen} />
    <Stack.Screen name="PopularSpots" component={PopularSpotsScreen} />
    <Stack.Screen name="PublicGarages" component={PublicGaragesScreen} />
    <Stack.Screen name="UpClose" component={UpCloseScreen} />
    <Stack.Screen name="UpCloseStory" component={StoryScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Corrections" component={CorrectionsScreen} />
    <Stack.Screen name="SpotCorrections" component={SpotCorrectionsScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="NewPoll" component={NewPollScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="UserGarage" component={UserGarageScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="FollowList" component={FollowListScreen} />
    <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    <Stack.Screen name="FindPeople" component={FindPeopleScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="PrivacyZones" component={PrivacyZonesScreen} />
    <Stack.Screen name="PrivacyZone" component={PrivacyZoneScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="NotAvailable" component={NotAvailableScreen} />
  </Stack.Group>
);

/** Registers only the screens of the current account stage; React Navigation leaves those that disappear. */
export function RootNavigator() {
  const stage = useAccountStage();
  const { isExpired } = useSession();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ children, state }) => (
        <>
          {children}
          {stage === 'member' && <RewardSheet routeName={state.routes[state.index]?.name} />}
        </>
      )}
    >
      {stage === 'loading' && <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'member' && memberScreens}
      {(stage === 'signedOut' || isExpired) && (
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="CommunityRules" navigationKey={stage} component={CommunityRulesScreen} />
    </Stack.Navigator>
  );
}
