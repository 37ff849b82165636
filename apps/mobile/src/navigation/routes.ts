import type { Coordinates } from '@carspotting/domain/coordinates';
import type { Bounds } from '@carspotting/domain/maps/mapBounds';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';
import type { SearchFilters } from '../services/search/useSpotSearch';

export type TabParamList = {
  Garage: undefined;
  Discover: undefined;
  Search: undefined;
  Activity: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  AccountLoading: undefined;
  Onboarding: undefined;
  Suspended: undefined;
  CommunityRules: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** Without params, a new spot. `draftId` resumes a draft; `spotId` edits a queued or published spot. */
  SpotForm: { draftId: string } | { spotId: string } | undefined;
  SpotDetail: { spotId: string };
  /** A user's spots of one brand, or of one model of it. */
  GarageSpots: { userId: string; brandId: string; modelKey?: string; title: string };
  Comments: { spotId: string; shouldFocusComposer?: boolean };
  FollowingFeed: undefined;
  HiddenPosts: undefined;
  /** `summary` is drawn until the card has loaded. `shouldReveal` starts a new card face down. */
  Card: { spotId: string; summary?: Schemas['CardSummary']; shouldReveal?: boolean };
  CardCollection: { userId: string; handle: string };

  /** Spot Detail, starting at `spotId`, for each result of the search with `filters`. */
  SpotPager: { spotId: string; filters: SearchFilters };
  Tag: { tag: string };
  Countries: undefined;
  Country: { countryCode: string };
  Brands: undefined;
  Brand: { brandId: string };
  /** `focus` starts the map at one spot, and selects its pin. */
  GarageMap: { focus: { spotId: string; coordinates: Coordinates } } | undefined;
  /** `countryCode` limits the pins to that country. `focus` starts the map at one coordinate, and lists its spots. */
  DiscoverMap: { bounds?: Bounds; countryCode?: string; focus?: Coordinates } | undefined;

  PopularSpots: undefined;
  PublicGarages: undefined;
  FirstAppearances: undefined;
  UpClose: undefined;
  /** Plays the stories of `spotIds` in order, from `initialSpotId`. */
  UpCloseStory: { spotIds: string[]; initialSpotId: string };
  CarOfDayBallot: undefined;
  CarOfDayWinners: undefined;

  Corrections: { listName: 'votable' | 'needsModel' | 'own' } | undefined;
  SpotCorrections: { spotId: string };
  Moderation: { listName: 'corrections' | 'reports' | 'log' };
  NewPoll: undefined;

  UserProfile: { userId: string };
  UserGarage: { userId: string; handle: string };
  FollowList: { userId: string; handle: string; listName: 'followers' | 'following' };
  FollowRequests: undefined;
  FindPeople: undefined;
  Leaderboard: undefined;
  EditProfile: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  PrivacyZones: undefined;
  /** Without params, a new zone. */
  PrivacyZone: { zone: Schemas['PrivacyZone'] } | undefined;
  Licences: undefined;
  /** The target of a malformed link. */
  NotAvailable: { subject: 'spot' | 'profile' };
};

/** Any route's name with its params. */
export type AppRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
